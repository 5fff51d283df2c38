import { File, Paths } from 'expo-file-system';

import { deleteFileIfExists } from '@/device/delete-file';
import type { MultipartService } from '@/lib/services';

/** React Native's `FormData` uploads only from a file, so each part is backed by a temporary one. */
export function createMultipartService(): MultipartService {
  return {
    async createJpegPart(fileName, bytes) {
      const file = new File(Paths.cache, fileName);
      file.write(bytes);
      return {
        value: { uri: file.uri, name: fileName, type: 'image/jpeg' } as unknown as Blob,
        dispose: () => deleteFileIfExists(file.uri),
      };
    },
  };
}
