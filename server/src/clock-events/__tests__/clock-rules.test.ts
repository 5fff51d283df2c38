import { getDayRange } from '@home-care-clock/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario, getInstant } from '../../__tests__/support/timeclock-scenario';
import { markMissedShifts } from '../../shifts/missed-shifts';

const server = await startTestServer();
afterAll(server.close);

describe('a visit', () => {
  it('opens an entry on clock-in and closes the same one on clock-out', async () => {
    const { shift, sendEvent, getShift } = await createTimeclockScenario(server);
    const clockIn = await sendEvent(shift, 'in', 0);
    expect(clockIn).toMatchObject({
      shiftStatus: 'in_progress',
      timeEntry: { status: 'open', clockInId: clockIn.clockEvent.id },
    });

    const clockOut = await sendEvent(shift, 'out', 118);
    expect(clockOut.timeEntry).toMatchObject({
      id: clockIn.timeEntry?.id,
      status: 'closed',
      minutes: 118,
    });
    expect(await getShift(shift)).toMatchObject({
      status: 'completed',
      timeEntry: clockOut.timeEntry,
      clockEvents: [clockIn.clockEvent, clockOut.clockEvent],
    });
  });

  it('can start at the instant when the previous one in the same home ends', async () => {
    const { shift, workShift, getShift, coordinator } = await createTimeclockScenario(server);
    const body = { ...shift, id: crypto.randomUUID(), start: shift.end, end: getInstant(180) };
    const nextShift = await server.callRoute(coordinator, 'createShift', { body });
    await workShift(shift, 0, 120);
    await workShift(nextShift, 120, 180);
    expect(await getShift(nextShift)).toMatchObject({
      timeEntry: { minutes: 60 },
      clockEvents: [{ flags: [] }, { flags: [] }],
    });
  });

  it('is completed by offline events that arrive after it was marked missed', async () => {
    const { shift, sendEvent, getShift } = await createTimeclockScenario(server);
    await markMissedShifts(server.database, Date.parse(getInstant(600)));
    expect((await getShift(shift)).status).toBe('missed');

    const delivery = { offline: true, receivedAt: 600 };
    const { clockEvent } = await sendEvent(shift, 'in', 2, delivery);
    await sendEvent(shift, 'out', 119, delivery);
    expect(clockEvent.flags).toEqual(['offline', 'sync_delay']);
    expect(await getShift(shift)).toMatchObject({
      status: 'completed',
      timeEntry: { minutes: 117 },
    });
  });

  it('counts 780 minutes and is listed on both days when daylight saving time ends', async () => {
    const { addShift, workShift, caregiver, agency } = await createTimeclockScenario(server);
    const times = ['2026-10-31T20:00:00-04:00', '2026-11-01T08:00:00-05:00'] as const;
    const shift = await addShift(...times);
    await workShift(shift, ...times);
    for (const time of times) {
      const query = getDayRange(time, agency.timezone);
      const { items } = await server.callRoute(caregiver, 'listShifts', { query });
      expect(items).toMatchObject([{ id: shift.id, timeEntry: { minutes: 780 } }]);
    }
  });

  it('stores a clock-out from a phone whose clock was reset to 1970', async () => {
    const { shift, sendEvent } = await createTimeclockScenario(server);
    await sendEvent(shift, 'in', 0);
    const result = await sendEvent(shift, 'out', '1970-01-01T00:05:00.000Z', { receivedAt: 120 });
    expect(result).toMatchObject({
      clockEvent: { flags: ['sync_delay', 'clock_skew'] },
      timeEntry: { minutes: 0, status: 'closed' },
    });
  });
});

describe('refusals', () => {
  it('refuses a clock-in over 15 minutes early and stores nothing', async () => {
    const { shift, sendEvent, getShift } = await createTimeclockScenario(server);
    await expect(sendEvent(shift, 'in', getInstant(-15, -1))).rejects.toHaveProperty(
      'code',
      'clock_in_too_early',
    );
    expect(await getShift(shift)).toMatchObject({ status: 'scheduled', clockEvents: [] });
  });

  it('refuses an event for the shift of another user, even from an admin', async () => {
    const { shift, buildEvent, admin } = await createTimeclockScenario(server);
    const request = server.callRoute(admin, 'createClockEvent', {
      body: buildEvent(shift, 'in', 0),
    });
    await expect(request).rejects.toHaveProperty('code', 'not_found');
  });
});

