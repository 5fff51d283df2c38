import { BACKGROUND_LOCK_MS } from '@/lib/auth/background-tracker';
import { applyBiometricError, USER_FALLBACK_ERROR } from '@/lib/auth/biometric-errors';
import { checkPassword, type PasswordFailure } from '@/lib/auth/check-password';
import { revokeSession } from '@/lib/auth/revoke-session';
import { getRebasedTokenTimes, getTokenFields, getUnlockedFields } from '@/lib/auth/session-record';
import { startStopwatch } from '@/lib/auth/stopwatch';
import { logError } from '@/lib/log-error';
import type { BiometricResult } from '@/lib/services';
import { type AppThunk, requireUser } from '@/store/dependencies';
import { updateDeviceState } from '@/store/slices/device-slice';
import { sendSessionEvent } from '@/store/slices/session-slice';

import { storePasswordVerifier } from './sign-in';
import { endSession } from './sign-out';

export function refreshBiometricType(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(
      updateDeviceState({
        biometricType: await services.biometrics.getEnrolledType().catch(() => null),
      }),
    );
  };
}

/** Locks synchronously, so that no frame shows the app between the foreground and the lock. */
export function applyLockRules({
  isBiometricLockDue,
}: {
  isBiometricLockDue: boolean;
}): AppThunk<void> {
  return (dispatch, getState, { sessionStore, user }) => {
    if (!user) return;
    void sessionStore.checkTimeout();
    const reason = sessionStore.getSession()?.passwordReason;
    if (reason) {
      dispatch(sendSessionEvent({ type: 'password_demanded', reason }));
    } else if (isBiometricLockDue && getState().userData.preferences.biometrics === 'enabled') {
      dispatch(sendSessionEvent({ type: 'biometrics_demanded' }));
    }
  };
}

export function lockAfterBackground(backgroundMs: number): AppThunk<void> {
  return applyLockRules({ isBiometricLockDue: backgroundMs >= BACKGROUND_LOCK_MS });
}

export function promptBiometrics(promptMessage: string): AppThunk<Promise<BiometricResult>> {
  return (_dispatch, _getState, { services, backgroundTracker }) =>
    backgroundTracker
      .runSystemDialog(() => services.biometrics.authenticateUser(promptMessage))
      .catch((): BiometricResult => ({ success: false, error: 'unknown' }));
}

/** Dispatched by the lifecycle middleware, which allows one prompt at a time. */
export function unlockWithBiometrics(): AppThunk {
  return async (dispatch, getState, { services, sessionStore }) => {
    if (getState().session.status !== 'biometrics_required') return;
    const getElapsedMs = startStopwatch(services.clock);
    const result = await dispatch(promptBiometrics('Unlock Home Care Clock'));
    const session = sessionStore.getSession();
    if (!session || getState().session.status !== 'biometrics_required') return;
    // The app was left during the prompt, so its result says nothing about who holds the phone now.
    if (getElapsedMs() >= BACKGROUND_LOCK_MS) return dispatch(unlockWithBiometrics());

    if (result.success) {
      // The lock screen may have been open for long enough that the password is now required.
      dispatch(applyLockRules({ isBiometricLockDue: false }));
      dispatch(sendSessionEvent({ type: 'biometrics_accepted' }));
      await sessionStore.updateSession({ biometricFailureCount: 0 });
      return;
    }
    void sessionStore.updateSession(applyBiometricError(session, result.error));
    dispatch(applyLockRules({ isBiometricLockDue: false }));
    if (result.error === USER_FALLBACK_ERROR)
      dispatch(sendSessionEvent({ type: 'password_chosen' }));
  };
}

/** Resolves with null once unlocked. Works without a connection. */
export function unlockWithPassword(password: string): AppThunk<Promise<PasswordFailure | null>> {
  return async (dispatch, _getState, dependencies) => {
    const { transport, sessionStore, services } = dependencies;
    const { signal } = requireUser(dependencies).controller;
    const email = sessionStore.getSession()?.email;
    if (!email) return { outcome: 'connection_required' };

    const getElapsedMs = startStopwatch(services.clock);
    const result = await checkPassword(email, password, dependencies);
    const session = sessionStore.getSession();
    if (!session || signal.aborted) return { outcome: 'connection_required' };
    if (result.outcome === 'deactivated') await dispatch(endSession('deactivated'));
    if (result.outcome !== 'accepted' && result.outcome !== 'accepted_offline') return result;
    if (getElapsedMs() >= BACKGROUND_LOCK_MS) return { outcome: 'interrupted' };

    const now = services.clock.getCurrentTime();
    if (result.outcome === 'accepted') {
      // The agency has given this email to another account.
      if (result.authResult.user.id !== session.userId) return { outcome: 'incorrect' };
      const tokenFields = getTokenFields(result.authResult, now, transport.getServerTimeOffset());
      if (await sessionStore.updateSession(tokenFields)) {
        revokeSession(transport, session.refreshToken).catch(logError);
      }
      dispatch(storePasswordVerifier(password)).catch(logError);
    }
    await sessionStore.updateSession({
      ...getUnlockedFields(now),
      ...(result.outcome === 'accepted_offline' && getRebasedTokenTimes(session, now)),
    });
    dispatch(sendSessionEvent({ type: 'password_accepted' }));
    return null;
  };
}
