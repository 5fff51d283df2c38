import { fetchAllPages, type RouteInput } from '@home-care-clock/domain';
import { afterAll, expect, it } from 'vitest';

import { createTestShift, type TestUser } from '../../__tests__/support/builders';
import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario, getInstant } from '../../__tests__/support/timeclock-scenario';

const server = await startTestServer();
afterAll(server.close);

async function listShiftIds(
  user: TestUser,
  query: Partial<RouteInput<'listShifts'>['query']> = {},
) {
  const shifts = await fetchAllPages(({ cursor }) =>
    server.callRoute(user, 'listShifts', {
      query: { from: getInstant(0), to: getInstant(1440), cursor, ...query },
    }),
  );
  return shifts.map(({ id }) => id);
}

it('lists the shifts that overlap the half-open range, in start order', async () => {
  const { shift, addShift, caregiver } = await createTimeclockScenario(server);
  const earlierShift = await addShift(-1440, 0);
  const laterShift = await addShift(1440, 1500);
  expect(await listShiftIds(caregiver)).toEqual([shift.id]);
  expect(
    await listShiftIds(caregiver, { from: getInstant(0, -1), to: getInstant(1440, 1) }),
  ).toEqual([earlierShift.id, shift.id, laterShift.id]);
});

it('returns the same record as GET /shifts/:id', async () => {
  const { shift, workShift, caregiver } = await createTimeclockScenario(server);
  await workShift(shift, 0, 120);
  const list = await server.sendRequest(caregiver, 'listShifts', {
    query: { from: shift.start, to: shift.end },
  });
  const detail = await server.sendRequest(caregiver, 'getShift', { params: { id: shift.id } });
  expect(list.json()).toEqual({ items: [detail.json()], nextCursor: null });
});

it('shows a caregiver their own shifts and a coordinator the agency’s', async () => {
  const { shift, caregiver, coordinator, client } = await createTimeclockScenario(server);
  const other = await createTimeclockScenario(server);
  const ownShift = await createTestShift(
    server,
    { caregiver: coordinator, client },
    { start: getInstant(60) },
  );
  expect(await listShiftIds(coordinator)).toEqual([shift.id, ownShift.id]);
  expect(await listShiftIds(coordinator, { caregiverId: caregiver.id })).toEqual([shift.id]);
  expect(await listShiftIds(coordinator, { caregiverId: other.caregiver.id })).toEqual([]);
  expect(await listShiftIds(caregiver, { caregiverId: coordinator.id })).toEqual([]);
});

it('adds the caller’s open shift, except to another caregiver’s list', async () => {
  const { shift, caregiver, coordinator, client, buildEvent } =
    await createTimeclockScenario(server);
  const openShift = await createTestShift(
    server,
    { caregiver: coordinator, client },
    { start: getInstant(-9000) },
  );
  await server.callRoute(coordinator, 'createClockEvent', {
    body: buildEvent(openShift, 'in', -9000),
  });
  expect(await listShiftIds(coordinator, { limit: 1 })).toEqual([openShift.id, shift.id]);
  expect(await listShiftIds(coordinator, { from: openShift.start })).toEqual([
    openShift.id,
    shift.id,
  ]);
  expect(await listShiftIds(coordinator, { caregiverId: coordinator.id })).toEqual([openShift.id]);
  expect(await listShiftIds(coordinator, { caregiverId: caregiver.id })).toEqual([shift.id]);
});

it('pages through shifts that start at the same instant', async () => {
  const { shift, coordinator, admin, client } = await createTimeclockScenario(server);
  const otherShifts = await Promise.all(
    [coordinator, admin].map((caregiver) => createTestShift(server, { caregiver, client })),
  );
  expect(await listShiftIds(coordinator, { limit: 1 })).toEqual(
    [shift, ...otherShifts].map(({ id }) => id).sort(),
  );
});

it.each(['', 'not-a-cursor', btoa('["2026-13-45","x"]'), btoa('null')])(
  'refuses the cursor "%s"',
  async (cursor) => {
    const { caregiver } = await createTimeclockScenario(server);
    await expect(listShiftIds(caregiver, { cursor })).rejects.toHaveProperty(
      'code',
      'validation_failed',
    );
  },
);

it('withholds client details with a cancelled shift until it has an entry', async () => {
  const { shift, client, coordinator, cancelShift, getShift, sendEvent } =
    await createTimeclockScenario(server);
  await cancelShift(shift);
  expect((await getShift(shift)).client).toEqual({ id: client.id, name: client.name });
  expect((await server.callRoute(coordinator, 'getShift', { params: shift })).client).toEqual(
    client,
  );
  await sendEvent(shift, 'in', 0);
  expect((await getShift(shift)).client).toEqual(client);
});
