import { MAX_PHOTO_BYTES, MINUTE_MS } from '@home-care-clock/domain';

import { createJpegDataUri, encodePhoto } from '@/lib/photos/photo-encoding';
import type { PickedImage } from '@/lib/services';
import { type AppThunk, requireUser } from '@/store/dependencies';

/** Null when camera permission is denied. */
export function pickImages(
  source: 'camera' | 'library',
  selectionLimit: number,
): AppThunk<Promise<PickedImage[] | null>> {
  return async (_dispatch, _getState, { services: { images }, backgroundTracker }) => {
    const isPermitted =
      source === 'library' ||
      (await backgroundTracker.runSystemDialog(() => images.requestCameraPermission()));
    return isPermitted
      ? backgroundTracker.runSystemDialog(() => images.pickImages(source, selectionLimit))
      : null;
  };
}

/** Re-encodes and encrypts `image`. Returns the photo's id, or null when it is over the size limit. */
export function storePhoto(image: PickedImage): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, dependencies) => {
    const { images, crypto } = dependencies.services;
    const jpegBytes = await encodePhoto(images, image);
    if (jpegBytes.byteLength > MAX_PHOTO_BYTES) return null;
    const photoId = crypto.generateUuid();
    await requireUser(dependencies).photos.writePhoto(photoId, jpegBytes);
    return photoId;
  };
}

/** A data URI of the photo, from the phone while it is unsent and otherwise from the server. */
export function loadPhoto(
  incidentId: string | null,
  photoId: string,
): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, dependencies) => {
    const { photos, sendRequest } = requireUser(dependencies);
    const storedBytes = await photos.readPhoto(photoId);
    if (storedBytes) return createJpegDataUri(storedBytes);
    if (incidentId === null) return null;
    const params = { id: incidentId, photoKey: photoId };
    return createJpegDataUri(
      new Uint8Array(await sendRequest('getIncidentPhoto', { params }, { timeoutMs: MINUTE_MS })),
    );
  };
}

export function requestMicrophonePermission(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { services, backgroundTracker }) =>
    backgroundTracker.runSystemDialog(() => services.speech.requestPermission());
}
