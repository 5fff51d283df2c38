import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { HOUR_MS } from '@home-care-clock/domain';

import { createTemporaryDatabase } from '@/dev/database/temporary-database';
import { startLocalServer } from '@/dev/server/local-server';
import { createClient, createUser, downloadExport } from '@/e2e/console/console-steps';
import { APP_ORIGIN } from '@/e2e/support/app-files';
import { CONSOLE_DIRECTORY } from '@/e2e/support/build-directories';
import { expect, test } from '@/e2e/support/fixtures';

import {
  choosePerson,
  clockIn,
  clockOut,
  expectText,
  getInput,
  openTab,
  pressButton,
} from './app-steps';

const ADMIN = { email: 'grace@lakeside.test', password: 'first admin password' };
const COORDINATOR = { email: 'carl@lakeside.test', password: 'coordinator password' };
const CAREGIVER = { email: 'nina@lakeside.test', password: 'caregiver password' };

const newAgencyTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern as the first parameter.
  server: async ({}, provideFixture) => {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
    try {
      const options = [
        '--name',
        'Lakeside Care',
        '--timezone',
        'America/New_York',
        '--admin-name',
        'Grace Lin',
        '--admin-email',
        ADMIN.email,
      ];
      await promisify(execFile)('npm', ['run', 'agency:create', '--', ...options], {
        env: { ...process.env, DATABASE_URL: databaseUrl, ADMIN_PASSWORD: ADMIN.password },
      });
      const server = await startLocalServer(
        { databaseUrl, corsOrigin: APP_ORIGIN, consoleDirectory: CONSOLE_DIRECTORY },
        '2030-03-04T09:00:00-05:00',
      );
      await provideFixture(server);
      await server.closeServer();
    } finally {
      await dropDatabase();
    }
  },
});

newAgencyTest(
  'an agency goes from an empty database to a corrected export',
  async ({ openConsole, openApp, advanceTime }) => {
    test.slow();
    const consolePage = await openConsole({ user: ADMIN });
    await createUser(consolePage, {
      ...COORDINATOR,
      displayName: 'Carl Reyes',
      role: 'coordinator',
    });
    await createUser(consolePage, { ...CAREGIVER, displayName: 'Nina Patel', role: 'caregiver' });
    await createClient(consolePage, {
      name: 'Edith Moore',
      address: '9 Elm Street, Dayton',
      coordinates: '39.7589° N, 84.1916° W',
    });

    const coordinator = await openApp({ user: COORDINATOR });
    await openTab(coordinator.page, 'Shifts');
    await pressButton(coordinator.page, 'New shift');
    await choosePerson(coordinator.page, 'Client', 'Edith Moore');
    await choosePerson(coordinator.page, 'Caregiver', 'Nina Patel');
    await pressButton(coordinator.page, 'Save and notify');
    await expectText(coordinator.page, 'Personal care (T1019)');
    await expectText(coordinator.page, 'Edit shift');
    await pressButton(coordinator.page, 'Back');

    const { page, setDistanceFromClient } = await openApp({ user: CAREGIVER });
    await setDistanceFromClient(30, { client: { lat: 39.7589, lng: -84.1916 } });
    await clockIn(page);
    await expectText(page, 'Your clock-in was sent');
    await advanceTime(3 * HOUR_MS);
    await clockOut(page);
    await openTab(page, 'Hours');
    await pressButton(page, 'Request correction');
    await getInput(page, 'Clock-in time').fill('08:55');
    await getInput(page, 'Clock-out time').fill('11:10');
    await getInput(page, 'Reason').fill('I clocked out late.');
    await pressButton(page, 'Send request');
    await expectText(page, /^Pending$/);

    await openTab(coordinator.page, 'Review');
    await openTab(coordinator.page, 'Corrections');
    await pressButton(coordinator.page, 'Approve');
    await pressButton(coordinator.page, 'Confirm');
    await expectText(page, /^Approved$/);

    const { rows } = await downloadExport(consolePage, 'visits', {
      firstDate: '2030-03-04',
      lastDate: '2030-03-04',
    });
    expect(rows).toMatchObject([
      {
        Status: 'Corrected',
        Caregiver: 'Nina Patel',
        Client: 'Edith Moore',
        'Service code': 'T1019',
        Minutes: '135',
        'Original clock-out': expect.stringContaining('12:0'),
        'Correction reason': 'I clocked out late.',
        'Approved by': 'Carl Reyes',
      },
    ]);
  },
);
