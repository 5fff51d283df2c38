import { describeError, MINUTE_MS, type Page } from '@home-care-clock/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { LoadedData, LoadState, RemoteList } from '@/lib/load-state';

interface QueryState {
  data: unknown;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

function getLoadState({ data, error, isFetching, refetch }: QueryState): LoadState {
  if (data !== undefined) return { status: 'ready' };
  if (!error || isFetching) return { status: 'loading' };
  return {
    status: 'failed',
    title: 'This couldn’t be loaded',
    message: describeError(error),
    retryLoad: () => void refetch(),
  };
}

/** Data reloads when its screen is focused, and every minute while it stays focused. */
function useRefreshOptions(): { enabled: boolean; refetchInterval: number } {
  return { enabled: useIsFocused(), refetchInterval: MINUTE_MS };
}

export function useRemoteData<Data>(
  queryKey: QueryKey,
  fetchData: () => Promise<Data>,
): LoadedData<Data> {
  const query = useQuery({ queryKey, queryFn: fetchData, ...useRefreshOptions() });
  return { data: query.data, loadState: getLoadState(query) };
}

export function useRemoteList<Item>(
  queryKey: QueryKey,
  fetchPage: (pageQuery: { cursor?: string; limit: number }) => Promise<Page<Item>>,
  { limit = 50, keepsPreviousItems = false }: { limit?: number; keepsPreviousItems?: boolean } = {},
): RemoteList<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam, limit }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    ...useRefreshOptions(),
  });
  return {
    items: query.data?.pages.flatMap((page) => page.items) ?? [],
    loadState: getLoadState(query),
    hasNextPage: query.hasNextPage,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    refreshList: () => query.refetch(),
  };
}
