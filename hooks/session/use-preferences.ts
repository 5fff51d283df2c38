import { useState } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import { STORAGE_FAILURE_MESSAGE } from '@/lib/forms/form';
import { BIOMETRIC_NAMES } from '@/lib/wording/session-wording';
import type { AppThunk } from '@/store/dependencies';
import { setBiometricsEnabled, setNotificationsEnabled } from '@/store/thunks/preferences';

export interface Toggle {
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
  error: string | null;
}

function useToggle(
  isEnabled: boolean,
  applySetting: (isEnabled: boolean) => AppThunk<Promise<boolean>>,
  refusalMessage: string,
): Toggle {
  const dispatch = useStoreDispatch();
  const [error, setError] = useState<string | null>(null);
  function setEnabled(nextValue: boolean): void {
    dispatch(applySetting(nextValue)).then(
      (isApplied) => setError(isApplied ? null : refusalMessage),
      () => setError(STORAGE_FAILURE_MESSAGE),
    );
  }
  return { isEnabled, setEnabled, error };
}

export interface BiometricSetting extends Toggle {
  biometricName: string;
  isEnrolled: boolean;
  /** The user has not been asked on this phone yet. */
  isOfferDue: boolean;
}

export function useBiometricSetting(): BiometricSetting {
  const preference = useStoreSelector((state) => state.userData.preferences.biometrics);
  const biometricType = useStoreSelector((state) => state.device.biometricType);
  const biometricName = BIOMETRIC_NAMES[biometricType ?? 'biometrics'];
  const toggle = useToggle(
    preference === 'enabled',
    setBiometricsEnabled,
    `Your phone didn’t confirm it’s you, so ${biometricName} is still off.`,
  );
  const isEnrolled = biometricType !== null;
  return {
    ...toggle,
    biometricName,
    isEnrolled,
    isOfferDue: isEnrolled && preference === 'undecided',
  };
}

export function useNotificationSetting(): Toggle {
  const isEnabled = useStoreSelector((state) => state.userData.preferences.notificationsEnabled);
  return useToggle(
    isEnabled,
    setNotificationsEnabled,
    'Notifications are blocked. Allow them in the phone’s settings.',
  );
}
