import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/button';
import { FormActions } from '@/components/molecules/form-actions';
import { Notice } from '@/components/molecules/notice';
import { PasswordField } from '@/components/molecules/password-field';
import type { SignOutControl, UnlockControl } from '@/lib/auth/unlock-control';
import { PASSWORD_REASON_MESSAGES } from '@/lib/wording/session-wording';

import { EntryScreen } from './entry-screen';
import { SignOutSheet } from './sign-out-sheet';

export interface UnlockScreenProps {
  unlock: UnlockControl;
  signOut: SignOutControl;
}

export function UnlockScreen({ unlock, signOut }: UnlockScreenProps): ReactElement {
  const { session, firstName, biometricName, passwordForm } = unlock;
  return (
    <EntryScreen message={firstName ? `Welcome back, ${firstName}` : 'Welcome back'}>
      {session.status === 'password_required' ? (
        <>
          {session.reason && (
            <Notice
              tone="info"
              icon="lock"
              message={PASSWORD_REASON_MESSAGES[session.reason]}
              detail="It works without a signal."
            />
          )}
          <PasswordField
            label="Password"
            {...passwordForm.getField('password')}
            returnKeyType="go"
            onSubmitEditing={passwordForm.submitForm}
          />
          <FormActions form={passwordForm} submitLabel="Unlock" />
          {!session.reason && (
            <Button
              label={`Use ${biometricName}`}
              variant="plain"
              onPress={unlock.promptBiometrics}
            />
          )}
          <Button label="Sign out" variant="plain" onPress={signOut.requestSignOut} />
          <SignOutSheet control={signOut} />
        </>
      ) : (
        <>
          <Button
            label={`Unlock with ${biometricName}`}
            icon="unlock"
            onPress={unlock.promptBiometrics}
          />
          <Button label="Use password" variant="plain" onPress={unlock.choosePassword} />
        </>
      )}
    </EntryScreen>
  );
}
