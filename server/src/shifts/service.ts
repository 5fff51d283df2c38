import { isDeepStrictEqual } from 'node:util';

import {
  ApiError,
  canCancelShift,
  clearMissedStatus,
  type RouteRequest,
  type Shift,
  type ShiftDetail,
  shiftTimesSchema,
  toIsoString,
  validateFields,
} from '@home-care-clock/domain';

import { lockCaregivers } from './caregiver-lock';
import {
  applyShiftChanges,
  findOverlappingShiftId,
  findParticipants,
  findShift,
  findShiftCaregiverId,
  insertShift,
} from './queries';
import { getAgency } from '../auth/queries';
import { createIdempotently, type CreateResult } from '../database/idempotent-create';
import { createValidationError, requireRecord } from '../http/api-errors';
import { type RequestContext, runInTransaction } from '../http/request-context';
import { notifyCaregiver } from '../notifications/service';

type ShiftInput = RouteRequest<'createShift'>['body'];

export async function getShift(
  { database, caller }: RequestContext,
  shiftId: string,
): Promise<ShiftDetail> {
  return requireRecord(await findShift(database, caller, shiftId), 'shift', shiftId);
}

/** Locks the caregiver of a shift that the caller can see, together with `otherUserIds`. */
export async function lockShiftCaregiver(
  { database, caller }: RequestContext,
  shiftId: string,
  otherUserIds: string[] = [],
): Promise<void> {
  const caregiverId = await findShiftCaregiverId(database, caller, shiftId);
  await lockCaregivers(database, [requireRecord(caregiverId, 'shift', shiftId), ...otherUserIds]);
}

function assertNotCancelled(shift: Shift): void {
  if (shift.status === 'cancelled') {
    throw new ApiError('shift_cancelled', `Shift ${shift.id} is cancelled`);
  }
}

function assertNotStarted(shift: ShiftDetail): void {
  if (!canCancelShift(shift.clockEvents)) {
    throw new ApiError('shift_started', `Shift ${shift.id} has clock events`);
  }
}

async function assertNoOverlap(
  { database }: RequestContext,
  shift: Pick<Shift, 'id' | 'caregiverId' | 'start' | 'end'>,
): Promise<void> {
  const conflictingShiftId = await findOverlappingShiftId(database, shift);
  if (conflictingShiftId) {
    const message = `start ${shift.start} and end ${shift.end} overlap shift ${conflictingShiftId}`;
    throw new ApiError('shift_overlap', message, { conflictingShiftId });
  }
}

/**
 * `requestedCode`, else the client's `defaultCode`, else the agency's first. A shift may keep its
 * `currentCode` after the agency has stopped offering it.
 */
async function resolveServiceCode(
  { database, caller }: RequestContext,
  requestedCode: string | undefined,
  { currentCode, defaultCode }: { currentCode?: string; defaultCode?: string | null },
): Promise<string> {
  if (requestedCode !== undefined && requestedCode === currentCode) return requestedCode;
  const codes = (await getAgency(database, caller.agencyId)).serviceTypes.map(({ code }) => code);
  const serviceCode = requestedCode ?? codes.find((code) => code === defaultCode) ?? codes[0];
  if (serviceCode === undefined || !codes.includes(serviceCode)) {
    throw createValidationError({ serviceCode: 'Choose one of the agency’s service types.' });
  }
  return serviceCode;
}

async function cancelLockedShift(context: RequestContext, shift: ShiftDetail): Promise<void> {
  assertNotCancelled(shift);
  assertNotStarted(shift);
  await applyShiftChanges(context.database, shift.id, { status: 'cancelled' }, context.now);
  await notifyCaregiver(context, 'shift_cancelled', shift);
}

async function buildShift(context: RequestContext, input: ShiftInput): Promise<Shift> {
  const { agencyId } = context.caller;
  const participants = await findParticipants(context.database, { ...input, agencyId });
  const client = requireRecord(participants.client, 'client', input.clientId);
  const caregiver = requireRecord(participants.caregiver, 'user', input.caregiverId);
  if (!client.active) throw createValidationError({ clientId: 'This client is no longer active.' });
  if (!caregiver.active) {
    throw createValidationError({ caregiverId: 'This caregiver is no longer active.' });
  }
  const replacedShift = input.replacesShiftId
    ? await getShift(context, input.replacesShiftId)
    : null;
  return {
    ...input,
    agencyId,
    status: 'scheduled',
    serviceCode: await resolveServiceCode(context, input.serviceCode, {
      currentCode: replacedShift?.serviceCode,
      defaultCode: client.defaultServiceCode,
    }),
    replacesShiftId: input.replacesShiftId ?? null,
    updatedAt: toIsoString(context.now),
  };
}

async function scheduleShift(context: RequestContext, shift: Shift): Promise<void> {
  if (shift.replacesShiftId) {
    await lockShiftCaregiver(context, shift.replacesShiftId, [shift.caregiverId]);
    await cancelLockedShift(context, await getShift(context, shift.replacesShiftId));
  } else {
    await lockCaregivers(context.database, [shift.caregiverId]);
  }
  await assertNoOverlap(context, shift);
  await insertShift(context.database, shift);
  await notifyCaregiver(context, 'shift_assigned', shift);
}

export function createShift(
  context: RequestContext,
  input: ShiftInput,
): Promise<CreateResult<ShiftDetail>> {
  return createIdempotently({
    id: input.id,
    findRecord: () => findShift(context.database, context.caller, input.id),
    insertRecord: async () => {
      const shift = await buildShift(context, input);
      await runInTransaction(context, (transaction) => scheduleShift(transaction, shift));
    },
  });
}

/** A clocked shift keeps its start. Its end, tasks and service type can still change. */
export function updateShift(
  requestContext: RequestContext,
  shiftId: string,
  changes: RouteRequest<'updateShift'>['body'],
): Promise<ShiftDetail> {
  return runInTransaction(requestContext, async (context) => {
    await lockShiftCaregiver(context, shiftId);
    const shift = await getShift(context, shiftId);
    assertNotCancelled(shift);
    const updatedShift = { ...shift, ...changes };
    if (isDeepStrictEqual(updatedShift, shift)) return shift;

    const isMoved = updatedShift.start !== shift.start || updatedShift.end !== shift.end;
    const fieldErrors = validateFields(shiftTimesSchema, updatedShift);
    if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
    if (updatedShift.start !== shift.start) assertNotStarted(shift);
    if (isMoved) await assertNoOverlap(context, updatedShift);
    const serviceCode = await resolveServiceCode(context, updatedShift.serviceCode, {
      currentCode: shift.serviceCode,
    });
    const status = isMoved ? clearMissedStatus(shift.status) : shift.status;

    const { database, now } = context;
    await applyShiftChanges(database, shiftId, { ...changes, serviceCode, status }, now);
    await notifyCaregiver(context, 'shift_changed', shift);
    return getShift(context, shiftId);
  });
}

/** Cancelling a cancelled shift changes nothing. */
export function cancelShift(requestContext: RequestContext, shiftId: string): Promise<ShiftDetail> {
  return runInTransaction(requestContext, async (context) => {
    await lockShiftCaregiver(context, shiftId);
    const shift = await getShift(context, shiftId);
    if (shift.status === 'cancelled') return shift;
    await cancelLockedShift(context, shift);
    return getShift(context, shiftId);
  });
}
