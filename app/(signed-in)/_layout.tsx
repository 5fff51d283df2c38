import { hasRole } from '@home-care-clock/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/button';
import { ClockSheet } from '@/components/organisms/clock/clock-sheet';
import { BiometricOfferSheet } from '@/components/organisms/session/biometric-offer-sheet';
import { EntryScreen } from '@/components/organisms/session/entry-screen';
import { SyncBanner } from '@/components/organisms/sync-banner';
import { ProfileContext } from '@/contexts/profile-context';
import { useQueryClientSetup } from '@/hooks/remote/use-query-client-setup';
import { useBiometricSetting } from '@/hooks/session/use-preferences';
import { useSession } from '@/hooks/session/use-session';
import { useSyncNow, useSyncStatus } from '@/hooks/sync/use-sync-status';
import { useClockPrompt } from '@/hooks/visits/use-clock-prompt';

export const unstable_settings = { anchor: '(tabs)' };

function Banner(): ReactElement {
  return <SyncBanner status={useSyncStatus()} onPress={() => router.navigate('/sync')} />;
}

function Sheets(): ReactElement {
  const prompt = useClockPrompt();
  const { isOfferDue, biometricName, error, setEnabled } = useBiometricSetting();
  return isOfferDue ? (
    <BiometricOfferSheet biometricName={biometricName} error={error} onAnswer={setEnabled} />
  ) : (
    <ClockSheet prompt={prompt} />
  );
}

export default function SignedInLayout(): ReactElement {
  const { profile } = useSession();
  const queryClient = useQueryClientSetup();
  const syncNow = useSyncNow();
  if (!profile) {
    return (
      <EntryScreen message="Your schedule has to be downloaded again, which needs a connection. Unsent work is safe.">
        <Button label="Try again" onPress={() => void syncNow()} />
      </EntryScreen>
    );
  }
  return (
    <ProfileContext value={profile}>
      <QueryClientProvider client={queryClient}>
        <Banner />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Protected guard={hasRole(profile.user.role, 'coordinator')}>
            <Stack.Screen name="shift/new" />
            <Stack.Screen name="shift/[id]/index" />
            <Stack.Screen name="shift/[id]/edit" />
            <Stack.Screen name="shift/[id]/correction" />
          </Stack.Protected>
        </Stack>
        <Sheets />
      </QueryClientProvider>
    </ProfileContext>
  );
}
