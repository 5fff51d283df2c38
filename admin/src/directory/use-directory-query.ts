import type { Page } from '@home-care-clock/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { DirectoryDefinition, DirectoryRecord } from './directory-definition';

const PAGE_SIZE = 50;
const SEARCH_DEBOUNCE_MS = 200;
const ACTIVE_PARAMETER_BY_FILTER = {
  active: 'true',
  deactivated: 'false',
  all: undefined,
} as const;

export type StatusFilter = keyof typeof ACTIVE_PARAMETER_BY_FILTER;

export interface DirectoryFilters {
  search: string;
  status: StatusFilter;
}

export interface DirectoryResult<Item> {
  records: Item[];
  /** The filters that produced `records`, which lag behind the controls while a request runs. */
  filters: DirectoryFilters;
}

function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

/** Searches and pages on the server, so the cost does not grow with the size of the agency. */
export function useDirectoryQuery<Item extends DirectoryRecord>(
  { noun, listRecords }: DirectoryDefinition<Item>,
  { search: typedSearch, status }: DirectoryFilters,
): UseInfiniteQueryResult<DirectoryResult<Item>> {
  const search = useDebouncedValue(typedSearch.trim(), SEARCH_DEBOUNCE_MS);
  const filters = { search, status };
  return useInfiniteQuery({
    queryKey: [noun, 'list', filters],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const active = ACTIVE_PARAMETER_BY_FILTER[status];
      const page = await listRecords({ search, active, cursor, limit: PAGE_SIZE }, signal);
      return { ...page, filters };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<Item> & { filters: DirectoryFilters }) => page.nextCursor,
    select: ({ pages }) => ({
      records: pages.flatMap((page) => page.items),
      filters: pages[0]?.filters ?? filters,
    }),
    placeholderData: keepPreviousData,
  });
}
