import type { ClockEvent } from '../schemas/clock-event';
import type { ShiftStatus } from '../schemas/shift';
import type { TimeEntry } from '../schemas/time-entry';
import { compareStrings, MINUTE_MS } from '../time/instant';

/** The fields of a clock event that decide a time entry. */
export type ClockEventTiming = Pick<
  ClockEvent,
  'id' | 'shiftId' | 'kind' | 'deviceTime' | 'serverTime' | 'correctionId'
>;

export type DerivedTimeEntry = Omit<TimeEntry, 'id' | 'userId'>;

/** Orders by `deviceTime`, then clock-in first, then id, whatever the order of arrival. */
export function compareClockEvents(first: ClockEventTiming, second: ClockEventTiming): number {
  return (
    compareStrings(first.deviceTime, second.deviceTime) ||
    compareStrings(first.kind, second.kind) ||
    compareStrings(first.id, second.id)
  );
}

export function calculateMinutes(clockInAt: string, clockOutAt: string): number {
  return Math.max(0, Math.round((Date.parse(clockOutAt) - Date.parse(clockInAt)) / MINUTE_MS));
}

/** An event written by the most recently approved correction. */
export function findLatestCorrectionEvent(
  shiftEvents: readonly ClockEventTiming[],
): ClockEventTiming | undefined {
  return shiftEvents
    .filter((event) => event.correctionId !== null)
    .sort((first, second) => compareStrings(first.serverTime ?? '', second.serverTime ?? ''))
    .at(-1);
}

/**
 * The entry that one shift's events imply: the latest approved correction, else the earliest
 * clock-in and the latest clock-out. Null when there is no clock-in.
 */
export function deriveTimeEntry(shiftEvents: readonly ClockEventTiming[]): DerivedTimeEntry | null {
  const correctionId = findLatestCorrectionEvent(shiftEvents)?.correctionId ?? null;
  const effectiveEvents = shiftEvents
    .filter((event) => event.correctionId === correctionId)
    .sort(compareClockEvents);
  const clockIn = effectiveEvents.find((event) => event.kind === 'in');
  const clockOut = effectiveEvents.findLast((event) => event.kind === 'out');
  if (!clockIn) return null;

  const closedStatus = correctionId === null ? 'closed' : 'corrected';
  return {
    shiftId: clockIn.shiftId,
    clockInId: clockIn.id,
    clockOutId: clockOut?.id ?? null,
    clockInAt: clockIn.deviceTime,
    clockOutAt: clockOut?.deviceTime ?? null,
    minutes: clockOut ? calculateMinutes(clockIn.deviceTime, clockOut.deviceTime) : 0,
    status: clockOut ? closedStatus : 'open',
  };
}

/** An approved correction with equal times means that the visit was not worked. */
export function isVoidedEntry(entry: DerivedTimeEntry | null): boolean {
  return entry?.status === 'corrected' && entry.clockInAt === entry.clockOutAt;
}

/** A shift with clock events can be cancelled or replaced only when its entry is voided. */
export function canCancelShift(shiftEvents: readonly ClockEventTiming[]): boolean {
  return shiftEvents.length === 0 || isVoidedEntry(deriveTimeEntry(shiftEvents));
}

/** The status of a shift once it has `entry`. A cancelled shift stays cancelled. */
export function deriveShiftStatus(
  currentStatus: ShiftStatus,
  entry: Pick<DerivedTimeEntry, 'status'> | null,
): ShiftStatus {
  if (currentStatus === 'cancelled' || entry === null) return currentStatus;
  return entry.status === 'open' ? 'in_progress' : 'completed';
}

/** The status of a shift that has been moved, or has received a deferred clock-in. */
export function clearMissedStatus(status: ShiftStatus): ShiftStatus {
  return status === 'missed' ? 'scheduled' : status;
}
