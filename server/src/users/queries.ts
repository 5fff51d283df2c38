import type { Page, RouteRequest, User } from '@home-care-clock/domain';
import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';

import { fetchDirectoryPage } from '../agency/directory-query';
import { USER_COLUMNS } from '../auth/queries';
import type { Database, Tables } from '../database/tables';
import type { RequestContext } from '../http/request-context';

function selectUsers(
  database: Database,
  agencyId: string,
): SelectQueryBuilder<Tables, 'users', User> {
  return database.selectFrom('users').select(USER_COLUMNS).where('agencyId', '=', agencyId);
}

export function listUsers(
  { database, caller }: RequestContext,
  { query }: RouteRequest<'listUsers'>,
): Promise<Page<User>> {
  return fetchDirectoryPage(selectUsers(database, caller.agencyId), query, {
    table: 'users',
    nameColumn: 'users.displayName',
  });
}

export function findUser(
  database: Database,
  agencyId: string,
  id: string,
): Promise<User | undefined> {
  return selectUsers(database, agencyId).where('id', '=', id).executeTakeFirst();
}

export function findActiveAdmin(database: Database, agencyId: string): Promise<User | undefined> {
  return selectUsers(database, agencyId)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirst();
}

export async function insertUser(
  database: Database,
  row: Insertable<Tables['users']>,
): Promise<void> {
  await database.insertInto('users').values(row).execute();
}

export function updateUserRow(
  transaction: Database,
  id: string,
  changes: Updateable<Tables['users']>,
): Promise<User> {
  // Assigning `id` keeps the statement valid when `changes` is empty.
  return transaction
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}
