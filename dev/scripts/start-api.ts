import { buildServer } from '@/server/src/build-server';
import { migrateDatabase } from '@/server/src/database/migrate-database';
import { runCommand } from '@/server/src/setup/startup-errors';

import { buildLocalUrl, DEVELOPMENT_HOST, readDevelopmentSettings } from './development-settings';
import { getDatabaseUrl } from '../database/database-server';

/** Constant, so that sign-in sessions survive a restart. */
const TOKEN_SECRET = 'home-care-clock-development-token-secret';

void runCommand(async () => {
  const { PORT, APP_PORT, DEVELOPMENT_DATABASE } = readDevelopmentSettings();
  const databaseUrl = getDatabaseUrl(DEVELOPMENT_DATABASE);
  await migrateDatabase(databaseUrl);
  const app = await buildServer({
    databaseUrl,
    tokenSecret: TOKEN_SECRET,
    corsOrigin: [buildLocalUrl(APP_PORT), `http://localhost:${APP_PORT}`],
    logger: { level: 'warn' },
  });
  await app.listen({ host: DEVELOPMENT_HOST, port: PORT });
});
