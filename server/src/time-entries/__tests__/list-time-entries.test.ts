import { assignOverlapMinutes, fetchAllPages, type RouteInput } from '@home-care-clock/domain';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

import type { TestUser } from '../../__tests__/support/builders';
import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario, getInstant } from '../../__tests__/support/timeclock-scenario';

const server = await startTestServer();
afterAll(server.close);

function listEntries(user: TestUser, query: Partial<RouteInput<'listTimeEntries'>['query']> = {}) {
  return fetchAllPages(({ cursor }) =>
    server.callRoute(user, 'listTimeEntries', {
      query: { from: getInstant(0), to: getInstant(20_000), limit: 2, cursor, ...query },
    }),
  );
}

it('places an entry by its clock-in and carries the flags of its events', async () => {
  const { shift, sendEvent, caregiver, client } = await createTimeclockScenario(server);
  await sendEvent(shift, 'in', 20, { offline: true });
  await sendEvent(shift, 'out', 120, { offline: true, distanceMeters: 400 });
  expect(await listEntries(caregiver, { from: getInstant(20), to: getInstant(21) })).toMatchObject([
    {
      minutes: 100,
      overlapMinutes: 0,
      flags: ['late', 'offline', 'outside_geofence'],
      shift: { client: { name: client.name } },
    },
  ]);
  expect(await listEntries(caregiver, { to: getInstant(20) })).toEqual([]);
  expect(await listEntries(caregiver, { from: getInstant(20, 1) })).toEqual([]);
});

it('lists an open entry but not a deferred one, to those who may see it', async () => {
  const { shift, addShift, sendEvent, caregiver, coordinator } =
    await createTimeclockScenario(server);
  await sendEvent(shift, 'in', 0);
  await sendEvent(await addShift(200, 260), 'in', 200);
  expect(await listEntries(coordinator)).toMatchObject([{ shiftId: shift.id, status: 'open' }]);
  expect(await listEntries(coordinator, { userId: coordinator.id })).toEqual([]);
  const other = await createTimeclockScenario(server);
  expect(await listEntries(other.coordinator, { userId: caregiver.id })).toEqual([]);
});

it('reports overlap with an entry that lies outside the range', async () => {
  const { shift, addShift, workShift, caregiver } = await createTimeclockScenario(server);
  await workShift(await addShift(120, 240), 120, 240);
  await workShift(shift, 0, 150);
  expect(await listEntries(caregiver, { from: getInstant(60) })).toMatchObject([
    { minutes: 120, overlapMinutes: 30 },
  ]);
});

it('agrees with assignOverlapMinutes, for entries of several days too', async () => {
  const durationArbitrary = fc.oneof(fc.nat(5000), fc.constantFrom(1439, 1440, 1441));
  await fc.assert(
    fc.asyncProperty(
      fc.array(durationArbitrary, { minLength: 2, maxLength: 6 }),
      async (durations) => {
        const { addShift, workShift, caregiver } = await createTimeclockScenario(server);
        for (const [index, minutes] of durations.entries()) {
          const start = (index + 1) * 720;
          await workShift(await addShift(start, start + 60), start, start + minutes);
        }
        const entries = await listEntries(caregiver);
        expect(entries.map(({ minutes }) => minutes)).toEqual(durations);
        expect(entries).toEqual(assignOverlapMinutes(entries));
      },
    ),
    { numRuns: 20 },
  );
});
