import { calculateDistanceMeters, type Coordinates } from '@home-care-clock/domain';

const METERS_PER_DEGREE_LATITUDE = calculateDistanceMeters({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

/** The point `distanceMeters` due north of `origin`. */
export function offsetCoordinates(origin: Coordinates, distanceMeters: number): Coordinates {
  return { lat: origin.lat + distanceMeters / METERS_PER_DEGREE_LATITUDE, lng: origin.lng };
}
