import type { ColorScheme } from '@home-care-clock/domain';
import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  type ViewportSize,
} from '@playwright/test';

import type { PhoneSettings } from '@/dev/browser/phone-settings';
import { createTemporaryDatabase } from '@/dev/database/temporary-database';
import { SAMPLE_CLIENTS } from '@/dev/seed/sample-clients';
import { type LocalServer, startLocalServer } from '@/dev/server/local-server';

import { APP_ORIGIN } from './app-files';
import { CONSOLE_DIRECTORY } from './build-directories';
import { type Credentials, signIn } from './sign-in';
import { createTestAgency, type TestAgency } from './test-agency';
import { createTestPhone, type TestPhone } from './test-phone';

const PHONE_VIEWPORT = { width: 390, height: 844 };

interface OpenOptions {
  /** Signed in through the form. Without one, the sign-in screen stays open. */
  user?: Credentials;
  colorScheme?: ColorScheme;
  viewport?: ViewportSize;
}

interface TestFixtures {
  /** The worker's server, with its clock reset. */
  server: LocalServer;
  agency: TestAgency;
  /** A browser profile that is closed after the test, which fails on an uncaught page error. */
  openContext(options: BrowserContextOptions): Promise<BrowserContext>;
  /** A new phone with the app freshly installed, and its clock equal to the server's. */
  openApp(options?: OpenOptions & { settings?: Partial<PhoneSettings> }): Promise<TestPhone>;
  openConsole(options?: OpenOptions): Promise<Page>;
  openPhones: TestPhone[];
  /** Moves the clocks of the server and of every open phone forward. No timer fires early. */
  advanceTime(durationMs: number): Promise<void>;
}

/* eslint-disable no-empty-pattern -- Playwright requires a pattern as the first parameter. */
export const test = baseTest.extend<TestFixtures, { workerServer: LocalServer }>({
  workerServer: [
    async ({}, provideFixture) => {
      const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
      try {
        const server = await startLocalServer({
          databaseUrl,
          corsOrigin: APP_ORIGIN,
          consoleDirectory: CONSOLE_DIRECTORY,
        });
        await provideFixture(server);
        await server.closeServer();
      } finally {
        await dropDatabase();
      }
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, provideFixture) => {
    workerServer.clockOffsetMs = 0;
    await provideFixture(workerServer);
  },

  agency: async ({ server }, provideFixture) => provideFixture(await createTestAgency(server)),

  openContext: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provideFixture(async (options) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
    const errorStacks = pageErrors.map(({ stack, message }) => stack || message);
    expect(errorStacks, 'uncaught page errors').toEqual([]);
  },

  openPhones: ({}, provideFixture) => provideFixture([]),

  openApp: ({ openContext, openPhones, server }, provideFixture) =>
    provideFixture(async ({ user, colorScheme, viewport = PHONE_VIEWPORT, settings } = {}) => {
      const context = await openContext({ baseURL: APP_ORIGIN, colorScheme, viewport });
      const phone = await createTestPhone(context, SAMPLE_CLIENTS.walter, {
        apiBaseUrl: server.url,
        clockOffsetMs: server.clockOffsetMs,
        locationMode: 'browser',
        biometricType: null,
        ...settings,
      });
      openPhones.push(phone);
      if (user) await phone.signIn(user);
      return phone;
    }),

  openConsole: ({ openContext, server }, provideFixture) =>
    provideFixture(async ({ user, ...options } = {}) => {
      const page = await (await openContext({ baseURL: server.url, ...options })).newPage();
      await page.goto('/admin/');
      if (user) await signIn(page, user);
      return page;
    }),

  advanceTime: ({ openPhones, server }, provideFixture) =>
    provideFixture(async (durationMs) => {
      server.clockOffsetMs += durationMs;
      await Promise.all(openPhones.map(({ controls }) => controls.advanceClock(durationMs)));
    }),
});

export { expect };
