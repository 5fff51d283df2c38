import { expect, test } from 'vitest';

import { parseMiles } from '../parse-miles';

test.each([
  ['45,210', 45210],
  ['45 210', 45210],
  ['45\u00a0210', 45210],
  ['145,210.4', 145210.4],
  ['045210', 45210],
  [' 12.5 ', 12.5],
  ['12,5', 12.5],
  ['12.5 mi', 12.5],
  ['12 Miles', 12],
  ['.5', 0.5],
  ['12.', 12],
  ['0', 0],
])('reads %j as %d', (text, miles) => {
  expect(parseMiles(text)).toEqual({ miles });
});

test.each(['', '-3', '1e3', '0x10', '12 5', '1,2,3', '12.5.1', '4,5210', 'twelve'])(
  'refuses %j',
  (text) => {
    expect(parseMiles(text)).toEqual({ error: expect.stringMatching(/^Enter a number/) });
  },
);

test('names both readings of an ambiguous number', () => {
  expect(parseMiles('45.210')).toEqual({
    error: '“45.210” can be read two ways. Type 45,210 or 45.21.',
  });
});
