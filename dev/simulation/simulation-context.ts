import type { ClockKind, Coordinates, Shift } from '@home-care-clock/domain';

import { type SignedInUser, signIn } from '@/dev/in-memory-server/__tests__/support/api-client';
import {
  addStaffedAgency,
  type TestBackend,
} from '@/dev/in-memory-server/__tests__/support/test-backend';
import { toInstant } from '@/dev/in-memory-server/__tests__/support/test-time';
import type { RecordContent } from '@/lib/outbox/outbox-record';

import type { CountOccurrence } from './occurrences';
import { createSimulatedNetwork, type SimulatedNetwork } from './simulated-network';
import { createSimulatedPhone, createUuidGenerator, type SimulatedPhone } from './simulated-phone';
import type { SimulatedTime } from './simulated-time';
import { PHONE_COUNT } from './steps';

const SHIFT_START_MINUTES = [0, 120, 240, 24 * 60];
const SHIFT_MINUTES = 90;

export interface SimulationEnvironment {
  backend: TestBackend;
  /** The clock of `backend`. */
  time: SimulatedTime;
  countOccurrence: CountOccurrence;
}

/** What the app told the caregiver. It said nothing if it was terminated first. */
export type Outcome = 'confirmed' | 'failed' | 'interrupted';

/** A clock event as the simulation caused it, recorded without reading the app's copy. */
export interface ClockAttempt extends Coordinates {
  phone: SimulatedPhone;
  shiftId: string;
  kind: ClockKind;
  deviceTime: string;
  outcome: Outcome;
}

export interface SimulationContext
  extends SimulationEnvironment, Omit<Awaited<ReturnType<typeof addStaffedAgency>>, 'coordinator'> {
  coordinator: SignedInUser;
  /** The caregiver's shifts as they were first scheduled. */
  shifts: Shift[];
  network: SimulatedNetwork;
  phones: SimulatedPhone[];
  generateUuid(): string;
  clockAttempts: ClockAttempt[];
  submissions: (RecordContent & { outcome: Outcome })[];
}

/** A new agency with one caregiver's shifts, and phones whose apps have not been launched. */
export async function createSimulationContext(
  environment: SimulationEnvironment,
): Promise<SimulationContext> {
  const { backend, time, countOccurrence } = environment;
  time.elapsedMs = 0;
  const staff = await addStaffedAgency(backend);
  const coordinator = await signIn(backend, staff.coordinator);
  const generateUuid = createUuidGenerator();

  const shifts: Shift[] = [];
  for (const startMinute of SHIFT_START_MINUTES) {
    const times = { start: toInstant(startMinute), end: toInstant(startMinute + SHIFT_MINUTES) };
    const people = { clientId: staff.client.id, caregiverId: staff.caregiver.id };
    const body = { id: generateUuid(), tasks: [], ...people, ...times };
    shifts.push(await coordinator.callRoute('createShift', { body }));
  }

  const network = createSimulatedNetwork(backend.httpAdapter, time.getCurrentTime, countOccurrence);
  const connection = { apiBaseUrl: backend.apiBaseUrl, httpAdapter: network.httpAdapter };
  const phones = Array.from({ length: PHONE_COUNT }, () =>
    createSimulatedPhone(
      { ...connection, clock: time.createPhoneClock() },
      generateUuid,
      countOccurrence,
    ),
  );
  return {
    ...environment,
    ...staff,
    coordinator,
    shifts,
    network,
    phones,
    generateUuid,
    clockAttempts: [],
    submissions: [],
  };
}
