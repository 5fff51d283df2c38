import type { Database, RevocationReason } from '../database/tables';
import { publishPushEvent } from '../push/push-events';

export interface Revocation {
  userId: string;
  /** Only a session revoked for `deactivation` can still recover unsent clock events. */
  reason: RevocationReason;
  onlySessionId?: string;
  exceptSessionId?: string;
}

/**
 * Revokes a user's sign-in sessions, removes their push tokens and closes their sockets on every
 * instance. A session that is already revoked keeps its first reason.
 */
export async function revokeSessions(
  transaction: Database,
  { userId, reason, onlySessionId, exceptSessionId }: Revocation,
): Promise<void> {
  let update = transaction
    .updateTable('sessions')
    .set({ revocationReason: reason })
    .where('userId', '=', userId)
    .where('revocationReason', 'is', null);
  if (onlySessionId) update = update.where('id', '=', onlySessionId);
  if (exceptSessionId) update = update.where('id', '<>', exceptSessionId);
  const sessionIds = (await update.returning('id').execute()).map(({ id }) => id);
  if (sessionIds.length === 0) return;

  await transaction.deleteFrom('pushTokens').where('sessionId', 'in', sessionIds).execute();
  await publishPushEvent(transaction, { type: 'revocation', userId });
}
