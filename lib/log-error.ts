import { ApiError, NetworkError } from '@home-care-clock/domain';

/** Logs a failure of background work. Request failures are routine and appear in the sync status. */
export function logError(error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ApiError)) console.warn(error);
}
