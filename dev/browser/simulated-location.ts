import type { Coordinates } from '@home-care-clock/domain';

import { createLocationService } from '@/device/location-service';
import type { LocationPermission, LocationService } from '@/lib/services';

import type { LocationMode } from './phone-settings';
import { getPhoneSettings } from './phone-settings-store';
import type { FakeLocation } from '../fakes/fake-location';
import { offsetCoordinates } from '../fakes/offset-coordinates';

interface LocationScenario {
  servicesEnabled?: boolean;
  permission?: LocationPermission;
  /** Omitted when no fix arrives. */
  distanceMeters?: number;
  accuracyMeters?: number;
}

const LOCATION_SCENARIOS: Record<Exclude<LocationMode, 'browser'>, LocationScenario> = {
  near: { distanceMeters: 50 },
  far: { distanceMeters: 400 },
  weak: { distanceMeters: 90, accuracyMeters: 400 },
  approximate: { permission: 'approximate', distanceMeters: 1200, accuracyMeters: 3000 },
  noFix: {},
  servicesOff: { servicesEnabled: false },
  denied: { permission: 'denied' },
};

/** Follows `locationMode`: expo-location itself, or `fake` placed relative to `getOrigin()`. */
export function createSimulatedLocation(
  fake: FakeLocation,
  getOrigin: () => Coordinates | null,
): LocationService {
  const browserLocation = createLocationService();

  function prepareService(): LocationService {
    const { locationMode } = getPhoneSettings();
    if (locationMode === 'browser') return browserLocation;
    const scenario = LOCATION_SCENARIOS[locationMode];
    const origin = getOrigin();
    fake.servicesEnabled = scenario.servicesEnabled ?? true;
    fake.permission = scenario.permission ?? 'precise';
    fake.script = [];
    if (origin && scenario.distanceMeters !== undefined) {
      fake.setPosition(offsetCoordinates(origin, scenario.distanceMeters), scenario.accuracyMeters);
    }
    return fake;
  }

  return {
    hasServicesEnabled: () => prepareService().hasServicesEnabled(),
    requestPermission: () => prepareService().requestPermission(),
    watchPosition: (onFix, onError) => prepareService().watchPosition(onFix, onError),
  };
}
