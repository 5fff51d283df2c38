import { Directory, File, Paths } from 'expo-file-system';

import { deleteFileIfExists } from '@/device/delete-file';
import type { FileStorage } from '@/lib/services';

const DIRECTORY_NAME = 'attachments';

/** Callers keep only file names, because the absolute path changes with each iOS app update. */
export function createFileStorage(): FileStorage {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  return {
    async readFile(name) {
      const file = new File(directory, name);
      return file.exists ? file.bytes() : null;
    },

    async writeFile(name, bytes) {
      directory.create({ idempotent: true });
      new File(directory, name).write(bytes);
    },

    deleteFile: (name) => deleteFileIfExists(new File(directory, name).uri),

    listFiles: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
  };
}
