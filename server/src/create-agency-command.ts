import { parseArgs } from 'node:util';

import promptForPassword from '@inquirer/password';
import { type z } from 'zod';

import { withDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate-database';
import { databaseEnvironmentSchema, parseSettings, readEnvironment } from './setup/configuration';
import { createAgency, newAgencySchema } from './setup/create-agency';
import { runCommand, StartupError, throwDatabaseStartupError } from './setup/startup-errors';

const USAGE = 'npm run agency:create -- --name N --timezone Z --admin-name N --admin-email E';

const optionsSchema = newAgencySchema.omit({ adminPassword: true });
const passwordSchema = newAgencySchema.shape.adminPassword;
const environmentSchema = databaseEnvironmentSchema.extend({
  ADMIN_PASSWORD: passwordSchema.optional(),
});

function readArguments(): Record<'name' | 'timezone' | 'admin-name' | 'admin-email', string> {
  const option = { type: 'string', default: '' } as const;
  try {
    return parseArgs({
      options: { name: option, timezone: option, 'admin-name': option, 'admin-email': option },
    }).values;
  } catch (error) {
    throw new StartupError(`${(error as Error).message.split('\n')[0]}. Usage: ${USAGE}`);
  }
}

function readOptions(): z.output<typeof optionsSchema> {
  const { 'admin-name': adminName, 'admin-email': adminEmail, ...values } = readArguments();
  return parseSettings(
    optionsSchema,
    { ...values, adminName, adminEmail },
    {
      name: '--name',
      timezone: '--timezone',
      adminName: '--admin-name',
      adminEmail: '--admin-email',
    },
  );
}

async function askForPassword(): Promise<string> {
  if (!process.stdin.isTTY) {
    throw new StartupError('ADMIN_PASSWORD is required when standard input is not a terminal.');
  }
  const password = await promptForPassword({
    message: 'Password for the admin:',
    validate: (text) => passwordSchema.safeParse(text).error?.issues[0]?.message ?? true,
  });
  if ((await promptForPassword({ message: 'Repeat the password:' })) !== password) {
    throw new StartupError('The two passwords differ. Nothing was created.');
  }
  return password;
}

await runCommand(async () => {
  const options = readOptions();
  const { DATABASE_URL, ADMIN_PASSWORD } = readEnvironment(environmentSchema);
  await migrateDatabase(DATABASE_URL).catch(throwDatabaseStartupError);
  const adminPassword = ADMIN_PASSWORD ?? (await askForPassword());
  const { agency, user } = await withDatabase(DATABASE_URL, (database) =>
    createAgency(database, { ...options, adminPassword }, Date.now()),
  );
  console.log(`Created ${agency.name}. Sign in at /admin as ${user.email}.`);
});
