import { createHash } from 'node:crypto';

/** The same UUID for the same `key`, so that a later run recognizes the records of an earlier one. */
export function deriveSeedId(key: string): string {
  const digest = createHash('sha256').update(key).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** A repeatable integer from `min` to `max`, both included. */
export function deriveSeedInteger(key: string, min: number, max: number): number {
  return min + (parseInt(deriveSeedId(key).slice(0, 8), 16) % (max - min + 1));
}
