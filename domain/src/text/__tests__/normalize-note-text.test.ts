import fc from 'fast-check';
import { expect, it } from 'vitest';

import { normalizeNoteText } from '../normalize-note-text';

const CLINICAL_TERMS = [
  '0.5 mg',
  '.5 mg',
  '120/80',
  '98.6',
  '8:30 a.m.',
  'b.i.d.',
  'q4h',
  'pH',
  'µg',
  '1,000 ml',
];
const FRAGMENTS = [
  'ate',
  'Lunch',
  'i',
  'dr',
  'mg',
  '5',
  'a@b.org',
  'é',
  ...' .,;:!?"()-\n',
  ' ',
  ' ',
];

const noteArbitrary = fc.string({ unit: fc.constantFrom(...CLINICAL_TERMS, ...FRAGMENTS) });

it.each([
  ['  ate   lunch , then slept  ', 'Ate lunch, then slept.'],
  ['ate lunch.walked outside!no pain', 'Ate lunch. Walked outside! No pain.'],
  ["she said i'm early and i agreed", "She said I'm early and I agreed."],
  ['called dr. lee about the rash', 'Called dr. lee about the rash.'],
  ['tasks:\r\n- shower\n\n\n\n2. lunch', 'Tasks:\n- Shower\n\n2. Lunch'],
  ['email ama.osei@example.org', 'Email ama.osei@example.org'],
  [' \n ', ''],
])('normalizes %j', (text, expected) => {
  expect(normalizeNoteText(text)).toBe(expected);
});

it.each(CLINICAL_TERMS)('keeps "%s" at the start and in the middle of a sentence', (term) => {
  expect(normalizeNoteText(`noted ${term} today. ${term} again`)).toBe(
    `Noted ${term} today. ${term} again.`,
  );
});

it('changes no word and no number', () => {
  const listTokens = (text: string) => text.toLowerCase().match(/\p{L}+|([.,]?\d)+/gu);
  fc.assert(
    fc.property(noteArbitrary, (text) => {
      expect(listTokens(normalizeNoteText(text))).toEqual(listTokens(text));
    }),
    { numRuns: 20_000 },
  );
});

it('changes nothing the second time', () => {
  fc.assert(
    fc.property(noteArbitrary, (text) => {
      const normalizedText = normalizeNoteText(text);
      expect(normalizeNoteText(normalizedText)).toBe(normalizedText);
    }),
    { numRuns: 20_000 },
  );
});
