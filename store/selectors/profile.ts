import { DEFAULT_GEOFENCE_METERS, type Profile } from '@home-care-clock/domain';

import { getMetadata } from '@/lib/cache/cache';
import type { CacheMetadata } from '@/lib/cache/cache-schemas';
import type { RootState } from '@/store/root-reducer';

export function selectCacheMetadata(state: RootState): CacheMetadata {
  return getMetadata(state.userData.cache);
}

export function selectProfile(state: RootState): Profile | null {
  return selectCacheMetadata(state).profile;
}

export function selectGeofenceMeters(state: RootState): number {
  return selectProfile(state)?.agency.geofenceMeters ?? DEFAULT_GEOFENCE_METERS;
}
