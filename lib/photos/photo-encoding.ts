import { MAX_PHOTO_SIDE_PIXELS } from '@home-care-clock/domain';
import { fromByteArray } from 'base64-js';

import type { ImageService, PickedImage } from '@/lib/services';

/** Re-encodes `image` as a JPEG without metadata. It is scaled down to the limit, never up. */
export function encodePhoto(images: ImageService, image: PickedImage): Promise<Uint8Array> {
  const { width, height } = image;
  const resize =
    width >= height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS };
  return images.encodeJpeg(image, Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS ? resize : null);
}

/** A data URI lets a photo be displayed without writing it to disk in clear. */
export function createJpegDataUri(jpegBytes: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`;
}
