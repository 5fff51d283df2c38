import { useField } from 'formik';
import type { ReactNode } from 'react';

import { SelectField, SelectOptions } from '../forms/fields';

const LABEL_BY_US_TIMEZONE: Record<string, string> = {
  'America/New_York': 'Eastern (New York)',
  'America/Chicago': 'Central (Chicago)',
  'America/Denver': 'Mountain (Denver)',
  'America/Phoenix': 'Arizona (Phoenix)',
  'America/Los_Angeles': 'Pacific (Los Angeles)',
  'America/Anchorage': 'Alaska (Anchorage)',
  'Pacific/Honolulu': 'Hawaii (Honolulu)',
  'America/Puerto_Rico': 'Atlantic (Puerto Rico)',
};
const BROWSER_TIMEZONES = Intl.supportedValuesOf('timeZone');

export function TimezoneField(): ReactNode {
  const [, { value, initialValue = value }] = useField<string>('timezone');
  // The browser's list can lack the stored zone, such as `UTC`.
  const otherTimezones = [...BROWSER_TIMEZONES, initialValue]
    .filter((timezone) => !(timezone in LABEL_BY_US_TIMEZONE))
    .map((timezone) => [timezone, timezone.replaceAll('_', ' ')]);

  return (
    <SelectField
      name="timezone"
      label="Time zone"
      hint="Schedules, pay periods and exports use this zone, for past visits too."
    >
      <optgroup label="United States">
        <SelectOptions labelByValue={LABEL_BY_US_TIMEZONE} />
      </optgroup>
      <optgroup label="Other zones">
        <SelectOptions labelByValue={Object.fromEntries(otherTimezones)} />
      </optgroup>
    </SelectField>
  );
}
