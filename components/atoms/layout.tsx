import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

export interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap = 'sm', isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return (
    <View {...viewProps} style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} />
  );
}

export interface RowProps extends ColumnProps {
  /** Pushes the children to both ends, and wraps them when large text leaves no room. */
  isSpread?: boolean;
}

export function Row({ isSpread, style, ...columnProps }: RowProps): ReactElement {
  return <Column {...columnProps} style={[styles.row, isSpread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: SPACING.xs },
});
