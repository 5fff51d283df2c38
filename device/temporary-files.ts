import { File } from 'expo-file-system';

import { deleteFileIfExists } from '@/device/delete-file';
import type { TemporaryFiles } from '@/device/image-service';

export function createTemporaryFiles(): TemporaryFiles {
  return { readFile: (uri) => new File(uri).bytes(), deleteFile: deleteFileIfExists };
}
