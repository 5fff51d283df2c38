import { COLOR_PALETTES, type ColorPalette } from '@home-care-clock/domain';

import faviconUrl from '../../../assets/images/favicon.png';

/** Sets the favicon and one CSS variable per palette color, such as `--color-text-muted`. */
export function applyTheme(): void {
  const { light, dark } = COLOR_PALETTES;
  for (const token of Object.keys(light) as (keyof ColorPalette)[]) {
    document.documentElement.style.setProperty(
      `--color-${token.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      `light-dark(${light[token]}, ${dark[token]})`,
    );
  }
  document.getElementById('favicon')!.setAttribute('href', faviconUrl);
}
