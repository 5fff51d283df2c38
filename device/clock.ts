import type { Clock } from '@/lib/services';

export function createClock(): Clock {
  return {
    getCurrentTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
  };
}
