// A period after one of these does not end a sentence, and none of them is ever capitalized.
const UNIT_ABBREVIATION = /^(mg|mcg|ml|cc|oz|lbs?|kg|g|tsp|tbsp|hrs?|mins?|etc|vs)\.?[,;:]?$/i;
const DOTTED_ABBREVIATION = /^(\p{L}\.)+\p{L}(?!\p{L})/u;
// A period after one of these does not end a sentence.
const WORD_ABBREVIATION = /^(dr|mr|mrs|ms|st|ave|apt|appt|approx|pt|temp|tab|\p{L})\.$/iu;
const ADDRESS = /@|:\/\/|^www\.|\.(com|org|net|gov|edu|info)\b/i;
const LIST_MARKER = /^([-*•]|\d+[.)])$/;
const OPENING_PUNCTUATION = /^["“‘([]*/;

function fixSpacing(line: string): string[] {
  return (
    line
      .trim()
      .replace(/\s+/g, ' ')
      // A mark before a digit may belong to the number, as in ".5 mg".
      .replace(/ (?=[,.;:!?]+(?![,.;:!?\d]))/g, '')
      .split(' ')
      .flatMap((word) =>
        ADDRESS.test(word)
          ? word
          : word
              .replace(/([,;!?])(?=\p{L})/gu, '$1 ')
              .replace(/(\p{L}{2}\.)(?=\p{L})/gu, '$1 ')
              .split(' '),
      )
  );
}

function isLowercaseTerm(word: string): boolean {
  return UNIT_ABBREVIATION.test(word) || DOTTED_ABBREVIATION.test(word) || ADDRESS.test(word);
}

function endsSentence(previousWord: string): boolean {
  const word = previousWord.replace(OPENING_PUNCTUATION, '');
  if (/[!?]["”’)]*$/.test(word)) return true;
  if (word.endsWith('..') || isLowercaseTerm(word) || WORD_ABBREVIATION.test(word)) return false;
  return /\.["”’)]*$/.test(word);
}

function capitalizeWord(word: string, startsSentence: boolean): string {
  const body = word.replace(OPENING_PUNCTUATION, '');
  const isPronoun = /^i(['’](m|ve|ll|d))?[,.;:!?]*$/.test(body);
  // A word with a capital or a digit, such as "pH" or "q4h", is spelled that way on purpose.
  const isPlainWord = !/[\p{Lu}\d]/u.test(body) && !isLowercaseTerm(body);
  // Only Latin letters: the capital of the micro sign in "µg" looks like the M of "Mg".
  if (!isPronoun && !(startsSentence && isPlainWord && /^[a-zà-öø-þ]/.test(body))) return word;
  return word.slice(0, -body.length) + body.charAt(0).toUpperCase() + body.slice(1);
}

function normalizeLine(line: string): string {
  const words = fixSpacing(line);
  const isListItem = LIST_MARKER.test(words[0] ?? '');
  const text = words
    .map((word, index) =>
      capitalizeWord(word, index === Number(isListItem) || endsSentence(words[index - 1] ?? '')),
    )
    .join(' ');
  const needsPeriod = !isListItem && /[\p{L}\d%]$/u.test(text) && !ADDRESS.test(words.at(-1) ?? '');
  return needsPeriod ? `${text}.` : text;
}

/**
 * Fixes spacing, punctuation and capitalization, and changes no word, number or abbreviation.
 * Applying it to its own result changes nothing.
 */
export function normalizeNoteText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(normalizeLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
