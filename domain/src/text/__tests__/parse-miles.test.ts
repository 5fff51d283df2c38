import { expect, it } from 'vitest';

import { parseMiles } from '../parse-miles';

it.each([
  ['45,210', 45_210],
  ['45 210', 45_210],
  ['145,210.7', 145_210.7],
  [' 12.5 ', 12.5],
  ['12,5', 12.5],
  ['12.5 Miles', 12.5],
  ['.5mi', 0.5],
  ['0.125', 0.125],
  ['0', 0],
])('reads "%s" as %d', (text, miles) => {
  expect(parseMiles(text)).toEqual({ miles });
});

it.each(['', 'mi', '-3', '1e3', '0x10', 'Infinity', '1.2.3', '4,52,10', '12 5', '0,125', '45.210'])(
  'refuses "%s"',
  (text) => {
    expect(parseMiles(text)).toEqual({ error: expect.any(String) });
  },
);
