import { hasRole, type Page, type RouteRequest, type ShiftDetail } from '@home-care-clock/domain';
import { type RawBuilder, sql } from 'kysely';

import { buildShiftDetailJson } from './sql-fragments';
import { decodeCursor, splitPage } from '../database/pagination';
import { type PreparedStatement, prepareStatement } from '../database/prepared-statement';
import type { SerializedJson } from '../http/register-route';
import type { RequestContext } from '../http/request-context';

const FIRST_PAGE_CURSOR = ['-infinity', '00000000-0000-0000-0000-000000000000'];

type ListValues = [
  agencyId: string,
  from: string,
  to: string,
  cursorStart: unknown,
  cursorId: unknown,
  rowLimit: number,
  clockedInUserId: string | null,
  isCoordinator: boolean,
  caregiverId?: string,
];

interface ListRow {
  json: string;
  start: string;
  id: string;
}

function prepareListStatement(
  name: string,
  scope: RawBuilder<unknown>,
): PreparedStatement<ListValues, ListRow> {
  const overlapsRange = sql`(shifts.end_at > $2 and shifts.start_at < $3)`;
  const followsCursor = sql`(shifts.start_at > $4 or (shifts.start_at = $4 and shifts.id > $5))`;
  // The constraint `shifts_duration` gives the index scan its lower bound.
  return prepareStatement(
    name,
    sql`
      select ${buildShiftDetailJson(sql`$8`)}::text as json,
        format_instant(shifts.start_at) as start, shifts.id
      from (
        (
          select * from shifts
          where ${scope} and ${overlapsRange} and ${followsCursor}
            and start_at >= greatest($2::timestamptz - interval '24 hours', $4)
          order by start_at, id limit $6
        )
        union all
        select shifts.* from time_entries join shifts on shifts.id = time_entries.shift_id
        where time_entries.user_id = $7 and time_entries.status = 'open'
          and not ${overlapsRange} and ${followsCursor}
        order by start_at, id limit $6
      ) shifts
      order by shifts.start_at, shifts.id
    `,
  );
}

const LIST_AGENCY_SHIFTS = prepareListStatement('list_agency_shifts', sql`agency_id = $1`);
export const LIST_CAREGIVER_SHIFTS = prepareListStatement(
  'list_caregiver_shifts',
  sql`agency_id = $1 and caregiver_id = $9`,
);

/** The most frequent read. PostgreSQL builds each item's JSON, which is sent without parsing. */
export async function listShifts(
  { pool, caller }: RequestContext,
  { from, to, cursor, limit, ...query }: RouteRequest<'listShifts'>['query'],
): Promise<Page<ShiftDetail> | SerializedJson<Page<ShiftDetail>>> {
  const isCoordinator = hasRole(caller.role, 'coordinator');
  const caregiverId = query.caregiverId ?? (isCoordinator ? undefined : caller.id);
  const includesCaller = caregiverId === undefined || caregiverId === caller.id;
  if (!isCoordinator && !includesCaller) return { items: [], nextCursor: null };

  const [cursorStart, cursorId] =
    cursor === undefined ? FIRST_PAGE_CURSOR : decodeCursor(cursor, ['instant', 'id']);
  const values = [
    caller.agencyId,
    from,
    to,
    cursorStart,
    cursorId,
    limit + 1,
    includesCaller ? caller.id : null,
    isCoordinator,
  ] as const;
  const rows = await (caregiverId === undefined
    ? LIST_AGENCY_SHIFTS.execute(pool, [...values])
    : LIST_CAREGIVER_SHIFTS.execute(pool, [...values, caregiverId]));

  const { items, nextCursor } = splitPage(rows, limit, ({ start, id }) => [start, id]);
  const itemsJson = items.map(({ json }) => json).join(',');
  const pageJson = `{"items":[${itemsJson}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  return pageJson as SerializedJson<Page<ShiftDetail>>;
}
