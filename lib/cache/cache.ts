import { logError } from '@/lib/log-error';
import type { Services } from '@/lib/services';
import { loadCipher } from '@/lib/storage/cipher';
import { createEncryptedStorage, listKeysWithPrefix } from '@/lib/storage/encrypted-storage';
import { openEntityStore } from '@/lib/storage/entity-store';
import { getUserPrefix, KEY_PREFIXES, SECURE_KEYS } from '@/lib/storage/storage-keys';

import { type Cache, CACHE_SCHEMAS, type CacheData, type CacheMetadata } from './cache-schemas';

const EMPTY_METADATA: CacheMetadata = { profile: null, downloadedRanges: [], lastSyncAt: null };

export function getMetadata(data: CacheData): CacheMetadata {
  return data.metadata.current ?? EMPTY_METADATA;
}

/** Whether the server is known to have the record with `id`. */
export function hasCachedRecord(data: CacheData, id: string): boolean {
  return (
    [data.corrections, data.notes, data.incidents, data.trips].some((records) => id in records) ||
    Object.values(data.visits).some(({ clockEvents }) =>
      clockEvents.some((event) => event.id === id),
    )
  );
}

export function updateMetadata(cache: Cache, fields: Partial<CacheMetadata>): Promise<void> {
  return cache.applyChanges({
    metadata: { current: { ...getMetadata(cache.getData()), ...fields } },
  });
}

export async function openCache(
  services: Services,
  userId: string,
  onChange: (data: CacheData) => void,
): Promise<Cache> {
  const cipher = await loadCipher(services, 'cacheKey');
  const storage = createEncryptedStorage(
    services.keyValueStorage,
    cipher,
    getUserPrefix('cache', userId),
  );
  const cache = await openEntityStore(storage, CACHE_SCHEMAS, onChange);
  // With an entity missing, no day is known to be complete until it is downloaded again.
  // Metadata that was not read is not overwritten, because the next launch may read its profile.
  if (cache.hasUnreadableEntities() && cache.getData().metadata.current)
    updateMetadata(cache, { downloadedRanges: [] }).catch(logError);
  return cache;
}

/** Deletes every user's cache and the cache key. The outbox and drafts are not cache. */
export async function wipeCache({ secureStorage, keyValueStorage }: Services): Promise<void> {
  try {
    await secureStorage.removeItem(SECURE_KEYS.cacheKey);
  } finally {
    const keys = await listKeysWithPrefix(keyValueStorage, `${KEY_PREFIXES.cache}/`);
    await Promise.all(keys.map((key) => keyValueStorage.removeItem(key)));
  }
}
