import { type Agency, type Profile, type User, userSchema } from '@home-care-clock/domain';

import type { Database } from '../database/tables';

/** The columns of `users` that make up a `User`. */
export const USER_COLUMNS = userSchema.keyof().options;

export interface Account extends User {
  passwordHash: string;
}

export function getAgency(database: Database, agencyId: string): Promise<Agency> {
  return database
    .selectFrom('agencies')
    .selectAll()
    .where('id', '=', agencyId)
    .executeTakeFirstOrThrow();
}

export async function getProfile(database: Database, userId: string): Promise<Profile> {
  const user = await database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { user, agency: await getAgency(database, user.agencyId) };
}

export function findAccount(database: Database, email: string): Promise<Account | undefined> {
  return database
    .selectFrom('users')
    .select([...USER_COLUMNS, 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Locks the user's row. Undefined if the password has changed since `account` was read. */
export function lockAccount(
  transaction: Database,
  account: Account,
): Promise<Pick<User, 'active'> | undefined> {
  return transaction
    .selectFrom('users')
    .select('active')
    .where('id', '=', account.id)
    .where('passwordHash', '=', account.passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updatePasswordHash(
  transaction: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
}
