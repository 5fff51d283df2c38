import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { isLocked } from '@/lib/auth/session-machine';
import { logError } from '@/lib/log-error';
import type { AppDispatch, StoreDependencies } from '@/store/dependencies';
import type { RootState } from '@/store/root-reducer';
import { setAppStatus } from '@/store/slices/device-slice';
import { sendSessionEvent } from '@/store/slices/session-slice';
import { saveClockAction } from '@/store/thunks/clock-action';
import { restoreSession } from '@/store/thunks/restore-session';
import { syncNow } from '@/store/thunks/sync';
import {
  lockAfterBackground,
  refreshBiometricType,
  unlockWithBiometrics,
} from '@/store/thunks/unlock';

/** Side effects of going to the background, returning to the foreground, locking and unlocking. */
export function createLifecycleMiddleware(dependencies: StoreDependencies): Middleware {
  const { backgroundTracker, sessionStore } = dependencies;
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>({
    onError: logError,
  });

  startListening({
    actionCreator: setAppStatus,
    async effect({ payload: appStatus }, { dispatch, getState }) {
      const backgroundMs = backgroundTracker.recordStatus(appStatus);
      if (backgroundMs !== null) dispatch(lockAfterBackground(backgroundMs));

      if (appStatus === 'background') {
        await Promise.all([dispatch(saveClockAction()), sessionStore.checkTimeout()]);
      } else if (appStatus === 'active') {
        if (getState().session.status === 'storage_error') await dispatch(restoreSession());
        await Promise.all([
          dispatch(refreshBiometricType()),
          dispatch(syncNow()),
          dependencies.services.network.refreshStatus(),
        ]);
      }
    },
  });

  startListening({
    predicate: (action, state) =>
      sendSessionEvent.match(action) &&
      ['biometrics_demanded', 'biometrics_chosen'].includes(action.payload.type) &&
      state.session.status === 'biometrics_required',
    async effect(_action, { dispatch, condition, subscribe, unsubscribe }) {
      unsubscribe();
      // A prompt that never settles must not block the prompt of the next lock.
      await Promise.race([
        dispatch(unlockWithBiometrics()),
        condition((_nextAction, state) => state.session.status !== 'biometrics_required'),
      ]).finally(subscribe);
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      isLocked(previousState.session) && state.session.status === 'unlocked',
    effect: (_action, { dispatch }) => dispatch(syncNow()),
  });

  return middleware as Middleware;
}
