import { once } from 'node:events';
import { createServer } from 'node:net';

import { z } from 'zod';

import { readEnvironment } from '@/server/src/setup/configuration';

import { SetupError } from '../setup-error';

/** The test logins are public, so nothing listens beyond the loopback interface. */
export const DEVELOPMENT_HOST = '127.0.0.1';

const portSchema = z.coerce.number('Expected an integer from 1 to 65535.').int().min(1).max(65535);

const settingsSchema = z.object({
  PORT: portSchema.default(3000),
  CONSOLE_PORT: portSchema.default(5173),
  APP_PORT: portSchema.default(8081),
  DEVELOPMENT_DATABASE: z.string().default('home_care_clock_development'),
});

export type DevelopmentSettings = z.infer<typeof settingsSchema>;

export function readDevelopmentSettings(): DevelopmentSettings {
  return readEnvironment(settingsSchema);
}

export function buildLocalUrl(port: number): string {
  return `http://${DEVELOPMENT_HOST}:${port}`;
}

/** Holds all the ports at once, so that two settings with the same port also fail. */
export async function assertPortsAreFree(settings: DevelopmentSettings): Promise<void> {
  const listeners = new AbortController();
  try {
    for (const name of ['PORT', 'CONSOLE_PORT', 'APP_PORT'] as const) {
      const port = settings[name];
      const server = createServer().listen({
        host: DEVELOPMENT_HOST,
        port,
        signal: listeners.signal,
      });
      await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
        throw new SetupError(`Port ${port} is not available (${code}); free it, or set ${name}.`);
      });
    }
  } finally {
    listeners.abort();
  }
}
