import {
  hasRole,
  type Shift,
  type ShiftDetail,
  toIsoString,
  type Client,
  type User,
} from '@home-care-clock/domain';
import { sql } from 'kysely';

import { buildShiftDetailJson, getNextUpdatedAt } from './sql-fragments';
import type { Caller } from '../auth/caller';
import { isVisibleToCaller } from '../auth/visibility';
import type { Database } from '../database/tables';

export type ShiftChanges = Partial<
  Pick<Shift, 'start' | 'end' | 'tasks' | 'serviceCode' | 'status'>
>;

export async function findShift(
  database: Database,
  caller: Caller,
  shiftId: string,
): Promise<ShiftDetail | undefined> {
  const row = await database
    .selectFrom('shifts')
    .select(buildShiftDetailJson(sql.lit(hasRole(caller.role, 'coordinator'))).as('shift'))
    .where('id', '=', shiftId)
    .where(isVisibleToCaller(caller, 'shifts.caregiverId'))
    .executeTakeFirst();
  return row?.shift;
}

export async function findShiftCaregiverId(
  database: Database,
  caller: Caller,
  shiftId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('shifts')
    .select('caregiverId')
    .where('id', '=', shiftId)
    .where(isVisibleToCaller(caller, 'shifts.caregiverId'))
    .executeTakeFirst();
  return row?.caregiverId;
}

export async function findParticipants(
  database: Database,
  { agencyId, clientId, caregiverId }: Pick<Shift, 'agencyId' | 'clientId' | 'caregiverId'>,
): Promise<{
  client?: Pick<Client, 'active' | 'defaultServiceCode'>;
  caregiver?: Pick<User, 'active'>;
}> {
  return {
    client: await database
      .selectFrom('clients')
      .select(['active', 'defaultServiceCode'])
      .where((builder) => builder.and({ id: clientId, agencyId }))
      .executeTakeFirst(),
    caregiver: await database
      .selectFrom('users')
      .select('active')
      .where((builder) => builder.and({ id: caregiverId, agencyId }))
      .executeTakeFirst(),
  };
}

/** The caregiver's earliest other shift that is not cancelled and overlaps `shift`. */
export async function findOverlappingShiftId(
  database: Database,
  shift: Pick<Shift, 'id' | 'caregiverId' | 'start' | 'end'>,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('shifts')
    .select('id')
    .where('caregiverId', '=', shift.caregiverId)
    .where('id', '<>', shift.id)
    .where('status', '<>', 'cancelled')
    .where('startAt', '>', sql<string>`${shift.start}::timestamptz - interval '24 hours'`)
    .where('startAt', '<', shift.end)
    .where('endAt', '>', shift.start)
    .orderBy('startAt')
    .executeTakeFirst();
  return row?.id;
}

export async function insertShift(transaction: Database, shift: Shift): Promise<void> {
  const { start, end, ...columns } = shift;
  await transaction
    .insertInto('shifts')
    .values({ ...columns, startAt: start, endAt: end, earliestStartAt: start })
    .execute();
}

export async function applyShiftChanges(
  transaction: Database,
  shiftId: string,
  { start, end, ...columns }: ShiftChanges,
  now: number,
): Promise<void> {
  await transaction
    .updateTable('shifts')
    .set({
      ...columns,
      startAt: start,
      endAt: end,
      earliestStartAt: start && sql<string>`least(earliest_start_at, ${start})`,
      updatedAt: getNextUpdatedAt(toIsoString(now)),
    })
    .where('id', '=', shiftId)
    .execute();
}
