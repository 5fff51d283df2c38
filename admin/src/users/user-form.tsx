import {
  createUserSchema,
  MIN_PASSWORD_LENGTH,
  updateUserSchema,
  type User,
  type UserRole,
  validateFields,
} from '@home-care-clock/domain';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { DESCRIPTION_BY_ROLE, LABEL_BY_ROLE } from './role-labels';
import { callApi } from '../api/api-client';
import { Notice } from '../components/notice';
import { Section } from '../components/section';
import type { RecordFormDefinition } from '../directory/directory-definition';
import { PasswordField, SelectField, SelectOptions, TextField } from '../forms/fields';
import { useProfile } from '../session/profile-query';

interface UserValues {
  displayName: string;
  email: string;
  role: UserRole;
  employeeNumber: string;
  password: string;
}

function UserFields({ record }: { record: User | null }): ReactNode {
  const { values } = useFormikContext<UserValues>();
  const isOwnAccount = useProfile().user.id === record?.id;
  const passwordEffect = record
    ? `Setting one signs ${isOwnAccount ? 'you' : 'them'} out everywhere.`
    : 'They can change it in the app’s Settings.';

  return (
    <>
      <Section title="Person">
        <TextField name="displayName" label="Full name" />
        <TextField
          name="employeeNumber"
          label="Employee number"
          isOptional
          hint="Appears in exports, to match your payroll system."
        />
        <SelectField name="role" label="Role" hint={DESCRIPTION_BY_ROLE[values.role]}>
          <SelectOptions labelByValue={LABEL_BY_ROLE} />
        </SelectField>
        {isOwnAccount && values.role !== 'admin' && (
          <Notice tone="warning">This is your account. Saving ends your access here.</Notice>
        )}
      </Section>
      <Section title="Sign-in">
        <TextField name="email" label="Email" inputMode="email" />
        <PasswordField
          name="password"
          label={record ? 'New password' : 'Password'}
          isOptional={record !== null}
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. ${passwordEffect}`}
        />
      </Section>
    </>
  );
}

export const USER_FORM: RecordFormDefinition<User, UserValues> = {
  Fields: UserFields,
  fieldByErrorCode: { duplicate_email: 'email', last_admin_required: 'role' },
  getInitialValues: (user) => ({
    displayName: user?.displayName ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'caregiver',
    employeeNumber: user?.employeeNumber ?? '',
    password: '',
  }),
  validateNewRecord: (id, values) => validateFields(createUserSchema, { id, ...values }),
  validateChanges: (changes) => validateFields(updateUserSchema, changes),
  createRecord: (id, values) => callApi('createUser', { body: { id, ...values } }),
  updateRecord: (id, changes) => callApi('updateUser', { params: { id }, body: changes }),
};
