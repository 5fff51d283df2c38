import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { normalizeNoteText } from '../normalize-note-text';

test.each([
  ['  ate lunch ,then   slept .i left at noon', 'Ate lunch, then slept. I left at noon.'],
  [
    'he asked “is it time?” i said yes!then we left',
    'He asked “is it time?” I said yes! Then we left.',
  ],
  [
    'took 0.5 mg b.i.d. as usual. bp 120/80 , temp 98.6 at 8:30 a.m. today',
    'Took 0.5 mg b.i.d. as usual. Bp 120/80, temp 98.6 at 8:30 a.m. today.',
  ],
  ['gave .5 mg. with food', 'Gave .5 mg. with food.'],
  ['saw dr. lee.pH was fine. q4h checks', 'Saw dr. lee. pH was fine. q4h checks.'],
  ['b.i.d. dose given at 9 p.m.', 'b.i.d. dose given at 9 p.m.'],
  ['walked 1,200 steps', 'Walked 1,200 steps.'],
  ['email ama.osei@example.com', 'Email ama.osei@example.com'],
  ['bought:\r\n- milk\r\n\r\n\r\n\r\nall done', 'Bought:\n- Milk\n\nAll done.'],
  ['', ''],
])('tidies %j', (text, expected) => {
  expect(normalizeNoteText(text)).toBe(expected);
});

const PROTECTED_TERMS = ['0.5 mg', '120/80', '98.6', '8:30 a.m.', 'b.i.d.'];
const FRAGMENTS = [
  ...PROTECTED_TERMS,
  ...'ate well i dr mg pH é µg 1 . , ! ? ; : ( ) " - ... .com'.split(' '),
  ' ',
  ' ',
  ' ',
  '\n',
];
const noteText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 14 })
  .map((fragments) => fragments.join(''));

test('changes nothing the second time', () => {
  fc.assert(
    fc.property(noteText, (text) => {
      const tidiedText = normalizeNoteText(text);
      expect(normalizeNoteText(tidiedText)).toBe(tidiedText);
    }),
    { numRuns: 20_000 },
  );
});

test('keeps every letter and digit, and each clinical term', () => {
  const extractAlphanumerics = (text: string) => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');
  fc.assert(
    fc.property(noteText, fc.constantFrom(...PROTECTED_TERMS), noteText, (prefix, term, suffix) => {
      const text = `${prefix} ${term} ${suffix}`;
      expect(normalizeNoteText(text)).toContain(term);
      expect(extractAlphanumerics(normalizeNoteText(text))).toBe(extractAlphanumerics(text));
    }),
    { numRuns: 5000 },
  );
});
