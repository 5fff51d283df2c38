import { randomUUID } from 'node:crypto';

import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  HOUR_MS,
  type RouteName,
  SECOND_MS,
  toIsoString,
} from '@home-care-clock/domain';
import { test as baseTest, vi } from 'vitest';

import { createFakeClock } from '@/dev/fakes/fake-clock';
import { signIn } from '@/dev/in-memory-server/__tests__/support/api-client';
import { startInMemoryBackend } from '@/dev/in-memory-server/__tests__/support/in-memory-backend';
import { addStaffedAgency } from '@/dev/in-memory-server/__tests__/support/test-backend';
import { toInstant } from '@/dev/in-memory-server/__tests__/support/test-time';
import { matchRoute } from '@/dev/in-memory-server/match-route';
import { type PasswordReason, sessionRecordSchema } from '@/lib/auth/session-record';
import type { BiometricResult } from '@/lib/services';
import { SECURE_KEYS } from '@/lib/storage/storage-keys';
import { deserializeValue } from '@/lib/storage/versioned-json';
import { createTestPhone } from '@/store/__tests__/support/test-phone';
import { sendSessionEvent } from '@/store/slices/session-slice';
import { setBiometricsEnabled } from '@/store/thunks/preferences';
import { unlockWithPassword } from '@/store/thunks/unlock';

export const TOKEN_LIFETIME_MS = ACCESS_TOKEN_LIFETIME_SECONDS * SECOND_MS;
export const UNLOCKED = { status: 'unlocked' };
export const BIOMETRICS_REQUIRED = { status: 'biometrics_required' };
export const CANCELLED_PROMPT: BiometricResult = { success: false, error: 'user_cancel' };
export const OPEN_PROMPT = new Promise<BiometricResult>(() => undefined);

type PromptResult = BiometricResult | Promise<BiometricResult>;

export function buildPasswordState(reason: PasswordReason | null) {
  return { status: 'password_required', reason };
}

export function createDeferred<Value = void>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Completes the work that needs no timer. */
export async function flushPromises() {
  await vi.advanceTimersByTimeAsync(0);
}

async function createScenario() {
  const clock = createFakeClock();
  const backend = await startInMemoryBackend({ getCurrentTime: clock.getActualTime });
  const { caregiver, otherCaregiver, client, coordinator } = await addStaffedAgency(backend);
  const { callRoute } = await signIn(backend, coordinator);
  const requestedRoutes: (RouteName | undefined)[] = [];
  const phone = createTestPhone({
    clock,
    httpAdapter(config) {
      requestedRoutes.push(matchRoute(config)?.routeName);
      return backend.httpAdapter(config);
    },
  });

  function scheduleShift(startTime: number) {
    const times = { start: toIsoString(startTime), end: toIsoString(startTime + 2 * HOUR_MS) };
    const people = { clientId: client.id, caregiverId: caregiver.id };
    return callRoute('createShift', { body: { id: randomUUID(), tasks: [], ...people, ...times } });
  }

  /** Prompts take `results` in order, and succeed after those. */
  async function restartApp(...results: PromptResult[]) {
    phone.terminateApp();
    phone.services.biometrics.queueResults(...results);
    await phone.launchApp();
    await flushPromises();
  }

  async function returnFromBackground(durationMs: number, clockOffsetMs = clock.offsetMs) {
    phone.services.appState.setStatus('background');
    await flushPromises();
    clock.advanceTime(durationMs);
    clock.offsetMs = clockOffsetMs;
    phone.services.appState.setStatus('active');
    await flushPromises();
  }

  const shift = await scheduleShift(clock.getActualTime());
  await phone.launchApp();
  await phone.signIn(caregiver);
  await flushPromises();

  return {
    backend,
    clock,
    phone,
    caregiver,
    otherCaregiver,
    client,
    shift,
    requestedRoutes,
    scheduleShift,
    restartApp,
    returnFromBackground,
    getSession: () => phone.getState().session,
    getServerShift: () => callRoute('getShift', { params: { id: shift.id } }),
    enterPassword: (password = caregiver.password) => phone.dispatch(unlockWithPassword(password)),
    listSecureKeys: () => [...phone.services.secureStorage.entries.keys()].sort(),
    /** The distinct first segments of the keys in key-value storage. */
    listStorageAreas() {
      const keys = [...phone.services.keyValueStorage.entries.keys()];
      return [...new Set(keys.map((key) => key.split('/')[0]))].sort();
    },
    readStoredSession: () =>
      deserializeValue(
        phone.services.secureStorage.entries.get(SECURE_KEYS.session)!,
        sessionRecordSchema,
      ),
    async setOnline(isOnline: boolean) {
      backend.clearFaults();
      if (!isOnline) backend.injectFault('timeout', { requestCount: Infinity });
      phone.services.network.setConnected(isOnline);
      await flushPromises();
    },
    async enableBiometrics() {
      phone.services.biometrics.enrolledType = 'faceId';
      await phone.dispatch(setBiometricsEnabled(true));
      await flushPromises();
    },
    /** Taps the unlock screen's biometric button. */
    async requestPrompt(...results: PromptResult[]) {
      phone.services.biometrics.queueResults(...results);
      phone.dispatch(sendSessionEvent({ type: 'biometrics_chosen' }));
      await flushPromises();
    },
  };
}

export type SessionScenario = Awaited<ReturnType<typeof createScenario>>;

/** `app` has a signed-in caregiver with biometrics off and a shift that starts now. Time is frozen. */
export const test = baseTest.extend<{ app: SessionScenario }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  app: async ({}, provideFixture) => {
    vi.useFakeTimers({ now: Date.parse(toInstant(0)) });
    await provideFixture(await createScenario());
    vi.useRealTimers();
  },
});
