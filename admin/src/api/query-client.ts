import { QueryClient } from '@tanstack/react-query';

// `networkMode: 'always'` makes an offline request fail with a message instead of pausing.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
