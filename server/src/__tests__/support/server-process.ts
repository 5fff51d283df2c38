import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { onTestFinished } from 'vitest';

import { TEST_TOKEN_SECRET } from './test-server';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Runs a file of `server/src` with only `environment`, away from `.env`, until the test ends. */
export function spawnCommand(
  fileName: string,
  environment: Record<string, string>,
  commandArguments: string[] = [],
) {
  const child = spawn(process.execPath, ['--import', 'tsx', fileName, ...commandArguments], {
    cwd: SOURCE_DIRECTORY,
    env: { PGUSER: process.env.PGUSER, PGPASSWORD: process.env.PGPASSWORD, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const outputLines: string[] = [];
  const errorLines: string[] = [];
  const output = createInterface(child.stdout).on('line', (line) => outputLines.push(line));
  createInterface(child.stderr).on('line', (line) => errorLines.push(line));
  const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, outputLines, errorLines }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  return { child, output, exited };
}

/** Starts the production entry point on a free port and waits until it listens. */
export async function startServerProcess(databaseUrl: string) {
  const environment = { DATABASE_URL: databaseUrl, TOKEN_SECRET: TEST_TOKEN_SECRET, PORT: '0' };
  const { child, output, exited } = spawnCommand('main.ts', environment);
  const baseUrl = await new Promise<string>((resolve, reject) => {
    output.on('line', (line) => {
      const address = /Server listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(({ errorLines }) => reject(new Error(errorLines.join('\n'))));
  });
  return { child, exited, baseUrl };
}
