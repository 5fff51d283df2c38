import { randomUUID } from 'node:crypto';

import type { RouteInput } from '@home-care-clock/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { createTestClient, createTestUser } from '../../__tests__/support/builders';
import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario, getInstant } from '../../__tests__/support/timeclock-scenario';
import { markMissedShifts } from '../missed-shifts';

const server = await startTestServer();
afterAll(server.close);

type ShiftBody = RouteInput<'createShift'>['body'];

async function createScenario() {
  const scenario = await createTimeclockScenario(server);
  const buildShift = (overrides: Partial<ShiftBody> = {}): ShiftBody => ({
    id: randomUUID(),
    clientId: scenario.client.id,
    caregiverId: scenario.caregiver.id,
    start: getInstant(300),
    end: getInstant(360),
    tasks: ['Laundry, "delicates" {cold}'],
    ...overrides,
  });
  const createShift = (overrides?: Partial<ShiftBody>) =>
    server.callRoute(scenario.coordinator, 'createShift', { body: buildShift(overrides) });
  const setServiceCodes = (...codes: string[]) =>
    server.callRoute(scenario.admin, 'updateAgency', {
      body: { serviceTypes: codes.map((code) => ({ code, name: code })) },
    });
  return { ...scenario, agencyId: scenario.agency.id, buildShift, createShift, setServiceCodes };
}

