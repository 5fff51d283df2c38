import { randomUUID } from 'node:crypto';

import { HOUR_MS, toIsoString } from '@home-care-clock/domain';
import { expect, it, jest } from '@jest/globals';

import { signIn } from './support/api-client';
import { startInMemoryBackend } from './support/in-memory-backend';
import { buildIncident, buildPhotoForm } from './support/record-bodies';
import { addStaffedAgency } from './support/test-backend';

it('serves JSON and multipart requests under React Native with timers frozen', async () => {
  jest.useFakeTimers();
  const backend = await startInMemoryBackend({ getCurrentTime: Date.now });
  const { coordinator, client } = await addStaffedAgency(backend);
  const { callRoute, sendRequest } = await signIn(backend, coordinator);
  const times = { start: toIsoString(Date.now()), end: toIsoString(Date.now() + HOUR_MS) };
  const shift = await callRoute('createShift', {
    body: {
      id: randomUUID(),
      caregiverId: coordinator.id,
      clientId: client.id,
      tasks: [],
      ...times,
    },
  });
  const photoKey = randomUUID();
  const { id } = await callRoute('createIncident', {
    body: buildIncident(shift, { photoIds: [photoKey] }),
  });

  const { data } = await sendRequest('uploadIncidentPhoto', {
    params: { id },
    body: buildPhotoForm(photoKey),
  });
  expect(data.incident).toMatchObject({ status: 'submitted', photoKeys: [photoKey] });
  expect(jest.getTimerCount()).toBe(0);
});
