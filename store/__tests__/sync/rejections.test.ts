import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { signIn } from '@/dev/in-memory-server/__tests__/support/api-client';
import { buildCorrection, buildNote } from '@/dev/in-memory-server/__tests__/support/record-bodies';
import { MAX_BACKOFF_MS } from '@/lib/async/backoff';
import { selectSubmittedRecords } from '@/store/selectors/records';
import { discardRejectedRecord } from '@/store/thunks/records';

import { buildIncidentBatch, buildNoteBatch } from '../support/record-batches';
import { listStoredKeys } from '../support/storage-interceptor';
import { advanceTimers, startSyncScenario, waitUntilIdle } from '../support/sync-scenario';

it.each([
  'bad_request',
  'forbidden',
  'not_found',
  'id_conflict',
  'payload_too_large',
  'unsupported_media_type',
  'validation_failed',
] as const)('does not retry after %s, and the rejected record blocks nothing', async (code) => {
  const { phone, shift, ...scenario } = await startSyncScenario();
  await scenario.setConnected(false);
  const event = await phone.clockIn(shift.id);
  await phone.clockOut(shift.id);
  scenario.backend.injectFault(code, { routeName: 'createClockEvent' });
  await scenario.setConnected(true);
  await scenario.restartApp();
  await advanceTimers(2 * MAX_BACKOFF_MS);

  expect(phone.getRejectedRecords()).toMatchObject([
    { payload: { id: event?.id }, rejection: { code } },
  ]);
  expect(phone.getPendingRecords()).toEqual([]);
  expect((await scenario.getServerShift(shift)).clockEvents).toMatchObject([{ kind: 'out' }]);
});

it('lists a rejected record with its content and the reason until it is discarded', async () => {
  const { phone, shift, submitBatch } = await startSyncScenario();
  const payload = { ...buildNote(shift), text: 'a'.repeat(5001) };
  await submitBatch([{ type: 'note', payload }]);
  expect(selectSubmittedRecords(phone.getState())).toMatchObject([
    {
      payload,
      status: 'refused',
      rejection: { fields: { text: 'Use at most 5,000 characters.' } },
    },
  ]);

  await phone.dispatch(discardRejectedRecord(payload.id));
  expect(selectSubmittedRecords(phone.getState())).toEqual([]);
  expect(listStoredKeys(phone.services, 'outbox', 'rejection')).toEqual([]);
});

it('never discards a pending record', async () => {
  const { phone, shift, setConnected, submitBatch } = await startSyncScenario();
  await setConnected(false);
  await phone.dispatch(discardRejectedRecord(await submitBatch(buildNoteBatch(shift))));
  expect(phone.getPendingRecords()).toHaveLength(1);
});

it('removes a rejected record once a delayed attempt has stored it', async () => {
  const { phone, shift, ...scenario } = await startSyncScenario();
  const body = buildCorrection(shift, 0, 120);
  await scenario.submitBatch([{ type: 'correction', payload: body }]);
  expect(phone.getRejectedRecords()).toHaveLength(1);

  scenario.advanceMinutes(120);
  await (
    await signIn(scenario.backend, scenario.caregiver)
  ).callRoute('createCorrection', { body });
  await phone.syncNow();
  expect(phone.getRejectedRecords()).toEqual([]);
  expect(selectSubmittedRecords(phone.getState())).toMatchObject([{ status: 'pending' }]);
});

async function startWithRejectedIncident() {
  const scenario = await startSyncScenario();
  const batch = await buildIncidentBatch(scenario.phone, scenario.shift, 2);
  scenario.backend.injectFault('validation_failed', { routeName: 'createIncident' });
  return { ...scenario, batch, incidentId: await scenario.submitBatch(batch) };
}

it('keeps the photos of a rejected incident without counting them as pending', async () => {
  const { phone, listAttempts, restartApp } = await startWithRejectedIncident();
  await restartApp();
  expect(phone.services.fileStorage.entries.size).toBe(2);
  expect(listAttempts('uploadIncidentPhoto')).toEqual([]);
  expect(phone.getPendingRecords()).toEqual([]);
});

it('deletes the photos of a rejected incident that is discarded', async () => {
  const { phone, incidentId } = await startWithRejectedIncident();
  await phone.dispatch(discardRejectedRecord(incidentId));
  expect(listStoredKeys(phone.services, 'outbox', 'staged', 'rejection')).toEqual([]);
  expect(phone.services.fileStorage.entries.size).toBe(0);
});

it('uploads the photos of a rejected incident that is edited and resent', async () => {
  const { phone, batch, incidentId, ...scenario } = await startWithRejectedIncident();
  await scenario.setConnected(false);
  let editedBatch = JSON.stringify(batch);
  for (const { payload } of batch) editedBatch = editedBatch.replaceAll(payload.id, randomUUID());
  const id = await scenario.submitBatch(JSON.parse(editedBatch));
  await phone.dispatch(discardRejectedRecord(incidentId));

  await scenario.setConnected(true);
  expect((await scenario.callRoute('listIncidents', { query: {} })).items).toMatchObject([
    { id, status: 'submitted', photoKeys: { length: 2 } },
  ]);
  expect(phone.getState().userData.outbox.records).toEqual([]);
});

it('withdraws a rejected photo that is discarded, which completes its incident', async () => {
  const { phone, shift, ...scenario } = await startSyncScenario();
  scenario.backend.injectFault('unsupported_media_type', { routeName: 'uploadIncidentPhoto' });
  await scenario.submitBatch(await buildIncidentBatch(phone, shift, 2));
  expect(selectSubmittedRecords(phone.getState())).toMatchObject([
    { type: 'incident', status: 'queued' },
    { type: 'photo', status: 'refused' },
  ]);

  await phone.dispatch(discardRejectedRecord(phone.getRejectedRecords()[0]!.payload.id));
  await waitUntilIdle();
  expect((await scenario.callRoute('listIncidents', { query: {} })).items).toMatchObject([
    { status: 'submitted', photoKeys: { length: 1 } },
  ]);
  expect(selectSubmittedRecords(phone.getState())).toMatchObject([{ status: 'submitted' }]);
  expect(phone.services.fileStorage.entries.size).toBe(0);
});

it('discards in one step a photo whose incident the server does not have', async () => {
  const { phone, shift, submitBatch } = await startSyncScenario();
  const [, photoRecord] = await buildIncidentBatch(phone, shift, 1);
  await phone.dispatch(discardRejectedRecord(await submitBatch([photoRecord!])));
  await waitUntilIdle();
  expect(phone.getState().userData.outbox.records).toEqual([]);
});
