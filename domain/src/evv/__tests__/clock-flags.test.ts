import { describe, expect, it } from 'vitest';

import { CLOCK_IN_INPUT, createCorrectionEvents, createEvent, SHIFT, toInstant } from './fixtures';
import { CLOCK_FLAGS, type ClockEventInput } from '../../schemas/clock-event';
import {
  type ClockDelivery,
  type ClockFlagInput,
  collectFlags,
  computeClockFlags,
  needsReview,
} from '../clock-flags';

/** By default the event is delivered at its `deviceTime`, from 50 m inside a 150 m geofence. */
function computeFlags(
  overrides: Partial<ClockEventInput & ClockDelivery & Omit<ClockFlagInput, 'event'>> = {},
) {
  const event = { ...CLOCK_IN_INPUT, ...overrides };
  const { serverTime = event.deviceTime, deviceSentAt = serverTime } = overrides;
  return computeClockFlags({
    event,
    shift: SHIFT,
    shiftEvents: [],
    delivery: { offline: event.offline, serverTime, deviceSentAt },
    distanceM: 50,
    geofenceMeters: 150,
    violationCode: null,
    ...overrides,
  });
}

describe('computeClockFlags', () => {
  it.each([
    { flag: 'late', field: 'deviceTime', limit: '09:10', excessMs: 1, kind: 'in' },
    { flag: 'late_clock_out', field: 'deviceTime', limit: '13:00', excessMs: 1, kind: 'out' },
    { flag: 'sync_delay', field: 'serverTime', limit: '09:10', excessMs: 1, kind: 'in' },
    { flag: 'clock_skew', field: 'deviceSentAt', limit: '09:02', excessMs: 1, kind: 'in' },
    { flag: 'clock_skew', field: 'deviceSentAt', limit: '08:58', excessMs: -1, kind: 'in' },
    // The clock was fast at the action and has been set right before the upload.
    { flag: 'clock_skew', field: 'serverTime', limit: '08:58', excessMs: -1, kind: 'in' },
  ] as const)('sets $flag once $field passes $limit', ({ flag, field, limit, excessMs, kind }) => {
    expect(computeFlags({ kind, [field]: toInstant(limit) })).toEqual([]);
    expect(computeFlags({ kind, [field]: toInstant(limit, excessMs) })).toEqual([flag]);
  });

  it.each([
    [{ distanceM: 150 }, []],
    [{ distanceM: 150.1 }, ['outside_geofence']],
    [{ accuracyM: 150 }, []],
    [{ accuracyM: 150.1 }, ['low_accuracy']],
    [{ accuracyM: null }, ['low_accuracy']],
    [{ accuracyM: 0 }, ['low_accuracy']],
    [{ lat: null, lng: null, accuracyM: null, distanceM: null }, ['noLocation']],
    [{ distanceM: null, geofenceMeters: null }, []],
    [{ offline: true }, ['offline']],
    [{ mocked: true }, ['mock_location']],
    [{ violationCode: 'shift_moved' }, ['rule_violation']],
    [{ delivery: null }, []],
  ] as const)('maps %j to %j', (overrides, expected) => {
    expect(computeFlags(overrides)).toEqual(expected);
  });

  it('flags a clock-out from a phone whose clock is 40 minutes slow', () => {
    const deviceTime = toInstant('10:20');
    expect(
      computeFlags({ kind: 'out', deviceTime, deviceSentAt: deviceTime, serverTime: SHIFT.end }),
    ).toEqual(['sync_delay', 'clock_skew']);
  });

  it.each([
    { kind: 'out', shiftEvents: [createEvent('in', '09:01')], expected: ['clock_skew'] },
    { kind: 'in', shiftEvents: [createEvent('out', '08:59')], expected: ['clock_skew'] },
    { kind: 'out', shiftEvents: [createEvent('in', '09:00')], expected: [] },
    { kind: 'in', shiftEvents: [createEvent('out', '09:00')], expected: [] },
    { kind: 'out', shiftEvents: createCorrectionEvents('09:30', '11:00', '12:00'), expected: [] },
  ] as const)(
    'flags only a clock-out that precedes its clock-in (%#)',
    ({ expected, ...overrides }) => {
      expect(computeFlags(overrides)).toEqual(expected);
    },
  );
});

it('requires review for every flag except late and offline', () => {
  expect(CLOCK_FLAGS.filter((flag) => !needsReview([flag]))).toEqual(['late', 'offline']);
  expect(needsReview([])).toBe(false);
});

it('collects each flag of several events once', () => {
  expect(
    collectFlags([{ flags: ['offline', 'noLocation'] }, { flags: ['late', 'offline'] }]),
  ).toEqual(['late', 'offline', 'noLocation']);
});
