import { SECOND_MS } from '@home-care-clock/domain';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
export const MAX_BACKOFF_MS = 60 * SECOND_MS;

/** Capped exponential delay after `failureCount` consecutive failures, with up to 50% jitter. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return Math.round(delayMs * (1 - Math.random() / 2));
}
