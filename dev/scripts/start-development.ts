import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { runCommand } from '@/server/src/setup/startup-errors';

import {
  assertPortsAreFree,
  buildLocalUrl,
  type DevelopmentSettings,
  readDevelopmentSettings,
} from './development-settings';
import { EXPO_ENVIRONMENT } from './expo-environment';
import {
  createDatabaseIfMissing,
  dropDatabaseIfExists,
  getDatabaseUrl,
} from '../database/database-server';
import { seedDatabase } from '../seed/seed-database';
import { TEST_LOGINS, TEST_PASSWORD } from '../test-logins';

const POLL_INTERVAL_MS = 250;

async function waitForServer(url: string): Promise<void> {
  while (!(await fetch(url, { method: 'HEAD' }).catch(() => null))) {
    await delay(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddressesWhenReady(settings: DevelopmentSettings): Promise<void> {
  const apiUrl = buildLocalUrl(settings.PORT);
  const urls = {
    App: `http://localhost:${settings.APP_PORT}/?api=${apiUrl}`,
    Console: `${buildLocalUrl(settings.CONSOLE_PORT)}/admin/`,
    API: `${apiUrl}/openapi.json`,
  };
  await Promise.all(Object.values(urls).map(waitForServer));
  const lines = [
    '\nHome Care Clock is running. Press Ctrl-C to stop it.\n',
    ...Object.entries(urls).map(([name, url]) => `  ${name.padEnd(9)}${url}`),
    '\nThe app is compiled when it is first opened, which can take a minute or two.',
    `\nTest logins, all with the password ${TEST_PASSWORD}\n`,
    ...Object.values(TEST_LOGINS).map((login) => `  ${login.email.padEnd(26)}${login.description}`),
  ];
  console.log(`${lines.join('\n')}\n`);
}

void runCommand(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const settings = readDevelopmentSettings();
  const databaseName = settings.DEVELOPMENT_DATABASE;
  await assertPortsAreFree(settings);
  if (values.reset) await dropDatabaseIfExists(databaseName);
  await createDatabaseIfMissing(databaseName);
  console.log(`Migrating and seeding the database ${databaseName}…`);
  await seedDatabase(getDatabaseUrl(databaseName), Date.now());

  const { result } = concurrently(
    [
      { name: 'api', command: 'tsx watch --clear-screen=false dev/scripts/start-api.ts' },
      { name: 'console', command: 'tsx dev/scripts/start-console.ts' },
      {
        name: 'app',
        command: `expo start --localhost --port ${settings.APP_PORT}`,
        cwd: 'dev',
        env: EXPO_ENVIRONMENT,
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  );
  void printAddressesWhenReady(settings);
  // concurrently has already printed which command failed.
  await result.catch(() => process.exit(1));
});
