import {
  addDays,
  countDaysBetween,
  type DateRange,
  getDateRange,
  getLocalDate,
  toZonedDateTime,
} from './calendar';
import type { Instant } from './instant';
import type { Agency } from '../schemas/agency';

export type PayPeriodSettings = Pick<Agency, 'timezone' | 'payPeriodType' | 'payPeriodAnchorDate'>;

function getRepeatingRange(
  instant: Instant,
  { timezone, payPeriodAnchorDate }: PayPeriodSettings,
  dayCount: number,
): DateRange {
  const elapsedDays = countDaysBetween(payPeriodAnchorDate, getLocalDate(instant, timezone));
  const firstDate = addDays(payPeriodAnchorDate, Math.floor(elapsedDays / dayCount) * dayCount);
  return getDateRange(firstDate, addDays(firstDate, dayCount - 1), timezone);
}

/** The seven days that contain `instant`, starting on the weekday of `payPeriodAnchorDate`. */
export function getWorkWeek(instant: Instant, settings: PayPeriodSettings): DateRange {
  return getRepeatingRange(instant, settings, 7);
}

/** The pay period that contains `instant`. Semimonthly periods start on the 1st and the 16th. */
export function getPayPeriod(instant: Instant, settings: PayPeriodSettings): DateRange {
  const { payPeriodType, timezone } = settings;
  if (payPeriodType !== 'semimonthly') {
    return getRepeatingRange(instant, settings, payPeriodType === 'weekly' ? 7 : 14);
  }
  const dateTime = toZonedDateTime(instant, timezone);
  const month = dateTime.toFormat('yyyy-MM');
  return dateTime.day <= 15
    ? getDateRange(`${month}-01`, `${month}-15`, timezone)
    : getDateRange(`${month}-16`, `${month}-${dateTime.daysInMonth}`, timezone);
}

export function getPreviousPayPeriod(payPeriod: DateRange, settings: PayPeriodSettings): DateRange {
  return getPayPeriod(Date.parse(payPeriod.from) - 1, settings);
}
