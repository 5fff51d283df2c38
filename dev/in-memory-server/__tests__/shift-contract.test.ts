import { expect } from 'vitest';

import { signIn } from './support/api-client';
import { describeContract, expectErrorCode, getIds } from './support/contract';
import { addStaffedAgency } from './support/test-backend';
import { toInstant, toRange } from './support/test-time';

describeContract((it) => {
  it('lets a coordinator create a shift once', async ({ scenario }) => {
    const { coordinator, caregiver, client } = scenario;
    const body = scenario.buildShift();
    await expectErrorCode(caregiver.callRoute('createShift', { body }), 'forbidden');
    expect((await coordinator.sendRequest('createShift', { body })).status).toBe(201);
    expect((await coordinator.sendRequest('createShift', { body })).status).toBe(200);
    expect(await scenario.getShift(body)).toMatchObject({
      ...body,
      client,
      status: 'scheduled',
      serviceCode: 'T1019',
      timeEntry: null,
    });
  });

  it('refuses an overlap, an unknown service and a deactivated caregiver', async ({ scenario }) => {
    const { scheduleShift, backend, caregiver } = scenario;
    const { id } = await scheduleShift(0, 120);
    await expect(scheduleShift(119, 180)).rejects.toMatchObject({
      code: 'shift_overlap',
      details: { conflictingShiftId: id },
    });
    await expectErrorCode(scheduleShift(120, 180, { serviceCode: 'X' }), 'validation_failed');
    await backend.deactivateUser(caregiver);
    await expectErrorCode(scheduleShift(120, 180), 'validation_failed');
  });

  it('pages through the shifts in a range and any that the caller is clocked in to', async ({
    scenario,
  }) => {
    const { scheduleShift, caregiver, coordinator } = scenario;
    const lastShift = await scheduleShift(150, 200);
    const firstShift = await scheduleShift(60, 150);
    await scheduleShift(0, 60);
    const openShift = await scheduleShift(-300, -200);
    await scenario.sendClockEvent(openShift, 'in', -300);

    const query = { ...toRange(60, 151), limit: 2 };
    const firstPage = await caregiver.callRoute('listShifts', { query });
    const lastPage = await caregiver.callRoute('listShifts', {
      query: { ...query, cursor: firstPage.nextCursor ?? undefined },
    });
    expect(getIds(firstPage)).toEqual([openShift.id, firstShift.id]);
    expect(lastPage).toEqual({ items: [lastShift], nextCursor: null });
    expect(getIds(await coordinator.callRoute('listShifts', { query }))).toEqual([
      firstShift.id,
      lastShift.id,
    ]);
  });

  it('hides a shift and its client from other caregivers and agencies', async ({ scenario }) => {
    const { backend, otherCaregiver } = scenario;
    const { id, clientId } = await scenario.scheduleShift();
    const otherCoordinator = await signIn(backend, (await addStaffedAgency(backend)).coordinator);
    for (const { callRoute } of [otherCaregiver, otherCoordinator]) {
      expect(getIds(await callRoute('listShifts', { query: toRange(0, 120) }))).toEqual([]);
      await expectErrorCode(callRoute('getShift', { params: { id } }), 'not_found');
      await expectErrorCode(callRoute('getClient', { params: { id: clientId } }), 'not_found');
    }
  });

  it('withholds the details of the client once the shift is cancelled', async ({ scenario }) => {
    const { coordinator, caregiver, client } = scenario;
    const { id } = await scenario.scheduleShift();
    const getClient = () => caregiver.callRoute('getClient', { params: { id: client.id } });
    expect(await getClient()).toEqual(client);

    const cancelledShift = await coordinator.callRoute('cancelShift', { params: { id } });
    expect(await coordinator.callRoute('cancelShift', { params: { id } })).toEqual(cancelledShift);
    expect((await scenario.getShift({ id })).client).toEqual({ id: client.id, name: client.name });
    await expectErrorCode(getClient(), 'not_found');
    await expectErrorCode(
      coordinator.callRoute('updateShift', { params: { id }, body: {} }),
      'shift_cancelled',
    );
  });

  it('replaces a shift atomically', async ({ scenario: { scheduleShift, getShift } }) => {
    const shift = await scheduleShift(0, 120);
    await scheduleShift(120, 180);
    await expectErrorCode(scheduleShift(0, 121, { replacesShiftId: shift.id }), 'shift_overlap');
    expect(await getShift(shift)).toEqual(shift);
    await scheduleShift(0, 120, { replacesShiftId: shift.id });
    expect((await getShift(shift)).status).toBe('cancelled');
  });

  it('lets a clocked shift be extended, but not moved, cancelled or replaced', async ({
    scenario,
  }) => {
    const { coordinator, scheduleShift } = scenario;
    const { id } = await scheduleShift();
    const updateShift = (body: object) =>
      coordinator.callRoute('updateShift', { params: { id }, body });
    await scenario.sendClockEvent({ id }, 'in', 0);
    expect((await updateShift({ end: toInstant(180) })).end).toBe(toInstant(180));
    await expectErrorCode(updateShift({ end: toInstant(0) }), 'validation_failed');
    await expectErrorCode(updateShift({ start: toInstant(30) }), 'shift_started');
    await expectErrorCode(
      coordinator.callRoute('cancelShift', { params: { id } }),
      'shift_started',
    );
    await expectErrorCode(scheduleShift(0, 120, { replacesShiftId: id }), 'shift_started');
  });

  it('marks a shift missed 60 minutes after its end, until it is moved', async ({ scenario }) => {
    const { backend, coordinator, scheduleShift, getShift } = scenario;
    const overdueShift = await scheduleShift(-120, -60);
    const recentShift = await scheduleShift(-60, -59);
    await backend.runMissedShiftJob();
    const { id, status, updatedAt } = await getShift(overdueShift);
    expect([status, (await getShift(recentShift)).status]).toEqual(['missed', 'scheduled']);

    const body = { start: toInstant(60), end: toInstant(120) };
    const movedShift = await coordinator.callRoute('updateShift', { params: { id }, body });
    expect(movedShift).toMatchObject({ ...body, status: 'scheduled' });
    expect(Date.parse(movedShift.updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
  });

  it('lists and searches the users and clients of the agency', async ({ scenario }) => {
    const { coordinator, caregiver, otherCaregiver, client } = scenario;
    const listUserIds = async (query: object) =>
      getIds(await coordinator.callRoute('listUsers', { query }));
    expect(await listUserIds({})).toEqual([coordinator.id, caregiver.id, otherCaregiver.id]);
    expect(await listUserIds({ search: 'NGUYEN' })).toEqual([otherCaregiver.id]);
    expect(await listUserIds({ active: 'false' })).toEqual([]);
    expect((await coordinator.callRoute('listClients', { query: {} })).items).toEqual([client]);
  });
});
