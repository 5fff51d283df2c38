import type { ColorPalette } from '@home-care-clock/domain';

import type { Tone } from '@/lib/wording/status-label';

export const TONE_COLORS: Record<Tone, Record<'content' | 'container', keyof ColorPalette>> = {
  neutral: { content: 'textMuted', container: 'surfaceInset' },
  info: { content: 'info', container: 'infoContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  danger: { content: 'danger', container: 'dangerContainer' },
  success: { content: 'success', container: 'successContainer' },
};
