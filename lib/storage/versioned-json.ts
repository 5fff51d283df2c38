import { z } from 'zod';

/** The version of every value stored on the phone. Changing a stored schema needs a migration. */
export const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  value: z.unknown(),
});

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
}

/** Throws when `text` has an unknown format version or does not match `schema`. */
export function deserializeValue<Value>(text: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
}

/** Null only when `key` is absent. A failed read rejects. */
export async function readValue<Value>(
  storage: { getItem(key: string): Promise<string | null> },
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : deserializeValue(text, schema);
}
