import { expect, it } from 'vitest';

import { startInMemoryBackend } from '@/dev/in-memory-server/__tests__/support/in-memory-backend';

import { startEnvironment } from './run-simulation';
import { runSequence } from '../run-sequence';
import type { CaregiverAction, Step } from '../steps';

/** Clock in, report an incident, clock in elsewhere with a correction, clock out, sign out. */
const ACTIONS: CaregiverAction[] = [
  { type: 'clock', delayMinutes: 0, distanceMeters: 20, forgetsClockOut: false },
  { type: 'incident', visitIndex: 0, photoCount: 2 },
  { type: 'clock', delayMinutes: 15, distanceMeters: 300, forgetsClockOut: true },
  { type: 'clock', delayMinutes: 90, distanceMeters: 20, forgetsClockOut: false },
  { type: 'sign_out' },
];

const deliveries = Array.from({ length: 40 }, () => ({ requestIndex: 0, fault: null, variant: 0 }));

it.each(['terminate_before_write', 'terminate_after_write'] as const)(
  'keeps every invariant with %s at each storage write of a workday',
  { timeout: 0 },
  async (type) => {
    const environment = await startEnvironment(startInMemoryBackend);
    for (const interruptedAction of ACTIONS) {
      environment.counts[type] = 0;
      // Ends at the first `writeIndex` that the action does not reach.
      for (let writeIndex = 0; writeIndex === environment.counts[type]; writeIndex++) {
        const steps = ACTIONS.map((action): Step => {
          const storageFault =
            action === interruptedAction ? { type, area: null, writeIndex } : null;
          return { actor: 'caregiver', action, phoneIndex: 0, storageFault, deliveries };
        });
        await runSequence(environment, steps);
      }
      expect(environment.counts[type]).toBeGreaterThanOrEqual(5);
    }
  },
);
