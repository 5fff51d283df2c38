import { clientSchema } from '@home-care-clock/domain';
import { expect, it, onTestFinished } from 'vitest';

import { createFakeClock } from '@/dev/fakes/fake-clock';
import { signIn } from '@/dev/in-memory-server/__tests__/support/api-client';
import { startRealBackend } from '@/dev/in-memory-server/__tests__/support/real-backend';
import { JPEG_BYTES } from '@/dev/in-memory-server/__tests__/support/record-bodies';
import { toInstant } from '@/dev/in-memory-server/__tests__/support/test-time';
import { selectCacheMetadata, selectProfile } from '@/store/selectors/profile';
import { selectVisits } from '@/store/selectors/visits';
import { unlockWithPassword } from '@/store/thunks/unlock';

import fixture from './fixtures/phone-storage-1.0.0.json';
import { createTestPhone, type TestPhone } from '../support/test-phone';

// The fixture is what release 1.0.0 wrote. Never regenerate it: a failure here calls for a migration.
// Its first visit was worked online and its second offline. The app was terminated during the third
// visit's clock-in, at minute 240.

async function openFixture() {
  const clock = createFakeClock();
  clock.advanceTime(Date.parse(toInstant(250)) - clock.getActualTime());
  const phone = createTestPhone({
    clock,
    httpAdapter: () => Promise.reject(new Error('No network')),
  });
  onTestFinished(phone.terminateApp);
  const { secureStorage, keyValueStorage, fileStorage } = phone.services;
  for (const entry of Object.entries(fixture.secureStorage)) secureStorage.entries.set(...entry);
  for (const entry of Object.entries(fixture.keyValueStorage))
    keyValueStorage.entries.set(...entry);
  for (const [name, base64] of Object.entries(fixture.files))
    fileStorage.entries.set(name, Buffer.from(base64, 'base64'));
  phone.services.biometrics.enrolledType = 'fingerprint';
  await phone.launchApp();
  return phone;
}

/** The real server with the agency, user, client, shifts and incident that `phone` has cached. */
async function startMatchingServer(phone: TestPhone) {
  const backend = await startRealBackend({ getCurrentTime: phone.services.clock.getActualTime });
  onTestFinished(backend.close);
  const { agency, user } = selectProfile(phone.getState())!;
  const shifts = selectVisits(phone.getState()).map(({ shift }) => shift);
  const { id: agencyId } = await backend.addAgency({ id: agency.id });
  const { id, lat, lng } = clientSchema.parse(shifts[0]?.client);
  await backend.addClient({ id, agencyId, lat, lng });
  const caregiver = await signIn(
    backend,
    await backend.addUser({ agencyId, id: user.id, email: user.email }),
  );
  const coordinator = await signIn(
    backend,
    await backend.addUser({ agencyId, role: 'coordinator' }),
  );
  for (const body of shifts) await coordinator.callRoute('createShift', { body });
  for (const incident of Object.values(phone.getState().userData.cache.incidents))
    await caregiver.callRoute('createIncident', {
      body: { ...incident, photoIds: incident.pendingPhotoIds },
    });

  phone.services.httpAdapter = (config) =>
    backend.httpAdapter({ ...config, baseURL: backend.apiBaseUrl });
  return caregiver;
}

it('opens all of the storage of release 1.0.0 without a network', async () => {
  const phone = await openFixture();
  expect(phone.getState().session.status).toBe('biometrics_required');
  expect(await phone.dispatch(unlockWithPassword(fixture.password))).toBeNull();

  const { cache, outbox, drafts, preferences } = phone.getState().userData;
  const entityCounts = Object.entries(cache).map(([name, entities]) => [
    name,
    Object.keys(entities).length,
  ]);
  expect(Object.fromEntries(entityCounts)).toEqual({
    visits: 3,
    corrections: 1,
    notes: 1,
    incidents: 1,
    trips: 1,
    notifications: 3,
    metadata: 1,
  });
  expect(selectCacheMetadata(phone.getState()).downloadedRanges).toHaveLength(1);
  expect(preferences).toEqual({ biometrics: 'enabled', notificationsEnabled: false });
  expect(Object.values(drafts.forms)).toMatchObject([{ values: { text: 'Walked to the' } }]);
  expect(outbox.unreadableCount).toBe(0);
  expect(phone.getRejectedRecords()).toMatchObject([
    { type: 'note', rejection: { code: 'validation_failed' } },
  ]);
  expect(phone.getPendingRecords().map(({ type }) => type)).toEqual([
    'photoWithdrawal',
    'clockEvent',
    'clockEvent',
    'correction',
    'note',
    'trip',
    'incident',
    'photo',
    'clockEvent',
  ]);
  expect(selectVisits(phone.getState()).map(({ entry }) => entry)).toMatchObject([
    { minutes: 120 },
    { minutes: 115 },
    { status: 'open' },
  ]);
});

it('delivers the outbox of release 1.0.0 to the real server', async () => {
  const phone = await openFixture();
  const { callRoute, password } = await startMatchingServer(phone);
  await phone.dispatch(unlockWithPassword(password));
  await phone.syncNow();
  await expect.poll(() => phone.services.fileStorage.entries.size, { timeout: 30_000 }).toBe(0);
  expect(phone.getState().userData.outbox.records).toMatchObject([{ type: 'note' }]);

  const [, offlineVisit, interruptedVisit] = selectVisits(phone.getState());
  const query = { shiftId: offlineVisit!.shift.id };
  expect(await callRoute('getShift', { params: { id: query.shiftId } })).toMatchObject({
    timeEntry: { clockInAt: toInstant(120), minutes: 115 },
  });
  expect(await callRoute('getShift', { params: { id: interruptedVisit!.shift.id } })).toMatchObject(
    {
      clockEvents: [{ deviceTime: toInstant(240), accuracyM: 90, distanceM: 0 }],
    },
  );
  expect((await callRoute('listCorrections', { query })).items).toMatchObject([
    { proposedOut: toInstant(230) },
  ]);
  expect((await callRoute('listNotes', { query: {} })).items).toMatchObject([query]);
  expect((await callRoute('listTrips', { query: {} })).items).toMatchObject([{ miles: 12.5 }]);

  const { items: incidents } = await callRoute('listIncidents', { query: {} });
  expect(incidents).toMatchObject([{ status: 'submitted' }, { status: 'submitted' }]);
  const { id, photoKeys } = incidents.find(({ shiftId }) => shiftId === query.shiftId)!;
  const photo = await callRoute('getIncidentPhoto', { params: { id, photoKey: photoKeys[0]! } });
  expect(new Uint8Array(photo)).toEqual(JPEG_BYTES);
});
