import { useState } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import type { SignOutControl } from '@/lib/auth/unlock-control';
import { summarizeRecords } from '@/lib/wording/record-wording';
import { selectOutboxRecords } from '@/store/selectors/outbox';
import { endSession } from '@/store/thunks/sign-out';
import { syncNow } from '@/store/thunks/sync';

export function useSignOut(): SignOutControl {
  const dispatch = useStoreDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentSummary = useStoreSelector((state) =>
    isConfirming ? summarizeRecords(selectOutboxRecords(state)) : '',
  );
  return {
    isConfirming,
    unsentSummary,
    requestSignOut() {
      setIsConfirming(true);
      void dispatch(syncNow());
    },
    confirmSignOut() {
      setIsConfirming(false);
      void dispatch(endSession('requested'));
    },
    cancelSignOut: () => setIsConfirming(false),
  };
}
