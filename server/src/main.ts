import { fileURLToPath } from 'node:url';

import { SECOND_MS } from '@home-care-clock/domain';
import closeWithGrace from 'close-with-grace';

import { buildServer } from './build-server';
import { migrateDatabase } from './database/migrate-database';
import { readEnvironment, serverEnvironmentSchema } from './setup/configuration';
import {
  runCommand,
  throwDatabaseStartupError,
  throwListenStartupError,
} from './setup/startup-errors';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

await runCommand(async () => {
  const environment = readEnvironment(serverEnvironmentSchema);
  await migrateDatabase(environment.DATABASE_URL).catch(throwDatabaseStartupError);
  const app = await buildServer({
    databaseUrl: environment.DATABASE_URL,
    tokenSecret: environment.TOKEN_SECRET,
    trustProxy: environment.TRUST_PROXY,
    logger: true,
    consoleDirectory: fileURLToPath(new URL('../../admin/dist', import.meta.url)),
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
    if (err) app.log.fatal({ err }, 'Shutting down after an uncaught error');
    else app.log.info(`Shutting down on ${signal}`);
    // `close` would wait for the keep-alive timeout of each connection that is busy at this moment.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    await app.close();
  });
  await app
    .listen({ host: environment.HOST, port: environment.PORT })
    .catch(throwListenStartupError);
});
