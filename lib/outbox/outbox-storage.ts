import type { KeyValueStorage } from '@/lib/services';
import type { Cipher } from '@/lib/storage/cipher';
import { createEncryptedStorage, type EncryptedStorage } from '@/lib/storage/encrypted-storage';
import { getUserPrefix, KEY_PREFIXES } from '@/lib/storage/storage-keys';

export interface OutboxStorage {
  /** One immutable value per record, under `OutboxRecord.key`. */
  records: EncryptedStorage;
  /** The refusal of a record, under the same key. */
  rejections: EncryptedStorage;
  /** Batches that are enqueued at the next launch if the app is terminated first. */
  stagedBatches: EncryptedStorage;
}

export function createOutboxStorage(
  storage: KeyValueStorage,
  cipher: Cipher,
  userId: string,
): OutboxStorage {
  return {
    records: createEncryptedStorage(storage, cipher, getUserPrefix('outbox', userId)),
    rejections: createEncryptedStorage(storage, cipher, getUserPrefix('rejection', userId)),
    stagedBatches: createEncryptedStorage(storage, cipher, getUserPrefix('staged', userId)),
  };
}

/** Counts the unsent records of every user of this phone without decrypting any. */
export async function countUnsentRecords(storage: KeyValueStorage): Promise<number> {
  const keys = await storage.getAllKeys();
  const { outbox, staged } = KEY_PREFIXES;
  return keys.filter((key) => key.startsWith(`${outbox}/`) || key.startsWith(`${staged}/`)).length;
}
