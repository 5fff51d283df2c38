import { randomUUID } from 'node:crypto';

import { File, Paths } from './expo-file-system';

/** In the mocks an image file holds this description as JSON, in place of pixels. */
export interface MockImage {
  format: string;
  width: number;
  height: number;
  hasGpsTags: boolean;
}

export function writeTemporaryImage(image: MockImage) {
  const file = new File(Paths.cache, `${randomUUID()}.${image.format}`);
  file.write(new Uint8Array(Buffer.from(JSON.stringify(image))));
  return { uri: file.uri, width: image.width, height: image.height };
}

export function decodeImage(bytes: Uint8Array = new Uint8Array()): MockImage {
  return JSON.parse(Buffer.from(bytes).toString());
}
