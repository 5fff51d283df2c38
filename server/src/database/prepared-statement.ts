import { createQueryId, PostgresQueryCompiler, type RawBuilder } from 'kysely';
import type pg from 'pg';

import { CAMEL_CASE_PLUGIN } from './connection';

/** A statement that each connection parses and plans once. Used on the most frequent requests. */
export interface PreparedStatement<Values extends unknown[], Row> {
  text: string;
  execute: (connection: pg.Pool | pg.PoolClient, values: Values) => Promise<Row[]>;
}

/** `statement` refers to its values as `$1`, `$2` and so on. Column names are not converted. */
export function prepareStatement<Values extends unknown[], Row extends pg.QueryResultRow = never>(
  name: string,
  statement: RawBuilder<unknown>,
): PreparedStatement<Values, Row> {
  const node = statement.withPlugin(CAMEL_CASE_PLUGIN).toOperationNode();
  const text = new PostgresQueryCompiler().compileQuery(node, createQueryId()).sql;
  return {
    text,
    execute: async (connection, values) =>
      (await connection.query<Row>({ name, text, values })).rows,
  };
}

/** Awaits the queries that `startQueries` starts: one socket write and one round trip for all. */
export function runPipeline<Queries extends Promise<unknown>[] | []>(
  client: pg.PoolClient,
  startQueries: () => Queries,
): Promise<{ -readonly [Index in keyof Queries]: Awaited<Queries[Index]> }> {
  const { stream } = client.connection;
  stream.cork();
  try {
    return Promise.all(startQueries());
  } finally {
    stream.uncork();
  }
}