describe('creating a shift', () => {
  it('stores it and notifies the caregiver once, however often it is sent', async () => {
    const { buildShift, coordinator, listNotifications } = await createScenario();
    const body = buildShift();
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => server.sendRequest(coordinator, 'createShift', { body })),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 200, 201]);
    expect(responses[0]?.json()).toMatchObject({
      ...body,
      status: 'scheduled',
      serviceCode: 'T1019',
    });
    expect(await listNotifications()).toMatchObject([{ kind: 'shift_assigned', refId: body.id }]);
  });

  it.each([
    [getInstant(300), 422],
    [getInstant(300, 1), 201],
    [getInstant(1740), 201],
    [getInstant(1740, 1), 422],
  ])('answers an end of %s with %i', async (end, expectedStatus) => {
    const { buildShift, coordinator } = await createScenario();
    const response = await server.sendRequest(coordinator, 'createShift', {
      body: buildShift({ end }),
    });
    expect(response.statusCode).toBe(expectedStatus);
  });

  it('names the shift that it overlaps, unless that one is cancelled', async () => {
    const { shift, createShift, cancelShift } = await createScenario();
    const times = { start: getInstant(120, -1) };
    await expect(createShift(times)).rejects.toMatchObject({
      code: 'shift_overlap',
      details: { conflictingShiftId: shift.id },
    });
    await cancelShift(shift);
    expect(await createShift(times)).toMatchObject(times);
  });

  it('accepts one of several racing shifts for the same time', async () => {
    const { createShift } = await createScenario();
    const outcomes = await Promise.all(
      Array.from({ length: 12 }, () =>
        createShift().then(
          () => 'created',
          ({ code }) => code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(['created', ...Array(11).fill('shift_overlap')]);
  });

  it('takes the service code from the request, the client or the agency', async () => {
    const { createShift, setServiceCodes, agencyId } = await createScenario();
    await setServiceCodes('T1019', 'S5130', 'S5135');
    const { id: clientId } = await createTestClient(server, {
      agencyId,
      defaultServiceCode: 'S5130',
    });
    await expect(createShift({ serviceCode: 'X1' })).rejects.toHaveProperty(
      'details.fields.serviceCode',
    );
    expect((await createShift({ clientId })).serviceCode).toBe('S5130');
    const times = { start: getInstant(-900), end: getInstant(-800) };
    expect((await createShift({ clientId, serviceCode: 's5135', ...times })).serviceCode).toBe(
      'S5135',
    );
  });

  it('refuses an inactive client or caregiver', async () => {
    const { createShift, agencyId } = await createScenario();
    const client = await createTestClient(server, { agencyId, active: false });
    const caregiver = await createTestUser(server, { agencyId, active: false });
    await expect(createShift({ clientId: client.id })).rejects.toHaveProperty(
      'details.fields.clientId',
    );
    await expect(createShift({ caregiverId: caregiver.id })).rejects.toHaveProperty(
      'details.fields.caregiverId',
    );
  });

  it('refuses the records of another agency', async () => {
    const { createShift } = await createScenario();
    const other = await createScenario();
    for (const overrides of [
      { clientId: other.client.id },
      { caregiverId: other.caregiver.id },
      { replacesShiftId: other.shift.id },
    ]) {
      await expect(createShift(overrides)).rejects.toHaveProperty('code', 'not_found');
    }
    await expect(createShift({ id: other.shift.id })).rejects.toHaveProperty('code', 'id_conflict');
  });
});

describe('editing a shift', () => {
  it('notifies the caregiver only when something changes', async () => {
    const { shift, updateShift, listNotifications } = await createScenario();
    expect(await updateShift(shift, shift)).toMatchObject(shift);
    expect(await updateShift(shift, {})).toMatchObject(shift);
    expect(await listNotifications()).toEqual([]);

    expect((await updateShift(shift, { tasks: [] })).tasks).toEqual([]);
    expect(await listNotifications()).toMatchObject([{ kind: 'shift_changed', refId: shift.id }]);
  });

  it('validates the resulting times', async () => {
    const { shift, updateShift, createShift } = await createScenario();
    const { id: conflictingShiftId, start } = await createShift();
    await expect(updateShift(shift, { start: shift.end })).rejects.toHaveProperty(
      'details.fields.end',
    );
    await expect(updateShift(shift, { start: getInstant(-1321) })).rejects.toHaveProperty(
      'details.fields.end',
    );
    await expect(updateShift(shift, { end: getInstant(301) })).rejects.toHaveProperty('details', {
      conflictingShiftId,
    });
    expect((await updateShift(shift, { end: start })).end).toBe(start);
  });

  it('lets a clocked shift change everything but its start', async () => {
    const { shift, updateShift, sendEvent } = await createScenario();
    await sendEvent(shift, 'in', 0);
    await expect(updateShift(shift, { start: getInstant(30) })).rejects.toHaveProperty(
      'code',
      'shift_started',
    );
    const changes = { start: shift.start, end: getInstant(180), tasks: ['Dinner'] };
    expect(await updateShift(shift, changes)).toMatchObject({ ...changes, status: 'in_progress' });
  });

  it('keeps a service code that the agency has removed, also on a replacement', async () => {
    const { shift, updateShift, createShift, setServiceCodes } = await createScenario();
    await setServiceCodes('S5130');
    const changes = { serviceCode: 'T1019', tasks: [] };
    expect(await updateShift(shift, changes)).toMatchObject(changes);
    expect(await createShift({ ...changes, replacesShiftId: shift.id })).toMatchObject(changes);
  });

  it('reschedules a missed shift only when it is moved', async () => {
    const { shift, updateShift } = await createScenario();
    await markMissedShifts(server.database, Date.parse(getInstant(180)));
    expect((await updateShift(shift, { tasks: [] })).status).toBe('missed');
    expect((await updateShift(shift, { end: getInstant(400) })).status).toBe('scheduled');
  });

  it('increases updatedAt with every change, even when the clock goes back', async () => {
    const { shift, updateShift, sendEvent, getShift } = await createScenario();
    const updateTimes = [shift.updatedAt];
    for (const applyChange of [
      () => updateShift(shift, { tasks: [] }),
      () => markMissedShifts(server.database, Date.parse(getInstant(180))),
      () => sendEvent(shift, 'in', 0),
      () => sendEvent(shift, 'out', 0),
    ]) {
      await applyChange();
      updateTimes.push((await getShift(shift)).updatedAt);
    }
    expect(updateTimes).toEqual([...new Set(updateTimes)].sort());
  });
});

describe('cancelling and replacing a shift', () => {
  it('cancels once and then refuses changes', async () => {
    const { shift, cancelShift, updateShift, createShift, listNotifications } =
      await createScenario();
    const cancelledShift = await cancelShift(shift);
    expect(await cancelShift(shift)).toEqual({ ...cancelledShift, status: 'cancelled' });
    expect(await listNotifications()).toMatchObject([{ kind: 'shift_cancelled' }]);
    await expect(updateShift(shift, { tasks: [] })).rejects.toHaveProperty(
      'code',
      'shift_cancelled',
    );
    await expect(createShift({ replacesShiftId: shift.id })).rejects.toHaveProperty(
      'code',
      'shift_cancelled',
    );
  });

  it('refuses a clocked shift until its entry is voided', async () => {
    const { shift, workShift, cancelShift, createShift, requestCorrection, decideCorrection } =
      await createScenario();
    await workShift(shift, 0, 5);
    await expect(cancelShift(shift)).rejects.toHaveProperty('code', 'shift_started');
    await expect(createShift({ replacesShiftId: shift.id })).rejects.toHaveProperty(
      'code',
      'shift_started',
    );
    await decideCorrection(await requestCorrection(shift, 0, 0), 'approved');
    expect((await cancelShift(shift)).status).toBe('cancelled');
  });

  it('reassigns a shift and notifies both caregivers', async () => {
    const { shift, createShift, getShift, listNotifications, agencyId } = await createScenario();
    const substitute = await createTestUser(server, { agencyId });
    const replacement = await createShift({
      replacesShiftId: shift.id,
      caregiverId: substitute.id,
    });
    expect((await getShift(shift)).status).toBe('cancelled');
    expect(await listNotifications()).toMatchObject([{ kind: 'shift_cancelled', refId: shift.id }]);
    expect(await listNotifications(substitute)).toMatchObject([
      { kind: 'shift_assigned', refId: replacement.id },
    ]);
  });

  it('lets a replacement take the time of the shift that it replaces', async () => {
    const { shift, createShift } = await createScenario();
    const overrides = { replacesShiftId: shift.id, start: shift.start, end: shift.end };
    expect(await createShift(overrides)).toMatchObject(overrides);
  });

  it('cancels nothing and notifies nobody when the replacement is refused', async () => {
    const { shift, addShift, createShift, getShift, listNotifications } = await createScenario();
    await addShift(300, 360);
    await expect(createShift({ replacesShiftId: shift.id })).rejects.toHaveProperty(
      'code',
      'shift_overlap',
    );
    expect(await getShift(shift)).toMatchObject(shift);
    expect(await listNotifications()).toEqual([]);
  });

  it('keeps a clock-in that races with a cancellation', async () => {
    const { shift, sendEvent, cancelShift, getShift } = await createScenario();
    const [cancellation] = await Promise.allSettled([
      cancelShift(shift),
      sendEvent(shift, 'in', 0),
    ]);
    const isCancelled = cancellation.status === 'fulfilled';
    expect(await getShift(shift)).toMatchObject({
      status: isCancelled ? 'cancelled' : 'in_progress',
      clockEvents: [{ violationCode: isCancelled ? 'shift_cancelled' : null }],
      timeEntry: { status: 'open' },
    });
  });
});
