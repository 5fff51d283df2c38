import { randomUUID } from 'node:crypto';

import { DAY_MS, toIsoString, type User } from '@home-care-clock/domain';
import { sql } from 'kysely';

import type { Caller } from './caller';
import { prepareStatement } from '../database/prepared-statement';
import type { Database, RevocationReason } from '../database/tables';

export const SESSION_LIFETIME_MS = 30 * DAY_MS;

export interface SessionState extends Caller {
  refreshCounter: number;
  expiresAt: string;
  revocationReason: RevocationReason | null;
  deactivatedAt: string | null;
}

export const FIND_SESSION = prepareStatement<[sessionId: string], SessionState>(
  'find_session',
  sql`
    select users.id, users.agency_id as "agencyId", users.role,
      users.deactivated_at as "deactivatedAt", sessions.id as "sessionId",
      sessions.refresh_counter as "refreshCounter",
      format_instant(sessions.expires_at) as "expiresAt",
      sessions.revocation_reason as "revocationReason"
    from sessions join users on users.id = sessions.user_id
    where sessions.id = $1
  `,
);

/** Returns the id of the new sign-in session. */
export async function insertSession(
  database: Database,
  user: Pick<User, 'id' | 'agencyId'>,
  now: number,
): Promise<string> {
  const id = randomUUID();
  await database
    .insertInto('sessions')
    .values({
      id,
      agencyId: user.agencyId,
      userId: user.id,
      createdAt: toIsoString(now),
      expiresAt: toIsoString(now + SESSION_LIFETIME_MS),
    })
    .execute();
  return id;
}

/** Records `refreshCounter` and extends the session. False if a higher one has been presented. */
export async function extendSession(
  database: Database,
  sessionId: string,
  refreshCounter: number,
  now: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('sessions')
    .set({ refreshCounter, expiresAt: toIsoString(now + SESSION_LIFETIME_MS) })
    .where('id', '=', sessionId)
    .where('refreshCounter', '<=', refreshCounter)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteSessionsExpiredBefore(database: Database, time: number): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<', toIsoString(time)).execute();
}
