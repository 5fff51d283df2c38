import { type Coordinates, hasClientDetails, type NotificationKind } from '@home-care-clock/domain';
import type { Store } from '@reduxjs/toolkit';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/store/root-reducer';
import { selectClockRequest } from '@/store/selectors/clock-action';
import { selectVisit, selectVisits } from '@/store/selectors/visits';

let observedStore: Store<RootState> | undefined;

/** Lets the stand-ins, which are created before the store, read the app's state. */
export function StoreObserver({ children }: PropsWithChildren): ReactNode {
  const store = useStore<RootState>();
  useEffect(() => {
    observedStore = store;
  }, [store]);
  return children;
}

/** The home of the visit that the clock action in progress is for. */
export function findClockedClient(): Coordinates | null {
  const state = observedStore?.getState();
  const client = state && selectVisit(state, selectClockRequest(state)?.shiftId)?.shift.client;
  return client && hasClientDetails(client) ? client : null;
}

/** The id of a cached record that a push message of `kind` can refer to. */
export function findPushReferenceId(kind: NotificationKind): string | undefined {
  const state = observedStore?.getState();
  if (!state) return undefined;
  return kind === 'correction_decided'
    ? Object.keys(state.userData.cache.corrections).at(-1)
    : selectVisits(state).at(-1)?.shift.id;
}
