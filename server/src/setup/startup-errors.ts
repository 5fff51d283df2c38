import { ApiError } from '@home-care-clock/domain';
import pg from 'pg';

import { isDatabaseUnavailable } from '../database/database-errors';

/** A problem that the operator can fix. `message` is one line and names the setting. */
export class StartupError extends Error {}

const ADVICE_BY_SQL_STATE: Record<string, string> = {
  '28000': 'check its role and password',
  '28P01': 'check its role and password',
  '3D000': 'create that database or name another',
  '42501': 'its role must own the database',
};

/** Rethrows a failure to connect or migrate. The message never repeats the URL's password. */
export function throwDatabaseStartupError(error: NodeJS.ErrnoException): never {
  const advice =
    error instanceof pg.DatabaseError
      ? ADVICE_BY_SQL_STATE[error.code ?? '']
      : isDatabaseUnavailable(error) && 'check its host and port, and that PostgreSQL is running';
  const reason = `Cannot use the database in DATABASE_URL (${error.message || error.code})`;
  throw new StartupError(advice ? `${reason}: ${advice}.` : `${reason}.`);
}

export function throwListenStartupError(error: NodeJS.ErrnoException): never {
  const setting = error.code === 'EADDRINUSE' || error.code === 'EACCES' ? 'PORT' : 'HOST';
  throw new StartupError(`Cannot listen (${error.message}): set ${setting} to another value.`);
}

/** Runs a command's `main`. An expected failure prints one line and exits with status 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError || error instanceof ApiError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
