import { it } from 'vitest';

import { startInMemoryBackend } from '@/dev/in-memory-server/__tests__/support/in-memory-backend';

import { runSimulation } from './run-simulation';

it('loses, duplicates and strands nothing on the in-memory server', { timeout: 0 }, () =>
  runSimulation(startInMemoryBackend, 500),
);
