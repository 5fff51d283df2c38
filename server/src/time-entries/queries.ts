import {
  calculateOverlapMinutes,
  type ClockFlag,
  collectFlags,
  type Page,
  type RouteRequest,
  type TimeEntryDetail,
  timeEntrySchema,
} from '@home-care-clock/domain';
import { sql } from 'kysely';

import { COUNTED_UNTIL } from './sql-fragments';
import { isVisibleToCaller } from '../auth/visibility';
import { selectShiftSummary } from '../database/json-fragments';
import { fetchPage, type SortOrder } from '../database/pagination';
import { matchesRecordFilters } from '../database/record-filters';
import type { RequestContext } from '../http/request-context';

const CLOCK_IN_ORDER: SortOrder = {
  keys: [
    ['timeEntries.clockInAt', 'instant'],
    ['timeEntries.shiftId', 'id'],
  ],
  direction: 'asc',
};

const SHIFT_EVENT_FLAGS = sql<ClockFlag[]>`array(
  select unnest(flags) from clock_events where clock_events.shift_id = time_entries.shift_id
)`;

export async function listTimeEntries(
  { database, caller }: RequestContext,
  filters: RouteRequest<'listTimeEntries'>['query'],
): Promise<Page<TimeEntryDetail>> {
  const query = database
    .selectFrom('timeEntries')
    .select(timeEntrySchema.keyof().options)
    .select([
      SHIFT_EVENT_FLAGS.as('flags'),
      COUNTED_UNTIL.as('countedUntil'),
      selectShiftSummary('timeEntries.shiftId').as('shift'),
    ])
    .where(isVisibleToCaller(caller, 'timeEntries.userId'))
    .where('deferred', '=', false)
    .where(
      matchesRecordFilters(filters, {
        time: 'timeEntries.clockInAt',
        userId: 'timeEntries.userId',
      }),
    );

  const { items, nextCursor } = await fetchPage(query, filters, CLOCK_IN_ORDER);
  return {
    items: items.map(({ countedUntil, ...entry }) => ({
      ...entry,
      flags: collectFlags([entry]),
      overlapMinutes: calculateOverlapMinutes(entry, countedUntil),
    })),
    nextCursor,
  };
}
