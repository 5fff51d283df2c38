import { it } from 'vitest';

import { startRealBackend } from '@/dev/in-memory-server/__tests__/support/real-backend';

import { runSimulation } from './run-simulation';

it('loses, duplicates and strands nothing on the real server', { timeout: 0 }, () =>
  runSimulation(startRealBackend, { defaultRunCount: 50 }),
);
