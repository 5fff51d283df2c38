import { compareStrings, type Page, type PageQuery, type TimeRange } from '@home-care-clock/domain';

import type { CallerContext } from './handler-types';
import { canSeeRecordsOf } from './records';

/** Whether the caller sees the record, and it passes the filters that most lists share. */
export function isListed(
  context: CallerContext,
  query: Partial<TimeRange & { userId: string; shiftId: string }>,
  record: { time: string; userId: string; shiftId?: string | null },
): boolean {
  return (
    canSeeRecordsOf(context, record.userId) &&
    matchesFilter(query.userId, record.userId) &&
    matchesFilter(query.shiftId, record.shiftId) &&
    (query.from === undefined || record.time >= query.from) &&
    (query.to === undefined || record.time < query.to)
  );
}

export function matchesFilter<Value>(filter: Value | undefined, value: Value): boolean {
  return filter === undefined || filter === value;
}

/** Orders `records` by `getSortKey`, then by id. A cursor is the sort key and id of the last item. */
export function createPage<Item extends { id: string }>(
  records: Item[],
  { cursor, limit }: PageQuery,
  getSortKey: (record: Item) => string,
  direction: 'asc' | 'desc' = 'asc',
): Page<Item> {
  const sign = direction === 'asc' ? 1 : -1;
  const rows = records
    .map((record) => ({ record, key: `${getSortKey(record)}\t${record.id}` }))
    .filter(({ key }) => cursor === undefined || compareStrings(key, cursor) === sign)
    .sort((first, second) => sign * compareStrings(first.key, second.key));
  return {
    items: rows.slice(0, limit).map(({ record }) => record),
    nextCursor: rows.length > limit ? (rows[limit - 1]?.key ?? null) : null,
  };
}
