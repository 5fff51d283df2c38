import type { Page, RouteRequest } from '@home-care-clock/domain';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import { fetchPage } from '../database/pagination';
import type { ColumnName, Tables } from '../database/tables';

export type DirectoryQuery = RouteRequest<'listUsers' | 'listClients'>['query'];

interface DirectoryColumns<Table> {
  table: Table;
  nameColumn: ColumnName;
  /** Searched in addition to `nameColumn`. */
  searchColumns: ColumnName[];
}

/** Removes case, accents and apostrophes, so that `jose obrien` finds `José O’Brien`. */
function foldText(text: string | RawBuilder<string>): RawBuilder<string> {
  return sql`lower(regexp_replace(normalize(${text}, nfd), '[\u0300-\u036f''’]', '', 'g'))`;
}

function containsEveryWord(columns: ColumnName[], search: string): RawBuilder<boolean> {
  const text = sql<string>`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  const patterns = search
    .split(/[\s,]+/)
    .map((word) => foldText(`%${word.replace(/[\\%_]/g, '\\$&')}%`));
  return sql`${foldText(text)} like all (array[${sql.join(patterns)}])`;
}

/** One page of an agency's users or clients, filtered and in name order. */
export function fetchDirectoryPage<Table extends 'users' | 'clients', Row>(
  agencyRows: SelectQueryBuilder<Tables, Table, Row>,
  { search, active, ...pageQuery }: DirectoryQuery,
  { table, nameColumn, searchColumns }: DirectoryColumns<Table>,
): Promise<Page<Row>> {
  let query = agencyRows;
  if (active !== undefined) query = query.where(sql.ref<boolean>(`${table}.active`), '=', active);
  if (search) query = query.where(containsEveryWord([nameColumn, ...searchColumns], search));
  return fetchPage(query, pageQuery, {
    keys: [
      [sql`lower(${sql.ref(nameColumn)})`, 'text'],
      [sql.ref(`${table}.id`), 'id'],
    ],
    direction: 'asc',
  });
}
