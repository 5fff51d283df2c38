import { configureStore, type Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { createTransport } from '@/lib/api/transport';
import { createRetryingTask } from '@/lib/async/retrying-task';
import { createBackgroundTracker } from '@/lib/auth/background-tracker';
import { createSessionStore } from '@/lib/auth/session-store';
import type { Services } from '@/lib/services';

import type { AppDispatch, StoreDependencies } from './dependencies';
import { createLifecycleMiddleware } from './middleware/lifecycle-middleware';
import { rootReducer, type RootState } from './root-reducer';
import { updateDeviceState } from './slices/device-slice';
import { recoverDeactivatedRecords } from './thunks/signed-out-records';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Performs no I/O until `startApp` is dispatched. */
export function createStore(services: Services): AppStore {
  const dependencies: StoreDependencies = {
    services,
    transport: createTransport(services, (status) => store.dispatch(updateDeviceState(status))),
    sessionStore: createSessionStore(services),
    backgroundTracker: createBackgroundTracker(services),
    sessionMutex: new Mutex(),
    triggerRecovery: createRetryingTask({
      runTask: () => store.dispatch(recoverDeactivatedRecords()),
    }),
    user: null,
    clockActionController: null,
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createLifecycleMiddleware(dependencies)),
  });
  return store;
}
