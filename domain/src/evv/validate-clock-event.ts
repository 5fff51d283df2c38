import { type ClockEventTiming, deriveTimeEntry } from './derive-time-entry';
import { calculateSharedMs, type EntryTimes } from './entry-overlap';
import { getClockInOpeningTime, isPastMissedDeadline } from './shift-deadlines';
import type { ClockEvent, ViolationCode } from '../schemas/clock-event';
import type { Shift } from '../schemas/shift';

export interface ClockRuleContext {
  shift: Pick<Shift, 'start' | 'end' | 'status'>;
  /** The events that the shift already has. */
  shiftEvents: readonly ClockEventTiming[];
  /**
   * Entries of the caregiver's other shifts: at least the open ones, deferred or not, and those
   * that overlap the time from this shift's clock-in to the event.
   */
  otherEntries: readonly EntryTimes[];
}

function validateClockIn(
  deviceTime: string,
  { shift, shiftEvents, otherEntries }: ClockRuleContext,
): ViolationCode | null {
  const time = Date.parse(deviceTime);
  const isClockedIn = shiftEvents.some((event) => event.kind === 'in');
  const isDuringEntry = ({ clockInAt, clockOutAt }: EntryTimes): boolean =>
    clockOutAt !== null && clockInAt <= deviceTime && deviceTime < clockOutAt;

  if (time < getClockInOpeningTime(shift)) return 'shift_moved';
  if (!isClockedIn && isPastMissedDeadline(shift, time)) return 'shift_missed';
  if (otherEntries.some((other) => other.clockOutAt === null)) return 'time_entry_already_open';
  if (otherEntries.some(isDuringEntry)) return 'time_entry_overlap';
  return isClockedIn ? 'already_clocked_in' : null;
}

function validateClockOut(
  deviceTime: string,
  { shiftEvents, otherEntries }: ClockRuleContext,
): ViolationCode | null {
  const entry = deriveTimeEntry(shiftEvents);
  const workedTimes = entry && { clockInAt: entry.clockInAt, clockOutAt: deviceTime };

  if (workedTimes && otherEntries.some((other) => calculateSharedMs(workedTimes, other) > 0)) {
    return 'time_entry_overlap';
  }
  if (shiftEvents.some((event) => event.kind === 'out')) return 'already_clocked_out';
  return entry ? null : 'not_clocked_in';
}

/** The first rule that the event breaks at its `deviceTime`, or null. */
export function validateClockEvent(
  { kind, deviceTime }: Pick<ClockEvent, 'kind' | 'deviceTime'>,
  context: ClockRuleContext,
): ViolationCode | null {
  if (context.shift.status === 'cancelled') return 'shift_cancelled';
  return kind === 'in'
    ? validateClockIn(deviceTime, context)
    : validateClockOut(deviceTime, context);
}
