import type { Coordinates } from '@home-care-clock/domain';

import type { LocationFix, LocationPermission, LocationService } from '@/lib/services';

import type { FakeAppState } from './fake-app-state';
import type { FakeClock } from './fake-clock';

export const DEFAULT_ACCURACY_METERS = 12;
const FIX_INTERVAL_MS = 1000;

/** `delayMs` counts from the start of the watch. `timestamp` defaults to the actual time. */
export type ScriptedLocationEvent = { delayMs: number } & (
  (Coordinates & Partial<LocationFix>) | { error: string }
);

export interface FakeLocation extends LocationService {
  servicesEnabled: boolean;
  permission: LocationPermission;
  /** Whether `requestPermission` changes the app state, as the first request on a phone does. */
  showsPermissionDialog: boolean;
  /** Replayed for each watch. With an empty script no fix ever arrives. */
  script: ScriptedLocationEvent[];
  startedWatchCount: number;
  activeWatchCount: number;
  /** Scripts a stationary phone: one fix at once and another a second later. */
  setPosition(coordinates: Coordinates, accuracyM?: number | null): void;
}

export function createFakeLocation(clock: FakeClock, appState: FakeAppState): FakeLocation {
  const location: FakeLocation = {
    servicesEnabled: true,
    permission: 'precise',
    showsPermissionDialog: false,
    script: [],
    startedWatchCount: 0,
    activeWatchCount: 0,

    setPosition({ lat, lng }, accuracyM = DEFAULT_ACCURACY_METERS) {
      location.script = [0, FIX_INTERVAL_MS].map((delayMs) => ({ delayMs, lat, lng, accuracyM }));
    },

    hasServicesEnabled: async () => location.servicesEnabled,

    requestPermission: async () =>
      location.showsPermissionDialog
        ? appState.showSystemDialog(() => location.permission)
        : location.permission,

    async watchPosition(onFix, onError) {
      location.startedWatchCount += 1;
      location.activeWatchCount += 1;
      let isActive = true;

      function emitEvent({ delayMs: _delayMs, ...event }: ScriptedLocationEvent): void {
        if (!isActive) return;
        if ('error' in event) return onError(event.error);
        const timestamp = clock.getActualTime();
        onFix({ accuracyM: DEFAULT_ACCURACY_METERS, timestamp, mocked: false, ...event });
      }

      const timers: ReturnType<typeof setTimeout>[] = [];
      for (const event of location.script) {
        // An immediate event uses no timer, so it also arrives while fake timers are paused.
        if (event.delayMs === 0) void Promise.resolve(event).then(emitEvent);
        else timers.push(setTimeout(() => emitEvent(event), event.delayMs));
      }

      return () => {
        if (isActive) location.activeWatchCount -= 1;
        isActive = false;
        for (const timer of timers) clearTimeout(timer);
      };
    },
  };
  return location;
}
