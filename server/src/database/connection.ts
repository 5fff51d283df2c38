import { userInfo } from 'node:os';

import { SECOND_MS } from '@home-care-clock/domain';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Database, Tables } from './tables';

export interface DatabaseConnection {
  database: Database;
  /** The pool under `database`, for prepared statements. `pool.end()` closes both. */
  pool: pg.Pool;
}

export const CAMEL_CASE_PLUGIN = new CamelCasePlugin({ maintainNestedObjectKeys: true });

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

/** The role defaults to the OS user, as in libpq. pg reads only `USER`, which may be unset. */
export function createClientConfig(databaseUrl: string): pg.ClientConfig {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return {
    connectionString: url.href,
    connectionTimeoutMillis: 10 * SECOND_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND_MS,
    application_name: 'home-care-clock',
    // JIT compilation takes longer than any of this server's queries.
    options: '-c jit=off',
    types: createTypeParsers(),
  };
}

function ignoreError(): void {}

export function connectDatabase(
  databaseUrl: string,
  poolConfig: pg.PoolConfig = {},
): DatabaseConnection {
  const pool = new pg.Pool({ ...createClientConfig(databaseUrl), pipeline: true, ...poolConfig });
  // A lost connection rejects its queries and leaves the pool. It also emits `error`, which would
  // terminate the process without a listener.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [CAMEL_CASE_PLUGIN],
  });
  return { database, pool };
}

/** Runs `operation` on a pool that is closed afterwards. */
export async function withDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { database, pool } = connectDatabase(databaseUrl);
  try {
    return await operation(database);
  } finally {
    await pool.end();
  }
}
