import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { MINUTE_MS, type RouteName } from '@home-care-clock/domain';
import type { AxiosAdapter } from 'axios';
import { onTestFinished, vi } from 'vitest';

import { createFakeClock } from '@/dev/fakes/fake-clock';
import { signIn } from '@/dev/in-memory-server/__tests__/support/api-client';
import { startInMemoryBackend } from '@/dev/in-memory-server/__tests__/support/in-memory-backend';
import { addStaffedAgency } from '@/dev/in-memory-server/__tests__/support/test-backend';
import { toInstant } from '@/dev/in-memory-server/__tests__/support/test-time';
import { matchRoute } from '@/dev/in-memory-server/match-route';
import type { RecordBatch } from '@/lib/outbox/outbox';
import { submitRecords } from '@/store/thunks/records';

import { createTestPhone } from './test-phone';

export const DAY_MINUTES = 24 * 60;

/** Lets everything run that waits for neither a timer nor a withheld response. */
export async function waitUntilIdle() {
  // Reading the `Blob` of each uploaded photo takes a turn of the event loop.
  for (let turnCount = 0; turnCount < 20; turnCount++) await setImmediate();
}

export async function advanceTimers(durationMs: number) {
  await waitUntilIdle();
  await vi.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle();
}

/** The in-memory server with one agency, under fake timers at minute 0. */
async function startAgency() {
  vi.useFakeTimers({
    now: Date.parse(toInstant(0)),
    toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'],
  });
  const warningSpy = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => {
    vi.useRealTimers();
    warningSpy.mockRestore();
  });
  const clock = createFakeClock();
  const backend = await startInMemoryBackend({ getCurrentTime: clock.getActualTime });
  const { caregiver, client, ...users } = await addStaffedAgency(backend);
  const { callRoute } = await signIn(backend, users.coordinator);

  function scheduleShift(startMinute: number) {
    const times = { start: toInstant(startMinute), end: toInstant(startMinute + 120) };
    const body = {
      id: randomUUID(),
      clientId: client.id,
      caregiverId: caregiver.id,
      tasks: [],
      ...times,
    };
    return callRoute('createShift', { body });
  }

  return {
    clock,
    backend,
    caregiver,
    client,
    /** Calls a route as the coordinator. */
    callRoute,
    /** Schedules a two-hour shift for `caregiver`. */
    scheduleShift,
    getServerShift: ({ id }: { id: string }) => callRoute('getShift', { params: { id } }),
    /** Lets time pass as it does for a suspended app: no timer runs. */
    advanceMinutes: (minuteCount: number) => clock.advanceTime(minuteCount * MINUTE_MS),
  };
}

/** A caregiver's phone, signed in and synced, with one shift from minute 0 to minute 120. */
export async function startSyncScenario() {
  const agency = await startAgency();
  const { backend, clock } = agency;
  const shift = await agency.scheduleShift(0);
  const requests: { routeName?: RouteName; body: Record<string, unknown> }[] = [];
  const routeAdapters: Partial<Record<RouteName | 'all', AxiosAdapter>> = {};

  const httpAdapter: AxiosAdapter = async (config) => {
    const routeName = matchRoute(config)!.routeName;
    requests.push({
      routeName,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
    });
    if (!phone.services.network.isConnected) throw new Error('The network is unreachable');
    return (routeAdapters[routeName] ?? routeAdapters.all ?? backend.httpAdapter)(config);
  };
  const phone = createTestPhone({ clock, httpAdapter });
  await phone.launchApp();
  await phone.signIn(agency.caregiver);
  await waitUntilIdle();
  requests.length = 0;

  /** Withholds the next request to `routeName`, or its response, until the result is called. */
  function withholdNext(stage: 'request' | 'response', routeName: RouteName) {
    let resolveRelease: () => void;
    const release = new Promise<void>((resolve) => (resolveRelease = resolve));
    routeAdapters[routeName] = async (config) => {
      delete routeAdapters[routeName];
      if (stage === 'request') await release;
      return backend.httpAdapter(config).finally(() => release);
    };
    return async () => {
      resolveRelease();
      await waitUntilIdle();
    };
  }

  return {
    ...agency,
    shift,
    phone,
    /** Replacements for the server, by route. */
    routeAdapters,
    withholdNext,
    /** The bodies of the phone's attempts since the scenario started, delivered or not. */
    listAttempts: (routeName: RouteName) =>
      requests.filter((request) => request.routeName === routeName).map(({ body }) => body),
    async setConnected(isConnected: boolean) {
      await waitUntilIdle();
      phone.services.network.setConnected(isConnected);
      await waitUntilIdle();
    },
    async restartApp() {
      await phone.restartApp();
      await waitUntilIdle();
    },
    /** Returns the id of `batch` after its first delivery attempt. */
    async submitBatch(batch: RecordBatch) {
      await phone.dispatch(submitRecords(batch));
      await waitUntilIdle();
      return batch[0].payload.id;
    },
  };
}
