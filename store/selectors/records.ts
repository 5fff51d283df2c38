import { compareStrings, type InboxNotification } from '@home-care-clock/domain';
import { createSelector } from '@reduxjs/toolkit';

import {
  convertOutboxRecord,
  convertServerRecords,
  type SubmittedRecord,
} from '@/lib/records/submitted-record';
import type { RootState } from '@/store/root-reducer';

import { selectOutboxRecords } from './outbox';

const selectCachedRecords = createSelector(
  [
    (state: RootState) => state.userData.cache.corrections,
    (state: RootState) => state.userData.cache.notes,
    (state: RootState) => state.userData.cache.incidents,
    (state: RootState) => state.userData.cache.trips,
  ],
  (corrections, notes, incidents, trips) =>
    convertServerRecords({
      corrections: Object.values(corrections),
      notes: Object.values(notes),
      incidents: Object.values(incidents),
      trips: Object.values(trips),
    }),
);

/** The user's records, oldest first: those on the server, then those still in the outbox. */
export const selectSubmittedRecords = createSelector(
  [selectCachedRecords, selectOutboxRecords],
  (cachedRecords, outboxRecords): SubmittedRecord[] => {
    const cachedIds = new Set(cachedRecords.map(({ payload }) => payload.id));
    const unsentRecords = outboxRecords.filter(({ payload }) => !cachedIds.has(payload.id));
    return [...cachedRecords, ...unsentRecords.map(convertOutboxRecord)];
  },
);

export const selectNotifications = createSelector(
  [(state: RootState) => state.userData.cache.notifications],
  (notifications): InboxNotification[] =>
    Object.values(notifications).sort((first, second) =>
      compareStrings(second.createdAt, first.createdAt),
    ),
);
