import { Image } from 'expo-image';
import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';

import { ColorSchemeContext } from '@/contexts/color-scheme-context';

const LOGO_SOURCES = {
  light: require('@/assets/images/brand-mark-light.png'),
  dark: require('@/assets/images/brand-mark-dark.png'),
};

export function AppLogo(): ReactElement {
  return (
    <Image
      source={LOGO_SOURCES[use(ColorSchemeContext)]}
      style={styles.logo}
      accessibilityLabel="Home Care Clock logo"
    />
  );
}

const styles = StyleSheet.create({ logo: { width: 76, height: 76, alignSelf: 'center' } });
