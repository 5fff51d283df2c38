export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** A wall-clock reading with no time zone: `YYYY-MM-DD` for `date`, `HH:mm` for `time`. */
  value: string;
  /** Called only with a complete value. */
  onChange: (value: string) => void;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  /** Makes the control match the app's text fields. */
  appearance: {
    color: string;
    backgroundColor: string;
    borderRadius: number;
    fontFamily: string;
    fontSize: number;
    minHeight: number;
    paddingHorizontal: number;
  };
}
