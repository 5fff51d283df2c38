import type { TimeRange } from '@home-care-clock/domain';
import { type RawBuilder, sql } from 'kysely';

import { COUNTED_UNTIL } from '../time-entries/sql-fragments';

/** One record that counts toward a caregiver's week. */
export interface ActivityRow {
  caregiverId: string;
  caregiverName: string;
  employeeNumber: string | null;
  kind: 'entry' | 'trip' | 'pending_correction' | 'unreviewed_event';
  /** The instant that decides the week. For an entry it is the clock-in. */
  countedAt: string;
  /** Minutes of an entry, miles of a trip, otherwise 1. */
  quantity: number;
  /** Set only on a closed entry. */
  clockOutAt: string | null;
  countedUntil: string | null;
}

/** The agency's activity in the range, ordered by caregiver and then by time. */
export function selectActivityRows(
  agencyId: string,
  { from, to }: TimeRange,
): RawBuilder<ActivityRow> {
  // A correction or a clock event counts on the date that its visit has in visits.csv.
  const unresolvedRecords = sql`
    select shift_id, 'pending_correction' as kind
    from corrections where agency_id = ${agencyId} and status = 'pending'
    union all
    select clock_events.shift_id, 'unreviewed_event'
    from clock_event_review_queue queue
    join clock_events on clock_events.id = queue.clock_event_id
    where queue.agency_id = ${agencyId}
  `;
  return sql`
    select
      users.id as caregiver_id, users.display_name as caregiver_name, users.employee_number,
      activity.kind, activity.counted_at, activity.quantity, activity.clock_out_at,
      (
        select ${COUNTED_UNTIL} from time_entries where time_entries.id = activity.entry_id
      ) as counted_until
    from (
      select user_id, 'entry' as kind, clock_in_at as counted_at,
        minutes::double precision as quantity, id as entry_id, clock_out_at
      from time_entries where agency_id = ${agencyId}
      union all
      select user_id, 'trip', start_at, miles, null, null
      from trips where agency_id = ${agencyId}
      union all
      select shifts.caregiver_id, unresolved.kind,
        coalesce(time_entries.clock_in_at, shifts.start_at), 1, null, null
      from (${unresolvedRecords}) unresolved
      join shifts on shifts.id = unresolved.shift_id
      left join time_entries on time_entries.shift_id = shifts.id
    ) activity
    join users on users.id = activity.user_id
    where activity.counted_at >= ${from} and activity.counted_at < ${to}
    order by lower(users.display_name), users.id, activity.counted_at
  `;
}
