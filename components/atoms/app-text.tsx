import type { ColorPalette } from '@home-care-clock/domain';
import { type ReactElement, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TEXT_STYLES, type TextVariant } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';
import { MaxFontScaleContext } from '@/contexts/font-scale-context';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ColorPalette;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
