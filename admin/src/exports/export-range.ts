import {
  type DateRange,
  formatDateRange,
  getDateRange,
  getPayPeriod,
  getPreviousPayPeriod,
  type Instant,
  localDateSchema,
  type PayPeriodSettings,
  reportQuerySchema,
  validateFields,
} from '@home-care-clock/domain';
import { z } from 'zod';

const LISTED_PAY_PERIOD_COUNT = 26;

export type ExportDates = Pick<DateRange, 'firstDate' | 'lastDate'>;

const exportDatesSchema = z.object({ firstDate: localDateSchema, lastDate: localDateSchema });

/** The pay period that contains `now`, then those before it. */
export function listRecentPayPeriods(now: Instant, settings: PayPeriodSettings): DateRange[] {
  const payPeriods: DateRange[] = [];
  let payPeriod = getPayPeriod(now, settings);
  while (payPeriods.length < LISTED_PAY_PERIOD_COUNT) {
    payPeriods.push(payPeriod);
    payPeriod = getPreviousPayPeriod(payPeriod, settings);
  }
  return payPeriods;
}

/** `Feb 22 – Mar 7, 2027` */
export function formatPayPeriod(payPeriod: DateRange): string {
  return `${formatDateRange(payPeriod)}, ${payPeriod.lastDate.slice(0, 4)}`;
}

export function validateExportDates(dates: ExportDates, timezone: string): Record<string, string> {
  const dateErrors = validateFields(exportDatesSchema, dates);
  if (Object.keys(dateErrors).length > 0) return dateErrors;
  const range = getDateRange(dates.firstDate, dates.lastDate, timezone);
  const { from, to } = validateFields(reportQuerySchema, range);
  return { ...(from && { firstDate: from }), ...(to && { lastDate: to }) };
}
