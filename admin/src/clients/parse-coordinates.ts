import type { Coordinates } from '@home-care-clock/domain';

export type CoordinatesResult = { coordinates: Coordinates } | { error: string };

const EXAMPLE = '39.7589, -84.1916';
const DECIMAL_PLACES = 7;

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees-minutes-seconds, degrees and decimal minutes, or decimal degrees. */
const ANGLE = String.raw`(?:[+-] ?)?(?:\d+° ?\d+' ?${NUMBER}"?|\d+° ?${NUMBER}'?|${NUMBER}°?)`;
const SEPARATOR = String.raw`(?: ?[,;/] ?| |(?<=[NSEW])|(?=[NSEW]))`;
/** The hemisphere letter follows each angle, or precedes each. */
const PAIR_PATTERNS = [`${ANGLE}(?: ?[NSEW])?`, `[NSEW] ?${ANGLE}`].map(
  (component) => new RegExp(`^(${component})${SEPARATOR}(${component})$`),
);
const SINGLE_ANGLE_PATTERN = new RegExp(`^[NSEW]? ?${ANGLE} ?[NSEW]?$`);
const COMMA_BETWEEN_DIGITS = /(\d+),(\d+)/g;

/** Reduces the typographic variants that map apps and word processors produce to ASCII and °. */
function normalizeSymbols(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[()[\]\s]+/g, ' ')
    .replace(/ (?=[°'"])/g, '')
    .replace(/\b(?:NORTH|SOUTH|EAST|WEST)\b/g, (word) => word.charAt(0))
    .replace(/^ ?LAT(?:ITUDE)? ?[:=]? ?(.*?)(?:LONGITUDE|LONG?|LNG) ?[:=]? ?/, '$1')
    .replace(/^ |[ .,;]+$/g, '');
}

interface Component {
  degrees: number;
  /** Null when the component has no hemisphere letter. */
  axis: keyof Coordinates | null;
  error: string | null;
}

function parseComponent(text: string): Component {
  const numbers = text.match(new RegExp(NUMBER, 'g')) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map(Number);
  const magnitude = Number((degrees + minutes / 60 + seconds / 3600).toFixed(DECIMAL_PLACES));
  const hemisphere = /[NSEW]/.exec(text)?.[0];

  let error: string | null = null;
  if (minutes >= 60 || seconds >= 60) error = 'Minutes and seconds must be below 60.';
  if (text.includes('-') && /[NE]/.test(text)) {
    error = `A minus sign means south or west, so it can’t go with ${hemisphere}. Remove one.`;
  }
  return {
    degrees: /[-SW]/.test(text) ? 0 - magnitude : magnitude,
    axis: hemisphere ? ('NS'.includes(hemisphere) ? 'lat' : 'lng') : null,
    error,
  };
}

function combineComponents(first: Component, second: Component): CoordinatesResult {
  const error = first.error ?? second.error;
  if (error) return { error };
  if (first.axis !== null && first.axis === second.axis) {
    return { error: 'One number needs N or S, and the other E or W.' };
  }
  const isLongitudeFirst = first.axis === 'lng' || second.axis === 'lat';
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  return { coordinates: { lat: latitude.degrees, lng: longitude.degrees } };
}

/** Reads a latitude and a longitude as map apps copy them. The client schema checks the ranges. */
export function parseCoordinates(input: string): CoordinatesResult {
  if (/:\/\/|www\./i.test(input)) {
    return { error: `This is a link. Copy the coordinates themselves, such as ${EXAMPLE}.` };
  }

  let text = normalizeSymbols(input);
  const commaCount = text.match(COMMA_BETWEEN_DIGITS)?.length ?? 0;
  const decimalCommaError = `Use a period for decimals and a comma between the two numbers: ${EXAMPLE}.`;
  if (commaCount > 0 && !text.includes('.')) {
    // A single one is ambiguous: `39,75` is either one number or two.
    if (commaCount !== 2) return { error: decimalCommaError };
    text = text.replace(COMMA_BETWEEN_DIGITS, '$1.$2');
  }

  // Checked first, because `39° 45.5` would also match as a pair.
  if (SINGLE_ANGLE_PATTERN.test(text)) {
    return { error: `This is only one number. Enter latitude and longitude: ${EXAMPLE}.` };
  }
  const [, first, second] = PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (first && second) return combineComponents(parseComponent(first), parseComponent(second));
  return {
    error: commaCount > 0 ? decimalCommaError : `Enter latitude and longitude, such as ${EXAMPLE}.`,
  };
}

function formatDegrees(degrees: number): string {
  return degrees.toLocaleString('en-US', { maximumFractionDigits: DECIMAL_PLACES });
}

/** `39.7589, -84.1916` */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}

/** `39.7589° north, 84.1916° west`, in which a missing minus sign is easy to notice. */
export function describeCoordinates({ lat, lng }: Coordinates): string {
  const latitude = `${formatDegrees(Math.abs(lat))}° ${lat < 0 ? 'south' : 'north'}`;
  return `${latitude}, ${formatDegrees(Math.abs(lng))}° ${lng < 0 ? 'west' : 'east'}`;
}
