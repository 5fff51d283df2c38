import { loginSchema, validateFields } from '@home-care-clock/domain';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useForm } from '@/hooks/forms/use-form';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import type { UnlockControl } from '@/lib/auth/unlock-control';
import { FormError } from '@/lib/forms/form';
import { BIOMETRIC_NAMES, describePasswordFailure } from '@/lib/wording/session-wording';
import { selectProfile } from '@/store/selectors/profile';
import { sendSessionEvent } from '@/store/slices/session-slice';
import { unlockWithPassword } from '@/store/thunks/unlock';

const passwordSchema = loginSchema.pick({ password: true });

export function useUnlock(): UnlockControl {
  const dispatch = useStoreDispatch();
  const session = useStoreSelector((state) => state.session);
  const biometricType = useStoreSelector((state) => state.device.biometricType);
  const profile = useStoreSelector(selectProfile);
  const isInBackground = useStoreSelector((state) => state.device.appStatus === 'background');

  const passwordForm = useForm({
    initialValues: { password: '' },
    validateValues: (values) => validateFields(passwordSchema, values),
    async submitValues({ password }) {
      const failure = await dispatch(unlockWithPassword(password));
      if (failure) throw new FormError(describePasswordFailure(failure));
    },
  });

  useEffect(() => Keyboard.dismiss(), []);

  // A password left in the field would let the next person unlock the app, or read it.
  const clearPassword = useEffectEvent(() => passwordForm.getField('password').onChange(''));
  useEffect(() => {
    if (isInBackground) clearPassword();
  }, [isInBackground]);

  return {
    session,
    firstName: profile?.user.displayName.split(' ')[0],
    biometricName: BIOMETRIC_NAMES[biometricType ?? 'biometrics'],
    passwordForm,
    promptBiometrics: () => dispatch(sendSessionEvent({ type: 'biometrics_chosen' })),
    choosePassword: () => dispatch(sendSessionEvent({ type: 'password_chosen' })),
  };
}
