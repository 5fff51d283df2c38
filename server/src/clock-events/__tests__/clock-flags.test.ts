import type { ClockFlag } from '@home-care-clock/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../__tests__/support/test-server';
import {
  createTimeclockScenario,
  type EventOverrides,
  getInstant,
  type TestTime,
} from '../../__tests__/support/timeclock-scenario';

const server = await startTestServer();
afterAll(server.close);

describe('flags of a clock-in', () => {
  it.each<[string, TestTime, EventOverrides, ClockFlag[]]>([
    ['15 minutes early', -15, {}, []],
    ['10 minutes after the start', 10, {}, []],
    ['over 10 minutes after the start', getInstant(10, 1), {}, ['late']],
    ['sent by a later attempt', 0, { offline: true }, ['offline']],
    ['on the geofence', 0, { distanceMeters: 150 }, []],
    ['just outside the geofence', 0, { distanceMeters: 150.1 }, ['outside_geofence']],
    ['without coordinates', 0, { lat: null, lng: null, accuracyM: null }, ['noLocation']],
    ['received 10 minutes later', 0, { receivedAt: 10 }, []],
    ['received over 10 minutes later', 0, { receivedAt: getInstant(10, 1) }, ['sync_delay']],
    ['from a clock 2 minutes fast', 0, { deviceSentAt: getInstant(2) }, []],
    ['from a clock over 2 minutes fast', 0, { deviceSentAt: getInstant(2, 1) }, ['clock_skew']],
    ['dated 2 minutes after it was sent', 2, { receivedAt: 0 }, []],
    ['dated over 2 minutes after it was sent', getInstant(2, 1), { receivedAt: 0 }, ['clock_skew']],
    [
      'from a clock 40 minutes slow',
      0,
      { receivedAt: 40, deviceSentAt: getInstant(0) },
      ['sync_delay', 'clock_skew'],
    ],
    ['accurate to the radius', 0, { accuracyM: 150 }, []],
    ['less accurate than the radius', 0, { accuracyM: 150.1 }, ['low_accuracy']],
    ['of unknown accuracy', 0, { accuracyM: null }, ['low_accuracy']],
    ['from a mock provider', 0, { mocked: true }, ['mock_location']],
  ])('%s', async (_description, time, overrides, expectedFlags) => {
    const { shift, sendEvent, coordinator } = await createTimeclockScenario(server);
    const { clockEvent } = await sendEvent(shift, 'in', time, overrides);
    expect(clockEvent.flags).toEqual(expectedFlags);

    const query = { needsReview: 'true' } as const;
    const { items } = await server.callRoute(coordinator, 'listClockEvents', { query });
    const isInformational = expectedFlags.every((flag) => flag === 'late' || flag === 'offline');
    expect(items).toMatchObject(isInformational ? [] : [clockEvent]);
  });
});

describe('flags of a clock-out', () => {
  it.each<[string, TestTime, ClockFlag[], number]>([
    ['2 hours after the end', 240, [], 240],
    ['over 2 hours after the end', getInstant(240, 1), ['late_clock_out'], 240],
    ['at the time of the clock-in', 0, [], 0],
    ['before the clock-in', -5, ['clock_skew'], 0],
    ['just under half a minute past', getInstant(60, 29_999), [], 60],
    ['half a minute past', getInstant(60, 30_000), [], 61],
  ])('%s', async (_description, time, expectedFlags, expectedMinutes) => {
    const { shift, workShift } = await createTimeclockScenario(server);
    const { clockEvent, timeEntry } = await workShift(shift, 0, time);
    expect([clockEvent.flags, timeEntry?.minutes]).toEqual([expectedFlags, expectedMinutes]);
  });
});

it('keeps the coordinates and radius that an event was measured against', async () => {
  const { shift, sendEvent, getShift, client, admin } = await createTimeclockScenario(server);
  const comment = 'Met at the "clinic" \\ 診療所 🏥';
  const { clockEvent } = await sendEvent(shift, 'in', 0, { distanceMeters: 400, comment });
  await server.callRoute(admin, 'updateAgency', { body: { geofenceMeters: 500 } });
  await server.callRoute(admin, 'updateClient', { params: client, body: { lat: 40, lng: -83 } });

  expect((await getShift(shift)).clockEvents).toEqual([clockEvent]);
  expect(clockEvent).toMatchObject({
    distanceM: 400,
    clientLat: client.lat,
    clientLng: client.lng,
    geofenceMeters: 150,
    comment,
  });
});
