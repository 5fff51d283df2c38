import fc from 'fast-check';
import { Settings } from 'luxon';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { calculateMinutes } from '../../evv/derive-time-entry';
import {
  addDays,
  combineLocalDateTime,
  countDaysBetween,
  getDayRange,
  getLocalDate,
  getLocalTime,
} from '../calendar';
import { isWithinRange, overlapsRange, toIsoString } from '../instant';
import { epochMsArbitrary, NEW_YORK, timezoneArbitrary } from './fixtures';

afterEach(() => void vi.useRealTimers());

it('reads the date and time in the given zone', () => {
  expect(getLocalDate('2026-03-05T04:59:00Z', NEW_YORK)).toBe('2026-03-04');
  expect(getLocalDate('2026-03-05T05:00:00Z', NEW_YORK)).toBe('2026-03-05');
  expect(getLocalTime('2026-03-05T05:00:00Z', NEW_YORK)).toBe('00:00');
});

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 2, '2028-03-01'],
  ['2026-03-09', -7, '2026-03-02'],
])('moves %s by %i days', (localDate, dayCount, expected) => {
  expect(addDays(localDate, dayCount)).toBe(expected);
  expect(countDaysBetween(localDate, expected)).toBe(dayCount);
});

it('puts every instant in its own day, which ends where the next begins', () => {
  fc.assert(
    fc.property(epochMsArbitrary, timezoneArbitrary, (instant, timezone) => {
      const day = getDayRange(instant, timezone);
      expect(isWithinRange(instant, day)).toBe(true);
      expect(getDayRange(day.to, timezone).from).toBe(day.to);
    }),
  );
});

it('treats ranges as half-open', () => {
  const day = getDayRange('2026-03-04T12:00:00Z', NEW_YORK);
  const endTime = Date.parse(day.to);
  expect(isWithinRange(day.from, day)).toBe(true);
  expect(isWithinRange(day.to, day)).toBe(false);
  expect(overlapsRange({ start: toIsoString(0), end: day.from }, day)).toBe(false);
  expect(
    overlapsRange({ start: toIsoString(endTime - 1), end: toIsoString(endTime + 1) }, day),
  ).toBe(true);
  expect(overlapsRange({ start: toIsoString(endTime), end: toIsoString(endTime + 1) }, day)).toBe(
    false,
  );
});

describe('daylight saving time', () => {
  it.each([
    ['2026-03-08', NEW_YORK, 23],
    ['2026-11-01', NEW_YORK, 25],
    ['2026-11-01', 'America/Phoenix', 24],
  ])('gives %s in %s %i hours', (localDate, timezone, expectedHours) => {
    const { from, to } = getDayRange(`${localDate}T18:00:00Z`, timezone);
    expect(calculateMinutes(from, to)).toBe(expectedHours * 60);
  });

  it('moves a skipped time forward by the gap', () => {
    expect(getLocalTime(combineLocalDateTime('2026-03-08', '02:30', NEW_YORK), NEW_YORK)).toBe(
      '03:30',
    );
  });

  it.each(['2026-07-01', '2027-01-01'])(
    'reads a repeated time as its first occurrence when run on %s',
    (currentDate) => {
      vi.useFakeTimers({ now: Date.parse(currentDate) });
      Settings.resetCaches();
      expect(combineLocalDateTime('2026-11-01', '01:30', NEW_YORK)).toBe(
        '2026-11-01T05:30:00.000Z',
      );
    },
  );

  it('counts 780 minutes for a night visit across the autumn change, on both days', () => {
    const start = combineLocalDateTime('2026-10-31', '20:00', NEW_YORK);
    const end = combineLocalDateTime('2026-11-01', '08:00', NEW_YORK);
    const listedDates = ['2026-10-30', '2026-10-31', '2026-11-01', '2026-11-02'].filter(
      (localDate) => overlapsRange({ start, end }, getDayRange(`${localDate}T18:00:00Z`, NEW_YORK)),
    );
    expect(calculateMinutes(start, end)).toBe(780);
    expect(listedDates).toEqual(['2026-10-31', '2026-11-01']);
  });
});
