import { calculateDistanceMeters, type Coordinates } from '@home-care-clock/domain';
import type { LocationObject, LocationOptions } from 'expo-location';
import { Platform } from 'react-native';

import { MockPermission } from './mock-permission';
import { addSubscription, createMockState } from './mock-state';

export { PermissionStatus } from './mock-permission';

interface Watch {
  distanceFilterMeters: number;
  lastCoordinates?: Coordinates;
  onLocation(location: LocationObject): void;
  onError?(reason: string): void;
}

const isAndroid = Platform.OS === 'android';

export const locationMock = createMockState(() => ({
  areServicesEnabled: true,
  isApproximate: false,
  permission: new MockPermission(),
  permissionRequestCount: 0,
  settingsDialogCount: 0,
  startedWatchCount: 0,
  watches: new Set<Watch>(),
}));

export function emitLocation({
  accuracy,
  timestamp = Date.now(),
  mocked = false,
  ...coordinates
}: Coordinates & { accuracy: number | null; timestamp?: number; mocked?: boolean }) {
  const coords = { latitude: coordinates.lat, longitude: coordinates.lng, accuracy };
  for (const watch of locationMock.watches) {
    const movedMeters = watch.lastCoordinates
      ? calculateDistanceMeters(watch.lastCoordinates, coordinates)
      : Infinity;
    if (movedMeters < watch.distanceFilterMeters) continue;
    watch.lastCoordinates = coordinates;
    watch.onLocation({ coords, timestamp, ...(isAndroid && { mocked }) } as LocationObject);
  }
}

/** Only iOS calls the error handler. */
export function emitLocationError(reason: string) {
  if (!isAndroid) locationMock.watches.forEach((watch) => watch.onError?.(reason));
}

export const Accuracy = { Balanced: 3, High: 4, Highest: 5 };

export async function hasServicesEnabledAsync() {
  return locationMock.areServicesEnabled;
}

export async function getForegroundPermissionsAsync() {
  const { permission, isApproximate } = locationMock;
  const details = isAndroid
    ? { android: { accuracy: isApproximate ? 'coarse' : 'fine' } }
    : { ios: { scope: 'whenInUse', accuracy: isApproximate ? 'reduced' : 'full' } };
  return { ...permission.getResponse(), ...details };
}

export async function requestForegroundPermissionsAsync() {
  locationMock.permissionRequestCount += 1;
  locationMock.permission.requestPermission();
  return getForegroundPermissionsAsync();
}

export async function watchPositionAsync(
  { distanceInterval = isAndroid ? 25 : 0, mayShowUserSettingsDialog = true }: LocationOptions,
  onLocation: Watch['onLocation'],
  onError: Watch['onError'],
) {
  if (isAndroid && mayShowUserSettingsDialog && !locationMock.areServicesEnabled) {
    locationMock.settingsDialogCount += 1;
  }
  locationMock.startedWatchCount += 1;
  const watch = { distanceFilterMeters: distanceInterval, onLocation, onError };
  return addSubscription(locationMock.watches, watch);
}
