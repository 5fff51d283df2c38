import { SECOND_MS } from '@home-care-clock/domain';

import type { Clock, LocationFix, LocationService } from '@/lib/services';

export const LOCATION_TIMEOUT_MS = 20 * SECOND_MS;
export const SUFFICIENT_ACCURACY_METERS = 50;
const MAX_FIX_AGE_MS = 30 * SECOND_MS;

export interface LocationFixOptions {
  /** The watch stops at the first fresh fix that is at least this accurate. */
  sufficientAccuracyMeters: number;
  /** Stops the watch early. */
  signal: AbortSignal;
  /** Called with each fix that is the best so far but not yet sufficient. */
  onProgress(fix: LocationFix): void;
}

function getAccuracy(fix: LocationFix): number {
  return fix.accuracyM ?? Infinity;
}

/** The best fresh fix within 20 s, or null. Never rejects, and always removes its watch. */
export function acquireLocationFix(
  { location, clock }: { location: LocationService; clock: Clock },
  { sufficientAccuracyMeters, signal, onProgress }: LocationFixOptions,
): Promise<LocationFix | null> {
  if (signal.aborted) return Promise.resolve(null);

  return new Promise((resolve) => {
    let bestFix: LocationFix | null = null;
    let earliestTimestamp = Infinity;
    let isFinished = false;
    let removeWatch: (() => void) | undefined;
    const timer = setTimeout(finishWatch, LOCATION_TIMEOUT_MS);

    function finishWatch(): void {
      isFinished = true;
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWatch);
      resolve(bestFix);
      removeWatch?.();
      removeWatch = undefined;
    }

    function handleFix(fix: LocationFix): void {
      // The device clock may be wrong, so a timestamp that advances also proves a fix fresh.
      const isFresh =
        Math.abs(fix.timestamp - clock.getCurrentTime()) <= MAX_FIX_AGE_MS ||
        fix.timestamp > earliestTimestamp;
      earliestTimestamp = Math.min(earliestTimestamp, fix.timestamp);
      if (isFinished || !isFresh || (bestFix && getAccuracy(fix) > getAccuracy(bestFix))) return;

      bestFix = fix;
      if (getAccuracy(fix) <= sufficientAccuracyMeters) finishWatch();
      else onProgress(fix);
    }

    signal.addEventListener('abort', finishWatch);
    location.watchPosition(handleFix, finishWatch).then((unsubscribe) => {
      if (isFinished) unsubscribe();
      else removeWatch = unsubscribe;
    }, finishWatch);
  });
}
