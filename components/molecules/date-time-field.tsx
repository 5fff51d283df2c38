import { combineLocalDateTime, getLocalDate, getLocalTime } from '@home-care-clock/domain';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/atoms/layout';
import { ColorSchemeContext } from '@/contexts/color-scheme-context';
import { useTimezone } from '@/contexts/profile-context';
import { useServices } from '@/contexts/services-context';
import type { Field } from '@/lib/forms/form';

import { FieldFrame } from './field-frame';
import { useInputAppearance } from './use-input-appearance';

export interface DateTimeFieldProps extends Field<string> {
  label: string;
  hint?: string;
}

export interface WallClockFieldProps extends DateTimeFieldProps {
  mode: 'date' | 'time';
}

export function WallClockInput({
  label,
  mode,
  value,
  onChange,
  onBlur,
}: WallClockFieldProps): ReactElement {
  const { DateTimeInput } = useServices();
  const colorScheme = use(ColorSchemeContext);
  const appearance = useInputAppearance();
  return (
    <View style={styles.input}>
      <DateTimeInput
        mode={mode}
        value={value}
        onChange={(nextValue) => {
          onChange(nextValue);
          onBlur?.();
        }}
        accessibilityLabel={label}
        colorScheme={colorScheme}
        appearance={appearance}
      />
    </View>
  );
}

/** Edits a local date (`YYYY-MM-DD`) or a local time (`HH:mm`). */
export function WallClockField(props: WallClockFieldProps): ReactElement {
  return (
    <FieldFrame label={props.label} hint={props.hint} error={props.error}>
      <WallClockInput {...props} />
    </FieldFrame>
  );
}

/** Edits an instant as a date and a time in the agency's time zone. */
export function DateTimeField({
  label,
  hint,
  error,
  value,
  onChange,
  onBlur,
}: DateTimeFieldProps): ReactElement {
  const timezone = useTimezone();
  const date = getLocalDate(value, timezone);
  const time = getLocalTime(value, timezone);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row isSpread>
        <WallClockInput
          mode="date"
          label={`${label} date`}
          value={date}
          onBlur={onBlur}
          onChange={(nextDate) => onChange(combineLocalDateTime(nextDate, time, timezone))}
        />
        <WallClockInput
          mode="time"
          label={`${label} time`}
          value={time}
          onBlur={onBlur}
          onChange={(nextTime) => onChange(combineLocalDateTime(date, nextTime, timezone))}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ input: { flexGrow: 1, flexShrink: 1 } });
