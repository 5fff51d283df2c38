// With the `u` flag the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Removes NUL and unpaired surrogates, which PostgreSQL text cannot hold. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTERS) === -1;
}

/** Length of `text` in Unicode code points. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
