import {
  type ClockEvent,
  type ClockEventInput,
  type ClockEventResult,
  type Geofence,
  receiveClockEvent,
} from '@home-care-clock/domain';
import { sql } from 'kysely';
import type pg from 'pg';

import { buildTimeclockStateJson, type TimeclockState } from './timeclock-state';
import { buildWriteValues, planEntryStates, WRITE_CLOCK_EVENTS } from './timeclock-write';
import { isPrimaryKeyViolation } from '../database/database-errors';
import { createIdConflictError, type CreateResult } from '../database/idempotent-create';
import { prepareStatement, runPipeline } from '../database/prepared-statement';
import { requireRecord } from '../http/api-errors';
import type { PublicContext } from '../http/request-context';
import { LOCK_CAREGIVER } from '../shifts/caregiver-lock';

export interface ClockEventSender {
  userId: string;
  isAccountDeactivated: boolean;
}

interface ClockContextRow {
  state: TimeclockState;
  earliestStart: string;
  geofence: Geofence;
}

/** Reads the shift of the stored event with this id if there is one, otherwise `shiftId`. */
export const READ_CLOCK_CONTEXT = prepareStatement<
  [eventId: string, shiftId: string, deviceTime: string],
  ClockContextRow
>(
  'read_clock_context',
  sql`
    select
      ${buildTimeclockStateJson(sql`least($3, own_entry.clock_in_at)`, sql`$3`)} as state,
      format_instant(shifts.earliest_start_at) as "earliestStart",
      json_build_object(
        'lat', clients.lat, 'lng', clients.lng, 'radiusMeters', agencies.geofence_meters
      ) as geofence
    from shifts
    join clients on clients.id = shifts.client_id
    join agencies on agencies.id = shifts.agency_id
    left join time_entries own_entry on own_entry.shift_id = shifts.id
    where shifts.id = coalesce((select shift_id from clock_events where id = $1), $2)
  `,
);

function buildResult(
  clockEvent: ClockEvent,
  { shift, entry }: Pick<TimeclockState, 'shift' | 'entry'>,
): ClockEventResult {
  if (!entry) return { clockEvent, timeEntry: null, shiftStatus: shift.status };
  const { deferred, shiftStatus, ...timeEntry } = entry;
  return { clockEvent, timeEntry: deferred ? null : timeEntry, shiftStatus };
}

async function runTransaction(
  client: pg.PoolClient,
  sender: ClockEventSender,
  input: ClockEventInput,
  now: number,
): Promise<CreateResult<ClockEventResult>> {
  const [, , [row]] = await runPipeline(client, () => [
    client.query('begin'),
    LOCK_CAREGIVER.execute(client, [sender.userId]),
    READ_CLOCK_CONTEXT.execute(client, [input.id, input.shiftId, input.deviceTime]),
  ]);
  const isOwnShift = row?.state.shift.caregiverId === sender.userId;

  // The id is looked up before any rule, so that a retry is never judged as a second event.
  const storedEvent = row?.state.shiftEvents.find(({ id }) => id === input.id);
  if (storedEvent && !isOwnShift) throw createIdConflictError(input.id);
  const { state, ...reference } = requireRecord(isOwnShift ? row : null, 'shift', input.shiftId);
  if (storedEvent) {
    await client.query('rollback');
    return { record: buildResult(storedEvent, state), created: false };
  }

  const event = receiveClockEvent(input, { ...state, ...reference, ...sender }, now);
  const entries = planEntryStates(state, [event]);
  const values = buildWriteValues(state.shift.agencyId, [event], entries, now);
  await runPipeline(client, () => [
    WRITE_CLOCK_EVENTS.execute(client, values),
    client.query('commit'),
  ]);
  const record = buildResult(event, { shift: state.shift, entry: entries[0] ?? null });
  return { record, created: true };
}

/** Stores a clock event exactly once. Resolves only after the transaction has committed. */
export async function recordClockEvent(
  { pool, now }: PublicContext,
  sender: ClockEventSender,
  input: ClockEventInput,
): Promise<CreateResult<ClockEventResult>> {
  const client = await pool.connect();
  try {
    const result = await runTransaction(client, sender, input, now);
    client.release();
    return result;
  } catch (error) {
    // `release` discards a connection whose rollback failed.
    await client.query('rollback').then(() => client.release(), client.release);
    throw isPrimaryKeyViolation(error) ? createIdConflictError(input.id) : error;
  }
}
