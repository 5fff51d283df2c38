import { randomUUID } from 'node:crypto';

import { type ClockKind, MINUTE_MS, type ShiftDetail, toIsoString } from '@home-care-clock/domain';

import { deriveSeedInteger } from './seed-ids';
import type { Account } from '../server/accounts';
import type { LocalServer } from '../server/local-server';
import { type ClockEventOptions, postClockEvent } from '../server/post-clock-event';

interface PastVisit {
  server: LocalServer;
  caregiver: Account;
  shift: ShiftDetail;
}

/** Records what the caregiver did during a visit that has ended. */
type VisitScenario = (visit: PastVisit) => Promise<unknown>;

function addMinutes(instant: string, minuteCount: number): string {
  return toIsoString(Date.parse(instant) + minuteCount * MINUTE_MS);
}

/** Clocks in and out at the home, within a few minutes of the scheduled times. */
export async function workVisit(
  { server, caregiver, shift }: PastVisit,
  overrides: { [Kind in ClockKind]?: Partial<ClockEventOptions> } = {},
): Promise<void> {
  const times = {
    in: addMinutes(shift.start, deriveSeedInteger(`${shift.id}/in`, -8, 4)),
    out: addMinutes(shift.end, deriveSeedInteger(`${shift.id}/out`, -4, 0)),
  };
  for (const kind of ['in', 'out'] as const) {
    const distanceMeters = deriveSeedInteger(`${shift.id}/${kind}/distance`, 5, 60);
    const options = { kind, time: times[kind], distanceMeters, ...overrides[kind] };
    await postClockEvent(server, caregiver, shift, options);
  }
}

const workVisitWithRecords: VisitScenario = async (visit) => {
  const { caregiver, shift } = visit;
  await workVisit(visit);
  await caregiver.callApi('createTrip', {
    body: {
      id: randomUUID(),
      clientId: shift.clientId,
      purpose: 'transport',
      fromText: 'Client’s home',
      toText: 'Pharmacy on Wayne Avenue and back',
      startAt: addMinutes(shift.start, 30),
      endAt: addMinutes(shift.start, 70),
      miles: 6.4,
    },
  });
  await caregiver.callApi('createIncident', {
    body: {
      id: randomUUID(),
      shiftId: shift.id,
      clientId: shift.clientId,
      type: 'fall',
      severity: 'medium',
      occurredAt: addMinutes(shift.start, 75),
      description:
        'Slipped on the porch step coming back from the pharmacy and sat down hard. No head strike or visible injury. Stood with my help. I called the family.',
      photoIds: [],
    },
  });
  await caregiver.callApi('createNote', {
    body: {
      id: randomUUID(),
      shiftId: shift.id,
      text: 'Picked up refills together. Walking normally after the slip on the porch, with no pain. Blood pressure 128/82.',
      dictated: false,
      createdAt: addMinutes(shift.end, -10),
    },
  });
};

const workVisitWithCorrection: VisitScenario = async (visit) => {
  const { caregiver, shift } = visit;
  await workVisit(visit, { in: { time: addMinutes(shift.start, 35) } });
  await caregiver.callApi('createCorrection', {
    body: {
      id: randomUUID(),
      shiftId: shift.id,
      proposedIn: shift.start,
      proposedOut: shift.end,
      reason: 'I arrived on time, helped in the bathroom right away and forgot to clock in.',
    },
  });
};

const workVisitOutsideGeofence: VisitScenario = (visit) =>
  workVisit(visit, { in: { distanceMeters: 2300, comment: 'We met at the senior center.' } });

const workVisitWithWeakSignal: VisitScenario = (visit) =>
  workVisit(visit, { out: { accuracyM: 420, offline: true } });

/** For one caregiver's latest visits, newest first. Null leaves the visit missed. */
export const EXCEPTIONAL_SCENARIOS: (VisitScenario | null)[] = [
  workVisitWithRecords,
  workVisitOutsideGeofence,
  workVisit,
  workVisitWithCorrection,
  workVisitWithWeakSignal,
  null,
];
