// Renders every file in assets/images from brand-mark.svg: `npx tsx assets/brand/render-images.mts`.
import path from 'node:path';

import { COLOR_PALETTES } from '@home-care-clock/domain';
import sharp from 'sharp';

interface ImageDefinition {
  sizePixels: number;
  /** The side of the mark as a fraction of `sizePixels`. */
  markScale: number;
  houseColor: string;
  handsColor: string;
  /** Omitted for a transparent image. */
  backgroundColor?: string;
}

const { light, dark } = COLOR_PALETTES;
const ON_LIGHT = { houseColor: light.text, handsColor: light.info };
const ON_DARK = { houseColor: dark.text, handsColor: dark.info };
// Android uses only the alpha channel of monochrome and notification icons.
const ALPHA_MASK = { houseColor: 'white', handsColor: 'white' };

const IMAGES: Record<string, ImageDefinition> = {
  icon: { sizePixels: 1024, markScale: 0.58, ...ON_DARK, backgroundColor: light.primary },
  favicon: { sizePixels: 96, markScale: 0.7, ...ON_DARK, backgroundColor: light.primary },
  // A launcher may mask everything outside the central circle, which spans 61% of the side.
  'android-icon-foreground': { sizePixels: 1024, markScale: 0.38, ...ON_DARK },
  'android-icon-monochrome': { sizePixels: 1024, markScale: 0.38, ...ALPHA_MASK },
  'notification-icon': { sizePixels: 96, markScale: 0.84, ...ALPHA_MASK },
  // Android masks the splash image with a circle.
  'splash-light': { sizePixels: 1024, markScale: 0.6, ...ON_LIGHT },
  'splash-dark': { sizePixels: 1024, markScale: 0.6, ...ON_DARK },
  'brand-mark-light': { sizePixels: 384, markScale: 1, ...ON_LIGHT },
  'brand-mark-dark': { sizePixels: 384, markScale: 1, ...ON_DARK },
};

async function renderImage(name: string, definition: ImageDefinition): Promise<void> {
  const { sizePixels, markScale, houseColor, handsColor, backgroundColor } = definition;
  const margin = Math.round((sizePixels * (1 - markScale)) / 2);
  const stylesheet = `#house { stroke: ${houseColor} } #hands { stroke: ${handsColor} }`;
  const background = backgroundColor ?? 'transparent';
  await sharp(path.join(import.meta.dirname, 'brand-mark.svg'), { svg: { stylesheet } })
    .resize(sizePixels - 2 * margin)
    .flatten(backgroundColor !== undefined && { background })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background })
    .png({ compressionLevel: 9 })
    .toFile(path.join(import.meta.dirname, '../images', `${name}.png`));
}

await Promise.all(Object.entries(IMAGES).map(([name, image]) => renderImage(name, image)));
