import { expect, it } from 'vitest';

import { NEW_YORK } from './fixtures';
import { getDateRange } from '../calendar';
import {
  formatDatedWindow,
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatLongDate,
  formatNearbyTime,
  formatTime,
  formatTimeWindow,
} from '../format-time';

function toMarchInstant(day: number, localTime: string) {
  return `2027-03-0${day}T${localTime}-05:00`;
}

it.each([
  ['00:00', '12:00 AM'],
  ['09:05', '9:05 AM'],
  ['11:59', '11:59 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('formats the time %s', (localTime, expected) => {
  expect(formatTime(toMarchInstant(4, localTime), NEW_YORK)).toBe(expected);
});

it('formats dates in the given zone, not in UTC', () => {
  expect(formatLongDate(toMarchInstant(4, '23:30'), NEW_YORK)).toBe('Thursday, March 4');
  expect(formatDateTime(toMarchInstant(7, '23:30'), NEW_YORK)).toBe('Sun, Mar 7, 11:30 PM');
});

it.each([
  [4, '10:00', '8:00 – 10:00 AM', 'Thu, Mar 4 · 8:00 – 10:00 AM'],
  [4, '13:00', '8:00 AM – 1:00 PM', 'Thu, Mar 4 · 8:00 AM – 1:00 PM'],
  [5, '08:00', 'Thu 8:00 AM – Fri 8:00 AM', 'Thu, Mar 4, 8:00 AM – Fri, Mar 5, 8:00 AM'],
])('formats a window that ends on March %i at %s', (day, localTime, expected, expectedWithDate) => {
  const start = toMarchInstant(4, '08:00');
  const end = toMarchInstant(day, localTime);
  expect(formatTimeWindow(start, end, NEW_YORK)).toBe(expected);
  expect(formatDatedWindow(start, end, NEW_YORK)).toBe(expectedWithDate);
});

it.each([
  ['2027-03-01', '2027-03-14', 'Mar 1 – 14'],
  ['2026-12-28', '2027-01-10', 'Dec 28 – Jan 10'],
])('formats the days from %s to %s', (firstDate, lastDate, expected) => {
  expect(formatDateRange(getDateRange(firstDate, lastDate, 'Pacific/Guam'))).toBe(expected);
});

it.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [102, '1 h 42 min'],
  [4801, '80 h 1 min'],
])('formats %i minutes', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it('adds the date to a time only on another local day', () => {
  const instant = toMarchInstant(4, '08:00');
  expect(formatNearbyTime(instant, toMarchInstant(4, '23:59'), NEW_YORK)).toBe('8:00 AM');
  expect(formatNearbyTime(instant, toMarchInstant(5, '00:00'), NEW_YORK)).toBe(
    'Thu, Mar 4, 8:00 AM',
  );
});
