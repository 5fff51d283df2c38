import {
  type Client,
  clientSchema,
  hasRole,
  type Page,
  type RouteRequest,
} from '@home-care-clock/domain';
import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';

import { fetchDirectoryPage } from '../agency/directory-query';
import type { Caller } from '../auth/caller';
import { isClientVisibleToCaller } from '../auth/visibility';
import type { Database, Tables } from '../database/tables';
import type { RequestContext } from '../http/request-context';

const CLIENT_COLUMNS = clientSchema.keyof().options;

function selectClients(
  database: Database,
  caller: Caller,
): SelectQueryBuilder<Tables, 'clients', Client> {
  return database
    .selectFrom('clients')
    .select(CLIENT_COLUMNS)
    .where(isClientVisibleToCaller(caller));
}

export function listClients(
  { database, caller }: RequestContext,
  { query }: RouteRequest<'listClients'>,
): Promise<Page<Client>> {
  return fetchDirectoryPage(selectClients(database, caller), query, {
    table: 'clients',
    nameColumn: 'clients.name',
  });
}

export function findClient(
  database: Database,
  caller: Caller,
  id: string,
): Promise<Client | undefined> {
  return selectClients(database, caller).where('id', '=', id).executeTakeFirst();
}

/**
 * A client whom the caller may name in an incident or a trip. A caregiver needs a shift with them,
 * and a cancelled one counts: the record may have been waiting on the phone since before that.
 */
export function findReferableClient(
  database: Database,
  caller: Caller,
  id: string,
): Promise<Pick<Client, 'id'> | undefined> {
  const assignedShifts = database
    .selectFrom('shifts')
    .select('shifts.id')
    .where('clientId', '=', id)
    .where('caregiverId', '=', caller.id);
  return database
    .selectFrom('clients')
    .select('id')
    .where('id', '=', id)
    .where('agencyId', '=', caller.agencyId)
    .$if(!hasRole(caller.role, 'coordinator'), (query) =>
      query.where(({ exists }) => exists(assignedShifts)),
    )
    .executeTakeFirst();
}

export async function insertClient(
  transaction: Database,
  row: Insertable<Tables['clients']>,
): Promise<void> {
  await transaction.insertInto('clients').values(row).execute();
}

export function saveClient(
  transaction: Database,
  { id, ...fields }: Updateable<Tables['clients']> & Pick<Client, 'id'>,
): Promise<Client> {
  return transaction
    .updateTable('clients')
    .set(fields)
    .where('id', '=', id)
    .returning(CLIENT_COLUMNS)
    .executeTakeFirstOrThrow();
}
