import type { Clock } from '@/lib/services';

/** Reads `Date.now` and `performance.now` on every call, so it follows fake timers. */
export interface FakeClock extends Clock {
  /** The error of the phone's wall clock; negative is slow. Monotonic time is unaffected. */
  offsetMs: number;
  /** Lets `durationMs` elapse for wall, monotonic and actual time, without running any timer. */
  advanceTime(durationMs: number): void;
  /** The time without `offsetMs`, as a GPS receiver or a server reads it. */
  getActualTime(): number;
}

export function createFakeClock(): FakeClock {
  let advancedMs = 0;
  const clock: FakeClock = {
    offsetMs: 0,
    advanceTime(durationMs) {
      advancedMs += durationMs;
    },
    getActualTime: () => Date.now() + advancedMs,
    getCurrentTime: () => clock.getActualTime() + clock.offsetMs,
    getMonotonicTime: () => performance.now() + advancedMs,
  };
  return clock;
}
