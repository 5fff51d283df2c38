import { randomUUID } from 'node:crypto';

import {
  type ClockEventInput,
  type ClockKind,
  type ErrorCode,
  type RouteInput,
} from '@home-care-clock/domain';
import { afterAll, beforeAll, describe, expect, it, type TestAPI } from 'vitest';

import { createApiClient, signIn } from './api-client';
import { startInMemoryBackend } from './in-memory-backend';
import { startRealBackend } from './real-backend';
import { addStaffedAgency, type TestBackend } from './test-backend';
import { toInstant } from './test-time';

export function getIds({ items }: { items: { id: string }[] }) {
  return items.map(({ id }) => id);
}

export async function expectErrorCode(request: Promise<unknown>, code: ErrorCode) {
  await expect(request).rejects.toMatchObject({ code });
}

async function createScenario(backend: TestBackend, clock: { minute: number }) {
  const { agency, client, ...users } = await addStaffedAgency(backend);
  const [coordinator, caregiver, otherCaregiver] = await Promise.all([
    signIn(backend, users.coordinator),
    signIn(backend, users.caregiver),
    signIn(backend, users.otherCaregiver),
  ]);

  function buildShift(
    startMinute = 0,
    endMinute = 120,
    overrides: Partial<RouteInput<'createShift'>['body']> = {},
  ) {
    const times = { start: toInstant(startMinute), end: toInstant(endMinute) };
    return {
      id: randomUUID(),
      clientId: client.id,
      caregiverId: caregiver.id,
      tasks: [],
      ...times,
      ...overrides,
    };
  }

  /** An event at the client's home. The clock advances to `minute` unless it is already later. */
  function buildClockEvent(
    shift: { id: string },
    kind: ClockKind,
    minute: number,
    overrides: Partial<ClockEventInput> = {},
  ) {
    clock.minute = Math.max(clock.minute, minute);
    const times = { deviceTime: toInstant(minute), deviceSentAt: toInstant(clock.minute) };
    const fix = { lat: client.lat, lng: client.lng, accuracyM: 10 };
    return {
      id: randomUUID(),
      shiftId: shift.id,
      kind,
      offline: false,
      ...times,
      ...fix,
      ...overrides,
    };
  }

  return {
    backend,
    clock,
    agency,
    client,
    coordinator,
    caregiver,
    otherCaregiver,
    anonymous: createApiClient(backend),
    buildShift,
    buildClockEvent,
    scheduleShift: (...shiftArguments: Parameters<typeof buildShift>) =>
      coordinator.callRoute('createShift', { body: buildShift(...shiftArguments) }),
    sendClockEvent: (...eventArguments: Parameters<typeof buildClockEvent>) =>
      caregiver.callRoute('createClockEvent', { body: buildClockEvent(...eventArguments) }),
    getShift: ({ id }: { id: string }) => caregiver.callRoute('getShift', { params: { id } }),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Defines the same tests for both backends. Each test's `scenario` is a new agency at minute 0. */
export function describeContract(
  defineTests: (contractTest: TestAPI<{ scenario: Scenario }>) => void,
) {
  describe.each([
    ['the in-memory server', startInMemoryBackend],
    ['the real server', startRealBackend],
  ])('%s', (_name, startBackend) => {
    const clock = { minute: 0 };
    let backend: TestBackend;

    beforeAll(async () => {
      backend = await startBackend({ getCurrentTime: () => Date.parse(toInstant(clock.minute)) });
    });
    afterAll(() => backend.close());

    defineTests(
      it.extend<{ scenario: Scenario }>({
        // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
        scenario: async ({}, provideFixture) => {
          clock.minute = 0;
          backend.clearFaults();
          await provideFixture(await createScenario(backend, clock));
        },
      }),
    );
  });
}
