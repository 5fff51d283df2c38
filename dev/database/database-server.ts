import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { createClientConfig } from '../../server/src/database/connection';
import { SetupError } from '../setup-error';

const DEFAULT_SERVER_URL = 'postgresql://localhost:5432';
const MAINTENANCE_DATABASE = 'postgres';

const AUTHORIZATION_ERROR_CLASS = '28';
const INSUFFICIENT_PRIVILEGE = '42501';

/** The URL of `databaseName` on the server that `DATABASE_URL` names, with an explicit role. */
export function getDatabaseUrl(databaseName: string): string {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_SERVER_URL;
  if (!/^postgres(ql)?:\/\//.test(serverUrl) || !URL.canParse(serverUrl)) {
    throw new SetupError('DATABASE_URL must have the form postgresql://role:password@host:port.');
  }
  const url = new URL(serverUrl);
  url.pathname = `/${databaseName}`;
  return createClientConfig(url.href).connectionString!;
}

function describeConnectionError(client: Client, error: unknown): string {
  const address = `${client.host}:${client.port}`;
  const { code, message } = error as NodeJS.ErrnoException;
  // pg reports a missing password itself, as a SASL error without a code.
  if (code?.startsWith(AUTHORIZATION_ERROR_CLASS) || message.startsWith('SASL')) {
    return `PostgreSQL at ${address} refused the login of role "${client.user}"; set the role and password in DATABASE_URL.`;
  }
  return `Cannot connect to PostgreSQL at ${address} (${message || code}); start it, or set DATABASE_URL.`;
}

async function runOnServer(runStatements: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client(createClientConfig(getDatabaseUrl(MAINTENANCE_DATABASE)));
  await client.connect().catch(async (error: unknown) => {
    await client.end();
    throw new SetupError(describeConnectionError(client, error));
  });
  try {
    await runStatements(client);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new SetupError(
        `PostgreSQL role "${client.user}" cannot manage databases (${error.message}); grant it CREATEDB, or set another role in DATABASE_URL.`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseName: string): Promise<void> {
  return runOnServer(async (client) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (existing.rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
}

/** Also terminates the sessions that are still connected to `databaseName`. */
export function dropDatabaseIfExists(databaseName: string): Promise<void> {
  return runOnServer((client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
