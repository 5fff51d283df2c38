import type { Profile } from '@home-care-clock/domain';

import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import type { SessionState } from '@/lib/auth/session-machine';
import { selectProfile } from '@/store/selectors/profile';
import { restoreSession } from '@/store/thunks/restore-session';
import { endSession } from '@/store/thunks/sign-out';

export interface SessionControl {
  session: SessionState;
  /** Null while signed out, and until a lost cache has been downloaded again. */
  profile: Profile | null;
  isInForeground: boolean;
  retryRestore: () => void;
  /** Gives up on the stored session. The outbox is kept. */
  abandonSession: () => void;
}

export function useSession(): SessionControl {
  const dispatch = useStoreDispatch();
  return {
    session: useStoreSelector((state) => state.session),
    profile: useStoreSelector(selectProfile),
    isInForeground: useStoreSelector((state) => state.device.appStatus === 'active'),
    retryRestore: () => void dispatch(restoreSession()),
    abandonSession: () => void dispatch(endSession('requested')),
  };
}
