import { createSelector } from '@reduxjs/toolkit';

import type { OutboxRecord } from '@/lib/outbox/outbox-record';
import type { RootState } from '@/store/root-reducer';

export function selectOutboxRecords(state: RootState): OutboxRecord[] {
  return state.userData.outbox.records;
}

export const selectPendingRecords = createSelector([selectOutboxRecords], (records) =>
  records.filter((record) => !record.rejection),
);

export const selectRejectedRecords = createSelector([selectOutboxRecords], (records) =>
  records.filter((record) => record.rejection),
);
