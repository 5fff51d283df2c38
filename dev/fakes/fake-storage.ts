import type { FileStorage, KeyValueStorage } from '@/lib/services';

import { type ItemStorage, toFileStorage } from './item-storage';

export interface StorageControls<Value> {
  /** The stored data. Direct access bypasses injected failures. */
  entries: Map<string, Value>;
  /** Rejects the next `failureCount` reads: all by default, none with 0. */
  failReads(failureCount?: number): void;
  /** Rejects the next `failureCount` writes and removals: all by default, none with 0. */
  failWrites(failureCount?: number): void;
}

/** Also serves as `SecureStorage`, whose methods are a subset. */
export type FakeKeyValueStorage = KeyValueStorage & StorageControls<string>;
export type FakeFileStorage = FileStorage & StorageControls<Uint8Array>;

function createFakeStorage<Value>(): ItemStorage<Value> & StorageControls<Value> {
  const entries = new Map<string, Value>();
  const failureCounts = { read: 0, write: 0 };

  async function runOperation<Result>(
    kind: keyof typeof failureCounts,
    getResult: () => Result,
  ): Promise<Result> {
    if (failureCounts[kind] === 0) return getResult();
    failureCounts[kind] -= 1;
    throw new Error(`Injected storage ${kind} failure`);
  }

  return {
    entries,
    failReads(failureCount = Infinity) {
      failureCounts.read = failureCount;
    },
    failWrites(failureCount = Infinity) {
      failureCounts.write = failureCount;
    },
    getItem: (key) => runOperation('read', () => entries.get(key) ?? null),
    setItem: (key, value) => runOperation('write', () => void entries.set(key, value)),
    removeItem: (key) => runOperation('write', () => void entries.delete(key)),
    getAllKeys: () => runOperation('read', () => [...entries.keys()]),
  };
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  return createFakeStorage<string>();
}

export function createFakeFileStorage(): FakeFileStorage {
  const storage = createFakeStorage<Uint8Array>();
  return { ...storage, ...toFileStorage(storage) };
}
