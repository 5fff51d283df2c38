import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useStoreSelector } from '@/hooks/use-store';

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
    if (canFetch) void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [canFetch, queryClient]);
  return queryClient;
}
