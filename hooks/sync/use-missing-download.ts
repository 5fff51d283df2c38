import { type QueryKey, useQuery } from '@tanstack/react-query';

import type { LoadState } from '@/lib/load-state';

export interface MissingDownloadOptions {
  queryKey: QueryKey;
  isMissing: boolean;
  downloadData: () => Promise<unknown>;
  /** `week` in "This week hasn't been downloaded". */
  subjectName: string;
}

/** Downloads data into the cache while a screen needs it and the phone does not have it. */
export function useMissingDownload({
  queryKey,
  isMissing,
  downloadData,
  subjectName,
}: MissingDownloadOptions): LoadState {
  const { status, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => downloadData().then(() => true),
    enabled: isMissing,
  });
  if (!isMissing) return { status: 'ready' };
  if (status === 'pending' || isFetching) return { status: 'loading' };
  if (status === 'success') return { status: 'ready' };
  return {
    status: 'failed',
    title: `This ${subjectName} hasn’t been downloaded`,
    message: 'It will appear when this phone is connected.',
    retryLoad: () => void refetch(),
  };
}
