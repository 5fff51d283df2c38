import { changePasswordSchema, hasErrorCode, validateFields } from '@home-care-clock/domain';
import { useState } from 'react';

import { useForm } from '@/hooks/forms/use-form';
import { useStoreDispatch } from '@/hooks/use-store';
import { type Form, FormError } from '@/lib/forms/form';
import { changePassword } from '@/store/thunks/sign-in';

export interface ChangePasswordControl {
  form: Form<{ currentPassword: string; newPassword: string }>;
  isChanged: boolean;
}

function explainFailure(error: unknown): never {
  if (!hasErrorCode(error, 'invalid_credentials')) throw error;
  throw new FormError('That isn’t your current password.', 'currentPassword');
}

export function useChangePassword(): ChangePasswordControl {
  const dispatch = useStoreDispatch();
  const [isChanged, setIsChanged] = useState(false);
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validateValues: (values) => validateFields(changePasswordSchema, values),
    async submitValues({ currentPassword, newPassword }) {
      await dispatch(changePassword(currentPassword, newPassword)).catch(explainFailure);
      setIsChanged(true);
    },
  });
  return { form, isChanged };
}
