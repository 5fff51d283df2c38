import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_ENVIRONMENT } from '@/dev/scripts/expo-environment';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** Runs the Expo CLI on the production app and returns its standard output. */
export async function runExpo(...commandArguments: string[]) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...commandArguments], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
  return stdout;
}
