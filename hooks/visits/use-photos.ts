import { useQueries } from '@tanstack/react-query';

import { useStoreDispatch } from '@/hooks/use-store';
import { loadPhoto } from '@/store/thunks/media';

/** `incidentId` is null for the photos of a draft, which are only on the phone. */
export function usePhotos(
  incidentId: string | null,
  photoIds: readonly string[],
): { id: string; uri: string | null }[] {
  const dispatch = useStoreDispatch();
  const results = useQueries({
    queries: photoIds.map((photoId) => ({
      queryKey: ['photo', photoId],
      queryFn: () => dispatch(loadPhoto(incidentId, photoId)),
      staleTime: 'static' as const,
    })),
  });
  return photoIds.map((id, index) => ({ id, uri: results[index]?.data ?? null }));
}
