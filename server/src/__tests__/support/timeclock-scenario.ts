import { randomUUID } from 'node:crypto';

import {
  type ClockEventInput,
  type ClockKind,
  type CorrectionInput,
  MINUTE_MS,
  type Shift,
  toIsoString,
} from '@home-care-clock/domain';

import { createStaffedAgency, createTestShift } from './builders';
import { TEST_START_TIME, type TestServer } from './test-server';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195.08;

/** The instant `minutes` and `milliseconds` after `TEST_START_TIME`. */
export function getInstant(minutes: number, milliseconds = 0) {
  return toIsoString(TEST_START_TIME + minutes * MINUTE_MS + milliseconds);
}

/** Minutes after `TEST_START_TIME`, or an instant. */
export type TestTime = number | string;

function resolveTime(time: TestTime) {
  return typeof time === 'number' ? getInstant(time) : time;
}

export type EventOverrides = Partial<ClockEventInput> & {
  distanceMeters?: number;
  /** When the server receives the event. The default is the event's own time. */
  receivedAt?: TestTime;
};

export type TimeclockScenario = Awaited<ReturnType<typeof createTimeclockScenario>>;

/** Resets the clock, and creates an agency whose caregiver has `shift` from minute 0 to 120. */
export async function createTimeclockScenario(server: TestServer) {
  server.clock.setTime(TEST_START_TIME);
  const staff = await createStaffedAgency(server);
  const { caregiver, coordinator, client } = staff;

  function addShift(start: TestTime, end: TestTime) {
    return createTestShift(server, staff, { start: resolveTime(start), end: resolveTime(end) });
  }

  function buildEvent(
    shift: Pick<Shift, 'id'>,
    kind: ClockKind,
    time: TestTime,
    { distanceMeters = 50, receivedAt = time, ...overrides }: EventOverrides = {},
  ): ClockEventInput {
    return {
      id: randomUUID(),
      shiftId: shift.id,
      kind,
      deviceTime: resolveTime(time),
      deviceSentAt: resolveTime(receivedAt),
      lat: client.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE,
      lng: client.lng,
      accuracyM: 12,
      offline: false,
      ...overrides,
    };
  }

  /** Sets the clock to the time of receipt and sends a new event. */
  function sendEvent(...eventArguments: Parameters<typeof buildEvent>) {
    const [, , time, overrides] = eventArguments;
    server.clock.setTime(resolveTime(overrides?.receivedAt ?? time));
    return server.callRoute(caregiver, 'createClockEvent', { body: buildEvent(...eventArguments) });
  }

  async function workShift(shift: Pick<Shift, 'id'>, clockIn: TestTime, clockOut: TestTime) {
    await sendEvent(shift, 'in', clockIn);
    return sendEvent(shift, 'out', clockOut);
  }

  function buildCorrection(
    shift: Pick<Shift, 'id'>,
    proposedIn: TestTime,
    proposedOut: TestTime,
  ): CorrectionInput {
    return {
      id: randomUUID(),
      shiftId: shift.id,
      proposedIn: resolveTime(proposedIn),
      proposedOut: resolveTime(proposedOut),
      reason: 'My phone’s battery was empty.',
    };
  }

  function requestCorrection(...correctionArguments: Parameters<typeof buildCorrection>) {
    const body = buildCorrection(...correctionArguments);
    return server.callRoute(caregiver, 'createCorrection', { body });
  }

  function decideCorrection(
    { id }: { id: string },
    status: 'approved' | 'rejected',
    reviewer = coordinator,
  ) {
    const body = { id: randomUUID(), status, reviewerComment: 'Checked with the family.' };
    return server.callRoute(reviewer, 'decideCorrection', { params: { id }, body });
  }

  function getShift({ id }: Pick<Shift, 'id'>) {
    return server.callRoute(caregiver, 'getShift', { params: { id } });
  }

  function cancelShift({ id }: Pick<Shift, 'id'>) {
    return server.callRoute(coordinator, 'cancelShift', { params: { id } });
  }

  function updateShift({ id }: Pick<Shift, 'id'>, body: Partial<Shift>) {
    return server.callRoute(coordinator, 'updateShift', { params: { id }, body });
  }

  async function listNotifications(user = caregiver) {
    return (await server.callRoute(user, 'listNotifications', { query: {} })).items;
  }

  return {
    ...staff,
    shift: await addShift(0, 120),
    addShift,
    buildEvent,
    sendEvent,
    workShift,
    buildCorrection,
    requestCorrection,
    decideCorrection,
    getShift,
    cancelShift,
    updateShift,
    listNotifications,
  };
}
