import { useStoreSelector } from '@/hooks/use-store';
import type { ClockActionState } from '@/lib/clock/clock-action';

/** Saving after a fix takes milliseconds, and rendering that phase would delay the confirmation. */
function isRenderedAlike(previous: ClockActionState, next: ClockActionState): boolean {
  return previous === next || (previous.phase === 'locating' && next.phase === 'saving');
}

export function useClockActionState(): ClockActionState {
  return useStoreSelector((state) => state.clock.action, isRenderedAlike);
}
