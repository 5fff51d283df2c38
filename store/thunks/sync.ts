import type { RouteInput, RouteName, RouteResponse, TimeRange } from '@home-care-clock/domain';

import { type AppThunk, requireUser } from '@/store/dependencies';

/** Resolves when the attempt has finished, successfully or not. */
export function syncNow(): AppThunk {
  return async (_dispatch, getState, { user, triggerRecovery }) => {
    // Until the session is restored, secure storage may hold an earlier installation's entries.
    if (getState().session.status === 'starting') return;
    await Promise.all([user?.sync.triggerSync(), triggerRecovery()]);
  };
}

export function downloadRange(range: TimeRange): AppThunk {
  return (_dispatch, _getState, dependencies) =>
    requireUser(dependencies).sync.downloadRange(range);
}

export function downloadVisit(shiftId: string): AppThunk {
  return (_dispatch, _getState, dependencies) =>
    requireUser(dependencies).sync.downloadVisit(shiftId);
}

/** A request that bypasses the cache and the outbox, and so needs a connection. */
export function sendApiRequest<Name extends RouteName>(
  routeName: Name,
  input: RouteInput<Name>,
): AppThunk<Promise<RouteResponse<Name>>> {
  return (_dispatch, _getState, dependencies) =>
    requireUser(dependencies).sendRequest(routeName, input);
}
