import type { TimeRange } from '@home-care-clock/domain';

import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import { coversRange } from '@/lib/cache/cache-ranges';
import type { LoadState } from '@/lib/load-state';
import { selectCacheMetadata } from '@/store/selectors/profile';
import { downloadRange } from '@/store/thunks/sync';

import { useMissingDownload } from './use-missing-download';

export function useDownloadedRange({ from, to }: TimeRange, subjectName: string): LoadState {
  const dispatch = useStoreDispatch();
  const isMissing = useStoreSelector(
    (state) => !coversRange(selectCacheMetadata(state).downloadedRanges, { from, to }),
  );
  return useMissingDownload({
    queryKey: ['downloadRange', from, to],
    isMissing,
    downloadData: () => dispatch(downloadRange({ from, to })),
    subjectName,
  });
}
