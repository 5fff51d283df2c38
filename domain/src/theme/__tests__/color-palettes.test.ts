import { describe, expect, it } from 'vitest';

import { COLOR_PALETTES } from '../color-palettes';

const STATUS_COLORS = ['info', 'warning', 'danger', 'success'] as const;
const COLOR_PAIRS = [
  ['onPrimary', 'primary'] as const,
  ...STATUS_COLORS.map((color) => [color, `${color}Container`] as const),
  ...(['text', 'textMuted', ...STATUS_COLORS] as const).flatMap((color) =>
    (['background', 'surface', 'surfaceInset'] as const).map(
      (surface) => [color, surface] as const,
    ),
  ),
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

describe.each(Object.entries(COLOR_PALETTES))('the %s palette', (_colorScheme, palette) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (...colorNames) => {
    const luminances = colorNames.map((name) => calculateLuminance(palette[name]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
