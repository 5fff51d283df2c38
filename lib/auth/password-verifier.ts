import { scryptAsync } from '@noble/hashes/scrypt.js';
import { fromByteArray } from 'base64-js';
import { z } from 'zod';

import type { CryptoService } from '@/lib/services';

/** Aims at 1 s at most on a phone, where Hermes has no JIT compiler; see docs/sign-in.md. */
const SCRYPT_COST = 2 ** 11;
const SALT_BYTE_COUNT = 16;

export const passwordVerifierSchema = z.object({
  cost: z.int(),
  salt: z.string(),
  hash: z.string(),
});

export type PasswordVerifier = z.infer<typeof passwordVerifierSchema>;

async function hashPassword(password: string, salt: string, cost: number): Promise<string> {
  return fromByteArray(
    await scryptAsync(password, salt, { N: cost, r: 8, p: 1, dkLen: 32, asyncTick: 50 }),
  );
}

export async function createPasswordVerifier(
  password: string,
  crypto: CryptoService,
): Promise<PasswordVerifier> {
  const salt = fromByteArray(crypto.generateRandomBytes(SALT_BYTE_COUNT));
  return { cost: SCRYPT_COST, salt, hash: await hashPassword(password, salt, SCRYPT_COST) };
}

export async function verifyPassword(
  password: string,
  { cost, salt, hash }: PasswordVerifier,
): Promise<boolean> {
  return (await hashPassword(password, salt, cost)) === hash;
}
