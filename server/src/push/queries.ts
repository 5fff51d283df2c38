import { toIsoString } from '@home-care-clock/domain';
import { sql } from 'kysely';

import { publishPushEvent } from './push-events';
import type { Database } from '../database/tables';
import { type RequestContext, runInTransaction } from '../http/request-context';

/** Binds `token` to the caller's session. On a shared phone, this unbinds the previous user. */
export function registerPushToken(context: RequestContext, token: string): Promise<void> {
  return runInTransaction(context, async ({ database, caller }) => {
    const previousOwner = await database
      .selectFrom('pushTokens')
      .select(['userId', 'sessionId'])
      .where('token', '=', token)
      .forUpdate()
      .executeTakeFirst();
    if (previousOwner?.sessionId === caller.sessionId) return;

    const owner = { agencyId: caller.agencyId, userId: caller.id, sessionId: caller.sessionId };
    await database
      .insertInto('pushTokens')
      .values({ token, ...owner })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
      .execute();
    if (previousOwner) {
      await publishPushEvent(database, { type: 'revocation', userId: previousOwner.userId });
    }
  });
}

export function removePushToken(context: RequestContext, token: string): Promise<void> {
  return runInTransaction(context, async ({ database, caller }) => {
    await database
      .deleteFrom('pushTokens')
      .where((builder) => builder.and({ token, userId: caller.id }))
      .execute();
    await publishPushEvent(database, { type: 'revocation', userId: caller.id });
  });
}

/** Maps each of `tokens` that is bound to a valid sign-in session to that session's id. */
export async function findTokenSessions(
  database: Database,
  tokens: string[],
  now: number,
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select(['token', 'sessionId'])
    .where(sql<boolean>`token = any(${tokens})`)
    .where('revocationReason', 'is', null)
    .where('expiresAt', '>', toIsoString(now))
    .execute();
  return new Map(rows.map(({ token, sessionId }) => [token, sessionId]));
}
