import { describe, expect, it } from 'vitest';

import { CLOCK_IN_INPUT, GEOFENCE, SHIFT, toInstant } from './fixtures';
import type { ClockEventInput } from '../../schemas/clock-event';
import {
  previewClockEvent,
  receiveClockEvent,
  type ReceivedClockEventContext,
} from '../build-clock-event';

const CONTEXT: ReceivedClockEventContext = {
  userId: 'caregiver',
  geofence: GEOFENCE,
  shift: SHIFT,
  earliestStart: SHIFT.start,
  shiftEvents: [],
  otherEntries: [],
  isAccountDeactivated: false,
};
const DISTANT_LATITUDE = GEOFENCE.lat + 0.0036;

function receiveEvent(
  overrides: Partial<ClockEventInput>,
  context: Partial<ReceivedClockEventContext> = {},
) {
  const { deviceTime = SHIFT.start } = overrides;
  const input = { ...CLOCK_IN_INPUT, deviceSentAt: deviceTime, ...overrides };
  return receiveClockEvent(input, { ...CONTEXT, ...context }, Date.parse(deviceTime));
}

describe('receiveClockEvent', () => {
  it('records the distance and what it was measured against', () => {
    expect(receiveEvent({ lat: DISTANT_LATITUDE, comment: 'At the pharmacy' })).toMatchObject({
      userId: 'caregiver',
      serverTime: SHIFT.start,
      distanceM: 400.3,
      clientLat: GEOFENCE.lat,
      clientLng: GEOFENCE.lng,
      geofenceMeters: 150,
      flags: ['outside_geofence'],
      comment: 'At the pharmacy',
      source: 'device',
    });
  });

  it('keeps neither distance nor accuracy without coordinates', () => {
    expect(receiveEvent({ lat: null, lng: null })).toMatchObject({
      distanceM: null,
      accuracyM: null,
      flags: ['noLocation'],
    });
  });

  it('refuses only a clock-in over 15 minutes before the earliest start the shift has had', () => {
    const context = { earliestStart: toInstant('07:00') };
    const deviceTime = toInstant('06:45', -1);
    expect(receiveEvent({ deviceTime: toInstant('06:45') }, context).violationCode).toBe(
      'shift_moved',
    );
    expect(receiveEvent({ deviceTime, kind: 'out' }, context).violationCode).toBe('not_clocked_in');
    expect(() => receiveEvent({ deviceTime }, context)).toThrow(
      expect.objectContaining({ code: 'clock_in_too_early' }),
    );
  });

  it('records a deactivated account unless another rule is broken', () => {
    const context = { isAccountDeactivated: true };
    expect(receiveEvent({}, context)).toMatchObject({
      violationCode: 'account_deactivated',
      flags: ['rule_violation'],
    });
    expect(receiveEvent({ kind: 'out' }, context).violationCode).toBe('not_clocked_in');
  });
});

describe('previewClockEvent', () => {
  it('differs from the event that the server stores only in its delivery times', () => {
    const overrides = { lat: DISTANT_LATITUDE, accuracyM: 900, deviceTime: toInstant('09:30') };
    expect(previewClockEvent({ ...CLOCK_IN_INPUT, ...overrides }, CONTEXT)).toEqual({
      ...receiveEvent(overrides),
      deviceSentAt: null,
      serverTime: null,
    });
  });

  it('has no distance when the coordinates of the client are unknown', () => {
    expect(previewClockEvent(CLOCK_IN_INPUT, { ...CONTEXT, geofence: null })).toMatchObject({
      distanceM: null,
      flags: [],
    });
  });
});
