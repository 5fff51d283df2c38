import { DateTime } from 'luxon';

import { DAY_MS, type Instant, type TimeRange, toEpochMs, toIsoString } from './instant';

// A local date is `YYYY-MM-DD` and a local time is `HH:mm`, both in the agency's time zone.

export function toZonedDateTime(instant: Instant, timezone: string): DateTime {
  return DateTime.fromMillis(toEpochMs(instant), { zone: timezone, locale: 'en-US' });
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return toZonedDateTime(instant, timezone).toFormat('yyyy-MM-dd');
}

export function getLocalTime(instant: Instant, timezone: string): string {
  return toZonedDateTime(instant, timezone).toFormat('HH:mm');
}

/**
 * The UTC instant of a wall-clock reading. A time that DST skips moves forward by the gap, and
 * one that it repeats means the first occurrence.
 */
export function combineLocalDateTime(
  localDate: string,
  localTime: string,
  timezone: string,
): string {
  const dateTime = DateTime.fromISO(`${localDate}T${localTime}`, { zone: timezone });
  return toIsoString(Math.min(...dateTime.getPossibleOffsets().map(Number)));
}

export function addDays(localDate: string, dayCount: number): string {
  return toIsoString(Date.parse(localDate) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(firstDate: string, secondDate: string): number {
  return (Date.parse(secondDate) - Date.parse(firstDate)) / DAY_MS;
}

/** Whole local days, with the instants that bound them. */
export interface DateRange extends TimeRange {
  firstDate: string;
  lastDate: string;
}

/** The local days from `firstDate` to `lastDate`, both included. */
export function getDateRange(firstDate: string, lastDate: string, timezone: string): DateRange {
  return {
    firstDate,
    lastDate,
    from: combineLocalDateTime(firstDate, '00:00', timezone),
    to: combineLocalDateTime(addDays(lastDate, 1), '00:00', timezone),
  };
}

export function getDayRange(instant: Instant, timezone: string): DateRange {
  const localDate = getLocalDate(instant, timezone);
  return getDateRange(localDate, localDate, timezone);
}
