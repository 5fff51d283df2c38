import type { AuthResult } from '@home-care-clock/domain';

import { createPasswordVerifier } from '@/lib/auth/password-verifier';
import { getTokenFields, getUnlockedFields } from '@/lib/auth/session-record';
import { updateMetadata, wipeCache } from '@/lib/cache/cache';
import { logError } from '@/lib/log-error';
import { setRecoveryToken } from '@/lib/outbox/clock-event-recovery';
import { type AppThunk, requireUser } from '@/store/dependencies';
import { sendSessionEvent } from '@/store/slices/session-slice';

import { openUserContext, startUserSync } from './user-context';

/** Derives the offline verifier. Callers do not await it, because it takes up to a second. */
export function storePasswordVerifier(password: string): AppThunk {
  return async (_dispatch, _getState, { services, sessionStore, user }) => {
    const passwordVerifier = await createPasswordVerifier(password, services.crypto);
    if (!user?.controller.signal.aborted) await sessionStore.updateSession({ passwordVerifier });
  };
}

function startSession(result: AuthResult, password: string): AppThunk {
  return async (dispatch, getState, { services, transport, sessionStore }) => {
    if (getState().session.status !== 'signed_out') return;
    const now = services.clock.getCurrentTime();
    await wipeCache(services);
    await setRecoveryToken(services.secureStorage, result.user.id, null).catch(logError);
    await sessionStore.replaceSession({
      ...getTokenFields(result, now, transport.getServerTimeOffset()),
      ...getUnlockedFields(now),
      pushToken: services.crypto.generateUuid(),
      passwordVerifier: null,
    });
    const user = await dispatch(openUserContext(result.user.id));
    await updateMetadata(user.cache, {
      profile: { user: result.user, agency: result.agency },
    }).catch(logError);
    dispatch(sendSessionEvent({ type: 'signed_in' }));
    dispatch(startUserSync(user));
    dispatch(storePasswordVerifier(password)).catch(logError);
  };
}

/** Rejects with `ApiError`, `NetworkError` or a storage error. */
export function signIn(email: string, password: string): AppThunk {
  return async (dispatch, _getState, { transport, sessionStore, sessionMutex }) => {
    const result = await transport.sendRequest('login', { body: { email, password } });
    await sessionMutex.runExclusive(async () => {
      try {
        await dispatch(startSession(result, password));
      } catch (error) {
        // Otherwise the next launch would open an account whose sign-in was reported as failed.
        await sessionStore.replaceSession(null).catch(logError);
        throw error;
      }
    });
  };
}

export function changePassword(currentPassword: string, newPassword: string): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    await requireUser(dependencies).sendRequest('changePassword', {
      body: { currentPassword, newPassword },
    });
    await dispatch(storePasswordVerifier(newPassword));
  };
}
