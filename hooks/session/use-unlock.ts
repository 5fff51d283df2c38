import { loginSchema, validateFields } from '@home-care-clock/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useForm } from '@/hooks/forms/use-form';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import type { UnlockControl } from '@/lib/auth/unlock-control';
import { FormError } from '@/lib/forms/form';
import { BIOMETRIC_NAMES, describePasswordFailure } from '@/lib/wording/session-wording';
import { selectProfile } from '@/store/selectors/profile';
import { sendSessionEvent } from '@/store/slices/session-slice';
import { unlockWithBiometrics, unlockWithPassword } from '@/store/thunks/unlock';

const passwordSchema = loginSchema.pick({ password: true });

/** Prompts for biometrics once when the unlock screen mounts. */
export function useUnlock(): UnlockControl {
  const dispatch = useStoreDispatch();
  const session = useStoreSelector((state) => state.session);
  const biometricType = useStoreSelector((state) => state.device.biometricType);
  const profile = useStoreSelector(selectProfile);
  const isPromptOpenRef = useRef(false);

  function promptBiometrics(): void {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    dispatch(sendSessionEvent({ type: 'biometrics_chosen' }));
    void dispatch(unlockWithBiometrics()).finally(() => (isPromptOpenRef.current = false));
  }

  const handleMount = useEffectEvent(promptBiometrics);
  useEffect(() => {
    Keyboard.dismiss();
    handleMount();
  }, []);

  const passwordForm = useForm({
    initialValues: { password: '' },
    validateValues: (values) => validateFields(passwordSchema, values),
    async submitValues({ password }) {
      const failure = await dispatch(unlockWithPassword(password));
      if (failure) throw new FormError(describePasswordFailure(failure));
    },
  });

  return {
    session,
    firstName: profile?.user.displayName.split(' ')[0],
    biometricName: BIOMETRIC_NAMES[biometricType ?? 'biometrics'],
    passwordForm,
    promptBiometrics,
    choosePassword: () => dispatch(sendSessionEvent({ type: 'password_chosen' })),
  };
}
