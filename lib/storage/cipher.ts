import { fromByteArray, toByteArray } from 'base64-js';

import type { Services } from '@/lib/services';

import { SECURE_KEYS } from './storage-keys';

const KEY_BYTE_COUNT = 32;

export interface Cipher {
  encryptBytes(plaintext: Uint8Array): Promise<Uint8Array>;
  decryptBytes(sealedBytes: Uint8Array): Promise<Uint8Array>;
}

/** Generates the key only when secure storage reports it absent, never after a failed read. */
export async function loadCipher(
  { secureStorage, crypto }: Services,
  keyName: 'cacheKey' | 'outboxKey',
): Promise<Cipher> {
  let encodedKey = await secureStorage.getItem(SECURE_KEYS[keyName]);
  if (encodedKey === null) {
    encodedKey = fromByteArray(crypto.generateRandomBytes(KEY_BYTE_COUNT));
    await secureStorage.setItem(SECURE_KEYS[keyName], encodedKey);
  }
  const key = toByteArray(encodedKey);
  return {
    encryptBytes: (plaintext) => crypto.encryptBytes(key, plaintext),
    decryptBytes: (sealedBytes) => crypto.decryptBytes(key, sealedBytes),
  };
}
