import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Card } from '@/components/atoms/card';
import { ErrorNotice } from '@/components/molecules/error-notice';
import { ListRow, SwitchRow } from '@/components/molecules/list-row';
import { Section } from '@/components/molecules/section';
import { Screen } from '@/components/organisms/screen';
import { SignOutSheet } from '@/components/organisms/session/sign-out-sheet';
import { useProfile } from '@/contexts/profile-context';
import { useBiometricSetting, useNotificationSetting } from '@/hooks/session/use-preferences';
import { useSignOut } from '@/hooks/session/use-sign-out';
import { useSystemLinks } from '@/hooks/use-system-links';
import { findPhoneNumber } from '@/lib/visits/find-phone-number';

export default function SettingsRoute(): ReactElement {
  const { user, agency } = useProfile();
  const biometrics = useBiometricSetting();
  const notifications = useNotificationSetting();
  const signOut = useSignOut();
  const { dialNumber, linkError } = useSystemLinks();
  const agencyNumber = findPhoneNumber(agency.phone);

  return (
    <Screen title="Settings" overline={agency.name}>
      <Card>
        <AppText variant="headline">{user.displayName}</AppText>
        <AppText color="textMuted">{user.email}</AppText>
      </Card>
      <Section title="Sign-in">
        <Card isList>
          {biometrics.isEnrolled || biometrics.isEnabled ? (
            <SwitchRow
              icon="unlock"
              label={`Unlock with ${biometrics.biometricName}`}
              description="Locks the app after 5 minutes away"
              value={biometrics.isEnabled}
              onChange={biometrics.setEnabled}
            />
          ) : (
            <ListRow
              icon="unlock"
              label="Biometric unlock"
              description="Add a face or fingerprint in the phone’s settings to use this."
            />
          )}
          <ListRow
            icon="key"
            label="Change password"
            onPress={() => router.navigate('/change-password')}
          />
        </Card>
        <ErrorNotice message={biometrics.error} />
      </Section>
      <Section title="This phone">
        <Card isList>
          <SwitchRow
            icon="bell"
            label="Notifications"
            description="Shown while the app is running"
            value={notifications.isEnabled}
            onChange={notifications.setEnabled}
          />
          <ListRow icon="refresh-cw" label="Sync" onPress={() => router.navigate('/sync')} />
          <ListRow
            icon="map-pin"
            label="Location"
            description="Read only when you clock in or out"
          />
        </Card>
        <ErrorNotice message={notifications.error} />
      </Section>
      <Section title="Account">
        {agencyNumber !== null && (
          <Card isList>
            <ListRow
              icon="phone"
              label="Call your agency"
              description={agency.phone}
              onPress={() => dialNumber(agencyNumber)}
            />
          </Card>
        )}
        <ErrorNotice message={linkError} />
        <Button label="Sign out" icon="log-out" variant="danger" onPress={signOut.requestSignOut} />
      </Section>
      <SignOutSheet control={signOut} />
    </Screen>
  );
}
