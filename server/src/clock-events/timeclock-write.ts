import { randomUUID } from 'node:crypto';

import {
  clearMissedStatus,
  type ClockEvent,
  deriveShiftStatus,
  needsReview,
  planTimeEntries,
  toIsoString,
} from '@home-care-clock/domain';
import { CompiledQuery, sql } from 'kysely';

import type { EntryState, TimeclockState } from './timeclock-state';
import { prepareStatement } from '../database/prepared-statement';
import type { Database } from '../database/tables';
import { getNextUpdatedAt } from '../shifts/sql-fragments';

type WriteValues = [agencyId: string, eventsJson: string, entriesJson: string, now: string];

/**
 * Stores clock events with everything that they imply. Entries are written in array order, so the
 * entry that closes precedes the one that opens, as `time_entries_one_open` requires.
 */
export const WRITE_CLOCK_EVENTS = prepareStatement<WriteValues>(
  'write_clock_events',
  sql`
    with new_events as (
      select * from json_to_recordset($2) as fields(
        id uuid, "shiftId" uuid, "userId" uuid, kind text, "deviceTime" timestamptz,
        "deviceSentAt" timestamptz, "serverTime" timestamptz, lat float8, lng float8,
        "accuracyM" float8, "distanceM" float8, "clientLat" float8, "clientLng" float8,
        "geofenceMeters" integer, flags text[], "violationCode" text, comment text, source text,
        "correctionId" uuid, "needsReview" boolean
      )
    ), planned_entries as (
      select * from json_to_recordset($3) as fields(
        id uuid, "shiftId" uuid, "userId" uuid, "clockInId" uuid, "clockOutId" uuid,
        "clockInAt" timestamptz, "clockOutAt" timestamptz, minutes integer, status text,
        deferred boolean, "shiftStatus" text
      )
    ), inserted_events as (
      insert into clock_events (
        agency_id, id, shift_id, user_id, kind, device_time, device_sent_at, server_time, lat, lng,
        accuracy_m, distance_m, client_lat, client_lng, geofence_meters, flags, violation_code,
        comment, source, correction_id
      )
      select $1::uuid, id, "shiftId", "userId", kind, "deviceTime", "deviceSentAt", "serverTime",
        lat, lng, "accuracyM", "distanceM", "clientLat", "clientLng", "geofenceMeters", flags,
        "violationCode", comment, source, "correctionId"
      from new_events
    ), queued_events as (
      insert into clock_event_review_queue (agency_id, clock_event_id, device_time)
      select $1, id, "deviceTime" from new_events where "needsReview"
    ), written_entries as (
      insert into time_entries (
        agency_id, id, shift_id, user_id, clock_in_id, clock_out_id, clock_in_at, clock_out_at,
        minutes, status, deferred
      )
      select $1, id, "shiftId", "userId", "clockInId", "clockOutId", "clockInAt", "clockOutAt",
        minutes, status, deferred
      from planned_entries
      on conflict (shift_id) do update set
        clock_in_id = excluded.clock_in_id, clock_out_id = excluded.clock_out_id,
        clock_in_at = excluded.clock_in_at, clock_out_at = excluded.clock_out_at,
        minutes = excluded.minutes, status = excluded.status, deferred = excluded.deferred
    )
    update shifts set status = "shiftStatus", updated_at = ${getNextUpdatedAt(sql`$4`)}
    from planned_entries
    where shifts.id = "shiftId" and shifts.status <> "shiftStatus"
  `,
);

/** The entries, and the statuses of their shifts, once `newEvents` are added to `state.shift`. */
export function planEntryStates(state: TimeclockState, newEvents: ClockEvent[]): EntryState[] {
  const { shift, shiftEvents, otherEntries } = state;
  return planTimeEntries([...shiftEvents, ...newEvents], otherEntries).map((entry) => {
    const storedEntry =
      otherEntries.find(({ shiftId }) => shiftId === entry.shiftId) ?? state.entry;
    const status = storedEntry?.shiftStatus ?? shift.status;
    return {
      ...entry,
      id: storedEntry?.id ?? randomUUID(),
      userId: shift.caregiverId,
      shiftStatus: entry.deferred ? clearMissedStatus(status) : deriveShiftStatus(status, entry),
    };
  });
}

export function buildWriteValues(
  agencyId: string,
  newEvents: ClockEvent[],
  entries: EntryState[],
  now: number,
): WriteValues {
  const events = newEvents.map((event) => ({ ...event, needsReview: needsReview(event.flags) }));
  return [agencyId, JSON.stringify(events), JSON.stringify(entries), toIsoString(now)];
}

/** Runs `WRITE_CLOCK_EVENTS` in a Kysely transaction that holds the caregiver's lock. */
export async function appendClockEvents(
  transaction: Database,
  state: TimeclockState,
  newEvents: ClockEvent[],
  now: number,
): Promise<void> {
  const entries = planEntryStates(state, newEvents);
  const values = buildWriteValues(state.shift.agencyId, newEvents, entries, now);
  await transaction.executeQuery(CompiledQuery.raw(WRITE_CLOCK_EVENTS.text, values));
}
