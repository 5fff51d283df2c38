import { randomUUID } from 'node:crypto';

import { MAX_PHOTO_BYTES } from '@home-care-clock/domain';
import { afterAll, expect, it } from 'vitest';

import { createStaffedAgency, createTestShift } from '../../__tests__/support/builders';
import {
  buildIncidentBody,
  buildPhotoForm,
  createImage,
} from '../../__tests__/support/record-bodies';
import { startTestServer } from '../../__tests__/support/test-server';

const server = await startTestServer();
afterAll(server.close);
const staff = await createStaffedAgency(server);
const { caregiver, coordinator } = staff;
const shift = await createTestShift(server, staff);
const jpeg = await createImage(640, 480).jpeg().toBuffer();

async function createQueuedIncident() {
  const photoIds = [randomUUID(), randomUUID()] as const;
  const body = buildIncidentBody(shift, { photoIds: [...photoIds] });
  const { id } = await server.callRoute(caregiver, 'createIncident', { body });
  const uploadPhoto = (photoId: string, content = jpeg, caller = caregiver) =>
    server.sendRequest(caller, 'uploadIncidentPhoto', {
      params: { id },
      body: buildPhotoForm(photoId, content),
    });
  return { id, photoIds, uploadPhoto };
}

/** A small file whose frame header declares `side` by `side` pixels. */
async function createJpegDeclaring(side: number) {
  const content = await createImage(8, 8).jpeg().toBuffer();
  const frameHeaderIndex = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(side, frameHeaderIndex + 5);
  content.writeUInt16BE(side, frameHeaderIndex + 7);
  return content;
}

it('keeps a report queued until every photo has arrived, and serves the bytes', async () => {
  const { id, photoIds, uploadPhoto } = await createQueuedIncident();
  expect((await uploadPhoto(photoIds[1])).json()).toMatchObject({
    photoKey: photoIds[1],
    incident: { status: 'queued', pendingPhotoIds: [photoIds[0]] },
  });
  const download = { params: { id, photoKey: photoIds[0] } };
  expect((await server.sendRequest(caregiver, 'getIncidentPhoto', download)).statusCode).toBe(404);
  expect((await uploadPhoto(photoIds[0])).json().incident).toMatchObject({
    status: 'submitted',
    photoKeys: photoIds,
  });

  const otherJpeg = await createImage().jpeg().toBuffer();
  expect((await uploadPhoto(photoIds[0], otherJpeg)).statusCode).toBe(200);
  for (const caller of [caregiver, coordinator]) {
    const { headers, rawPayload } = await server.sendRequest(caller, 'getIncidentPhoto', download);
    expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
    expect(rawPayload.equals(jpeg)).toBe(true);
  }
});

it('stores racing uploads of one photo once', async () => {
  const { photoIds, uploadPhoto } = await createQueuedIncident();
  const responses = await Promise.all([1, 2, 3].map(() => uploadPhoto(photoIds[0])));
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 201]);
});

it.each([
  ['2,048 pixels wide', 201, () => createImage(2048, 8).jpeg().toBuffer()],
  ['2,049 pixels wide', 422, () => createImage(2049, 8).jpeg().toBuffer()],
  ['2,049 pixels high', 422, () => createImage(8, 2049).jpeg().toBuffer()],
  ['progressive', 201, () => createImage().jpeg({ progressive: true }).toBuffer()],
  ['tiny but declares 65,000 pixels', 422, () => createJpegDeclaring(65_000)],
  ['tiny but declares 2,048 pixels', 415, () => createJpegDeclaring(2048)],
  ['exactly 10 MB', 201, () => Buffer.concat([jpeg], MAX_PHOTO_BYTES)],
  ['one byte over 10 MB', 413, () => Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1)],
  ['truncated', 415, () => jpeg.subarray(0, -2000)],
  ['only a signature', 415, () => jpeg.subarray(0, 3)],
  ['empty', 415, () => Buffer.alloc(0)],
  ['a PNG', 415, () => createImage().png().toBuffer()],
])('answers a file that is %s with %i', async (_name, expectedStatus, createContent) => {
  const { photoIds, uploadPhoto } = await createQueuedIncident();
  expect((await uploadPhoto(photoIds[0], await createContent())).statusCode).toBe(expectedStatus);
});

it.each([
  [['file', 'id'], 201],
  [['id'], 422],
  [['file'], 422],
  [['id', 'file', 'file'], 413],
])('answers the parts %j with %i', async (partNames, expectedStatus) => {
  const { id, photoIds } = await createQueuedIncident();
  const validForm = buildPhotoForm(photoIds[0], jpeg);
  const body = new FormData();
  for (const name of partNames) body.append(name, validForm.get(name)!);
  const response = await server.sendRequest(caregiver, 'uploadIncidentPhoto', {
    params: { id },
    body,
  });
  expect(response.statusCode).toBe(expectedStatus);
});

it('accepts only declared photos, and only from the reporter', async () => {
  const { photoIds, uploadPhoto } = await createQueuedIncident();
  const otherIncident = await createQueuedIncident();
  expect((await uploadPhoto(otherIncident.photoIds[0])).statusCode).toBe(404);
  expect((await uploadPhoto(photoIds[0], jpeg, coordinator)).statusCode).toBe(404);
});

it('withdraws only a photo that has not arrived, and is safe to repeat', async () => {
  const { id, photoIds, uploadPhoto } = await createQueuedIncident();
  const withdrawPhoto = (photoKey: string, caller = caregiver) =>
    server.callRoute(caller, 'withdrawIncidentPhoto', { params: { id, photoKey } });
  await uploadPhoto(photoIds[0]);

  await expect(withdrawPhoto(photoIds[0])).rejects.toHaveProperty('code', 'photo_already_uploaded');
  await expect(withdrawPhoto(photoIds[1], coordinator)).rejects.toHaveProperty('code', 'not_found');
  const incident = await withdrawPhoto(photoIds[1]);
  expect(incident).toMatchObject({ status: 'submitted', photoKeys: [photoIds[0]] });
  expect(await withdrawPhoto(photoIds[1])).toEqual(incident);
  expect((await uploadPhoto(photoIds[1])).statusCode).toBe(404);
});
