import which from 'which';

import { SetupError } from '@/dev/setup-error';

export function findChromium(): string {
  const command = process.env.CHROMIUM_PATH || 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (executablePath) return executablePath;
  throw new SetupError(`Cannot find "${command}"; install Chromium, or set CHROMIUM_PATH.`);
}
