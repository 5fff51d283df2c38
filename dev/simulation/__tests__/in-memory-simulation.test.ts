import { it } from 'vitest';

import { startInMemoryBackend } from '@/dev/in-memory-server/__tests__/support/in-memory-backend';

import { runSimulation } from './run-simulation';

// The in-memory server scans all of its records, so earlier sequences would slow down later ones.
it('loses, duplicates and strands nothing on the in-memory server', { timeout: 0 }, () =>
  runSimulation(startInMemoryBackend, { defaultRunCount: 500, replacesBackend: true }),
);
