import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/atoms/app-logo';
import { usePalette } from '@/contexts/color-scheme-context';
import { PrivacyContext } from '@/contexts/privacy-context';

/** Hides client details from the app switcher's snapshot. */
export function PrivacyOverlay(): ReactElement | null {
  const palette = usePalette();
  if (!use(PrivacyContext).isCovered) return null;
  return (
    <View
      testID="privacy-overlay"
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: palette.background }]}
    >
      <AppLogo />
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { justifyContent: 'center' } });
