import type { Client, Page, RouteRequest, User } from '@home-care-clock/domain';

import { getVisibleClient } from '../client-access';
import type { CallerContext, HandlerGroup } from '../handler-types';
import { createPage, matchesFilter } from '../lists';
import { filterRecords } from '../records';
import { grantsClientAccess } from '../shift-records';

/** `search` matches part of the name. The real server also searches other fields. */
function listDirectory<Item extends User | Client>(
  { caller }: CallerContext,
  { search = '', active, ...pageQuery }: RouteRequest<'listUsers'>['query'],
  records: Map<string, Item>,
  getName: (record: Item) => string,
): Page<Item> {
  const getSortKey = (record: Item): string => getName(record).toLowerCase();
  const matchingRecords = filterRecords(
    records,
    (record) =>
      record.agencyId === caller.agencyId &&
      matchesFilter(active, record.active) &&
      getSortKey(record).includes(search.toLowerCase()),
  );
  return createPage(matchingRecords, pageQuery, getSortKey);
}

export const DIRECTORY_HANDLERS = {
  listUsers: (context, { query }) =>
    listDirectory(context, query, context.state.users, ({ displayName }) => displayName),

  listClients: (context, { query }) =>
    listDirectory(context, query, context.state.clients, ({ name }) => name),

  getClient: (context, { params }) => getVisibleClient(context, params.id, grantsClientAccess),
} satisfies HandlerGroup;
