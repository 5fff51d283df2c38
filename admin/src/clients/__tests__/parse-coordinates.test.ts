import { updateClientSchema } from '@home-care-clock/domain';
import { assert, integer, property } from 'fast-check';
import { expect, it } from 'vitest';

import { validateClientValues } from '../client-values';
import { formatCoordinates, parseCoordinates } from '../parse-coordinates';

it.each([
  '39.7589, -84.1916',
  '39.7589,-84.1916',
  '39.7589 -84.1916',
  '39.7589\t-84.1916\r\n',
  '  +39.7589 ,\u00a0 - 84.1916 ',
  '(39.7589000, -84.1916000)',
  '[39.7589, -84.1916].',
  '39.7589, −84.1916',
  '39.7589, –84.1916',
  '\u202a39.7589\u200e; -84.1916\u202c',
  '39.7589°, -84.1916°',
  '39.7589° N, 84.1916° W',
  '39.7589 º n 84.1916 º w',
  '39.7589° N, -84.1916° W',
  '39.7589N84.1916W',
  '39.7589° north, 84.1916° west',
  '84.1916° W, 39.7589° N',
  'N39.7589 W84.1916',
  'Lat: 39.7589, Long: -84.1916',
  'Latitude 39.7589 Longitude -84.1916',
  `39°45'32.04"N 84°11'29.76"W`,
  '39° 45′ 32.04″ N, 84° 11′ 29.76″ W',
  '39°45’32.04” -84°11’29.76”',
  `39°45'32.04''N / 84°11'29.76''W`,
  'N 39° 45.534 W 084° 11.496',
  '39,7589, -84,1916',
  '39,7589; -84,1916',
  '39,7589° N, 84,1916° W',
  `39°45'32,04"N 84°11'29,76"W`,
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ coordinates: { lat: 39.7589, lng: -84.1916 } });
});

it.each(['-0.5,151.25', '0°30′S 151°15′E', '-0°30′, 151°15′', '-0,5,151,25'])(
  'reads %j as south and east',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ coordinates: { lat: -0.5, lng: 151.25 } });
  },
);

it.each([
  ['', /Enter latitude and longitude/],
  ['402 Maple Avenue', /Enter latitude and longitude/],
  ['39.7589, -84.1916, 225', /Enter latitude and longitude/],
  ['Long: -84.1916, Lat: 39.7589', /Enter latitude and longitude/],
  ['39.7589', /only one number/],
  ['39° 45.534 N', /only one number/],
  ['39,75', /period for decimals/],
  ['39,7589, -84.1916', /period for decimals/],
  ['https://maps.example/@39.7589,-84.1916,17z', /is a link/],
  ['39.7589° N, 84.1916° S', /the other E or W/],
  ['39.7589° N, -84.1916° E', /minus sign/],
  ['39°60′N 84°11′W', /below 60/],
  ['-118.2437, 34.0522', /Latitude must be between/],
  ['39.7589, -184.1916', /Longitude must be between/],
  ['0, 0', /in the ocean/],
])('refuses %j with the cause', (coordinates, expectedMessage) => {
  expect(validateClientValues(updateClientSchema, { coordinates }).coordinates).toMatch(
    expectedMessage,
  );
});

it('reads back whatever it formats', () => {
  const createDegrees = (limit: number) =>
    integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);
  assert(
    property(createDegrees(90), createDegrees(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({
        coordinates: { lat, lng },
      });
    }),
  );
});
