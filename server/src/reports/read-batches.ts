import { Readable } from 'node:stream';

import { type Expression, sql } from 'kysely';

import type { Database } from '../database/tables';

/** Small enough that formatting one batch delays other requests by only a few milliseconds. */
export const BATCH_ROW_COUNT = 100;

async function* fetchBatches<Row>(
  database: Database,
  query: Expression<Row>,
): AsyncGenerator<Row[]> {
  const transaction = await database.startTransaction().setAccessMode('read only').execute();
  try {
    await sql`declare report_rows no scroll cursor for ${query}`.execute(transaction);
    const fetchStatement = sql<Row>`fetch ${sql.lit(BATCH_ROW_COUNT)} from report_rows`;
    let rows: Row[];
    do {
      ({ rows } = await fetchStatement.execute(transaction));
      yield rows;
    } while (rows.length === BATCH_ROW_COUNT);
  } finally {
    await transaction.rollback().execute();
  }
}

/**
 * The rows of `query` in one or more batches, of which the last may be empty. They come from one
 * snapshot, so a correction that is approved meanwhile cannot repeat or omit a visit. The database
 * computes the next batch while the consumer processes the current one.
 */
export function readBatches<Row>(database: Database, query: Expression<Row>): AsyncIterable<Row[]> {
  return Readable.from(fetchBatches(database, query), { highWaterMark: 1 });
}
