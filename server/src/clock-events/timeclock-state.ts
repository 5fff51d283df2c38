import {
  type ClockEvent,
  type PlannedTimeEntry,
  type Shift,
  shiftSchema,
  type ShiftStatus,
  type TimeEntry,
  timeEntrySchema,
  type TimeRange,
} from '@home-care-clock/domain';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import { SHIFT_EVENTS_JSON } from './sql-fragments';
import { buildRecordJson } from '../database/record-json';
import type { Database } from '../database/tables';
import { SHIFT_JSON } from '../shifts/sql-fragments';
import { IS_OPEN_OR_LONG_ENTRY } from '../time-entries/sql-fragments';

/** A `time_entries` row with the status of its shift. */
export interface EntryState extends TimeEntry, PlannedTimeEntry {
  shiftStatus: ShiftStatus;
}

/** What the EVV rules need to know before clock events are added to `shift`. */
export interface TimeclockState {
  shift: Shift;
  shiftEvents: ClockEvent[];
  entry: EntryState | null;
  otherEntries: EntryState[];
}

const ENTRY_STATE_JSON = buildRecordJson(
  'timeEntries',
  timeEntrySchema.extend({ deferred: z.boolean(), shiftStatus: shiftSchema.shape.status }),
  { shiftStatus: sql`(select status from shifts where shifts.id = time_entries.shift_id)` },
);

const SELECT_OTHER_ENTRIES = sql`
  select ${ENTRY_STATE_JSON} from time_entries
  where user_id = shifts.caregiver_id and shift_id <> shifts.id
`;

/**
 * The `TimeclockState` of the current `shifts` row. `otherEntries` holds at least the caregiver's
 * open entries and those that overlap the time from `from` to `to`.
 */
export function buildTimeclockStateJson(
  from: RawBuilder<unknown> | string,
  to: RawBuilder<unknown> | string,
): RawBuilder<TimeclockState> {
  return sql`json_build_object(
    'shift', ${SHIFT_JSON},
    'shiftEvents', ${SHIFT_EVENTS_JSON},
    'entry', (select ${ENTRY_STATE_JSON} from time_entries where shift_id = shifts.id),
    'otherEntries', array(
      ${SELECT_OTHER_ENTRIES} and ${IS_OPEN_OR_LONG_ENTRY}
      union all
      ${SELECT_OTHER_ENTRIES} and not ${IS_OPEN_OR_LONG_ENTRY}
        and clock_in_at between ${from}::timestamptz - interval '24 hours' and ${to}
        and clock_out_at > ${from}
    )
  )`;
}

/** The caller must hold the lock on the shift's caregiver. */
export async function getTimeclockState(
  transaction: Database,
  shiftId: string,
  { from, to }: TimeRange,
): Promise<TimeclockState> {
  const { state } = await transaction
    .selectFrom('shifts')
    .select(buildTimeclockStateJson(from, to).as('state'))
    .where('id', '=', shiftId)
    .executeTakeFirstOrThrow();
  return state;
}
