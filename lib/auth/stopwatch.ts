import type { Clock } from '@/lib/services';

/**
 * Returns a function that reads the elapsed milliseconds. It takes the larger of two readings,
 * because the wall clock can be set back and monotonic time can stop while the phone sleeps.
 */
export function startStopwatch(clock: Clock): () => number {
  const wallTime = clock.getCurrentTime();
  const monotonicTime = clock.getMonotonicTime();
  return () =>
    Math.max(clock.getCurrentTime() - wallTime, clock.getMonotonicTime() - monotonicTime);
}