describe('violation codes', () => {
  it('shift_cancelled: the shift stays cancelled and its entry counts', async () => {
    const { shift, cancelShift, workShift } = await createTimeclockScenario(server);
    await cancelShift(shift);
    expect(await workShift(shift, 0, 120)).toMatchObject({
      clockEvent: { violationCode: 'shift_cancelled', flags: ['rule_violation'] },
      timeEntry: { minutes: 120 },
      shiftStatus: 'cancelled',
    });
  });

  it('shift_moved: a clock-in is judged against the earliest start ever', async () => {
    const { shift, updateShift, sendEvent } = await createTimeclockScenario(server);
    await updateShift(shift, { start: getInstant(-60) });
    await updateShift(shift, { start: getInstant(300), end: getInstant(420) });
    await expect(sendEvent(shift, 'in', getInstant(-75, -1))).rejects.toHaveProperty(
      'code',
      'clock_in_too_early',
    );
    expect((await sendEvent(shift, 'in', -75)).clockEvent.violationCode).toBe('shift_moved');
  });

  it.each([
    [getInstant(180, -1), null],
    [getInstant(180), 'shift_missed'],
  ])('shift_missed: a first clock-in at %s gives %s', async (time, expectedCode) => {
    const { shift, sendEvent } = await createTimeclockScenario(server);
    expect((await sendEvent(shift, 'in', time)).clockEvent.violationCode).toBe(expectedCode);
  });

  it.each([
    [130, getInstant(130, -1), 'time_entry_overlap'],
    [130, getInstant(130), null],
  ])(
    'time_entry_overlap: after a clock-out at minute %i, a clock-in at %s gives %s',
    async (clockOut, time, expectedCode) => {
      const { shift, addShift, workShift, sendEvent } = await createTimeclockScenario(server);
      await workShift(shift, 0, clockOut);
      const { clockEvent } = await sendEvent(await addShift(120, 240), 'in', time);
      expect(clockEvent.violationCode).toBe(expectedCode);
    },
  );

  it('time_entry_overlap: a clock-in two days into an entry of three days', async () => {
    const { shift, addShift, workShift, sendEvent } = await createTimeclockScenario(server);
    await workShift(shift, 0, 4320);
    const { clockEvent } = await sendEvent(await addShift(2880, 3000), 'in', 2880);
    expect(clockEvent.violationCode).toBe('time_entry_overlap');
  });

  it('time_entry_overlap: a clock-out whose entry contains one from two days before', async () => {
    const { shift, addShift, workShift, sendEvent } = await createTimeclockScenario(server);
    await sendEvent(shift, 'in', 0);
    await workShift(await addShift(200, 260), 200, 260);
    expect((await sendEvent(shift, 'out', 3200)).clockEvent.violationCode).toBe(
      'time_entry_overlap',
    );
  });

  it('already_clocked_in and already_clocked_out: the outermost times count', async () => {
    const { shift, workShift, sendEvent } = await createTimeclockScenario(server);
    await workShift(shift, 5, 6);
    expect(await sendEvent(shift, 'in', 8)).toMatchObject({
      clockEvent: { violationCode: 'already_clocked_in' },
      timeEntry: { minutes: 1, status: 'closed' },
    });
    expect(await sendEvent(shift, 'out', 120)).toMatchObject({
      clockEvent: { violationCode: 'already_clocked_out' },
      timeEntry: { minutes: 115 },
    });
  });

  it('not_clocked_in: a clock-out alone makes no entry', async () => {
    const { shift, sendEvent } = await createTimeclockScenario(server);
    expect(await sendEvent(shift, 'out', 120)).toMatchObject({
      clockEvent: { violationCode: 'not_clocked_in' },
      timeEntry: null,
      shiftStatus: 'scheduled',
    });
  });
});

describe('a clock-in while another entry is open', () => {
  async function createDeferredClockIn() {
    const scenario = await createTimeclockScenario(server);
    const secondShift = await scenario.addShift(400, 460);
    await scenario.sendEvent(scenario.shift, 'in', 0);
    return { ...scenario, secondShift, result: await scenario.sendEvent(secondShift, 'in', 400) };
  }

  it('is stored without an entry', async () => {
    const { result, secondShift, getShift } = await createDeferredClockIn();
    expect(result).toMatchObject({
      clockEvent: { violationCode: 'time_entry_already_open' },
      timeEntry: null,
      shiftStatus: 'scheduled',
    });
    expect((await getShift(secondShift)).timeEntry).toBeNull();
  });

  it('gets its entry with its own clock-out', async () => {
    const { secondShift, sendEvent } = await createDeferredClockIn();
    expect(await sendEvent(secondShift, 'out', 460)).toMatchObject({
      timeEntry: { minutes: 60 },
      shiftStatus: 'completed',
    });
  });

  it('gets its entry when the other closes, earliest first and one at a time', async () => {
    const { shift, secondShift, addShift, sendEvent, getShift } = await createDeferredClockIn();
    const earlierShift = await addShift(200, 260);
    await sendEvent(earlierShift, 'in', 200);

    await sendEvent(shift, 'out', 120);
    expect(await getShift(earlierShift)).toMatchObject({
      status: 'in_progress',
      timeEntry: { status: 'open' },
    });
    expect((await getShift(secondShift)).timeEntry).toBeNull();

    await sendEvent(earlierShift, 'out', 260);
    expect((await getShift(secondShift)).status).toBe('in_progress');
  });

  it('is listed as still clocked in, and is never missed', async () => {
    const { caregiver, addShift, sendEvent } = await createDeferredClockIn();
    const missedShift = await addShift(600, 660);
    await markMissedShifts(server.database, Date.parse(getInstant(5000)));
    await sendEvent(missedShift, 'in', 600, { receivedAt: 5000 });

    const query = { from: getInstant(5000), to: getInstant(6000) };
    const { items } = await server.callRoute(caregiver, 'listShifts', { query });
    expect(items.map(({ status }) => status)).toEqual(['in_progress', 'scheduled', 'scheduled']);
  });
});
