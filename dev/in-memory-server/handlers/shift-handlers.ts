import {
  ApiError,
  canCancelShift,
  clearMissedStatus,
  overlapsRange,
  type RouteRequest,
  shiftTimesSchema,
  toIsoString,
} from '@home-care-clock/domain';

import { getVisibleClient } from '../client-access';
import type { CallerContext, HandlerGroup } from '../handler-types';
import { createPage, matchesFilter } from '../lists';
import { canSeeRecordsOf, createRecordOnce, filterRecords, getRecord } from '../records';
import type { StoredShift } from '../server-state';
import {
  changeShift,
  getCaregiverShifts,
  getVisibleShift,
  notifyCaregiver,
  toShiftDetail,
} from '../shift-records';
import { parseInput, rejectFields } from '../validation';

function assertChangeable(
  { id, status, clockEvents }: StoredShift,
  { allowClocked = false } = {},
): void {
  if (status === 'cancelled') throw new ApiError('shift_cancelled', `Shift ${id} is cancelled`);
  if (!allowClocked && !canCancelShift(clockEvents)) {
    throw new ApiError('shift_started', `Shift ${id} has clock events`);
  }
}

function assertNoOverlap({ state }: CallerContext, shift: StoredShift): void {
  const conflictingShiftId = getCaregiverShifts(state, shift.caregiverId).find(
    (other) =>
      ![shift.id, shift.replacesShiftId].includes(other.id) &&
      other.status !== 'cancelled' &&
      overlapsRange(other, { from: shift.start, to: shift.end }),
  )?.id;
  if (conflictingShiftId) {
    throw new ApiError('shift_overlap', `Overlaps shift ${conflictingShiftId}`, {
      conflictingShiftId,
    });
  }
}

function selectServiceCode(
  { state, caller }: CallerContext,
  requestedCode?: string | null,
): string {
  const { serviceTypes } = getRecord(state.agencies, caller.agencyId);
  return (
    serviceTypes.find(({ code }) => !requestedCode || code === requestedCode)?.code ??
    rejectFields({ serviceCode: 'Choose one of the agency’s service types.' })
  );
}

function markCancelled(context: CallerContext, shift: StoredShift): void {
  assertChangeable(shift);
  changeShift(shift, { status: 'cancelled' }, context.now);
  notifyCaregiver(context, 'shift_cancelled', shift);
}

function scheduleShift(
  context: CallerContext,
  input: RouteRequest<'createShift'>['body'],
): StoredShift {
  const client = getVisibleClient(context, input.clientId);
  const caregiver = getRecord(context.state.users, input.caregiverId, ({ id }) =>
    canSeeRecordsOf(context, id),
  );
  if (!client.active) rejectFields({ clientId: 'This client is no longer active.' });
  if (!caregiver.active) rejectFields({ caregiverId: 'This caregiver is no longer active.' });
  const shift: StoredShift = {
    ...input,
    agencyId: client.agencyId,
    status: 'scheduled',
    serviceCode: selectServiceCode(context, input.serviceCode ?? client.defaultServiceCode),
    replacesShiftId: input.replacesShiftId ?? null,
    updatedAt: toIsoString(context.now),
    earliestStart: input.start,
    clockEvents: [],
    entry: null,
  };
  assertNoOverlap(context, shift);
  if (shift.replacesShiftId)
    markCancelled(context, getVisibleShift(context, shift.replacesShiftId));
  notifyCaregiver(context, 'shift_assigned', shift);
  return shift;
}

export const SHIFT_HANDLERS = {
  listShifts(context, { query }) {
    const shifts = filterRecords(context.state.shifts, (shift) => {
      const isCallerClockedIn =
        shift.caregiverId === context.caller.id && shift.entry?.status === 'open';
      return (
        canSeeRecordsOf(context, shift.caregiverId) &&
        matchesFilter(query.caregiverId, shift.caregiverId) &&
        (isCallerClockedIn || overlapsRange(shift, query))
      );
    });
    return createPage(
      shifts.map((shift) => toShiftDetail(context, shift)),
      query,
      ({ start }) => start,
    );
  },

  getShift: (context, { params }) => toShiftDetail(context, getVisibleShift(context, params.id)),

  createShift(context, { body }) {
    const shift = createRecordOnce(context, context.state.shifts, {
      id: body.id,
      isOwnRecord: ({ agencyId }) => agencyId === context.caller.agencyId,
      buildRecord: () => scheduleShift(context, body),
    });
    return toShiftDetail(context, shift);
  },

  updateShift(context, { params, body }) {
    const shift = getVisibleShift(context, params.id);
    const updatedShift = { ...shift, ...body };
    const { start, end } = parseInput(shiftTimesSchema, updatedShift);
    assertChangeable(shift, { allowClocked: start === shift.start });
    assertNoOverlap(context, updatedShift);
    selectServiceCode(context, body.serviceCode);

    if (start < shift.earliestStart) updatedShift.earliestStart = start;
    if (start !== shift.start || end !== shift.end)
      updatedShift.status = clearMissedStatus(shift.status);
    if (JSON.stringify(updatedShift) !== JSON.stringify(shift)) {
      changeShift(shift, updatedShift, context.now);
      notifyCaregiver(context, 'shift_changed', shift);
    }
    return toShiftDetail(context, shift);
  },

  cancelShift(context, { params }) {
    const shift = getVisibleShift(context, params.id);
    if (shift.status !== 'cancelled') markCancelled(context, shift);
    return toShiftDetail(context, shift);
  },
} satisfies HandlerGroup;
