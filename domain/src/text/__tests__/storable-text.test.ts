import fc from 'fast-check';
import { expect, it } from 'vitest';

import { countCharacters, isStorableText, removeUnstorableCharacters } from '../storable-text';

it.each([
  ['José 🙂\n', 'José 🙂\n'],
  ['a\0b', 'ab'],
  ['a\uD83D', 'a'],
  ['\uDE42a', 'a'],
])('reduces %j to %j', (text, expected) => {
  expect(removeUnstorableCharacters(text)).toBe(expected);
  expect(isStorableText(text)).toBe(text === expected);
});

it('leaves only text that survives UTF-8 encoding', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('a', '\0', '\uD83D', '\uDE42') }), (text) => {
      const storableText = removeUnstorableCharacters(text);
      expect(isStorableText(storableText)).toBe(true);
      expect(Buffer.from(storableText).toString()).toBe(storableText);
    }),
  );
});

it('counts a surrogate pair as one character', () => {
  expect(countCharacters('a🙂')).toBe(2);
});
