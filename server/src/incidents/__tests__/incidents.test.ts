import { randomUUID } from 'node:crypto';

import type { IncidentInput } from '@home-care-clock/domain';
import { afterAll, expect, it } from 'vitest';

import {
  createStaffedAgency,
  createTestClient,
  createTestShift,
} from '../../__tests__/support/builders';
import { buildIncidentBody } from '../../__tests__/support/record-bodies';
import { startTestServer } from '../../__tests__/support/test-server';

const server = await startTestServer();
afterAll(server.close);

/** The shift is cancelled and its client deactivated, as they can be when a report arrives late. */
async function createReporter() {
  const { caregiver, ...staff } = await createStaffedAgency(server);
  const client = await createTestClient(server, { agencyId: caregiver.agencyId, active: false });
  const shift = await createTestShift(server, { caregiver, client }, { status: 'cancelled' });
  const reportIncident = (fields: Partial<IncidentInput> = {}) =>
    server.callRoute(caregiver, 'createIncident', { body: buildIncidentBody(shift, fields) });
  return { ...staff, reportIncident };
}

const createPhotoIds = (length: number) => Array.from({ length }, () => randomUUID());

it.each([
  ['10 characters', { description: 'x'.repeat(10) }, 'submitted'],
  ['4,000 characters', { description: '🙂'.repeat(4000) }, 'submitted'],
  ['no shift', { shiftId: null }, 'submitted'],
  ['5 photos', { photoIds: createPhotoIds(5) }, 'queued'],
])('accepts a report with %s', async (_name, fields, expectedStatus) => {
  const { reportIncident } = await createReporter();
  expect((await reportIncident(fields)).status).toBe(expectedStatus);
});

it.each([
  ['9 characters', { description: ` ${'x'.repeat(9)} ` }],
  ['4,001 characters', { description: 'x'.repeat(4001) }],
  ['6 photos', { photoIds: createPhotoIds(6) }],
  ['a repeated photo', { photoIds: Array(2).fill(randomUUID()) }],
  ['a client other than the shift’s', { clientId: randomUUID() }],
])('refuses a report with %s', async (_name, fields) => {
  const { reportIncident } = await createReporter();
  await expect(reportIncident(fields)).rejects.toHaveProperty([
    'details',
    'fields',
    ...Object.keys(fields),
  ]);
});

it('refuses a client whom the caregiver was never assigned', async () => {
  const { reportIncident, client } = await createReporter();
  await expect(reportIncident({ shiftId: null, clientId: client.id })).rejects.toHaveProperty(
    'code',
    'not_found',
  );
});

it('returns the stored report for a repeated id, and refuses another report’s photo id', async () => {
  const { reportIncident } = await createReporter();
  const photoIds = createPhotoIds(1);
  const incident = await reportIncident({ photoIds });
  expect(await reportIncident({ id: incident.id, severity: 'low' })).toEqual(incident);
  await expect(reportIncident({ photoIds })).rejects.toHaveProperty('code', 'id_conflict');
});

it('lists unreviewed reports by severity, queued ones included, until their first review', async () => {
  const { reportIncident, coordinator, admin } = await createReporter();
  const low = await reportIncident({ severity: 'low', occurredAt: '2026-03-03T12:00:00Z' });
  const high = await reportIncident({
    severity: 'high',
    occurredAt: '2026-03-01T12:00:00Z',
    photoIds: createPhotoIds(1),
  });
  const medium = await reportIncident({ severity: 'medium', occurredAt: '2026-03-02T12:00:00Z' });
  const listForReview = (query = {}) =>
    server.callRoute(coordinator, 'listIncidents', { query: { needsReview: 'true', ...query } });

  const firstPage = await listForReview({ limit: 2 });
  expect(firstPage.items).toEqual([high, medium]);
  expect((await listForReview({ cursor: firstPage.nextCursor })).items).toEqual([low]);

  for (const reviewer of [coordinator, admin]) {
    const body = { id: randomUUID(), comment: reviewer.role };
    expect(
      await server.callRoute(reviewer, 'reviewIncident', { params: { id: high.id }, body }),
    ).toMatchObject({
      status: 'reviewed',
      reviewerId: coordinator.id,
      review: { comment: 'coordinator' },
    });
  }
  expect((await listForReview()).items).toEqual([medium, low]);
});
