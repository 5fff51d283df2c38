import type { FakeServices } from '@/dev/fakes/fake-services';
import type { Services } from '@/lib/services';

export interface StorageWrite {
  /** `secure`, `photo`, or the first segment of a key-value storage key. */
  area: string;
  key: string;
  isRemoval: boolean;
  /** Performs the write. Without this call nothing is written. */
  commitWrite(): Promise<void>;
}

type WriteMethod = (key: string, value?: unknown) => Promise<void>;

/** Routes every write and removal through `handleWrite`, until the returned function is called. */
export function interceptWrites(
  { keyValueStorage, secureStorage, fileStorage }: Services,
  handleWrite: (write: StorageWrite) => Promise<void>,
) {
  let isActive = true;

  function interceptMethods(storage: object, methodNames: string[], area?: string) {
    const methods = storage as Record<string, WriteMethod>;
    for (const methodName of methodNames) {
      const method = methods[methodName]!;
      methods[methodName] = (key, value) => {
        const commitWrite = () => method(key, value);
        const write = { area: area ?? key.split('/')[0]!, key, isRemoval: value === undefined };
        return isActive ? handleWrite({ ...write, commitWrite }) : commitWrite();
      };
    }
  }

  interceptMethods(keyValueStorage, ['setItem', 'removeItem']);
  interceptMethods(secureStorage, ['setItem', 'removeItem'], 'secure');
  interceptMethods(fileStorage, ['writeFile', 'deleteFile'], 'photo');
  return () => void (isActive = false);
}

/** Rejects the writes that match `shouldFail`, until the returned function is called. */
export function failWrites(services: Services, shouldFail: (write: StorageWrite) => boolean) {
  return interceptWrites(services, (write) =>
    shouldFail(write)
      ? Promise.reject(new Error(`No space for ${write.key}`))
      : write.commitWrite(),
  );
}

export function listStoredKeys({ keyValueStorage }: FakeServices, ...areas: string[]) {
  return [...keyValueStorage.entries.keys()]
    .filter((key) => areas.includes(key.split('/')[0]!))
    .sort();
}

/** Rejects reads of the keys that contain `keyPart`, until the returned function is called. */
export function failReads({ keyValueStorage }: Services, keyPart: string) {
  const { getItem } = keyValueStorage;
  keyValueStorage.getItem = (key) =>
    key.includes(keyPart) ? Promise.reject(new Error(`Cannot read ${key}`)) : getItem(key);
  return () => void (keyValueStorage.getItem = getItem);
}
