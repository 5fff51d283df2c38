import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';

export function LoadingIndicator(): ReactElement {
  return (
    <ActivityIndicator
      color={usePalette().textMuted}
      aria-label="Loading"
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { padding: SPACING.xxl } });
