import type { Profile } from '@home-care-clock/domain';

import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import type { SessionState } from '@/lib/auth/session-machine';
import { selectProfile } from '@/store/selectors/profile';
import { restoreSession } from '@/store/thunks/restore-session';

export interface SessionControl {
  session: SessionState;
  /** Null while signed out, and until a lost cache has been downloaded again. */
  profile: Profile | null;
  isInForeground: boolean;
  retryRestore: () => void;
}

export function useSession(): SessionControl {
  const dispatch = useStoreDispatch();
  return {
    session: useStoreSelector((state) => state.session),
    profile: useStoreSelector(selectProfile),
    isInForeground: useStoreSelector((state) => state.device.appStatus === 'active'),
    retryRestore: () => void dispatch(restoreSession()),
  };
}
