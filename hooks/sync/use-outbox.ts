import { useStoreSelector } from '@/hooks/use-store';
import { getRecordShiftId, type OutboxRecord } from '@/lib/outbox/outbox-record';
import { selectPendingRecords, selectRejectedRecords } from '@/store/selectors/outbox';
import { selectCacheMetadata } from '@/store/selectors/profile';

export interface OutboxView {
  pendingRecords: OutboxRecord[];
  rejectedRecords: OutboxRecord[];
  unreadableCount: number;
  lastSyncAt: number | null;
  getClientName: (record: OutboxRecord) => string | undefined;
}

export function useOutbox(): OutboxView {
  const visits = useStoreSelector((state) => state.userData.cache.visits);
  return {
    pendingRecords: useStoreSelector(selectPendingRecords),
    rejectedRecords: useStoreSelector(selectRejectedRecords),
    unreadableCount: useStoreSelector((state) => state.userData.outbox.unreadableCount),
    lastSyncAt: useStoreSelector((state) => selectCacheMetadata(state).lastSyncAt),
    getClientName: (record) => visits[getRecordShiftId(record) ?? '']?.shift?.client.name,
  };
}
