import { expect, it } from 'vitest';

import { formatCount, formatDistance, formatFeet } from '../format-quantity';

it.each([
  [0, '10 ft', '10 ft'],
  [50, '160 ft', '160 ft'],
  [304.7, '1,000 ft', '1,000 ft'],
  [304.8, '1,000 ft', '0.2 mi'],
  [400, '1,310 ft', '0.2 mi'],
  [2_000_000, '6,561,680 ft', '1,242.7 mi'],
])('formats %d meters', (meters, expectedFeet, expectedDistance) => {
  expect(formatFeet(meters)).toBe(expectedFeet);
  expect(formatDistance(meters)).toBe(expectedDistance);
});

it('uses the singular only for a count of one', () => {
  expect(formatCount(0, 'visit')).toBe('0 visits');
  expect(formatCount(1, 'visit')).toBe('1 visit');
  expect(formatCount(1000, 'entry', 'entries')).toBe('1,000 entries');
});
