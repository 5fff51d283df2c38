import { type ClockEventTiming, type DerivedTimeEntry, deriveTimeEntry } from './derive-time-entry';
import { compareEntries } from './entry-overlap';

export interface PlannedTimeEntry extends DerivedTimeEntry {
  /**
   * The clock-in would open a second entry for the caregiver. The API reports no entry for it
   * until its own clock-out arrives or the other entry closes.
   */
  deferred: boolean;
}

/**
 * The entries to write after a shift's events change: the shift's own first, then the earliest
 * deferred one if the caregiver is left with no open entry.
 *
 * `otherEntries` must include every open entry of the caregiver's other shifts, deferred or not.
 */
export function planTimeEntries(
  shiftEvents: readonly ClockEventTiming[],
  otherEntries: readonly PlannedTimeEntry[],
): PlannedTimeEntry[] {
  const entry = deriveTimeEntry(shiftEvents);
  if (!entry) return [];

  const hasOtherOpenEntry = otherEntries.some(
    (other) => other.status === 'open' && !other.deferred,
  );
  if (entry.status === 'open') return [{ ...entry, deferred: hasOtherOpenEntry }];

  const promotedEntries = hasOtherOpenEntry
    ? []
    : otherEntries
        .filter((other) => other.deferred)
        .sort(compareEntries)
        .slice(0, 1);
  return [entry, ...promotedEntries].map((plannedEntry) => ({ ...plannedEntry, deferred: false }));
}
