import { readdir } from 'node:fs/promises';

import { expect, test as setup } from '@playwright/test';

import { CONSOLE_DIRECTORY } from './build-directories';
import { runInWorkspace } from './run-in-workspace';

setup('build the console', async () => {
  await runInWorkspace('admin', ['vite', 'build', '--outDir', CONSOLE_DIRECTORY]);
  expect(await readdir(CONSOLE_DIRECTORY)).toContain('index.html');
});
