import type { Draft } from '@/lib/drafts/draft';
import type { RecordBatch } from '@/lib/outbox/outbox';
import { getParentRecordId } from '@/lib/outbox/outbox-record';
import { deleteUnreferencedPhotos } from '@/lib/sync/user-storage';
import { type AppThunk, requireUser } from '@/store/dependencies';

/** Resolves once the records are saved on the phone. */
export function submitRecords(batch: RecordBatch): AppThunk {
  return (_dispatch, _getState, dependencies) =>
    requireUser(dependencies).sync.submitRecords(batch);
}

/** Removes a rejected record, with the photos that wait for it. */
export function discardRejectedRecord(recordId: string): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const user = requireUser(dependencies);
    const { records } = user.outbox.getSnapshot();
    const record = records.find(({ payload }) => payload.id === recordId);
    if (!record?.rejection) return;

    if (record.type === 'photo') {
      // Otherwise the report would wait for this photo forever.
      const payload = { ...record.payload, id: dependencies.services.crypto.generateUuid() };
      await user.sync.submitRecords([{ type: 'photoWithdrawal', payload }]);
    }
    const photoRecords = records.filter((other) => getParentRecordId(other) === recordId);
    for (const discarded of [...photoRecords, record]) await user.outbox.removeRecord(discarded);
    await deleteUnreferencedPhotos(user);
  };
}

export function saveDraft(draftKey: string, draft: Draft): AppThunk {
  return async (_dispatch, _getState, dependencies) =>
    requireUser(dependencies).drafts.applyChanges({ forms: { [draftKey]: draft } });
}

export function deleteDraft(draftKey: string): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const user = requireUser(dependencies);
    await user.drafts.applyChanges({ forms: { [draftKey]: null } });
    await deleteUnreferencedPhotos(user);
  };
}
