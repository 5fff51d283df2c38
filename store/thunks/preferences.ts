import { type Preferences, writePreferences } from '@/lib/preferences/preferences';
import { type AppThunk, requireUser } from '@/store/dependencies';
import { updateUserData } from '@/store/slices/user-data-slice';

import { requestNotificationPermission } from './notifications';
import { promptBiometrics } from './unlock';

function updatePreferences(fields: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const preferences = { ...getState().userData.preferences, ...fields };
    dispatch(updateUserData({ preferences }));
    await writePreferences(
      dependencies.services.keyValueStorage,
      requireUser(dependencies).userId,
      preferences,
    );
  };
}

/** Turning biometrics on takes a successful prompt. Returns whether the setting was applied. */
export function setBiometricsEnabled(isEnabled: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (isEnabled && !(await dispatch(promptBiometrics('Confirm it’s you'))).success) return false;
    const { preferences } = getState().userData;
    try {
      await dispatch(updatePreferences({ biometrics: isEnabled ? 'enabled' : 'disabled' }));
    } catch (error) {
      // The switch must not show a lock that the next launch would not apply.
      if (isEnabled) dispatch(updateUserData({ preferences }));
      throw error;
    }
    return true;
  };
}

/** Returns false when notifications are turned on but the phone's settings block them. */
export function setNotificationsEnabled(isEnabled: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    await dispatch(updatePreferences({ notificationsEnabled: isEnabled }));
    return !isEnabled || dispatch(requestNotificationPermission());
  };
}
