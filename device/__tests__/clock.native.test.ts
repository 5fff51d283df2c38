import { expect, it, jest } from '@jest/globals';

import { createClock } from '@/device/clock';

it('keeps monotonic time advancing when the wall clock is set back', () => {
  jest.useFakeTimers({ now: 1_000_000 });
  const clock = createClock();
  const monotonicStart = clock.getMonotonicTime();

  jest.setSystemTime(400_000);
  jest.advanceTimersByTime(250);
  expect(clock.getCurrentTime()).toBe(400_250);
  expect(clock.getMonotonicTime() - monotonicStart).toBe(250);
});
