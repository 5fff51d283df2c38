import { MIN_PASSWORD_LENGTH } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/button';
import { FormActions } from '@/components/molecules/form-actions';
import { Notice } from '@/components/molecules/notice';
import { PasswordField } from '@/components/molecules/password-field';
import { Screen } from '@/components/organisms/screen';
import { goBack } from '@/hooks/navigation';
import { useChangePassword } from '@/hooks/session/use-change-password';

export default function ChangePasswordRoute(): ReactElement {
  const { form, isChanged } = useChangePassword();
  return (
    <Screen title="Change password" onBack={goBack}>
      {isChanged ? (
        <>
          <Notice
            tone="success"
            message="Your password was changed"
            detail="Your other devices were signed out."
            isAnnounced
          />
          <Button label="Done" onPress={goBack} />
        </>
      ) : (
        <>
          <PasswordField label="Current password" {...form.getField('currentPassword')} />
          <PasswordField
            label="New password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            autoComplete="new-password"
            {...form.getField('newPassword')}
            onSubmitEditing={form.submitForm}
          />
          <FormActions form={form} submitLabel="Save new password" />
        </>
      )}
    </Screen>
  );
}
