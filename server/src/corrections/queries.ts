import {
  type Correction,
  type CorrectionDetail,
  correctionSchema,
  type Page,
  type RouteRequest,
} from '@home-care-clock/domain';
import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';

import type { Caller } from '../auth/caller';
import { isVisibleToCaller } from '../auth/visibility';
import { SHIFT_EVENTS_JSON } from '../clock-events/sql-fragments';
import { selectShiftSummary, selectUserSummary } from '../database/json-fragments';
import { fetchPage, type SortOrder } from '../database/pagination';
import { matchesRecordFilters } from '../database/record-filters';
import type { Database, Tables } from '../database/tables';

const STORED_FIELDS = correctionSchema.keyof().exclude(['timeEntryId']).options;

const NEWEST_FIRST: SortOrder = {
  keys: [
    ['corrections.createdAt', 'instant'],
    ['corrections.id', 'id'],
  ],
  direction: 'desc',
};

function selectCorrections(
  database: Database,
  caller: Caller,
): SelectQueryBuilder<Tables, 'corrections' | 'shifts', CorrectionDetail> {
  return database
    .selectFrom('corrections')
    .innerJoin('shifts', 'shifts.id', 'corrections.shiftId')
    .select(STORED_FIELDS.map((field) => `corrections.${field}` as const))
    .select([
      sql<string | null>`(
        select id from time_entries where shift_id = shifts.id and not deferred
      )`.as('timeEntryId'),
      selectShiftSummary('corrections.shiftId').as('shift'),
      selectUserSummary('corrections.reviewerId').as('reviewer'),
      SHIFT_EVENTS_JSON.as('clockEvents'),
    ])
    .where(isVisibleToCaller(caller, 'corrections.userId'));
}

export function findCorrection(
  database: Database,
  caller: Caller,
  correctionId: string,
): Promise<CorrectionDetail | undefined> {
  return selectCorrections(database, caller)
    .where('corrections.id', '=', correctionId)
    .executeTakeFirst();
}

export function listCorrections(
  database: Database,
  caller: Caller,
  filters: RouteRequest<'listCorrections'>['query'],
): Promise<Page<CorrectionDetail>> {
  let query = selectCorrections(database, caller).where(
    matchesRecordFilters(filters, {
      time: 'shifts.startAt',
      userId: 'corrections.userId',
      shiftId: 'corrections.shiftId',
    }),
  );
  if (filters.status) query = query.where('corrections.status', '=', filters.status);
  return fetchPage(query, filters, NEWEST_FIRST);
}

/** False, with nothing inserted, when the shift already has a pending request. */
export async function insertCorrection(
  transaction: Database,
  correction: Insertable<Tables['corrections']>,
): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto('corrections')
    .values(correction)
    .onConflict((conflict) =>
      conflict.column('shiftId').where('status', '=', sql.lit('pending')).doNothing(),
    )
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

export async function storeDecision(
  transaction: Database,
  correctionId: string,
  decision: Pick<Correction, 'status' | 'reviewerId' | 'reviewerComment' | 'reviewedAt'>,
): Promise<void> {
  await transaction
    .updateTable('corrections')
    .set(decision)
    .where('id', '=', correctionId)
    .execute();
}
