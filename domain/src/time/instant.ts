export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = string | number;

/** A half-open range of UTC ISO 8601 instants, as list routes take it. */
export interface TimeRange {
  from: string;
  to: string;
}

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toIsoString(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function isWithinRange(instant: Instant, { from, to }: TimeRange): boolean {
  const epochMs = toEpochMs(instant);
  return epochMs >= toEpochMs(from) && epochMs < toEpochMs(to);
}

/** Whether a half-open interval overlaps `range`. All four instants are in `toIsoString` form. */
export function overlapsRange(
  { start, end }: { start: string; end: string },
  range: TimeRange,
): boolean {
  return start < range.to && end > range.from;
}

/** Code-unit order, which is chronological for UTC ISO 8601 strings of equal precision. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
