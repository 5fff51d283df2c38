import { MAX_INCIDENT_PHOTOS } from '@home-care-clock/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { useStoreDispatch } from '@/hooks/use-store';
import type { Field } from '@/lib/forms/form';
import { logError } from '@/lib/log-error';
import type { PickedImage } from '@/lib/services';
import { pickImages, storePhoto } from '@/store/thunks/media';

const LIMIT_MESSAGE = `You can attach up to ${MAX_INCIDENT_PHOTOS} photos. Tap one to remove it.`;
const FAILURE_MESSAGE =
  'A photo couldn’t be added. It may be damaged or too large, or the phone may be full.';

export interface PhotoAttachments {
  isCameraDenied: boolean;
  isProcessing: boolean;
  error: string | undefined;
  addPhotos: (source: 'camera' | 'library') => void;
  removePhoto: (photoId: string) => void;
}

export function usePhotoAttachments({
  value: photoIds,
  onChange,
}: Field<string[]>): PhotoAttachments {
  const { images } = useServices();
  const dispatch = useStoreDispatch();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isProcessing, setIsProcessing] = useState(false);
  const [error, setError] = useState<string>();
  const remainingCount = MAX_INCIDENT_PHOTOS - photoIds.length;

  async function attachImages(pickedImages: PickedImage[] | null): Promise<void> {
    if (pickedImages === null) return setIsCameraDenied(true);
    setError(pickedImages.length > remainingCount ? LIMIT_MESSAGE : undefined);
    setIsProcessing(true);
    const attachedIds = [...photoIds];
    for (const image of pickedImages.slice(0, remainingCount)) {
      const photoId = await dispatch(storePhoto(image)).catch(logError);
      if (photoId) {
        attachedIds.push(photoId);
        onChange([...attachedIds]);
      } else {
        setError(FAILURE_MESSAGE);
      }
    }
    setIsProcessing(false);
  }

  const handleMount = useEffectEvent(() => {
    images.isCameraDenied().then(setIsCameraDenied, logError);
    images.getPendingImages().then(attachImages, logError);
  });
  useEffect(() => handleMount(), []);

  return {
    isCameraDenied,
    isProcessing,
    error,
    addPhotos(source) {
      if (remainingCount === 0) return setError(LIMIT_MESSAGE);
      if (!isProcessing)
        dispatch(pickImages(source, remainingCount)).then(attachImages, () =>
          setError(FAILURE_MESSAGE),
        );
    },
    removePhoto(photoId) {
      setError(undefined);
      onChange(photoIds.filter((id) => id !== photoId));
    },
  };
}
