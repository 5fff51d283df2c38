import { useState } from 'react';

import { useApi } from '@/hooks/remote/use-api';
import { useRemoteList } from '@/hooks/remote/use-remote-data';
import type { PersonOption } from '@/lib/forms/shift-form';
import type { SearchResults } from '@/lib/load-state';

const RESULT_COUNT = 20;

/** Searches the agency's active clients or users. */
export function usePersonSearch(
  routeName: 'listClients' | 'listUsers',
): SearchResults<PersonOption> {
  const { sendRequest } = useApi();
  const [searchText, setSearchText] = useState('');
  const list = useRemoteList<PersonOption>(
    [routeName, searchText],
    async (pageQuery) => {
      const { items, nextCursor } = await sendRequest(routeName, {
        query: { ...pageQuery, search: searchText, active: 'true' },
      });
      const people = items.map((item) =>
        'name' in item
          ? { id: item.id, name: item.name, detail: item.address }
          : { id: item.id, name: item.displayName, detail: item.email },
      );
      return { items: people, nextCursor };
    },
    { limit: RESULT_COUNT, keepsPreviousItems: true },
  );
  return { ...list, searchText, setSearchText };
}
