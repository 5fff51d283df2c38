import path from 'node:path';

import { defineConfig } from '@playwright/test';
import { config as loadEnvironmentFile } from 'dotenv';

import { RUN_ID } from '@/e2e/support/build-directories';
import { findChromium } from '@/e2e/support/chromium';

loadEnvironmentFile({ quiet: true });

const CONSOLE_SPECS = 'console/**/*.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join('test-results', RUN_ID),
  globalTeardown: './e2e/support/remove-builds.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Playwright itself disables background networking, component updates and sync.
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'export-app', testMatch: 'support/export-app.setup.ts', timeout: 900_000 },
    { name: 'build-console', testMatch: 'support/build-console.setup.ts' },
    { name: 'console', testMatch: CONSOLE_SPECS, dependencies: ['build-console'] },
    { name: 'app', testIgnore: CONSOLE_SPECS, dependencies: ['export-app', 'build-console'] },
  ],
});
