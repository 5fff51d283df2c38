import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { SignedInUser } from './support/api-client';
import { describeContract, expectErrorCode, getIds } from './support/contract';
import {
  buildIncident,
  buildNote,
  buildPhotoForm,
  buildTrip,
  JPEG_BYTES,
} from './support/record-bodies';
import { toInstant, toRange } from './support/test-time';

function uploadPhoto(
  user: SignedInUser,
  { id, photoKey }: { id: string; photoKey: string },
  bytes?: Uint8Array,
) {
  const body = buildPhotoForm(photoKey, bytes);
  return user.sendRequest('uploadIncidentPhoto', { params: { id }, body });
}

describeContract((it) => {
  it('lists notes oldest first, by the start of their shift', async ({ scenario }) => {
    const { caregiver, coordinator, otherCaregiver } = scenario;
    const shift = await scenario.scheduleShift();
    const laterNote = await coordinator.callRoute('createNote', { body: buildNote(shift, 90) });
    const earlierNote = await caregiver.callRoute('createNote', { body: buildNote(shift, 30) });
    const query = toRange(0, 1);
    expect((await caregiver.callRoute('listNotes', { query })).items).toEqual([
      earlierNote,
      laterNote,
    ]);
    expect(getIds(await caregiver.callRoute('listNotes', { query: toRange(1, 120) }))).toEqual([]);
    expect(getIds(await otherCaregiver.callRoute('listNotes', { query }))).toEqual([]);
  });

  it('lists trips newest first, also for a visit that has been cancelled', async ({ scenario }) => {
    const { caregiver, coordinator } = scenario;
    const shift = await scenario.scheduleShift();
    await coordinator.callRoute('cancelShift', { params: { id: shift.id } });
    const bodies = [0, 30, 60].map((startMinute) => buildTrip(shift, startMinute));
    await Promise.all(bodies.map((body) => caregiver.callRoute('createTrip', { body })));
    const { items } = await coordinator.callRoute('listTrips', { query: toRange(0, 60) });
    expect(items).toMatchObject([bodies[1], { ...bodies[0], client: { name: 'Walter Osei' } }]);
  });

  it('keeps an incident queued until each declared photo has arrived or is withdrawn', async ({
    scenario,
  }) => {
    const { caregiver } = scenario;
    const id = randomUUID();
    const sentPhoto = { id, photoKey: randomUUID() };
    const lostPhoto = { id, photoKey: randomUUID() };
    const photoIds = [sentPhoto.photoKey, lostPhoto.photoKey];
    await caregiver.callRoute('createIncident', {
      body: buildIncident(await scenario.scheduleShift(), { id, photoIds }),
    });

    expect(await uploadPhoto(caregiver, sentPhoto)).toMatchObject({
      status: 201,
      data: {
        photoKey: sentPhoto.photoKey,
        incident: { status: 'queued', pendingPhotoIds: [lostPhoto.photoKey] },
      },
    });
    expect((await uploadPhoto(caregiver, sentPhoto)).status).toBe(200);
    await expectErrorCode(
      caregiver.callRoute('withdrawIncidentPhoto', { params: sentPhoto }),
      'photo_already_uploaded',
    );
    const incident = await caregiver.callRoute('withdrawIncidentPhoto', { params: lostPhoto });
    expect(incident).toMatchObject({ status: 'submitted', photoKeys: [sentPhoto.photoKey] });
    expect((await uploadPhoto(caregiver, lostPhoto)).status).toBe(404);
  });

  it('takes a JPEG from the reporter, and serves it to coordinators too', async ({ scenario }) => {
    const { caregiver, coordinator, otherCaregiver } = scenario;
    const photoKey = randomUUID();
    const body = buildIncident(await scenario.scheduleShift(), { photoIds: [photoKey] });
    const params = { id: body.id, photoKey };
    await caregiver.callRoute('createIncident', { body });
    expect((await uploadPhoto(coordinator, params)).status).toBe(404);
    expect((await uploadPhoto(caregiver, params, Uint8Array.of(1, 2, 3))).status).toBe(415);

    await uploadPhoto(caregiver, params);
    expect(new Uint8Array(await coordinator.callRoute('getIncidentPhoto', { params }))).toEqual(
      JPEG_BYTES,
    );
    await expectErrorCode(otherCaregiver.callRoute('getIncidentPhoto', { params }), 'not_found');
  });

  it('lists unreviewed incidents with high severity first', async ({ scenario }) => {
    const { caregiver, coordinator } = scenario;
    const shift = await scenario.scheduleShift();
    const listIncidentIds = async (query: object) =>
      getIds(await coordinator.callRoute('listIncidents', { query }));
    const severeIncident = buildIncident(shift, { severity: 'high', occurredAt: toInstant(-30) });
    const recentIncident = buildIncident(shift, { shiftId: null });
    await caregiver.callRoute('createIncident', { body: severeIncident });
    await caregiver.callRoute('createIncident', { body: recentIncident });
    expect(await listIncidentIds({})).toEqual([recentIncident.id, severeIncident.id]);
    expect(await listIncidentIds({ needsReview: 'true' })).toEqual([
      severeIncident.id,
      recentIncident.id,
    ]);

    const incident = await coordinator.callRoute('reviewIncident', {
      params: { id: severeIncident.id },
      body: { id: randomUUID() },
    });
    expect(incident).toMatchObject({ status: 'reviewed', reviewerId: coordinator.id });
    expect(await listIncidentIds({ needsReview: 'true' })).toEqual([recentIncident.id]);
  });
});
