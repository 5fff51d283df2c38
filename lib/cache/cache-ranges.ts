import {
  addDays,
  compareStrings,
  getDateRange,
  getLocalDate,
  getPayPeriod,
  getPreviousPayPeriod,
  type PayPeriodSettings,
  type TimeRange,
} from '@home-care-clock/domain';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 14;

/** The same instants as `ranges`, as disjoint ranges in order. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { from, to } of [...ranges].sort((first, second) =>
    compareStrings(first.from, second.from),
  )) {
    const lastRange = mergedRanges.at(-1);
    if (!lastRange || lastRange.to < from) mergedRanges.push({ from, to });
    else if (lastRange.to < to) lastRange.to = to;
  }
  return mergedRanges;
}

/** The instants that are in both `firstRanges` and `secondRanges`. */
export function intersectRanges(
  firstRanges: readonly TimeRange[],
  secondRanges: readonly TimeRange[],
): TimeRange[] {
  const ranges = firstRanges.flatMap((first) =>
    secondRanges.map((second) => ({
      from: first.from > second.from ? first.from : second.from,
      to: first.to < second.to ? first.to : second.to,
    })),
  );
  return mergeRanges(ranges.filter(({ from, to }) => from < to));
}

export function coversRange(mergedRanges: readonly TimeRange[], { from, to }: TimeRange): boolean {
  return mergedRanges.some((range) => range.from <= from && to <= range.to);
}

/** What is always kept offline: 7 days back, 14 ahead, and this and the previous pay period. */
export function getCacheWindow(now: number, settings: PayPeriodSettings): TimeRange {
  const today = getLocalDate(now, settings.timezone);
  const days = getDateRange(
    addDays(today, -PAST_DAY_COUNT),
    addDays(today, FUTURE_DAY_COUNT),
    settings.timezone,
  );
  const payPeriod = getPayPeriod(now, settings);
  const { from } = getPreviousPayPeriod(payPeriod, settings);
  return {
    from: from < days.from ? from : days.from,
    to: payPeriod.to > days.to ? payPeriod.to : days.to,
  };
}
