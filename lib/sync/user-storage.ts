import { hasCachedRecord, openCache } from '@/lib/cache/cache';
import type { Cache, CacheData } from '@/lib/cache/cache-schemas';
import { DRAFT_SCHEMAS, type DraftData, type DraftStore } from '@/lib/drafts/draft';
import { logError } from '@/lib/log-error';
import { openOutbox, type Outbox, type OutboxSnapshot } from '@/lib/outbox/outbox';
import { listRecordPhotoIds } from '@/lib/outbox/outbox-record';
import { createOutboxStorage } from '@/lib/outbox/outbox-storage';
import { createPhotoStore, type PhotoStore } from '@/lib/photos/photo-store';
import type { Services } from '@/lib/services';
import { loadCipher } from '@/lib/storage/cipher';
import { createEncryptedStorage } from '@/lib/storage/encrypted-storage';
import { openEntityStore } from '@/lib/storage/entity-store';
import { getUserPrefix } from '@/lib/storage/storage-keys';

/** Everything that the phone stores for one user. */
export interface UserStorage {
  cache: Cache;
  outbox: Outbox;
  drafts: DraftStore;
  photos: PhotoStore;
}

export interface UserData {
  cache: CacheData;
  outbox: OutboxSnapshot;
  drafts: DraftData;
}

/** Deletes drafts that were submitted just before the app was terminated. */
function deleteSubmittedDrafts({ cache, outbox, drafts }: UserStorage): Promise<void> {
  const submittedDrafts = Object.entries(drafts.getData().forms).filter(
    ([, { recordId }]) => outbox.hasRecord(recordId) || hasCachedRecord(cache.getData(), recordId),
  );
  return drafts.applyChanges({
    forms: Object.fromEntries(submittedDrafts.map(([key]) => [key, null])),
  });
}

/** Removes rejected records that the server has after all, from a delayed earlier attempt. */
export async function removeAcceptedRecords({ cache, outbox }: UserStorage): Promise<void> {
  for (const record of outbox.getSnapshot().records) {
    if (record.rejection && hasCachedRecord(cache.getData(), record.payload.id))
      await outbox.removeRecord(record);
  }
}

/** Deletes the photos that no record or draft refers to. Must not run while one is being attached. */
export async function deleteUnreferencedPhotos({
  outbox,
  drafts,
  photos,
}: UserStorage): Promise<void> {
  const photoIds = await photos.listPhotoIds();
  const { records, unreadableCount } = outbox.getSnapshot();
  if (unreadableCount > 0 || drafts.hasUnreadableEntities()) return;

  const referencedIds = new Set([
    ...records.flatMap(listRecordPhotoIds),
    ...Object.values(drafts.getData().forms).flatMap((draft) => draft.values.photoIds ?? []),
  ]);
  await Promise.all(photoIds.filter((id) => !referencedIds.has(id)).map(photos.deletePhoto));
}

/** Reads only local storage. `onChange` receives all of the data before this resolves. */
export async function openUserStorage(
  services: Services,
  userId: string,
  onChange: (data: Partial<UserData>) => void,
): Promise<UserStorage> {
  const { keyValueStorage, fileStorage } = services;
  const cipher = await loadCipher(services, 'outboxKey');
  const draftStorage = createEncryptedStorage(
    keyValueStorage,
    cipher,
    getUserPrefix('drafts', userId),
  );
  const [cache, drafts] = await Promise.all([
    openCache(services, userId, (data) => onChange({ cache: data })),
    openEntityStore(draftStorage, DRAFT_SCHEMAS, (data) => onChange({ drafts: data })),
  ]);
  const outbox = await openOutbox(
    createOutboxStorage(keyValueStorage, cipher, userId),
    (snapshot) => onChange({ outbox: snapshot }),
  );

  const storage = { cache, outbox, drafts, photos: createPhotoStore(fileStorage, cipher, userId) };
  deleteSubmittedDrafts(storage)
    .then(() => deleteUnreferencedPhotos(storage))
    .catch(logError);
  onChange({ cache: cache.getData(), outbox: outbox.getSnapshot(), drafts: drafts.getData() });
  return storage;
}
