import { type Migration, Migrator } from 'kysely';

import { withDatabase } from './connection';
import { accountsMigration } from './migrations/0001-accounts';
import { timeclockMigration } from './migrations/0002-timeclock';
import { visitRecordsMigration } from './migrations/0003-visit-records';
import { directorySearchMigration } from './migrations/0004-directory-search';

const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accountsMigration,
  '0002-timeclock': timeclockMigration,
  '0003-visit-records': visitRecordsMigration,
  '0004-directory-search': directorySearchMigration,
};

/** Applies pending migrations. The migrator's advisory lock serializes simultaneous callers. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const { error } = await withDatabase(databaseUrl, (database) =>
    new Migrator({
      db: database.withoutPlugins(),
      provider: { getMigrations: async () => MIGRATIONS },
    }).migrateToLatest(),
  );
  if (error) throw error;
}
