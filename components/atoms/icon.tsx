import Feather from '@expo/vector-icons/Feather';
import type { ColorPalette } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { usePalette } from '@/contexts/color-scheme-context';

export type IconName = keyof typeof Feather.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ColorPalette;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const palette = usePalette();
  return <Feather name={name} size={size} color={palette[color]} aria-hidden />;
}
