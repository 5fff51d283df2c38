import {
  ApiError,
  deviceInstantInputSchema,
  idSchema,
  type Page,
  type PageQuery,
  storableTextSchema,
} from '@home-care-clock/domain';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { ColumnName } from './tables';

const CURSOR_VALUE_SCHEMAS = {
  id: idSchema,
  instant: deviceInstantInputSchema,
  integer: z.int32(),
  text: storableTextSchema,
};

export type SortKeyType = keyof typeof CURSOR_VALUE_SCHEMAS;

export interface SortOrder {
  /** Non-null values, most significant first. Together they must be unique. */
  keys: readonly (readonly [column: ColumnName | Expression<unknown>, type: SortKeyType])[];
  direction: 'asc' | 'desc';
}

function encodeCursor(sortValues: unknown[]): string {
  return Buffer.from(JSON.stringify(sortValues)).toString('base64url');
}

export function decodeCursor(cursor: string, types: readonly SortKeyType[]): (string | number)[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return types.map((type, index) => CURSOR_VALUE_SCHEMAS[type].parse(values[index]));
  } catch {
    throw new ApiError('validation_failed', 'cursor is not a nextCursor value of this list');
  }
}

/** `rows` is the result of a query limited to `limit + 1`. The extra row signals a next page. */
export function splitPage<Row>(
  rows: Row[],
  limit: number,
  getSortValues: (row: Row) => unknown[],
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor(getSortValues(lastRow)) : null,
  };
}

/** Runs one page of `query`, which must have no `orderBy` or `limit`, with a keyset cursor. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, limit }: PageQuery,
  { keys, direction }: SortOrder,
): Promise<Page<Row>> {
  const columns = keys.map(([column]) => (typeof column === 'string' ? sql.ref(column) : column));
  let pageQuery = query;
  for (const column of columns) pageQuery = pageQuery.orderBy(column, direction);
  if (cursor !== undefined) {
    const types = keys.map(([, type]) => type);
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(
      sql<boolean>`(${sql.join(columns)}) ${operator} (${sql.join(decodeCursor(cursor, types))})`,
    );
  }
  const rows = (await pageQuery
    .select(sql`json_build_array(${sql.join(columns)})`.as('sortValues'))
    .limit(limit + 1)
    .execute()) as (Row & { sortValues: unknown[] })[];

  const { items, nextCursor } = splitPage(rows, limit, ({ sortValues }) => sortValues);
  return { items: items.map(({ sortValues, ...item }) => item as Row), nextCursor };
}
