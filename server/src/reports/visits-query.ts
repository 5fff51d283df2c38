import type { ClockEvent, DerivedTimeEntry, ShiftStatus, TimeRange } from '@home-care-clock/domain';
import { type RawBuilder, sql } from 'kysely';

import { COUNTED_UNTIL } from '../time-entries/sql-fragments';

export type ReportedClockEvent = Pick<
  ClockEvent,
  'kind' | 'deviceTime' | 'lat' | 'lng' | 'accuracyM' | 'distanceM' | 'flags' | 'comment'
> & { isUnreviewed: boolean };

export interface VisitRow {
  shiftId: string;
  shiftStatus: ShiftStatus;
  startAt: string;
  endAt: string;
  serviceCode: string;
  clientId: string;
  clientName: string;
  medicaidId: string | null;
  address: string;
  caregiverId: string;
  caregiverName: string;
  employeeNumber: string | null;
  /** Null for a missed visit. */
  entry: (DerivedTimeEntry & { countedUntil: string | null }) | null;
  /** What phones recorded, earliest first. Events written by corrections are left out. */
  deviceEvents: ReportedClockEvent[];
  /** The approved correction that set the entry's times. */
  correction: { reason: string; approverName: string; reviewedAt: string } | null;
  hasPendingCorrection: boolean;
}

const ENTRY = sql`json_build_object(
  'shiftId', shift_id,
  'status', status,
  'clockInId', clock_in_id,
  'clockOutId', clock_out_id,
  'clockInAt', format_instant(clock_in_at),
  'clockOutAt', format_instant(clock_out_at),
  'minutes', minutes,
  'countedUntil', format_instant(${COUNTED_UNTIL})
)`;

const APPROVED_CORRECTION = sql`case when time_entries.status = 'corrected' then (
  select json_build_object(
    'reason', corrections.reason,
    'approverName', users.display_name,
    'reviewedAt', format_instant(corrections.reviewed_at)
  )
  from clock_events
  join corrections on corrections.id = clock_events.correction_id
  join users on users.id = corrections.reviewer_id
  where clock_events.id = time_entries.clock_in_id
) end`;

const DEVICE_EVENTS = sql`array_to_json(array(
  select json_build_object(
    'kind', kind,
    'deviceTime', format_instant(device_time),
    'lat', lat,
    'lng', lng,
    'accuracyM', accuracy_m,
    'distanceM', distance_m,
    'flags', flags,
    'comment', comment,
    'isUnreviewed', flags <> '{}' and exists (
      select from clock_event_review_queue where clock_event_id = clock_events.id
    )
  )
  from clock_events
  where clock_events.shift_id = shifts.id and source = 'device'
  order by device_time, id
))`;

/** Entries whose clock-in is in the range and missed shifts that start in it, in time order. */
export function selectVisitRows(agencyId: string, { from, to }: TimeRange): RawBuilder<VisitRow> {
  return sql`
    select
      visits.shift_id, visits.entry, visits.correction,
      shifts.status as shift_status, shifts.start_at, shifts.end_at, shifts.service_code,
      shifts.client_id, clients.name as client_name, clients.medicaid_id, clients.address,
      shifts.caregiver_id, users.display_name as caregiver_name, users.employee_number,
      ${DEVICE_EVENTS} as device_events,
      exists (
        select from corrections where corrections.shift_id = shifts.id and status = 'pending'
      ) as has_pending_correction
    from (
      (
        select shift_id, clock_in_at as visit_time,
          ${ENTRY} as entry, ${APPROVED_CORRECTION} as correction
        from time_entries
        where agency_id = ${agencyId} and clock_in_at >= ${from} and clock_in_at < ${to}
        order by clock_in_at, shift_id
      ) union all (
        select id, start_at, null::json, null::json
        from shifts
        where agency_id = ${agencyId} and start_at >= ${from} and start_at < ${to}
          and status = 'missed'
          and not exists (select from time_entries where time_entries.shift_id = shifts.id)
        order by start_at, id
      )
    ) visits
    join shifts on shifts.id = visits.shift_id
    join clients on clients.id = shifts.client_id
    join users on users.id = shifts.caregiver_id
    order by visits.visit_time, visits.shift_id
  `;
}
