import { type RouteRequest, toIsoString } from '@home-care-clock/domain';

import { createIdConflictError } from '../database/idempotent-create';
import type { Database } from '../database/tables';
import type { RequestContext } from '../http/request-context';

/**
 * Stores the caller's review of a record in their agency. Returns false, and changes nothing, when
 * the record already has a review.
 */
export async function insertReview(
  transaction: Database,
  { caller, now }: Pick<RequestContext, 'caller' | 'now'>,
  subject: { clockEventId: string } | { incidentId: string },
  { id, comment }: RouteRequest<'reviewClockEvent'>['body'],
): Promise<boolean> {
  const insertedReview = await transaction
    .insertInto('reviews')
    .values({
      id,
      agencyId: caller.agencyId,
      ...subject,
      reviewerId: caller.id,
      comment,
      createdAt: toIsoString(now),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedReview) return true;

  const storedReview = await transaction
    .selectFrom('reviews')
    .select('id')
    .where((builder) => builder.and(subject))
    .executeTakeFirst();
  if (!storedReview) throw createIdConflictError(id);
  return false;
}
