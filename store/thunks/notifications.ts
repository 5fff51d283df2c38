import type { PushMessage } from '@home-care-clock/domain';

import { mergeServerData } from '@/lib/cache/merge-server-data';
import { logError } from '@/lib/log-error';
import { describePushMessage } from '@/lib/wording/notification-wording';
import { type AppThunk, requireUser, type UserContext } from '@/store/dependencies';

export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { services, backgroundTracker }) =>
    backgroundTracker.runSystemDialog(() => services.localNotifications.requestPermission());
}

function showPushMessage(message: PushMessage): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { userData, session, device, clock } = getState();
    if (!userData.preferences.notificationsEnabled) return;
    // The first message asks for permission, unless the dialog would interrupt a clock action.
    if (
      session.status === 'unlocked' &&
      device.appStatus === 'active' &&
      clock.action.phase === 'idle'
    ) {
      await dispatch(requestNotificationPermission());
    }
    await services.localNotifications.showNotification({
      ...describePushMessage(message),
      message,
    });
  };
}

/** Receives messages until the user's session ends. */
export function connectPushGateway({ sendRequest, sync, controller }: UserContext): AppThunk<void> {
  return (dispatch, _getState, { services: { pushGateway }, sessionStore }) => {
    const token = sessionStore.getSession()?.pushToken;
    if (!token) return;

    const removeHandler = pushGateway.onMessage((message) => {
      void sync.triggerInboxSync();
      void sync.triggerRefresh();
      dispatch(showPushMessage(message)).catch(logError);
    });
    const unregisterToken = pushGateway.register(token, {
      async getAccessToken() {
        await sendRequest('registerPushToken', { params: { token } });
        return sessionStore.getSession()?.accessToken ?? '';
      },
      onConnect: () => void sync.triggerInboxSync(),
    });
    controller.signal.addEventListener('abort', () => {
      removeHandler();
      unregisterToken();
    });
  };
}

/** Takes effect on the phone at once. The next inbox sync reports it to the server. */
export function markNotificationsRead(ids: string[]): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const { cache, sync } = requireUser(dependencies);
    const cached = cache.getData().notifications;
    const notifications = ids.flatMap((id) => (cached[id] ? { ...cached[id], read: true } : []));
    await mergeServerData(cache, { notifications }).catch(logError);
    void sync.triggerInboxSync();
  };
}
