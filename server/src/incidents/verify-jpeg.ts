import { ApiError, MAX_PHOTO_SIDE_PIXELS } from '@home-care-clock/domain';
import sharp from 'sharp';

import { createValidationError } from '../http/api-errors';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// No photo is decoded twice, so the operation cache would only retain memory.
sharp.cache(false);

function throwInvalidJpeg(): never {
  throw new ApiError('unsupported_media_type', 'file is not a complete JPEG image');
}

/** Throws unless `content` decodes as a JPEG whose sides are within `MAX_PHOTO_SIDE_PIXELS`. */
export async function verifyJpeg(content: Buffer): Promise<void> {
  // Keeps uploads away from sharp's parsers for other formats.
  if (!content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throwInvalidJpeg();

  // `metadata` reads only the header, so declared dimensions are refused before any decoding.
  const image = sharp(content, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwInvalidJpeg);
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    const limit = MAX_PHOTO_SIDE_PIXELS.toLocaleString('en-US');
    throw createValidationError({ file: `A photo can be at most ${limit} pixels on each side.` });
  }
  await image.resize(1, 1, { fit: 'fill' }).raw().toBuffer().catch(throwInvalidJpeg);
}
