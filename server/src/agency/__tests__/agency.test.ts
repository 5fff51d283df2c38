import { randomUUID } from 'node:crypto';

import { DEFAULT_SERVICE_TYPES } from '@home-care-clock/domain';
import { afterAll, expect, it } from 'vitest';

import {
  createStaffedAgency,
  createTestClient,
  createTestShift,
} from '../../__tests__/support/builders';
import { startTestServer } from '../../__tests__/support/test-server';

const server = await startTestServer();
afterAll(server.close);

it('applies simultaneous changes to different settings', async () => {
  const { admin, agency } = await createStaffedAgency(server);
  const bodies = [
    { geofenceMeters: 300 },
    { timezone: 'us/central' },
    { payPeriodAnchorDate: '2026-01-04' },
    {},
  ];
  await Promise.all(bodies.map((body) => server.callRoute(admin, 'updateAgency', { body })));
  expect((await server.callRoute(admin, 'getProfile')).agency).toEqual({
    ...agency,
    geofenceMeters: 300,
    timezone: 'America/Chicago',
    payPeriodAnchorDate: '2026-01-04',
  });
});

it('keeps shifts and clients usable after their service type is removed', async () => {
  const serviceTypes = [...DEFAULT_SERVICE_TYPES, { code: 'S5130', name: 'Homemaker' }];
  const { admin, caregiver, agency } = await createStaffedAgency(server, { serviceTypes });
  const client = await createTestClient(server, {
    agencyId: agency.id,
    defaultServiceCode: 'S5130',
  });
  const shift = await createTestShift(server, { caregiver, client }, { serviceCode: 'S5130' });

  await server.callRoute(admin, 'updateAgency', { body: { serviceTypes: DEFAULT_SERVICE_TYPES } });

  const editedShift = await server.callRoute(admin, 'updateShift', {
    params: { id: shift.id },
    body: { tasks: [], serviceCode: 'S5130' },
  });
  expect(editedShift).toMatchObject({ serviceCode: 'S5130', client: { defaultServiceCode: null } });
  const newShift = await server.callRoute(admin, 'createShift', {
    body: { ...shift, id: randomUUID(), caregiverId: admin.id, serviceCode: undefined },
  });
  expect(newShift.serviceCode).toBe('T1019');
});
