const EARTH_MEAN_RADIUS_METERS = 6_371_008.8;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geofence extends Coordinates {
  radiusMeters: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance, rounded to 0.1 m so that every JavaScript engine gives the same value. */
export function calculateDistanceMeters(first: Coordinates, second: Coordinates): number {
  const haversine =
    Math.sin(toRadians(second.lat - first.lat) / 2) ** 2 +
    Math.cos(toRadians(first.lat)) *
      Math.cos(toRadians(second.lat)) *
      Math.sin(toRadians(second.lng - first.lng) / 2) ** 2;
  const meters = 2 * EARTH_MEAN_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
  return Math.round(meters * 10) / 10;
}
