import { randomBytes } from 'node:crypto';

import { type Instant, toEpochMs } from '@home-care-clock/domain';

import { buildServer, type ServerOptions } from '@/server/src/build-server';
import { migrateDatabase } from '@/server/src/database/migrate-database';
import type { Database } from '@/server/src/database/tables';

export interface LocalServer {
  url: string;
  databaseUrl: string;
  database: Database;
  /** Added to the computer's clock. */
  clockOffsetMs: number;
  getCurrentTime(): number;
  /** The clock keeps running from `instant`. */
  setCurrentTime(instant: Instant): void;
  /** Runs `operation` with the clock at `instant`, then restores it. Calls must not overlap. */
  runAtTime<Result>(instant: Instant, operation: () => Promise<Result>): Promise<Result>;
  closeServer(): Promise<void>;
}

/** Migrates the database and runs the real server in this process, on a free port. */
export async function startLocalServer(
  options: Omit<ServerOptions, 'tokenSecret' | 'getCurrentTime'>,
  startTime?: Instant,
): Promise<LocalServer> {
  const clock = { clockOffsetMs: 0 };
  const getCurrentTime = (): number => Date.now() + clock.clockOffsetMs;

  function setCurrentTime(instant: Instant): void {
    clock.clockOffsetMs = toEpochMs(instant) - Date.now();
  }

  const runAtTime: LocalServer['runAtTime'] = (instant, operation) => {
    const { clockOffsetMs } = clock;
    setCurrentTime(instant);
    return operation().finally(() => (clock.clockOffsetMs = clockOffsetMs));
  };

  await migrateDatabase(options.databaseUrl);
  if (startTime !== undefined) setCurrentTime(startTime);
  const tokenSecret = randomBytes(32).toString('hex');
  const app = await buildServer({ ...options, tokenSecret, getCurrentTime });
  return Object.assign(clock, {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    databaseUrl: options.databaseUrl,
    database: app.services.database,
    getCurrentTime,
    setCurrentTime,
    runAtTime,
    closeServer: () => app.close(),
  });
}
