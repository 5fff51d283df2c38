export type ParsedMiles = { miles: number } | { error: string };

const MILE_UNIT = /\s*(mi|miles?)\.?$/i;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const AMBIGUOUS_POINT = /^[1-9]\d{0,2}\.\d{3}$/;
const DECIMAL_POINT = /^(\d+\.?\d*|\.\d+)$/;
const DECIMAL_COMMA = /^\d*,\d{1,2}$/;

/** Reads miles or an odometer reading as people type them: `45,210`, ` 12.5 mi`, `12,5`. */
export function parseMiles(input: string): ParsedMiles {
  const text = input.replace(/\s+/g, ' ').trim().replace(MILE_UNIT, '');
  if (AMBIGUOUS_POINT.test(text)) {
    return {
      error: `“${text}” can be read two ways. Type ${text.replace('.', ',')} or ${text.slice(0, -1)}.`,
    };
  }
  if (GROUPED_THOUSANDS.test(text)) return { miles: Number(text.replace(/[, ]/g, '')) };
  if (DECIMAL_POINT.test(text) || DECIMAL_COMMA.test(text))
    return { miles: Number(text.replace(',', '.')) };
  return {
    error: text === '' ? 'Enter a number.' : 'Enter a number of 0 or more, such as 12.5 or 45,210.',
  };
}
