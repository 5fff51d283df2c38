import type { DerivedTimeEntry } from './derive-time-entry';
import { compareStrings, MINUTE_MS } from '../time/instant';

export type EntryTimes = Pick<DerivedTimeEntry, 'clockInAt' | 'clockOutAt'>;
type ShiftEntryTimes = EntryTimes & Pick<DerivedTimeEntry, 'shiftId'>;

/** Milliseconds that all of `entries` share. An open entry has no end. */
export function calculateSharedMs(...entries: EntryTimes[]): number {
  const start = Math.max(...entries.map(({ clockInAt }) => Date.parse(clockInAt)));
  const end = Math.min(
    ...entries.map(({ clockOutAt }) => (clockOutAt === null ? Infinity : Date.parse(clockOutAt))),
  );
  return Math.max(0, end - start);
}

export function compareEntries(first: ShiftEntryTimes, second: ShiftEntryTimes): number {
  return (
    compareStrings(first.clockInAt, second.clockInAt) ||
    compareStrings(first.shiftId, second.shiftId)
  );
}

/**
 * Minutes of `entry` that are already counted. `countedUntil` is the latest `clockOutAt` among the
 * caregiver's entries that precede it in `compareEntries` order, or null when there is none.
 */
export function calculateOverlapMinutes(entry: EntryTimes, countedUntil: string | null): number {
  if (entry.clockOutAt === null || countedUntil === null) return 0;
  const countedTimes = { clockInAt: entry.clockInAt, clockOutAt: countedUntil };
  return Math.round(calculateSharedMs(entry, countedTimes) / MINUTE_MS);
}

/** One caregiver's `entries` in clock-in order. A shared minute belongs to the earlier clock-in. */
export function assignOverlapMinutes<Entry extends ShiftEntryTimes>(
  entries: readonly Entry[],
): (Entry & { overlapMinutes: number })[] {
  let countedUntil: string | null = null;
  return [...entries].sort(compareEntries).map((entry) => {
    const overlapMinutes = calculateOverlapMinutes(entry, countedUntil);
    if (entry.clockOutAt !== null && entry.clockOutAt > (countedUntil ?? '')) {
      countedUntil = entry.clockOutAt;
    }
    return { ...entry, overlapMinutes };
  });
}

export function sumPayableMinutes(
  entries: readonly { minutes: number; overlapMinutes: number }[],
): number {
  return entries.reduce((total, entry) => total + entry.minutes - entry.overlapMinutes, 0);
}
