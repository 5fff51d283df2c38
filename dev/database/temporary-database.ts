import { randomBytes } from 'node:crypto';

import { createDatabaseIfMissing, dropDatabaseIfExists, getDatabaseUrl } from './database-server';

export interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

/** Creates an empty, unmigrated database on the server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `home_care_clock_test_${randomBytes(8).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    dropDatabase: () => dropDatabaseIfExists(databaseName),
  };
}
