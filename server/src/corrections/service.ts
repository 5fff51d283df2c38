import { randomUUID } from 'node:crypto';

import {
  ApiError,
  assertValidCorrection,
  buildCorrectionEvents,
  canDecideCorrection,
  type CorrectionDetail,
  type CorrectionInput,
  type RouteRequest,
  toIsoString,
} from '@home-care-clock/domain';

import { findCorrection, insertCorrection, storeDecision } from './queries';
import { getTimeclockState, type TimeclockState } from '../clock-events/timeclock-state';
import { appendClockEvents } from '../clock-events/timeclock-write';
import { createIdempotently, type CreateResult } from '../database/idempotent-create';
import { requireRecord } from '../http/api-errors';
import { type RequestContext, runInTransaction } from '../http/request-context';
import { notifyCaregiver } from '../notifications/service';
import { lockCaregivers } from '../shifts/caregiver-lock';
import { lockShiftCaregiver } from '../shifts/service';

export async function getCorrection(
  { database, caller }: RequestContext,
  correctionId: string,
): Promise<CorrectionDetail> {
  const correction = await findCorrection(database, caller, correctionId);
  return requireRecord(correction, 'correction', correctionId);
}

/** Returns the state that the proposal is valid against. The caregiver must be locked. */
async function validateProposal(
  { database, now }: RequestContext,
  proposal: CorrectionInput,
): Promise<TimeclockState> {
  const range = { from: proposal.proposedIn, to: proposal.proposedOut };
  const state = await getTimeclockState(database, proposal.shiftId, range);
  assertValidCorrection(proposal, state, now);
  return state;
}

async function storeRequest(context: RequestContext, input: CorrectionInput): Promise<void> {
  await lockShiftCaregiver(context, input.shiftId);
  const { shift } = await validateProposal(context, input);
  const isInserted = await insertCorrection(context.database, {
    ...input,
    agencyId: shift.agencyId,
    userId: shift.caregiverId,
    createdBy: context.caller.id,
    createdAt: toIsoString(context.now),
  });
  if (!isInserted) {
    throw new ApiError('correction_already_pending', `Shift ${shift.id} has a pending correction`);
  }
}

export function createCorrection(
  context: RequestContext,
  input: CorrectionInput,
): Promise<CreateResult<CorrectionDetail>> {
  return createIdempotently({
    id: input.id,
    findRecord: async () => {
      const correction = await findCorrection(context.database, context.caller, input.id);
      return correction?.createdBy === context.caller.id ? correction : undefined;
    },
    insertRecord: () =>
      runInTransaction(context, (transaction) => storeRequest(transaction, input)),
  });
}

/** Repeating the stored decision changes nothing. */
export async function decideCorrection(
  requestContext: RequestContext,
  correctionId: string,
  { status, reviewerComment = null }: RouteRequest<'decideCorrection'>['body'],
): Promise<CorrectionDetail> {
  const { caller, now } = requestContext;
  const { userId, shiftId } = await getCorrection(requestContext, correctionId);
  if (!canDecideCorrection(caller, { userId })) {
    throw new ApiError('forbidden', 'Only an admin can decide a correction of their own hours');
  }

  return runInTransaction(requestContext, async (context) => {
    await lockCaregivers(context.database, [userId]);
    const correction = await getCorrection(context, correctionId);
    if (correction.status === status) return correction;
    if (correction.status !== 'pending') {
      const message = `Correction ${correctionId} is already ${correction.status}`;
      throw new ApiError('correction_already_decided', message);
    }

    if (status === 'approved') {
      const state = await validateProposal(context, correction);
      const events = buildCorrectionEvents(correction, state.shiftEvents, now, randomUUID);
      await appendClockEvents(context.database, state, events, now);
    }
    await storeDecision(context.database, correctionId, {
      status,
      reviewerId: caller.id,
      reviewerComment,
      reviewedAt: toIsoString(now),
    });
    const shift = { id: shiftId, caregiverId: userId };
    await notifyCaregiver(context, 'correction_decided', shift, correctionId);
    return getCorrection(context, correctionId);
  });
}
