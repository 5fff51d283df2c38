import fc from 'fast-check';

import type { ClockEventInput, ClockKind } from '../../schemas/clock-event';
import { MINUTE_MS, toIsoString } from '../../time/instant';
import type { ClockEventTiming } from '../derive-time-entry';

/** The instant `offsetMs` after `time` (`HH:mm`, UTC) on the day of the test shift. */
export function toInstant(time: string, offsetMs = 0) {
  return toIsoString(Date.parse(`2026-03-04T${time}Z`) + offsetMs);
}

export const SHIFT = {
  start: toInstant('09:00'),
  end: toInstant('11:00'),
  status: 'scheduled',
} as const;

export const GEOFENCE = { lat: 39.7589, lng: -84.1916, radiusMeters: 150 };

/** An on-time clock-in at the client's home. */
export const CLOCK_IN_INPUT: ClockEventInput = {
  id: 'event',
  shiftId: 'shift',
  kind: 'in',
  deviceTime: SHIFT.start,
  deviceSentAt: SHIFT.start,
  lat: GEOFENCE.lat,
  lng: GEOFENCE.lng,
  accuracyM: 12,
  offline: false,
};

export function createEvent(
  kind: ClockKind,
  time: string,
  overrides: Partial<ClockEventTiming> = {},
): ClockEventTiming {
  const deviceTime = toInstant(time);
  const id = `${kind} ${time}`;
  return {
    id,
    shiftId: 'shift',
    kind,
    deviceTime,
    serverTime: null,
    correctionId: null,
    ...overrides,
  };
}

export function createCorrectionEvents(inTime: string, outTime: string, approvalTime: string) {
  const overrides = { correctionId: approvalTime, serverTime: toInstant(approvalTime) };
  return [createEvent('in', inTime, overrides), createEvent('out', outTime, overrides)];
}

export function createEntryTimes(inTime: string, outTime: string | null) {
  const clockOutAt = outTime === null ? null : toInstant(outTime);
  return { shiftId: `shift ${inTime}`, clockInAt: toInstant(inTime), clockOutAt };
}

/** Whole minutes in a short range, so that ties and overlaps are frequent. */
export const instantArbitrary = fc
  .nat({ max: 90 })
  .map((minutes) => toInstant('09:00', minutes * MINUTE_MS));

/** Device events of `shiftIds`, as two arrival orders of one set. */
export function createArrivalOrdersArbitrary(...shiftIds: string[]) {
  const eventArbitrary = fc.record({
    shiftId: fc.constantFrom(...shiftIds),
    kind: fc.constantFrom<ClockKind>('in', 'out'),
    deviceTime: instantArbitrary,
  });
  return fc.array(eventArbitrary).chain((fields) => {
    const events = fields.map((field, index) =>
      createEvent('in', '09:00', { ...field, id: `${index}` }),
    );
    return fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length }));
  });
}
