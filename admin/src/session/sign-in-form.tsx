import { loginSchema, validateFields } from '@home-care-clock/domain';
import type { ReactNode } from 'react';

import { signIn } from './session-actions';
import { ApiForm, FormError, SubmitButton } from '../forms/api-form';
import { PasswordField, TextField } from '../forms/fields';
import { useApiForm } from '../forms/use-api-form';

export const ADMINS_ONLY_MESSAGE =
  'The office console is for agency admins. Caregivers and coordinators sign in on the Home Care Clock phone app.';

export function SignInForm({ initialEmail = '' }: { initialEmail?: string }): ReactNode {
  const form = useApiForm({
    initialValues: { email: initialEmail, password: '' },
    validate: (values) => validateFields(loginSchema, values),
    submit: signIn,
    messageByErrorCode: {
      forbidden: ADMINS_ONLY_MESSAGE,
      invalid_credentials:
        'Incorrect credentials. If you forgot your password, another admin can set a new one.',
    },
  });
  return (
    <ApiForm form={form} className="card stack">
      <TextField name="email" label="Email" inputMode="email" autoComplete="username" />
      <PasswordField name="password" label="Password" autoComplete="current-password" />
      <FormError />
      <SubmitButton>Sign in</SubmitButton>
    </ApiForm>
  );
}
