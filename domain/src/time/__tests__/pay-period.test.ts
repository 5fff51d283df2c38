import fc from 'fast-check';
import { expect, it } from 'vitest';

import { epochMsArbitrary, NEW_YORK, timezoneArbitrary } from './fixtures';
import { PAY_PERIOD_TYPES } from '../../schemas/agency';
import { getLocalDate } from '../calendar';
import { isWithinRange } from '../instant';
import { getPayPeriod, getPreviousPayPeriod, getWorkWeek } from '../pay-period';

const SETTINGS = {
  timezone: NEW_YORK,
  payPeriodType: 'biweekly',
  payPeriodAnchorDate: '2026-03-02',
} as const;

it.each([
  ['biweekly', '2026-03-02T00:00:00.000-05:00', '2026-03-02', '2026-03-15'],
  ['biweekly', '2026-03-15T23:59:59.999-04:00', '2026-03-02', '2026-03-15'],
  ['biweekly', '2026-03-16T00:00:00.000-04:00', '2026-03-16', '2026-03-29'],
  ['biweekly', '2026-03-01T23:59:59.999-05:00', '2026-02-16', '2026-03-01'],
  ['weekly', '2027-01-01T12:00:00.000-05:00', '2026-12-28', '2027-01-03'],
  ['semimonthly', '2026-03-15T23:59:59.999-04:00', '2026-03-01', '2026-03-15'],
  ['semimonthly', '2026-03-16T00:00:00.000-04:00', '2026-03-16', '2026-03-31'],
  ['semimonthly', '2028-02-29T23:59:59.999-05:00', '2028-02-16', '2028-02-29'],
] as const)('finds the %s period of %s', (payPeriodType, instant, firstDate, lastDate) => {
  expect(getPayPeriod(instant, { ...SETTINGS, payPeriodType })).toMatchObject({
    firstDate,
    lastDate,
  });
});

it('bounds a period by local midnights across a DST change', () => {
  expect(getPayPeriod('2026-03-08T12:00:00Z', SETTINGS)).toMatchObject({
    from: '2026-03-02T05:00:00.000Z',
    to: '2026-03-16T04:00:00.000Z',
  });
});

it('starts the work week on the weekday of the anchor date', () => {
  expect(
    getWorkWeek('2026-04-01T12:00:00Z', { ...SETTINGS, payPeriodType: 'semimonthly' }),
  ).toMatchObject({
    firstDate: '2026-03-30',
    lastDate: '2026-04-05',
  });
});

it('partitions time into pay periods without gaps or overlaps', () => {
  const settingsArbitrary = fc.record({
    timezone: timezoneArbitrary,
    payPeriodType: fc.constantFrom(...PAY_PERIOD_TYPES),
    payPeriodAnchorDate: epochMsArbitrary.map((instant) => getLocalDate(instant, 'utc')),
  });
  fc.assert(
    fc.property(epochMsArbitrary, settingsArbitrary, (instant, settings) => {
      const payPeriod = getPayPeriod(instant, settings);
      expect(isWithinRange(instant, payPeriod)).toBe(true);
      expect(getPreviousPayPeriod(payPeriod, settings).to).toBe(payPeriod.from);
      expect(getPayPeriod(payPeriod.to, settings).from).toBe(payPeriod.to);
    }),
    { numRuns: 500 },
  );
});
