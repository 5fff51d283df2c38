import { CLOCK_SKEW_THRESHOLD_MS, MINUTE_MS } from '@home-care-clock/domain';
import { useEffect, useState } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import type { SyncStatus } from '@/lib/sync/sync-status';
import { selectPendingRecords, selectRejectedRecords } from '@/store/selectors/outbox';
import { syncNow } from '@/store/thunks/sync';

/** A normal delivery finishes sooner, so the banner does not flash after every clock event. */
const SLOW_DELIVERY_MS = 1500;

export function useSyncNow(): () => Promise<void> {
  const dispatch = useStoreDispatch();
  return () => dispatch(syncNow());
}

export function useSyncStatus(): SyncStatus {
  const isOffline = useStoreSelector((state) => state.device.isOffline);
  const pendingCount = useStoreSelector((state) => selectPendingRecords(state).length);
  const attentionCount = useStoreSelector(
    (state) => selectRejectedRecords(state).length + state.userData.outbox.unreadableCount,
  );
  const clockErrorMinutes = useStoreSelector(({ device: { serverTimeOffsetMs } }) =>
    Math.abs(serverTimeOffsetMs) > CLOCK_SKEW_THRESHOLD_MS
      ? Math.round(serverTimeOffsetMs / MINUTE_MS)
      : null,
  );

  const hasPendingRecords = pendingCount > 0;
  const [isDeliverySlow, setIsDeliverySlow] = useState(false);
  useEffect(() => {
    if (!hasPendingRecords) return;
    const timer = setTimeout(() => setIsDeliverySlow(true), SLOW_DELIVERY_MS);
    return () => {
      clearTimeout(timer);
      setIsDeliverySlow(false);
    };
  }, [hasPendingRecords]);

  return { isOffline, pendingCount, isDeliverySlow, attentionCount, clockErrorMinutes };
}
