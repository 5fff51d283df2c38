import { fromByteArray, toByteArray } from 'base64-js';
import type { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services';

import type { Cipher } from './cipher';
import { deserializeValue, serializeValue } from './versioned-json';

/** Versioned JSON values under one key prefix. Keys are relative to that prefix. */
export interface EncryptedStorage {
  /** In ascending order. */
  listKeys(): Promise<string[]>;
  /** Null when the value cannot be read, decrypted or parsed. */
  readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  writeValue(key: string, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
}

export async function listKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

export function createEncryptedStorage(
  storage: KeyValueStorage,
  cipher: Cipher,
  prefix: string,
): EncryptedStorage {
  return {
    async listKeys() {
      return (await listKeysWithPrefix(storage, prefix)).map((key) => key.slice(prefix.length));
    },
    async readValue(key, schema) {
      try {
        const sealedBytes = toByteArray((await storage.getItem(prefix + key)) ?? '');
        const plaintext = await cipher.decryptBytes(sealedBytes);
        return deserializeValue(new TextDecoder().decode(plaintext), schema);
      } catch {
        return null;
      }
    },
    async writeValue(key, value) {
      const sealedBytes = await cipher.encryptBytes(
        new TextEncoder().encode(serializeValue(value)),
      );
      await storage.setItem(prefix + key, fromByteArray(sealedBytes));
    },
    removeValue: (key) => storage.removeItem(prefix + key),
  };
}
