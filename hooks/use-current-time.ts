import { SECOND_MS } from '@home-care-clock/domain';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/services-context';
import type { Unsubscribe } from '@/lib/services';

function subscribeToTicks(onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** The device time, rounded down to `resolutionMs`. The component re-renders when that changes. */
export function useCurrentTime(resolutionMs: number = 15 * SECOND_MS): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getCurrentTime() / resolutionMs) * resolutionMs,
  );
}
