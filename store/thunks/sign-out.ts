import { revokeSession } from '@/lib/auth/revoke-session';
import type { SignOutReason } from '@/lib/auth/session-machine';
import { wipeCache } from '@/lib/cache/cache';
import { logError } from '@/lib/log-error';
import { setRecoveryToken } from '@/lib/outbox/clock-event-recovery';
import type { AppThunk, StoreDependencies } from '@/store/dependencies';
import { sendSessionEvent } from '@/store/slices/session-slice';
import { clearUserData } from '@/store/slices/user-data-slice';

async function deleteSession(
  { services, sessionStore, transport }: StoreDependencies,
  reason: SignOutReason,
): Promise<void> {
  const session = sessionStore.getSession();
  if (session && reason === 'requested')
    revokeSession(transport, session.refreshToken).catch(logError);
  if (session && reason === 'deactivated') {
    await setRecoveryToken(services.secureStorage, session.userId, session.refreshToken);
  }
  await sessionStore.replaceSession(null);
}

/** Wipes the cache, its key, the tokens and the verifier. The outbox and drafts stay. */
export function endSession(reason: SignOutReason): AppThunk {
  return (dispatch, getState, dependencies) =>
    dependencies.sessionMutex.runExclusive(async () => {
      if (getState().session.status === 'signed_out') return;
      const { services, user } = dependencies;
      dependencies.clockActionController?.abort();
      dependencies.user = null;
      user?.controller.abort();
      await Promise.all([user?.cache.closeStore(), user?.drafts.closeStore()]);
      await deleteSession(dependencies, reason).catch(logError);
      await wipeCache(services).catch(logError);

      dispatch(sendSessionEvent({ type: 'session_ended', reason }));
      dispatch(clearUserData());
      services.localNotifications.dismissAllNotifications().catch(logError);
      void dependencies.triggerRecovery();
    });
}
