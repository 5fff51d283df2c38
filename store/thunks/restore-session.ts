import { waitForTimeout } from '@/lib/async/wait-for-timeout';
import { isLaunching } from '@/lib/auth/session-machine';
import { wipeCache } from '@/lib/cache/cache';
import { logError } from '@/lib/log-error';
import { initializeInstallation } from '@/lib/storage/installation';
import type { AppThunk } from '@/store/dependencies';
import { sendSessionEvent } from '@/store/slices/session-slice';

import { applyLockRules, refreshBiometricType } from './unlock';
import { openUserContext, startUserSync } from './user-context';

const STORAGE_RETRY_DELAY_MS = 300;

function loadStoredSession(): AppThunk {
  return async (dispatch, _getState, { services, sessionStore }) => {
    await initializeInstallation(services);
    const [session] = await Promise.all([
      sessionStore.loadSession(),
      dispatch(refreshBiometricType()),
    ]);
    if (!session) {
      // Completes a sign-out that was interrupted.
      await wipeCache(services).catch(logError);
      dispatch(sendSessionEvent({ type: 'session_absent' }));
      return;
    }
    const user = await dispatch(openUserContext(session.userId));
    dispatch(applyLockRules({ isBiometricLockDue: true }));
    dispatch(sendSessionEvent({ type: 'session_restored' }));
    dispatch(startUserSync(user));
  };
}

/** Needs no network. A storage failure deletes nothing: it is retried once, then shown. */
export function restoreSession(): AppThunk {
  return (dispatch, getState, { sessionMutex, triggerRecovery }) =>
    sessionMutex.runExclusive(async () => {
      if (!isLaunching(getState().session)) return;
      try {
        await dispatch(loadStoredSession()).catch(async () => {
          await waitForTimeout(STORAGE_RETRY_DELAY_MS);
          await dispatch(loadStoredSession());
        });
        void triggerRecovery();
      } catch (error) {
        logError(error);
        dispatch(sendSessionEvent({ type: 'storage_failed' }));
      }
    });
}
