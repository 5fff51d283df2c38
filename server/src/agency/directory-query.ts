import type { Page, RouteRequest } from '@home-care-clock/domain';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import { fetchPage } from '../database/pagination';
import type { ColumnName, Tables } from '../database/tables';

type DirectoryQuery = RouteRequest<'listUsers' | 'listClients'>['query'];

interface DirectoryColumns<Table> {
  table: Table;
  nameColumn: ColumnName;
}

/** `fold_text` removes case, accents and apostrophes, so `jose obrien` finds `José O’Brien`. */
function containsEveryWord(search: string): RawBuilder<boolean> {
  const patterns = search
    .split(/[\s,]+/)
    .map((word) => sql`fold_text(${`%${word.replace(/[\\%_]/g, '\\$&')}%`})`);
  return sql`search_text like all (array[${sql.join(patterns)}])`;
}

/** One page of an agency's users or clients, filtered and in name order. */
export function fetchDirectoryPage<Table extends 'users' | 'clients', Row>(
  agencyRows: SelectQueryBuilder<Tables, Table, Row>,
  { search, active, ...pageQuery }: DirectoryQuery,
  { table, nameColumn }: DirectoryColumns<Table>,
): Promise<Page<Row>> {
  let query = agencyRows;
  if (active !== undefined) query = query.where(sql.ref<boolean>(`${table}.active`), '=', active);
  if (search) query = query.where(containsEveryWord(search));
  return fetchPage(query, pageQuery, {
    keys: [
      [sql`lower(${sql.ref(nameColumn)})`, 'text'],
      [sql.ref(`${table}.id`), 'id'],
    ],
    direction: 'asc',
  });
}
