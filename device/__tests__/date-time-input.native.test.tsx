import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeInput } from '@/device/date-time-input';
import type { DateTimeInputProps } from '@/lib/services';

import { dateTimePickerMock } from './mocks/datetimepicker';

const APPEARANCE = {
  color: 'black',
  backgroundColor: 'white',
  borderRadius: 10,
  fontFamily: 'Inter',
  fontSize: 17,
  minHeight: 48,
  paddingHorizontal: 12,
};

/** Renders the input and returns the props that reach the library's picker. */
function openPicker(props: Pick<DateTimeInputProps, 'mode' | 'value' | 'onChange'>) {
  render(
    <DateTimeInput
      {...props}
      accessibilityLabel="Start"
      colorScheme="dark"
      appearance={APPEARANCE}
    />,
  );
  if (Platform.OS === 'ios') return screen.getByLabelText('Start').props;
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return dateTimePickerMock.openDialog;
}

it.each([
  {
    mode: 'date',
    value: '2027-03-14',
    shownInstant: '2027-03-14T12:00Z',
    pickedInstant: '2027-03-15T00:00Z',
    expected: '2027-03-15',
  },
  {
    mode: 'time',
    value: '02:30',
    shownInstant: '2000-01-01T02:30Z',
    pickedInstant: '2000-01-01T23:59Z',
    expected: '23:59',
  },
] as const)('shows and reads a $mode in UTC', ({ mode, value, ...testCase }) => {
  const onChange = jest.fn();
  const picker = openPicker({ mode, value, onChange });
  expect(picker).toMatchObject({
    mode,
    timeZoneName: 'UTC',
    value: new Date(testCase.shownInstant),
  });

  picker.onChange({ type: 'set', nativeEvent: { timestamp: Date.parse(testCase.pickedInstant) } });
  expect(onChange.mock.calls).toEqual([[testCase.expected]]);
});

it('reports no change when the picker is dismissed', () => {
  const onChange = jest.fn();
  const picker = openPicker({ mode: 'time', value: '14:05', onChange });
  picker.onChange({ type: 'dismissed', nativeEvent: { timestamp: 0 } });
  expect(onChange).not.toHaveBeenCalled();
});

it('labels the control, and shows the value on the Android button', () => {
  openPicker({ mode: 'time', value: '14:05', onChange: jest.fn() });
  expect(screen.getAllByLabelText('Start')).toHaveLength(1);
  expect(screen.queryAllByText('2:05 PM')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
