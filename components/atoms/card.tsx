import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useRaisedColor } from '@/contexts/surface-context';

import { Touchable } from './touchable';

export interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** The children are rows that bring their own height. */
  isList?: boolean;
}

export function Card({ children, onPress, isList }: CardProps): ReactElement {
  const style = [styles.card, isList && styles.list, { backgroundColor: useRaisedColor() }];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
  },
  list: { gap: 0, paddingVertical: SPACING.xs },
});
