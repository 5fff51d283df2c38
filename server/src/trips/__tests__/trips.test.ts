import { toIsoString } from '@home-care-clock/domain';
import { afterAll, expect, it } from 'vitest';

import {
  createStaffedAgency,
  createTestClient,
  createTestShift,
} from '../../__tests__/support/builders';
import { buildTripBody } from '../../__tests__/support/record-bodies';
import { startTestServer, TEST_START_TIME } from '../../__tests__/support/test-server';

const server = await startTestServer();
afterAll(server.close);
const { caregiver, coordinator, agency } = await createStaffedAgency(server);

it.each([
  [{ miles: -0.01 }, 422],
  [{ miles: 0 }, 201],
  [{ miles: 500 }, 201],
  [{ miles: 500.01 }, 422],
  [{ endAt: toIsoString(TEST_START_TIME) }, 422],
  [{ endAt: toIsoString(TEST_START_TIME + 1) }, 201],
  [{ startAt: '2026-03-04T14:00:00Z', endAt: '2026-03-04T09:30:00-05:00' }, 201],
  [{ startAt: '2026-03-04T09:30:00-05:00', endAt: '2026-03-04T14:00:00Z' }, 422],
])('answers %o with %i', async (fields, expectedStatus) => {
  const response = await server.sendRequest(caregiver, 'createTrip', {
    body: buildTripBody(fields),
  });
  expect(response.statusCode).toBe(expectedStatus);
});

it('stores a trip once after its passenger was deactivated and the shift cancelled', async () => {
  const client = await createTestClient(server, { agencyId: agency.id, active: false });
  await createTestShift(server, { caregiver, client }, { status: 'cancelled' });
  const body = buildTripBody({ clientId: client.id });
  const responses = await Promise.all(
    [1, 2].map(() => server.sendRequest(caregiver, 'createTrip', { body })),
  );
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 201]);
  expect(responses[0]!.json()).toMatchObject({ ...body, client: { name: client.name } });
});

it('lists one user’s trips in a half-open range, newest first', async () => {
  const starts = ['01', '02', '03'].map((day) => `2026-04-${day}T12:00:00.000Z`);
  for (const startAt of starts) {
    await server.callRoute(caregiver, 'createTrip', { body: buildTripBody({ startAt }) });
    await server.callRoute(coordinator, 'createTrip', { body: buildTripBody({ startAt }) });
  }
  const query = { userId: caregiver.id, from: starts[0], to: starts[2] };
  const { items } = await server.callRoute(coordinator, 'listTrips', { query });
  expect(items.map(({ startAt }) => startAt)).toEqual([starts[1], starts[0]]);
});
