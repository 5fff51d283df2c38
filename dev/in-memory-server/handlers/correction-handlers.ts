import {
  ApiError,
  assertValidCorrection,
  buildCorrectionEvents,
  canDecideCorrection,
  type CorrectionDetail,
  type CorrectionInput,
  toIsoString,
} from '@home-care-clock/domain';

import type { CallerContext, HandlerGroup } from '../handler-types';
import { createPage, isListed, matchesFilter } from '../lists';
import { canSeeRecordsOf, createRecordOnce, filterRecords, getRecord } from '../records';
import type { ServerState, StoredCorrection } from '../server-state';
import {
  getReportedEntry,
  getShiftSummary,
  getVisibleShift,
  notifyCaregiver,
} from '../shift-records';
import { appendClockEvents, getRuleContext } from '../timeclock';

function getVisibleCorrection(context: CallerContext, id: string): StoredCorrection {
  return getRecord(context.state.corrections, id, ({ userId }) => canSeeRecordsOf(context, userId));
}

function toCorrectionDetail(state: ServerState, correction: StoredCorrection): CorrectionDetail {
  const shift = getRecord(state.shifts, correction.shiftId);
  return {
    ...correction,
    timeEntryId: getReportedEntry(shift)?.id ?? null,
    shift: getShiftSummary(state, shift.id),
    reviewer: correction.reviewerId ? getRecord(state.users, correction.reviewerId) : null,
    clockEvents: shift.clockEvents,
  };
}

function buildCorrection(context: CallerContext, input: CorrectionInput): StoredCorrection {
  const { state, caller, now } = context;
  const shift = getVisibleShift(context, input.shiftId);
  assertValidCorrection(input, getRuleContext(state, shift), now);
  const shiftCorrections = filterRecords(state.corrections, ({ shiftId }) => shiftId === shift.id);
  if (shiftCorrections.some(({ status }) => status === 'pending')) {
    throw new ApiError('correction_already_pending', `Shift ${shift.id} has a pending correction`);
  }
  return {
    ...input,
    userId: shift.caregiverId,
    createdBy: caller.id,
    createdAt: toIsoString(now),
    status: 'pending',
    reviewerId: null,
    reviewerComment: null,
    reviewedAt: null,
  };
}

function applyCorrection(context: CallerContext, correction: StoredCorrection): void {
  const { state, now } = context;
  const shift = getRecord(state.shifts, correction.shiftId);
  assertValidCorrection(correction, getRuleContext(state, shift), now);
  const events = buildCorrectionEvents(correction, shift.clockEvents, now, state.generateId);
  appendClockEvents(context, shift, events);
}

export const CORRECTION_HANDLERS = {
  createCorrection(context, { body }) {
    const correction = createRecordOnce(context, context.state.corrections, {
      id: body.id,
      isOwnRecord: ({ createdBy }) => createdBy === context.caller.id,
      buildRecord: () => buildCorrection(context, body),
    });
    return toCorrectionDetail(context.state, correction);
  },

  listCorrections(context, { query }) {
    const corrections = filterRecords(context.state.corrections, ({ status }) =>
      matchesFilter(query.status, status),
    )
      .map((correction) => toCorrectionDetail(context.state, correction))
      .filter((detail) => isListed(context, query, { ...detail, time: detail.shift.start }));
    return createPage(corrections, query, ({ createdAt }) => createdAt, 'desc');
  },

  getCorrection: (context, { params }) =>
    toCorrectionDetail(context.state, getVisibleCorrection(context, params.id)),

  decideCorrection(context, { params: { id }, body: { status, reviewerComment = null } }) {
    const { state, caller, now } = context;
    const correction = getVisibleCorrection(context, id);
    if (!canDecideCorrection(caller, correction)) {
      throw new ApiError('forbidden', `Correction ${id} concerns the hours of the caller`);
    }
    if (correction.status === 'pending') {
      if (status === 'approved') applyCorrection(context, correction);
      const reviewedAt = toIsoString(now);
      Object.assign(correction, { status, reviewerComment, reviewedAt, reviewerId: caller.id });
      notifyCaregiver(
        context,
        'correction_decided',
        getRecord(state.shifts, correction.shiftId),
        id,
      );
    } else if (correction.status !== status) {
      throw new ApiError('correction_already_decided', `Correction ${id} is ${correction.status}`);
    }
    return toCorrectionDetail(state, correction);
  },
} satisfies HandlerGroup;
