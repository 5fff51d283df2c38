import type { ClockEvent, ViolationCode } from '@home-care-clock/domain';

import { createApiClient } from '@/lib/api/api-client';
import { readPreferences } from '@/lib/preferences/preferences';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import { openUserStorage } from '@/lib/sync/user-storage';
import type { AppThunk, UserContext } from '@/store/dependencies';
import { setConflictingEvent } from '@/store/slices/clock-slice';
import { sendSessionEvent } from '@/store/slices/session-slice';
import { updateUserData } from '@/store/slices/user-data-slice';

import { connectPushGateway } from './notifications';
import { endSession } from './sign-out';

const SCHEDULE_CONFLICTS: (ViolationCode | null)[] = [
  'shift_cancelled',
  'shift_moved',
  'shift_missed',
];

/** Loads the user's stored data into the store. Nothing is requested until `startUserSync`. */
export function openUserContext(userId: string): AppThunk<Promise<UserContext>> {
  return async (dispatch, _getState, dependencies) => {
    const { services, transport, sessionStore } = dependencies;
    const controller = new AbortController();
    const { signal } = controller;

    dispatch(
      updateUserData({ preferences: await readPreferences(services.keyValueStorage, userId) }),
    );
    const storage = await openUserStorage(services, userId, (data) => {
      if (!signal.aborted) dispatch(updateUserData(data));
    });
    const sendRequest = createApiClient({
      transport,
      sessionStore,
      signal,
      getCurrentTime: () => services.clock.getCurrentTime(),
      onSessionExpired: (reason) => void dispatch(endSession(reason)),
      onSessionTimeout: () =>
        dispatch(sendSessionEvent({ type: 'password_demanded', reason: 'session_timeout' })),
    });

    function handleStoredClockEvent(clockEvent: ClockEvent): void {
      if (clockEvent.kind !== 'in' || !SCHEDULE_CONFLICTS.includes(clockEvent.violationCode))
        return;
      dispatch(setConflictingEvent(clockEvent));
      void sync.triggerRefresh();
    }

    const sync = createSyncEngine(userId, {
      services,
      storage,
      sendRequest,
      signal,
      onClockEventStored: handleStoredClockEvent,
    });
    dependencies.user = { ...storage, userId, sendRequest, sync, controller };
    return dependencies.user;
  };
}

export function startUserSync(user: UserContext): AppThunk<void> {
  return (dispatch) => {
    void user.sync.triggerSync();
    dispatch(connectPushGateway(user));
  };
}
