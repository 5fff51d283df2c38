import { createSelector } from '@reduxjs/toolkit';

import { getParentRecordId, type OutboxRecord } from '@/lib/outbox/outbox-record';
import type { RootState } from '@/store/root-reducer';

export function selectOutboxRecords(state: RootState): OutboxRecord[] {
  return state.userData.outbox.records;
}

export const selectRejectedRecords = createSelector([selectOutboxRecords], (records) =>
  records.filter((record) => record.rejection),
);

/** The records that a sync will send. The photos of a rejected incident are not among them. */
export const selectPendingRecords = createSelector(
  [selectOutboxRecords, selectRejectedRecords],
  (records, rejectedRecords) =>
    records.filter(
      (record) =>
        !record.rejection &&
        !rejectedRecords.some(({ payload }) => payload.id === getParentRecordId(record)),
    ),
);
