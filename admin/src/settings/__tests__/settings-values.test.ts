import { expect, it } from 'vitest';

import { parseMeters } from '../settings-values';

it.each([
  [' 150 ', 150],
  ['150m', 150],
  ['1,000 meters', 1000],
  ['', NaN],
  ['12,5', NaN],
  ['150.5', NaN],
  ['500 ft', NaN],
])('reads %j as %d meters', (text, expectedMeters) => {
  expect(parseMeters(text)).toBe(expectedMeters);
});
