import {
  clientSchema,
  type ShiftDetail,
  shiftDetailSchema,
  shiftSchema,
  timeEntrySchema,
} from '@home-care-clock/domain';
import { type RawBuilder, sql } from 'kysely';

import { SHIFT_GRANTS_CLIENT_ACCESS } from '../auth/visibility';
import { SHIFT_EVENTS_JSON } from '../clock-events/sql-fragments';
import { selectClientSummary, selectUserSummary } from '../database/json-fragments';
import { buildRecordJson } from '../database/record-json';

const SHIFT_TIMES = { start: sql`shifts.start_at`, end: sql`shifts.end_at` };

export const SHIFT_JSON = buildRecordJson('shifts', shiftSchema, SHIFT_TIMES);

export function buildShiftDetailJson(isCoordinator: RawBuilder<unknown>): RawBuilder<ShiftDetail> {
  return buildRecordJson('shifts', shiftDetailSchema, {
    ...SHIFT_TIMES,
    client: sql`case when ${isCoordinator} or ${SHIFT_GRANTS_CLIENT_ACCESS}
      then (
        select ${buildRecordJson('clients', clientSchema)} from clients
        where clients.id = shifts.client_id
      )
      else ${selectClientSummary('shifts.clientId')}
    end`,
    caregiver: selectUserSummary('shifts.caregiverId'),
    clockEvents: SHIFT_EVENTS_JSON,
    timeEntry: sql`(
      select ${buildRecordJson('timeEntries', timeEntrySchema)} from time_entries
      where time_entries.shift_id = shifts.id and not time_entries.deferred
    )`,
  });
}

/** Later than the stored `updatedAt`, even if the clocks of two server instances differ. */
export function getNextUpdatedAt(now: RawBuilder<unknown> | string): RawBuilder<string> {
  return sql`greatest(${now}::timestamptz, shifts.updated_at + interval '1 millisecond')`;
}
