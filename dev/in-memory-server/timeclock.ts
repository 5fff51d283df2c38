import {
  clearMissedStatus,
  type ClockEvent,
  compareClockEvents,
  deriveShiftStatus,
  isPastMissedDeadline,
  type PlannedTimeEntry,
  planTimeEntries,
} from '@home-care-clock/domain';

import type { PublicContext } from './handler-types';
import { getRecord } from './records';
import type { ServerState, StoredShift } from './server-state';
import { changeShift, getCaregiverShifts } from './shift-records';

interface RuleContext {
  shift: StoredShift;
  shiftEvents: ClockEvent[];
  otherEntries: PlannedTimeEntry[];
}

export function getRuleContext(state: ServerState, shift: StoredShift): RuleContext {
  const otherShifts = getCaregiverShifts(state, shift.caregiverId).filter(
    (other) => other !== shift,
  );
  return {
    shift,
    shiftEvents: shift.clockEvents,
    otherEntries: otherShifts.flatMap(({ entry }) => entry ?? []),
  };
}

/** Stores `events` with the time entries and shift statuses that they imply. */
export function appendClockEvents(
  { state, now }: PublicContext,
  shift: StoredShift,
  events: ClockEvent[],
): void {
  events.forEach((event) => state.clockEvents.set(event.id, event));
  shift.clockEvents = [...shift.clockEvents, ...events].sort(compareClockEvents);

  const { shiftEvents, otherEntries } = getRuleContext(state, shift);
  for (const entry of planTimeEntries(shiftEvents, otherEntries)) {
    const entryShift = getRecord(state.shifts, entry.shiftId);
    const id = entryShift.entry?.id ?? state.generateId();
    entryShift.entry = { ...entry, id, userId: shift.caregiverId };
    const status = entry.deferred
      ? clearMissedStatus(entryShift.status)
      : deriveShiftStatus(entryShift.status, entry);
    if (status !== entryShift.status) changeShift(entryShift, { status }, now);
  }
}

export function markMissedShifts(state: ServerState, now: number): void {
  for (const shift of state.shifts.values()) {
    if (shift.status === 'scheduled' && !shift.entry && isPastMissedDeadline(shift, now)) {
      changeShift(shift, { status: 'missed' }, now);
    }
  }
}
