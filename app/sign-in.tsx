import { formatCount } from '@home-care-clock/domain';
import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { FormActions } from '@/components/molecules/form-actions';
import { Notice } from '@/components/molecules/notice';
import { PasswordField } from '@/components/molecules/password-field';
import { TextField } from '@/components/molecules/text-field';
import { EntryScreen } from '@/components/organisms/session/entry-screen';
import { useSignIn } from '@/hooks/session/use-sign-in';

export default function SignInRoute(): ReactElement {
  const { form, signOutMessage, unsentCount } = useSignIn();
  const passwordRef = useRef<TextInput>(null);
  return (
    <EntryScreen message="Sign in with the account your agency gave you.">
      {signOutMessage !== null && <Notice tone="warning" message={signOutMessage} isAnnounced />}
      {unsentCount > 0 && (
        <Notice
          tone="info"
          icon="upload-cloud"
          message={`${formatCount(unsentCount, 'unsent record')} on this phone`}
          detail="Unsent work is sent when the person who recorded it signs in."
        />
      )}
      <TextField
        label="Email"
        {...form.getField('email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        {...form.getField('password')}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <FormActions form={form} submitLabel="Sign in" />
      <AppText variant="caption" color="textMuted" isCentered>
        Can’t sign in? Contact your agency.
      </AppText>
    </EntryScreen>
  );
}
