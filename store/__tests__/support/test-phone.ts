import type { ClockKind, Coordinates } from '@home-care-clock/domain';
import type { UnknownAction } from '@reduxjs/toolkit';

import { createFakeServices, type FakeServicesOptions } from '@/dev/fakes/fake-services';
import type { Services } from '@/lib/services';
import { createStore } from '@/store/create-store';
import type { AppDispatch } from '@/store/dependencies';
import { selectPendingRecords, selectRejectedRecords } from '@/store/selectors/outbox';
import { selectVisit } from '@/store/selectors/visits';
import { dismissClockConfirmation } from '@/store/slices/clock-slice';
import { confirmDeparture, saveClockAction, startClockAction } from '@/store/thunks/clock-action';
import { signIn } from '@/store/thunks/sign-in';
import { startApp } from '@/store/thunks/start-app';
import { syncNow } from '@/store/thunks/sync';

export interface ClockOptions {
  /** By default the client's home. */
  coordinates?: Coordinates;
  /** The answer to "When did you leave?". By default the present time. */
  departureTime?: string;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** One app process. After `terminate`, its storage and network calls never start or settle. */
function createProcess(services: Services) {
  let isRunning = true;
  const suspendIfTerminated = () => (isRunning ? undefined : new Promise<never>(() => undefined));

  function guardFunction<Operation>(operation: Operation) {
    if (typeof operation !== 'function') return operation;
    return ((...parameters: unknown[]) =>
      suspendIfTerminated() ?? operation(...parameters).finally(suspendIfTerminated)) as Operation;
  }

  /** Looks each method up at the time of the call, so that a test can replace it at any time. */
  function guardStorage<Storage extends object>(storage: Storage) {
    return new Proxy(storage, { get: (target, name) => guardFunction(Reflect.get(target, name)) });
  }

  const store = createStore({
    ...services,
    httpAdapter: guardFunction<Services['httpAdapter']>((config) => services.httpAdapter(config)),
    secureStorage: guardStorage(services.secureStorage),
    keyValueStorage: guardStorage(services.keyValueStorage),
    fileStorage: guardStorage(services.fileStorage),
  });
  return { store, terminate: () => void (isRunning = false) };
}

/**
 * The real store on fake services. Pass `{ ...backend, clock }`, where the backend was started
 * with `clock.getActualTime`, then call `launchApp`. A restart replaces `services` and `store`.
 */
export function createTestPhone(options: FakeServicesOptions) {
  let services = createFakeServices(options);
  let appProcess = createProcess(services);
  const dispatch = ((action: UnknownAction) => appProcess.store.dispatch(action)) as AppDispatch;
  const getState = () => appProcess.store.getState();

  /** Returns the event that the app confirmed, or null when it confirmed none. */
  async function runClockAction(kind: ClockKind, shiftId: string, clockOptions: ClockOptions = {}) {
    const client = selectVisit(getState(), shiftId)?.shift.client;
    const { lat, lng } =
      clockOptions.coordinates ?? (client && 'lat' in client ? client : { lat: 0, lng: 0 });
    // The second fix is fresh even on a phone whose clock is wrong, and neither needs a timer.
    const now = services.clock.getActualTime();
    services.location.script = [now - 1, now].map((timestamp) => ({
      delayMs: 0,
      lat,
      lng,
      timestamp,
    }));

    dispatch(dismissClockConfirmation());
    await dispatch(startClockAction(shiftId, kind));
    await dispatch(confirmDeparture(clockOptions.departureTime ?? null));
    if (getState().clock.action.phase === 'confirming') await dispatch(saveClockAction());
    return getState().clock.confirmedEvent;
  }

  /** Storage, the clock, the network status and biometric enrollment carry over. */
  function terminateApp() {
    appProcess.terminate();
    const { network, biometrics } = services;
    services = createFakeServices(services);
    services.network.isConnected = network.isConnected;
    services.biometrics.enrolledType = biometrics.enrolledType;
    appProcess = createProcess(services);
  }

  const launchApp = () => dispatch(startApp());

  return {
    get services() {
      return services;
    },
    get store() {
      return appProcess.store;
    },
    dispatch,
    getState,
    launchApp,
    terminateApp,
    restartApp() {
      terminateApp();
      return launchApp();
    },
    /** Resolves after the first sync attempt. */
    async signIn({ email, password }: { email: string; password: string }) {
      await dispatch(signIn(email, password));
      await dispatch(syncNow());
    },
    syncNow: () => dispatch(syncNow()),
    clockIn: runClockAction.bind(null, 'in'),
    clockOut: runClockAction.bind(null, 'out'),
    getVisit: (shiftId: string) => selectVisit(getState(), shiftId),
    getPendingRecords: () => selectPendingRecords(getState()),
    getRejectedRecords: () => selectRejectedRecords(getState()),
  };
}
