import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';
import type { StatusLabel } from '@/lib/wording/status-label';

import { AppText } from './app-text';
import { TONE_COLORS } from './tone-colors';

export function StatusChip({ label, tone }: StatusLabel): ReactElement {
  const palette = usePalette();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: palette[container] }]}>
      <AppText variant="overline" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sm,
  },
});
