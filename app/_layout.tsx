import { useFonts } from 'expo-font';
import { type ErrorBoundaryProps, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/atoms/button';
import { AppFrame } from '@/components/organisms/session/app-frame';
import { EntryScreen } from '@/components/organisms/session/entry-screen';
import { SignOutSheet } from '@/components/organisms/session/sign-out-sheet';
import { UnlockScreen } from '@/components/organisms/session/unlock-screen';
import { FONT_ASSETS } from '@/constants/fonts';
import { ColorSchemeProvider } from '@/contexts/color-scheme-context';
import { useSession } from '@/hooks/session/use-session';
import { useSignOut } from '@/hooks/session/use-sign-out';
import { useUnlock } from '@/hooks/session/use-unlock';
import { isLocked, isSignedIn } from '@/lib/auth/session-machine';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ColorSchemeProvider>
      <AppFrame lockScreen={null} isCovered={false}>
        <EntryScreen message="Something went wrong. Everything you saved is still on this phone.">
          <Button label="Try again" onPress={() => void retry()} />
        </EntryScreen>
      </AppFrame>
    </ColorSchemeProvider>
  );
}

function LockScreen(): ReactElement {
  return <UnlockScreen unlock={useUnlock()} signOut={useSignOut()} />;
}

function StorageErrorScreen(): ReactElement {
  const { retryRestore } = useSession();
  const signOut = useSignOut();
  return (
    <EntryScreen message="This phone’s storage couldn’t be read. Nothing has been deleted.">
      <Button label="Try again" onPress={retryRestore} />
      <Button label="Sign out" variant="plain" onPress={signOut.requestSignOut} />
      <SignOutSheet control={signOut} />
    </EntryScreen>
  );
}

export default function RootLayout(): ReactElement | null {
  const { session, isInForeground } = useSession();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = (areFontsLoaded || fontError !== null) && session.status !== 'starting';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <ColorSchemeProvider>
      <AppFrame
        lockScreen={isLocked(session) ? <LockScreen /> : null}
        isCovered={!isInForeground && session.status !== 'biometrics_required'}
      >
        {session.status === 'storage_error' ? (
          <StorageErrorScreen />
        ) : (
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
            <Stack.Protected guard={isSignedIn(session)}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn(session)}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        )}
      </AppFrame>
    </ColorSchemeProvider>
  );
}
