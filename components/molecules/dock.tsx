import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/atoms/layout';
import { DOCK_SHADOW, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';

/** The raised panel that holds a screen's main action. */
export function Dock({ children }: PropsWithChildren): ReactElement {
  return (
    <Column gap="md" style={[styles.dock, { backgroundColor: usePalette().surface }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  dock: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.lg,
    boxShadow: DOCK_SHADOW,
  },
});
