import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon, type IconName } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useRaisedColor } from '@/contexts/surface-context';

export interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      style={[styles.tile, { backgroundColor: useRaisedColor() }]}
    >
      <Icon name={icon} />
      <AppText variant="bodyStrong" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
  },
});
