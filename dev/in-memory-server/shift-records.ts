import {
  clientSummarySchema,
  hasRole,
  type NotificationKind,
  type ShiftDetail,
  type ShiftSummary,
  type TimeEntry,
  toIsoString,
} from '@home-care-clock/domain';

import type { CallerContext, PublicContext } from './handler-types';
import { canSeeRecordsOf, filterRecords, getRecord } from './records';
import type { ServerState, StoredShift } from './server-state';

export function getVisibleShift(context: CallerContext, shiftId: string): StoredShift {
  return getRecord(context.state.shifts, shiftId, ({ caregiverId }) =>
    canSeeRecordsOf(context, caregiverId),
  );
}

export function getCaregiverShifts(state: ServerState, caregiverId: string): StoredShift[] {
  return filterRecords(state.shifts, (shift) => shift.caregiverId === caregiverId);
}

/** The API does not report a deferred entry. */
export function getReportedEntry({ entry }: StoredShift): TimeEntry | null {
  return entry?.deferred ? null : entry;
}

export function grantsClientAccess({ status, entry }: StoredShift): boolean {
  return status !== 'cancelled' || entry !== null;
}

export function getShiftSummary(state: ServerState, shiftId: string): ShiftSummary {
  const { id, start, end, clientId, caregiverId } = getRecord(state.shifts, shiftId);
  return {
    id,
    start,
    end,
    client: getRecord(state.clients, clientId),
    caregiver: getRecord(state.users, caregiverId),
  };
}

export function toShiftDetail({ state, caller }: CallerContext, shift: StoredShift): ShiftDetail {
  const { client, caregiver } = getShiftSummary(state, shift.id);
  const hasClientAccess = hasRole(caller.role, 'coordinator') || grantsClientAccess(shift);
  return {
    ...shift,
    client: hasClientAccess ? client : clientSummarySchema.parse(client),
    caregiver,
    timeEntry: getReportedEntry(shift),
  };
}

export function changeShift(shift: StoredShift, changes: Partial<StoredShift>, now: number): void {
  const updatedAt = toIsoString(Math.max(now, Date.parse(shift.updatedAt) + 1));
  Object.assign(shift, changes, { updatedAt });
}

export function notifyCaregiver(
  { state, now }: PublicContext,
  kind: NotificationKind,
  shift: StoredShift,
  refId: string = shift.id,
): void {
  const id = state.generateId();
  const references = { userId: shift.caregiverId, shiftId: shift.id, refId };
  state.notifications.set(id, {
    id,
    kind,
    ...references,
    read: false,
    createdAt: toIsoString(now),
  });
}
