import { COLOR_PALETTES, type ColorPalette } from '@home-care-clock/domain';

import { BRAND_MARK } from './brand-mark-paths';

function createFaviconUrl({ background, text, info }: ColorPalette): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 30">
    <rect width="30" height="30" rx="7" fill="${background}"/>
    <g transform="translate(3 3)" fill="none" stroke-width="${BRAND_MARK.strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round">
      <path d="${BRAND_MARK.housePath}" stroke="${text}"/>
      <path d="${BRAND_MARK.clockHandsPath}" stroke="${info}"/>
    </g>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Sets the favicon and one CSS variable per palette color, such as `--color-text-muted`. */
export function applyTheme(): void {
  const { light, dark } = COLOR_PALETTES;
  for (const token of Object.keys(light) as (keyof ColorPalette)[]) {
    document.documentElement.style.setProperty(
      `--color-${token.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      `light-dark(${light[token]}, ${dark[token]})`,
    );
  }
  document.getElementById('favicon')!.setAttribute('href', createFaviconUrl(dark));
}
