import type { FakeClock } from '@/dev/fakes/fake-clock';
import { toInstant } from '@/dev/in-memory-server/__tests__/support/test-time';

/** The actual time. Only the simulation advances it, so a sequence repeats exactly. */
export class SimulatedTime {
  elapsedMs = 0;

  readonly getCurrentTime = (): number => Date.parse(toInstant(0)) + this.elapsedMs;

  /** A phone's clock, whose `offsetMs` is its own. */
  createPhoneClock(): FakeClock {
    const clock: FakeClock = {
      offsetMs: 0,
      advanceTime: (durationMs) => void (this.elapsedMs += durationMs),
      getActualTime: this.getCurrentTime,
      getCurrentTime: () => this.getCurrentTime() + clock.offsetMs,
      getMonotonicTime: () => this.elapsedMs,
    };
    return clock;
  }
}
