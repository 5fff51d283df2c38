import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useStoreSelector } from '@/hooks/use-store';

/** Keeps one failing and one succeeding query from toggling the offline status in a loop. */
const MIN_REFETCH_INTERVAL_MS = 5000;

function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}

/**
 * The client for data that is not kept offline. It lives in memory only, ends with the sign-in
 * session, and refetches when the app is back in the foreground or online.
 */
export function useQueryClientSetup(): QueryClient {
  const [queryClient] = useState(createQueryClient);
  const canFetch = useStoreSelector(
    ({ device }) => !device.isOffline && device.appStatus === 'active',
  );
  useEffect(() => {
    if (!canFetch) return;
    void queryClient.invalidateQueries(
      { predicate: (query) => query.isStaleByTime(MIN_REFETCH_INTERVAL_MS) },
      { cancelRefetch: false },
    );
  }, [canFetch, queryClient]);
  return queryClient;
}
