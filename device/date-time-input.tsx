import {
  COLOR_PALETTES,
  combineLocalDateTime,
  formatShortDate,
  formatTime,
  getLocalDate,
  getLocalTime,
} from '@home-care-clock/domain';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DateTimeInputProps } from '@/lib/services';

// The picker works in UTC, which has no DST gaps, so the phone's time zone never alters `value`.
const PICKER_TIME_ZONE = 'UTC';

const MODE_CONVERSIONS = {
  date: {
    toInstant: (localDate: string) => combineLocalDateTime(localDate, '12:00', PICKER_TIME_ZONE),
    toValue: getLocalDate,
    formatInstant: formatShortDate,
  },
  time: {
    toInstant: (localTime: string) =>
      combineLocalDateTime('2000-01-01', localTime, PICKER_TIME_ZONE),
    toValue: getLocalTime,
    formatInstant: formatTime,
  },
};

/** The inline compact picker on iOS, and a button that opens the system dialog on Android. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  accessibilityLabel,
  colorScheme,
  appearance,
}: DateTimeInputProps): ReactElement {
  const { toInstant, toValue, formatInstant } = MODE_CONVERSIONS[mode];
  const { color, fontFamily, fontSize, ...fieldStyle } = appearance;
  const instant = toInstant(value);
  const pickerProps = {
    mode,
    value: new Date(instant),
    timeZoneName: PICKER_TIME_ZONE,
    onChange({ type, nativeEvent }: DateTimePickerEvent): void {
      if (type === 'set') onChange(toValue(nativeEvent.timestamp, PICKER_TIME_ZONE));
    },
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={[styles.field, { minHeight: appearance.minHeight }]}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          themeVariant={colorScheme}
          accentColor={COLOR_PALETTES[colorScheme].info}
          accessibilityLabel={accessibilityLabel}
        />
      </View>
    );
  }

  const text = formatInstant(instant, PICKER_TIME_ZONE);
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text }}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: false })}
      style={({ pressed }) => [styles.field, fieldStyle, pressed && styles.pressed]}
    >
      <Text style={{ color, fontFamily, fontSize }}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'flex-start', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
