import type { PushMessage } from '@home-care-clock/domain';
import { sql } from 'kysely';

import type { Database } from '../database/tables';

export const PUSH_CHANNEL = 'push_events';

/** `revocation` means that one of the user's push tokens has stopped being valid. */
export type PushEvent =
  | { type: 'notification'; userId: string; message: PushMessage }
  | { type: 'revocation'; userId: string };

/** PostgreSQL delivers `event` to every instance when, and only if, `transaction` commits. */
export async function publishPushEvent(transaction: Database, event: PushEvent): Promise<void> {
  await sql`select pg_notify(${PUSH_CHANNEL}, ${JSON.stringify(event)})`.execute(transaction);
}
