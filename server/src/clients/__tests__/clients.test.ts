import { afterAll, expect, it } from 'vitest';

import { createStaffedAgency, createTestShift } from '../../__tests__/support/builders';
import { buildClientBody, buildClockEventBody } from '../../__tests__/support/record-bodies';
import { startTestServer } from '../../__tests__/support/test-server';

const server = await startTestServer();
afterAll(server.close);
const staff = await createStaffedAgency(server);
const { admin, caregiver } = staff;

it('creates, edits, deactivates and finds a client', async () => {
  const body = buildClientBody({ address: '9 Quince Road' });
  const params = { id: body.id };
  expect((await server.sendRequest(admin, 'createClient', { body })).statusCode).toBe(201);
  await server.callRoute(admin, 'updateClient', { params, body: { active: false, phone: '' } });
  expect((await server.sendRequest(admin, 'createClient', { body })).statusCode).toBe(200);

  const query = { search: 'quince', active: 'false' } as const;
  const { items } = await server.callRoute(admin, 'listClients', { query });
  expect(items).toEqual([{ ...body, agencyId: admin.agencyId, active: false, phone: '' }]);
});

it.each([
  [{ lat: 90, lng: -180 }, undefined],
  [{ lat: 90.0001, lng: 0 }, 'lat'],
  [{ lat: 0, lng: -180.0001 }, 'lng'],
  [{ lat: 0, lng: 0 }, 'lat'],
  [{ defaultServiceCode: ' t1019 ' }, undefined],
  [{ defaultServiceCode: 'S5130' }, 'defaultServiceCode'],
])('given %o, reports an error at %s', async (fields, expectedField) => {
  const { id } = await server.callRoute(admin, 'createClient', { body: buildClientBody() });
  for (const response of [
    await server.sendRequest(admin, 'createClient', { body: buildClientBody(fields) }),
    await server.sendRequest(admin, 'updateClient', { params: { id }, body: fields }),
  ]) {
    expect(response.statusCode < 300).toBe(expectedField === undefined);
    expect(Object.keys(response.json().error?.fields ?? {})[0]).toBe(expectedField);
  }
});

it('shows a caregiver the client of a cancelled shift only once it has an entry', async () => {
  const getClient = () =>
    server.callRoute(caregiver, 'getClient', { params: { id: staff.client.id } });
  const shift = await createTestShift(server, staff, { status: 'cancelled' });
  await expect(getClient()).rejects.toHaveProperty('code', 'not_found');
  const body = buildClockEventBody(shift, { kind: 'in', deviceTime: shift.start });
  await server.callRoute(caregiver, 'createClockEvent', { body });
  expect(await getClient()).toEqual(staff.client);
});
