import type { FileStorage } from '@/lib/services';
import type { Cipher } from '@/lib/storage/cipher';

/** One user's photos, encrypted on disk until they are uploaded. */
export interface PhotoStore {
  writePhoto(photoId: string, jpegBytes: Uint8Array): Promise<void>;
  /** Null when the file is missing or cannot be decrypted. A failed read rejects. */
  readPhoto(photoId: string): Promise<Uint8Array | null>;
  deletePhoto(photoId: string): Promise<void>;
  listPhotoIds(): Promise<string[]>;
}

export function createPhotoStore(files: FileStorage, cipher: Cipher, userId: string): PhotoStore {
  const prefix = `${userId}_`;
  return {
    async writePhoto(photoId, jpegBytes) {
      await files.writeFile(prefix + photoId, await cipher.encryptBytes(jpegBytes));
    },
    async readPhoto(photoId) {
      const sealedBytes = await files.readFile(prefix + photoId);
      return sealedBytes && cipher.decryptBytes(sealedBytes).catch(() => null);
    },
    deletePhoto: (photoId) => files.deleteFile(prefix + photoId),
    async listPhotoIds() {
      const names = await files.listFiles();
      return names
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length));
    },
  };
}
