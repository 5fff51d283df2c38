import type { AddressInfo } from 'node:net';

import { afterAll, describe, expect, it } from 'vitest';

import { signIn, TEST_PASSWORD } from '../../__tests__/support/builders';
import { spawnCommand } from '../../__tests__/support/server-process';
import { startDatabaseProxy } from '../../__tests__/support/tcp-proxy';
import { startTestServer, TEST_TOKEN_SECRET } from '../../__tests__/support/test-server';
import { migrateDatabase } from '../../database/migrate-database';
import { parseSettings, serverEnvironmentSchema } from '../configuration';
import { throwDatabaseStartupError } from '../startup-errors';

const server = await startTestServer();
afterAll(server.close);

const environment = { DATABASE_URL: server.databaseUrl, TOKEN_SECRET: TEST_TOKEN_SECRET };

function matchOneLineError(text: string) {
  return { exitCode: 1, errorLines: [expect.stringContaining(text)] };
}

describe('configuration', () => {
  it('has defaults for the optional settings', () => {
    expect(parseSettings(serverEnvironmentSchema, environment)).toEqual({
      ...environment,
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: false,
    });
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/clock'],
    ['TOKEN_SECRET', undefined],
    ['TOKEN_SECRET', 'x'.repeat(31)],
    ['PORT', '65536'],
    ['PORT', 'http'],
    ['TRUST_PROXY', 'nginx'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseSettings(serverEnvironmentSchema, { ...environment, [name]: value })).toThrow(
      new RegExp(`^${name}: Expected [^\\n]+$`),
    );
  });

  it.each([
    ['true', true],
    ['off', false],
    ['127.0.0.1, 10.0.0.0/8', '127.0.0.1, 10.0.0.0/8'],
  ])('reads TRUST_PROXY=%s', (value, expected) => {
    const settings = parseSettings(serverEnvironmentSchema, { ...environment, TRUST_PROXY: value });
    expect(settings.TRUST_PROXY).toBe(expected);
  });
});

describe('start-up', () => {
  it.each([
    [{ pathname: '/home_care_clock_missing' }, /DATABASE_URL.*create that database/],
    [{ search: 'user=home_care_clock_missing' }, /DATABASE_URL.*role and password/],
  ])('explains a database URL with %o', async (urlParts, expectedMessage) => {
    const { href } = Object.assign(new URL(server.databaseUrl), urlParts);
    await expect(migrateDatabase(href).catch(throwDatabaseStartupError)).rejects.toThrow(
      expectedMessage,
    );
  });

  it('names DATABASE_URL in one line when the database is unreachable', async ({
    onTestFinished,
  }) => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    onTestFinished(proxy.close);
    proxy.setAccepting(false);
    const { exited } = spawnCommand('main.ts', { ...environment, DATABASE_URL: proxy.databaseUrl });
    expect(await exited).toMatchObject(matchOneLineError('DATABASE_URL'));
  });

  it('names PORT in one line when the port is in use', async () => {
    await server.app.listen({ host: '127.0.0.1', port: 0 });
    const { port } = server.app.server.address() as AddressInfo;
    const { exited } = spawnCommand('main.ts', { ...environment, PORT: String(port) });
    expect(await exited).toMatchObject(matchOneLineError('set PORT'));
  });
});

describe('agency:create', () => {
  const commandArguments = [
    '--name',
    'Birch Care',
    '--timezone',
    'US/Eastern',
    '--admin-name',
    'Sam Lee',
    '--admin-email',
    ' Sam@Birch.test ',
  ];

  function runCreateAgency(password: string, ...extraArguments: string[]) {
    const variables = { DATABASE_URL: server.databaseUrl, ADMIN_PASSWORD: password };
    return spawnCommand('create-agency-command.ts', variables, [
      ...commandArguments,
      ...extraArguments,
    ]).exited;
  }

  it('creates an agency whose admin can sign in, and refuses to create it twice', async () => {
    expect(await runCreateAgency(TEST_PASSWORD)).toMatchObject({ exitCode: 0, errorLines: [] });
    expect(await signIn(server, { email: 'sam@birch.test' })).toMatchObject({
      user: { role: 'admin', displayName: 'Sam Lee' },
      agency: { name: 'Birch Care', timezone: 'America/New_York', geofenceMeters: 150 },
    });
    expect(await runCreateAgency(TEST_PASSWORD)).toMatchObject(matchOneLineError('sam@birch.test'));
    expect(await server.database.selectFrom('agencies').select('id').execute()).toHaveLength(1);
  });

  it('names an invalid option or a missing password in one line', async () => {
    expect(await runCreateAgency(TEST_PASSWORD, '--timezone', 'Ohio')).toMatchObject(
      matchOneLineError('--timezone'),
    );
    expect(await runCreateAgency('')).toMatchObject(matchOneLineError('ADMIN_PASSWORD'));
  });
});
