import { z } from 'zod';

import { countCharacters, isStorableText } from '../text/storable-text';

// Messages in input schemas appear beside form fields, so they are written for users.

const MIN_INSTANT_MS = Date.UTC(2000, 0, 1);
const MAX_INSTANT_MS = Date.UTC(2200, 0, 1);

function isSupportedDate(value: string): boolean {
  const milliseconds = Date.parse(value);
  return milliseconds >= MIN_INSTANT_MS && milliseconds < MAX_INSTANT_MS;
}

function convertToUtc(value: string): string {
  return new Date(value).toISOString();
}

const offsetDateTimeSchema = z.iso.datetime({ offset: true, error: 'Choose a date and time.' });

export const idSchema = z.uuid('Choose one from the list.').toLowerCase();

/** An instant in a stored record: ISO 8601 in UTC with milliseconds, so it sorts as a string. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** An instant in a request: ISO 8601 with any offset, converted to the `instantSchema` form. */
export const instantInputSchema = offsetDateTimeSchema
  .refine(isSupportedDate, 'Choose a date between 2000 and 2199.')
  .transform(convertToUtc);

/** A reading of a phone's clock. The range admits a clock that was reset to the Unix epoch. */
export const deviceInstantInputSchema = offsetDateTimeSchema
  .refine(
    (value) => Date.parse(value) >= 0 && Date.parse(value) < MAX_INSTANT_MS,
    'The phone’s date must be between 1970 and 2199.',
  )
  .transform(convertToUtc);

/** A calendar date, `YYYY-MM-DD`, in the agency's time zone. */
export const localDateSchema = z.iso
  .date('Choose a date.')
  .refine(isSupportedDate, 'Choose a date between 2000 and 2199.');

const LATITUDE_MESSAGE = 'Latitude must be between -90 and 90.';
const LONGITUDE_MESSAGE = 'Longitude must be between -180 and 180.';
export const latitudeSchema = z.number(LATITUDE_MESSAGE).min(-90).max(90);
export const longitudeSchema = z.number(LONGITUDE_MESSAGE).min(-180).max(180);

export const storableTextSchema = z
  .string()
  .refine(isStorableText, 'This contains a character that can’t be saved. Retype it.');

export interface TextLimits {
  min?: number;
  max: number;
  /** Shown when the text is shorter than `min`. */
  tooShortMessage?: string;
}

/** Trimmed text whose length is counted in Unicode code points, as PostgreSQL counts it. */
export function createTextSchema({ min = 0, max, tooShortMessage }: TextLimits): z.ZodString {
  return storableTextSchema
    .trim()
    .refine((text) => countCharacters(text) >= min, tooShortMessage)
    .refine(
      (text) => countCharacters(text) <= max,
      `Use at most ${max.toLocaleString('en-US')} characters.`,
    )
    .meta({ minLength: min, maxLength: max });
}

export function createRequiredTextSchema(max: number, emptyMessage: string): z.ZodString {
  return createTextSchema({ min: 1, max, tooShortMessage: emptyMessage });
}

/** Blank text parses to null; an omitted key stays omitted. */
export function createOptionalTextSchema(
  max: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return createTextSchema({ max })
    .nullable()
    .transform((text) => text || null)
    .optional();
}

/** The first message for each dotted field path, as forms and `error.fields` carry them. */
export function getFieldErrors(error: z.ZodError): Record<string, string> {
  const fieldErrors: Record<string, string> = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  return fieldErrors;
}

/** Field errors of `values` under `schema`; empty when the values are valid. */
export function validateFields(schema: z.ZodType, values: unknown): Record<string, string> {
  const result = schema.safeParse(values);
  return result.success ? {} : getFieldErrors(result.error);
}
