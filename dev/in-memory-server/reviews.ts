import { type RouteRequest, toIsoString } from '@home-care-clock/domain';

import type { CallerContext } from './handler-types';

/** The clock event or incident `recordId` keeps its first review. */
export function storeReview(
  { state, caller, now }: CallerContext,
  recordId: string,
  { id, comment = null }: RouteRequest<'reviewClockEvent'>['body'],
): void {
  if (state.reviews.has(recordId)) return;
  state.reviews.set(recordId, { id, comment, reviewer: caller, createdAt: toIsoString(now) });
}
