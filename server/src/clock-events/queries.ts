import {
  type ClockEventDetail,
  clockEventSchema,
  type Page,
  type RouteRequest,
} from '@home-care-clock/domain';
import type { SelectQueryBuilder } from 'kysely';

import type { Caller } from '../auth/caller';
import { isVisibleToCaller } from '../auth/visibility';
import { selectReview, selectShiftSummary } from '../database/json-fragments';
import { fetchPage, type SortOrder } from '../database/pagination';
import type { Database, Tables } from '../database/tables';

const SHIFT_ORDER: SortOrder = {
  keys: [
    ['clockEvents.deviceTime', 'instant'],
    ['clockEvents.kind', 'text'],
    ['clockEvents.id', 'id'],
  ],
  direction: 'asc',
};

const REVIEW_ORDER: SortOrder = {
  keys: [
    ['clockEventReviewQueue.deviceTime', 'instant'],
    ['clockEventReviewQueue.clockEventId', 'id'],
  ],
  direction: 'asc',
};

function selectClockEvents(
  database: Database,
  caller: Caller,
): SelectQueryBuilder<Tables, 'clockEvents', ClockEventDetail> {
  return database
    .selectFrom('clockEvents')
    .select(clockEventSchema.keyof().options.map((field) => `clockEvents.${field}` as const))
    .select([
      selectShiftSummary('clockEvents.shiftId').as('shift'),
      selectReview('clockEvents.id').as('review'),
    ])
    .where(isVisibleToCaller(caller, 'clockEvents.userId'));
}

export function findClockEvent(
  database: Database,
  caller: Caller,
  clockEventId: string,
): Promise<ClockEventDetail | undefined> {
  return selectClockEvents(database, caller).where('id', '=', clockEventId).executeTakeFirst();
}

export function fetchClockEventPage(
  database: Database,
  caller: Caller,
  { shiftId, needsReview, ...pageQuery }: RouteRequest<'listClockEvents'>['query'],
): Promise<Page<ClockEventDetail>> {
  let query = selectClockEvents(database, caller);
  if (shiftId) query = query.where('shiftId', '=', shiftId);
  if (!needsReview) return fetchPage(query, pageQuery, SHIFT_ORDER);

  const reviewQuery = query
    .innerJoin('clockEventReviewQueue', 'clockEventReviewQueue.clockEventId', 'clockEvents.id')
    .where('clockEventReviewQueue.agencyId', '=', caller.agencyId);
  return fetchPage(reviewQuery, pageQuery, REVIEW_ORDER);
}

export async function removeFromReviewQueue(
  transaction: Database,
  clockEventId: string,
): Promise<void> {
  await transaction
    .deleteFrom('clockEventReviewQueue')
    .where('clockEventId', '=', clockEventId)
    .execute();
}
