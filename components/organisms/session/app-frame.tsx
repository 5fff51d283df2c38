import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PrivacyOverlay } from '@/components/molecules/privacy-overlay';
import { usePalette } from '@/contexts/color-scheme-context';
import { PrivacyContext } from '@/contexts/privacy-context';

export interface AppFrameProps {
  /** While set, it is shown instead of `children`, which stay mounted and keep their state. */
  lockScreen: ReactElement | null;
  isCovered: boolean;
  children: ReactNode;
}

export function AppFrame({ lockScreen, isCovered, children }: AppFrameProps): ReactElement {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const isLocked = lockScreen !== null;
  return (
    <GestureHandlerRootView style={[styles.visible, { backgroundColor: palette.background }]}>
      <StatusBar style="auto" />
      <PrivacyContext value={{ isLocked: false, isCovered }}>
        {/* On iOS each scroll view adjusts its own insets for the keyboard. */}
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          style={[styles.visible, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
          <View aria-hidden={isLocked} style={isLocked ? styles.hidden : styles.visible}>
            <PrivacyContext value={{ isLocked, isCovered }}>{children}</PrivacyContext>
          </View>
          {lockScreen}
        </KeyboardAvoidingView>
        <PrivacyOverlay />
      </PrivacyContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
