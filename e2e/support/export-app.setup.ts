import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, test as setup } from '@playwright/test';

import { EXPO_ENVIRONMENT } from '@/dev/scripts/expo-environment';

import { getAppExportDirectory } from './build-directories';
import { runInWorkspace } from './run-in-workspace';

setup('export the dev entry for the web', async () => {
  const directory = getAppExportDirectory();
  const indexPath = path.join(directory, 'index.html');
  setup.skip(existsSync(indexPath), 'E2E_APP_EXPORT holds an earlier export');

  const command = ['expo', 'export', '--platform', 'web', '--output-dir', directory];
  await runInWorkspace('dev', command, EXPO_ENVIRONMENT);
  expect(existsSync(indexPath)).toBe(true);
});
