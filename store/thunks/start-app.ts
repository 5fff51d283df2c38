import type { AppThunk } from '@/store/dependencies';
import { setAppStatus, updateDeviceState } from '@/store/slices/device-slice';

import { restoreSession } from './restore-session';
import { syncNow } from './sync';

/** Subscribes to the device and restores the session. Dispatched once per process. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    services.appState.subscribe((appStatus) => dispatch(setAppStatus(appStatus)));
    services.network.subscribe((isConnected) => {
      if (isConnected) void dispatch(syncNow());
      else dispatch(updateDeviceState({ isOffline: true }));
    });
    await dispatch(restoreSession());
  };
}
