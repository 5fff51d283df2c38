import { tmpdir } from 'node:os';
import path from 'node:path';

/** Keeps simultaneous runs apart. Worker processes inherit it through the environment. */
export const RUN_ID = (process.env.E2E_RUN_ID ??= `run-${process.pid}`);

/** Removed when the run ends. */
export const RUN_DIRECTORY = path.join(tmpdir(), `home-care-clock-${RUN_ID}`);

export const CONSOLE_DIRECTORY = path.join(RUN_DIRECTORY, 'console');

export function getAppExportDirectory(): string {
  return path.resolve(process.env.E2E_APP_EXPORT || path.join(RUN_DIRECTORY, 'app'));
}
