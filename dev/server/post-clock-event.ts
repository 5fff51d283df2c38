import { randomUUID } from 'node:crypto';

import {
  type Client,
  type ClockEventInput,
  type ClockEventResult,
  type ClockKind,
  type Instant,
  type ShiftDetail,
  toIsoString,
} from '@home-care-clock/domain';

import type { Account } from './accounts';
import type { LocalServer } from './local-server';
import { DEFAULT_ACCURACY_METERS } from '../fakes/fake-location';
import { offsetCoordinates } from '../fakes/offset-coordinates';

export interface ClockEventOptions extends Partial<ClockEventInput> {
  kind: ClockKind;
  /** When the event is both captured and received. The default is the server's current time. */
  time?: Instant;
  /** From the client's home; null records no location. The default is 50. */
  distanceMeters?: number | null;
}

/** Sends the event that `caregiver`'s phone would have sent at `time`. */
export function postClockEvent(
  server: LocalServer,
  caregiver: Account,
  shift: ShiftDetail,
  { time = server.getCurrentTime(), distanceMeters = 50, ...fields }: ClockEventOptions,
): Promise<ClockEventResult> {
  const location =
    distanceMeters === null
      ? { lat: null, lng: null, accuracyM: null }
      : {
          ...offsetCoordinates(shift.client as Client, distanceMeters),
          accuracyM: DEFAULT_ACCURACY_METERS,
        };
  const body = {
    id: randomUUID(),
    shiftId: shift.id,
    deviceTime: toIsoString(time),
    deviceSentAt: toIsoString(time),
    offline: false,
    ...location,
    ...fields,
  };
  return server.runAtTime(time, () => caregiver.callApi('createClockEvent', { body }));
}
