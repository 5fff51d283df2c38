import { rm } from 'node:fs/promises';

import { RUN_DIRECTORY } from './build-directories';

export default function removeBuilds(): Promise<void> {
  return rm(RUN_DIRECTORY, { recursive: true, force: true });
}
