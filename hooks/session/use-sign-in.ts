import { loginSchema, validateFields } from '@home-care-clock/domain';

import { useForm } from '@/hooks/forms/use-form';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import type { Form } from '@/lib/forms/form';
import type { SignInFormValues } from '@/lib/forms/form-values';
import { SIGN_OUT_MESSAGES } from '@/lib/wording/session-wording';
import { signIn } from '@/store/thunks/sign-in';

export interface SignInControl {
  form: Form<SignInFormValues>;
  /** Why the last session ended, unless the user ended it. */
  signOutMessage: string | null;
  unsentCount: number;
}

export function useSignIn(): SignInControl {
  const dispatch = useStoreDispatch();
  const reason = useStoreSelector(({ session }) =>
    session.status === 'signed_out' ? session.reason : null,
  );
  const unsentCount = useStoreSelector((state) => state.device.signedOutRecordCount);
  const form = useForm({
    initialValues: { email: '', password: '' },
    validateValues: (values) => validateFields(loginSchema, values),
    submitValues: ({ email, password }) => dispatch(signIn(email, password)),
  });
  return { form, unsentCount, signOutMessage: reason && SIGN_OUT_MESSAGES[reason] };
}
