import * as Location from 'expo-location';

import type { LocationFix, LocationService } from '@/lib/services';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default distance filter suppresses better fixes while the phone is stationary.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

function toLocationFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  return {
    lat: latitude,
    lng: longitude,
    // iOS reports an invalid accuracy as a negative number, and Android an unknown one as 0.
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    timestamp,
    mocked: mocked === true,
  };
}

export function createLocationService(): LocationService {
  return {
    hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

    async requestPermission() {
      // On Android a request pauses the activity even when the permission is already granted.
      const permission = await Location.getForegroundPermissionsAsync();
      const { status, android, ios } = permission.granted
        ? permission
        : await Location.requestForegroundPermissionsAsync();
      if (status !== Location.PermissionStatus.GRANTED) return 'denied';
      const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
      return isApproximate ? 'approximate' : 'precise';
    },

    async watchPosition(onFix, onError) {
      const subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        (location) => onFix(toLocationFix(location)),
        onError,
      );
      return () => subscription.remove();
    },
  };
}
