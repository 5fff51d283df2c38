import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { JPEG_BYTES } from '@/dev/in-memory-server/__tests__/support/record-bodies';
import { getDraftKey } from '@/lib/drafts/draft';
import { listRecordPhotoIds } from '@/lib/outbox/outbox-record';
import { storePhoto } from '@/store/thunks/media';
import { deleteDraft, saveDraft } from '@/store/thunks/records';

import { attachPhoto, buildIncidentBatch, buildNoteBatch } from '../support/record-batches';
import { failWrites } from '../support/storage-interceptor';
import { startSyncScenario } from '../support/sync-scenario';

describe('a photo', () => {
  it('is encrypted on the phone, uploaded unchanged and then deleted', async () => {
    const { phone, shift, ...scenario } = await startSyncScenario();
    const files = phone.services.fileStorage.entries;
    await scenario.setConnected(false);
    const batch = await buildIncidentBatch(phone, shift, 1);
    const id = await scenario.submitBatch(batch);
    await scenario.restartApp();
    expect(files.size).toBe(1);
    expect(
      Buffer.concat([...files.values()]).includes(Buffer.from(JPEG_BYTES.subarray(0, 8))),
    ).toBe(false);

    await scenario.setConnected(true);
    const params = { id, photoKey: listRecordPhotoIds(batch[0])[0]! };
    expect(new Uint8Array(await scenario.callRoute('getIncidentPhoto', { params }))).toEqual(
      JPEG_BYTES,
    );
    expect(files.size).toBe(0);
  });

  it.each([
    [4000, 3000, { width: 2048 }],
    [3000, 4000, { height: 2048 }],
    [2048, 100, null],
  ])('of %i by %i pixels is resized to %o', async (width, height, resize) => {
    const { phone } = await startSyncScenario();
    await phone.dispatch(storePhoto({ uri: 'file:///photo.heic', width, height }));
    expect(phone.services.images.encodeCalls).toMatchObject([{ resize }]);
  });

  it('is rejected when its file is missing, and retried when the read fails', async () => {
    const { phone, shift, submitBatch } = await startSyncScenario();
    const batch = await buildIncidentBatch(phone, shift, 1);
    phone.services.fileStorage.failReads();
    await submitBatch(batch);
    expect(phone.getPendingRecords()).toMatchObject([{ type: 'photo' }]);

    phone.services.fileStorage.failReads(0);
    phone.services.fileStorage.entries.clear();
    await phone.syncNow();
    expect(phone.getRejectedRecords()).toMatchObject([{ type: 'photo' }]);
  });

  it('is not reported missing when its batch is enqueued again after the upload', async () => {
    const { phone, shift, ...scenario } = await startSyncScenario();
    const restoreWrites = failWrites(
      phone.services,
      ({ area, isRemoval }) => area === 'staged' && isRemoval,
    );
    await scenario.submitBatch(await buildIncidentBatch(phone, shift, 1));
    restoreWrites();
    await scenario.restartApp();
    expect(scenario.listAttempts('createIncident')).toHaveLength(2);
    expect(phone.getState().userData.outbox.records).toEqual([]);
  });
});

describe('a draft', () => {
  it('survives a restart with its photos, which are deleted with it', async () => {
    const { phone, shift, caregiver, restartApp } = await startSyncScenario();
    const files = phone.services.fileStorage.entries;
    const draftKey = getDraftKey('incident', shift.id);
    const photoId = await attachPhoto(phone);
    await attachPhoto(phone);
    const draft = { recordId: randomUUID(), values: { description: 'Slip', photoIds: [photoId] } };
    await phone.dispatch(saveDraft(draftKey, draft));
    await restartApp();
    expect(phone.getState().userData.drafts.forms).toEqual({ [draftKey]: draft });
    expect([...files.keys()]).toEqual([`${caregiver.id}_${photoId}`]);

    await phone.dispatch(deleteDraft(draftKey));
    expect(files.size).toBe(0);
  });

  it.each([true, false])(
    'that was submitted just before termination is deleted (connected: %s)',
    async (isConnected) => {
      const { phone, shift, ...scenario } = await startSyncScenario();
      await scenario.setConnected(isConnected);
      const recordId = await scenario.submitBatch(buildNoteBatch(shift));
      await phone.dispatch(saveDraft(getDraftKey('note', shift.id), { recordId, values: {} }));
      await scenario.restartApp();
      expect(phone.getState().userData.drafts.forms).toEqual({});
    },
  );
});
