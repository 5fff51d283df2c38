import * as fc from 'fast-check';
import { expect, onTestFinished, vi } from 'vitest';

import type { StartBackend } from '@/dev/in-memory-server/__tests__/support/test-backend';

import { type Occurrence, OCCURRENCES } from '../occurrences';
import { runSequence } from '../run-sequence';
import { SimulatedTime } from '../simulated-time';
import { sequenceArbitrary } from '../steps';

// The offline password verifier is slow by design, and each sequence signs in several times.
vi.mock('@noble/hashes/scrypt.js', async () => {
  const { scryptSync } = await import('node:crypto');
  return {
    scryptAsync: async (password: string, salt: string) => scryptSync(password, salt, 32, { N: 2 }),
  };
});

/** Starts a backend under fake timers, for the duration of the current test. */
export async function startEnvironment(startBackend: StartBackend) {
  const time = new SimulatedTime();
  const backend = await startBackend(time);
  const counts = Object.fromEntries(OCCURRENCES.map((name) => [name, 0])) as Record<
    Occurrence,
    number
  >;

  // Spies would keep every call in memory. Backoff jitter is fixed, so that a seed replays exactly.
  const { random } = Math;
  const { warn } = console;
  const { stackTraceLimit } = Error;
  // Each injected fault creates errors, whose deep stack traces are slow to capture.
  Error.stackTraceLimit = 4;
  Math.random = () => 0.5;
  console.warn = () => undefined;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    Error.stackTraceLimit = stackTraceLimit;
    Math.random = random;
    console.warn = warn;
    vi.useRealTimers();
    return backend.close();
  });
  return { backend, time, counts, countOccurrence: (name: Occurrence) => void counts[name]++ };
}

function parseIntegerSetting(name: string, text: string | undefined) {
  if (text && !/^-?\d+$/.test(text)) throw new Error(`${name} must be an integer, got "${text}"`);
  return text ? Number(text) : undefined;
}

const DEFAULT_SEED = 1;

interface SimulationOptions {
  defaultRunCount: number;
  /** Starts a new backend for each sequence. It must hold nothing that needs closing. */
  replacesBackend?: boolean;
}

export async function runSimulation(
  startBackend: StartBackend,
  { defaultRunCount, replacesBackend }: SimulationOptions,
) {
  const path = process.env.SIMULATION_PATH || undefined;
  const runCount = path
    ? 1
    : (parseIntegerSetting('SIMULATION_RUNS', process.env.SIMULATION_RUNS) ?? defaultRunCount);
  const seed = parseIntegerSetting('SIMULATION_SEED', process.env.SIMULATION_SEED) ?? DEFAULT_SEED;
  const environment = await startEnvironment(startBackend);
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (steps) => {
      if (replacesBackend) environment.backend = await startBackend(environment.time);
      await runSequence(environment, steps);
    }),
    // Without bias, the first sequences of a short run are as long as any other.
    { numRuns: runCount, seed, path, unbiased: true, includeErrorInReport: true },
  );

  console.info(`${runCount} sequences passed with seed ${seed}`, environment.counts);
  if (runCount >= defaultRunCount)
    expect(
      OCCURRENCES.filter((name) => environment.counts[name] === 0),
      'Never exercised',
    ).toEqual([]);
}
