import type { FileStorage } from '@/lib/services';

/** With string values this is a `KeyValueStorage` and a `SecureStorage`. */
export interface ItemStorage<Value> {
  getItem(key: string): Promise<Value | null>;
  setItem(key: string, value: Value): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export function toFileStorage(storage: ItemStorage<Uint8Array>): FileStorage {
  return {
    readFile: storage.getItem,
    writeFile: storage.setItem,
    deleteFile: storage.removeItem,
    listFiles: storage.getAllKeys,
  };
}
