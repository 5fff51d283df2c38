import { type RawBuilder, sql } from 'kysely';

import { prepareStatement } from '../database/prepared-statement';
import type { Database } from '../database/tables';

// Every transaction that changes a caregiver's shifts, clock events or time entries first locks
// their `users` row. It must read in a later statement: a statement's snapshot predates its wait.

function buildLockStatement(userId: RawBuilder<unknown> | string): RawBuilder<unknown> {
  return sql`select from users where id = ${userId} for no key update`;
}

export const LOCK_CAREGIVER = prepareStatement<[userId: string]>(
  'lock_caregiver',
  buildLockStatement(sql`$1`),
);

/** Locks in id order, so that two transactions cannot deadlock. */
export async function lockCaregivers(transaction: Database, userIds: string[]): Promise<void> {
  for (const userId of new Set(userIds.toSorted())) {
    await buildLockStatement(userId).execute(transaction);
  }
}
