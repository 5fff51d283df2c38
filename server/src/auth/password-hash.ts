import { hash, verify } from '@node-rs/argon2';

/** The library's default algorithm is argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in whether they send an accented letter as one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash`, so that timing does not reveal unknown accounts. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
