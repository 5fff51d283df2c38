const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const MAX_DISTANCE_IN_FEET = 1000;

/** `1,310 ft`, to the nearest 10 feet and never below 10. */
export function formatFeet(meters: number): string {
  const feet = Math.max(10, Math.round(meters / METERS_PER_FOOT / 10) * 10);
  return `${feet.toLocaleString('en-US')} ft`;
}

/** `160 ft` below 1,000 feet, otherwise `0.2 mi`. */
export function formatDistance(meters: number): string {
  if (meters / METERS_PER_FOOT < MAX_DISTANCE_IN_FEET) return formatFeet(meters);
  return `${(meters / METERS_PER_MILE).toLocaleString('en-US', { maximumFractionDigits: 1 })} mi`;
}

/** `1 visit` or `3 visits` */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
