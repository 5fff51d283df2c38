import type { AndroidNativeProps } from '@react-native-community/datetimepicker';

import { createMockState } from './mock-state';

/** The inline picker is a plain view, so a test finds it by label and calls its `onChange`. */
export { View as default } from 'react-native';

export const dateTimePickerMock = createMockState(() => ({
  openDialog: null as AndroidNativeProps | null,
}));

export const DateTimePickerAndroid = {
  open(props: AndroidNativeProps) {
    dateTimePickerMock.openDialog = props;
  },
};
