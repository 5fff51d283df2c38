import {
  ApiError,
  type ClockEventDetail,
  type Page,
  type RouteRequest,
} from '@home-care-clock/domain';

import { fetchClockEventPage, findClockEvent, removeFromReviewQueue } from './queries';
import { recordClockEvent } from './record-clock-event';
import { authenticateRecovery } from '../auth/authenticate';
import { assertRole } from '../auth/visibility';
import type { CreateResult } from '../database/idempotent-create';
import { requireRecord } from '../http/api-errors';
import { type PublicContext, type RequestContext, runInTransaction } from '../http/request-context';
import { insertReview } from '../reviews/queries';

/** Returns only the id, because a deactivated user may read nothing. */
export async function recoverClockEvent(
  context: PublicContext,
  { refreshToken, clockEvent }: RouteRequest<'recoverClockEvent'>['body'],
): Promise<CreateResult<{ id: string }>> {
  const { userId, deactivatedAt } = await authenticateRecovery(context, refreshToken);
  if (clockEvent.deviceTime >= deactivatedAt) {
    throw new ApiError(
      'forbidden',
      `deviceTime ${clockEvent.deviceTime} does not precede the deactivation`,
    );
  }
  const sender = { userId, isAccountDeactivated: true };
  const { created } = await recordClockEvent(context, sender, clockEvent);
  return { record: { id: clockEvent.id }, created };
}

export async function listClockEvents(
  { database, caller }: RequestContext,
  query: RouteRequest<'listClockEvents'>['query'],
): Promise<Page<ClockEventDetail>> {
  if (query.needsReview) assertRole(caller, 'coordinator');
  return fetchClockEventPage(database, caller, query);
}

async function getClockEvent(
  { database, caller }: RequestContext,
  clockEventId: string,
): Promise<ClockEventDetail> {
  const clockEvent = await findClockEvent(database, caller, clockEventId);
  return requireRecord(clockEvent, 'clock event', clockEventId);
}

/** An event keeps its first review. */
export function reviewClockEvent(
  requestContext: RequestContext,
  clockEventId: string,
  input: RouteRequest<'reviewClockEvent'>['body'],
): Promise<ClockEventDetail> {
  return runInTransaction(requestContext, async (context) => {
    const clockEvent = await getClockEvent(context, clockEventId);
    if (clockEvent.review) return clockEvent;
    await insertReview(context.database, context, { clockEventId }, input);
    await removeFromReviewQueue(context.database, clockEventId);
    return getClockEvent(context, clockEventId);
  });
}
