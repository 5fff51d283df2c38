import fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateDistanceMeters } from '../distance';

const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

it.each([
  ['one degree of latitude', { lat: 39, lng: -84 }, { lat: 40, lng: -84 }, 111_195.1],
  ['longitude at 60° north', { lat: 60, lng: 10 }, { lat: 60, lng: 10.001 }, 55.6],
  ['across the antimeridian', { lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111.2],
  ['antipodes', { lat: 39.7589, lng: -84.1916 }, { lat: -39.7589, lng: 95.8084 }, 20_015_114.4],
])('measures %s', (_name, first, second, expectedMeters) => {
  expect(calculateDistanceMeters(first, second)).toBeCloseTo(expectedMeters, 0);
});

it('is zero to itself, symmetric, and obeys the triangle inequality', () => {
  const roundingToleranceMeters = 1;
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      coordinatesArbitrary,
      coordinatesArbitrary,
      (from, to, via) => {
        const meters = calculateDistanceMeters(from, to);
        expect(calculateDistanceMeters(from, from)).toBe(0);
        expect(calculateDistanceMeters(to, from)).toBe(meters);
        expect(meters).toBeLessThanOrEqual(
          calculateDistanceMeters(from, via) +
            calculateDistanceMeters(via, to) +
            roundingToleranceMeters,
        );
      },
    ),
  );
});
