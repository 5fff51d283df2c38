import {
  ApiError,
  assignOverlapMinutes,
  type ClockEvent,
  type ClockEventDetail,
  type ClockEventInput,
  collectFlags,
  needsReview,
  receiveClockEvent,
} from '@home-care-clock/domain';

import type { CallerContext, HandlerGroup } from '../handler-types';
import { createPage, isListed } from '../lists';
import {
  canSeeRecordsOf,
  createRecordOnce,
  filterRecords,
  getRecord,
  requireRole,
} from '../records';
import { storeReview } from '../reviews';
import type { ServerState } from '../server-state';
import { authenticateDeactivatedCaller } from '../sessions';
import { getCaregiverShifts, getReportedEntry, getShiftSummary } from '../shift-records';
import { appendClockEvents, getRuleContext } from '../timeclock';

function recordClockEvent(context: CallerContext, input: ClockEventInput): ClockEvent {
  const { state, caller, now } = context;
  return createRecordOnce(context, state.clockEvents, {
    id: input.id,
    isOwnRecord: ({ userId }) => userId === caller.id,
    buildRecord() {
      const shift = getRecord(
        state.shifts,
        input.shiftId,
        ({ caregiverId }) => caregiverId === caller.id,
      );
      const { lat, lng } = getRecord(state.clients, shift.clientId);
      const radiusMeters = getRecord(state.agencies, shift.agencyId).geofenceMeters;
      const eventContext = {
        ...getRuleContext(state, shift),
        userId: caller.id,
        geofence: { lat, lng, radiusMeters },
        earliestStart: shift.earliestStart,
        isAccountDeactivated: !caller.active,
      };
      const event = receiveClockEvent(input, eventContext, now);
      appendClockEvents(context, shift, [event]);
      return event;
    },
  });
}

function toEventDetail(state: ServerState, event: ClockEvent): ClockEventDetail {
  const review = state.reviews.get(event.id) ?? null;
  return { ...event, review, shift: getShiftSummary(state, event.shiftId) };
}

export const CLOCK_EVENT_HANDLERS = {
  createClockEvent(context, { body }) {
    const clockEvent = recordClockEvent(context, body);
    const shift = getRecord(context.state.shifts, clockEvent.shiftId);
    return { clockEvent, timeEntry: getReportedEntry(shift), shiftStatus: shift.status };
  },

  recoverClockEvent(publicContext, { body: { refreshToken, clockEvent } }) {
    const context = authenticateDeactivatedCaller(publicContext, refreshToken);
    if (Date.parse(clockEvent.deviceTime) >= context.deactivationTime) {
      throw new ApiError(
        'forbidden',
        `deviceTime ${clockEvent.deviceTime} follows the deactivation`,
      );
    }
    return recordClockEvent(context, clockEvent);
  },

  listClockEvents(context, { query }) {
    if (query.needsReview) requireRole(context, 'coordinator');
    const events = filterRecords(context.state.clockEvents, (event) =>
      isListed(context, query, { ...event, time: event.deviceTime }),
    )
      .map((event) => toEventDetail(context.state, event))
      .filter(({ flags, review }) => !query.needsReview || (needsReview(flags) && !review));
    return createPage(events, query, ({ deviceTime, kind }) => deviceTime + kind);
  },

  reviewClockEvent(context, { params, body }) {
    const event = getRecord(context.state.clockEvents, params.id, ({ userId }) =>
      canSeeRecordsOf(context, userId),
    );
    storeReview(context, event.id, body);
    return toEventDetail(context.state, event);
  },

  listTimeEntries(context, { query }) {
    const { state } = context;
    const entries = filterRecords(state.users, ({ id }) => canSeeRecordsOf(context, id))
      .map(({ id }) =>
        getCaregiverShifts(state, id).flatMap((shift) => getReportedEntry(shift) ?? []),
      )
      .flatMap((userEntries) => assignOverlapMinutes(userEntries))
      .filter(({ userId, clockInAt }) => isListed(context, query, { userId, time: clockInAt }))
      .map((entry) => ({
        ...entry,
        flags: collectFlags(getRecord(state.shifts, entry.shiftId).clockEvents),
        shift: getShiftSummary(state, entry.shiftId),
      }));
    return createPage(entries, query, ({ clockInAt, shiftId }) => clockInAt + shiftId);
  },
} satisfies HandlerGroup;
