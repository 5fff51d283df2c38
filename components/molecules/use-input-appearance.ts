import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';
import { useRaisedColor } from '@/contexts/surface-context';
import type { DateTimeInputProps } from '@/lib/services';

/** The style that text, date and time inputs share. */
export function useInputAppearance(): DateTimeInputProps['appearance'] {
  return {
    color: usePalette().text,
    backgroundColor: useRaisedColor(),
    borderRadius: RADII.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.headline.fontSize,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  };
}
