import { createContext, use } from 'react';

import { usePalette } from './color-scheme-context';

/** The color behind the current subtree: `background` on a screen, `surface` in a sheet. */
export const SurfaceContext = createContext<'background' | 'surface'>('background');

/** The color that sets a card or a field off from what is behind it. */
export function useRaisedColor(): string {
  const palette = usePalette();
  return use(SurfaceContext) === 'background' ? palette.surface : palette.background;
}
