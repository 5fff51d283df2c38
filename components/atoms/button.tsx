import type { ColorPalette } from '@home-care-clock/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CLOCK_BUTTON_HEIGHT, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonColors {
  background?: keyof ColorPalette;
  content: keyof ColorPalette;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'surfaceInset', content: 'text' },
  plain: { content: 'textMuted' },
  danger: { background: 'dangerContainer', content: 'danger' },
};
const DISABLED_COLORS: ButtonColors = { background: 'surfaceInset', content: 'textMuted' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The clock button. */
  isLarge?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { background, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        background && { backgroundColor: palette[background] },
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[content]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={content} size={isLarge ? 24 : 20} />}
      <AppText variant={isLarge && !isBusy ? 'title' : 'headline'} color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
  },
  large: { minHeight: CLOCK_BUTTON_HEIGHT },
});
