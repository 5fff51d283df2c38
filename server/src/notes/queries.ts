import type { Note, Page, RouteRequest, Shift } from '@home-care-clock/domain';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Caller } from '../auth/caller';
import { isVisibleToCaller } from '../auth/visibility';
import { selectUserSummary } from '../database/json-fragments';
import { fetchPage } from '../database/pagination';
import { matchesRecordFilters } from '../database/record-filters';
import type { Database, Tables } from '../database/tables';
import type { RequestContext } from '../http/request-context';

function selectNotes(database: Database): SelectQueryBuilder<Tables, 'notes', Note> {
  return database
    .selectFrom('notes')
    .select(['notes.id', 'shiftId', 'authorId', 'text', 'dictated', 'createdAt', 'submittedAt'])
    .select([
      selectUserSummary('notes.authorId').as('author'),
      sql.lit('submitted' as const).as('status'),
    ]);
}

/** The notes of the shifts that the caller may see, by shift start and then oldest first. */
export function listNotes(
  { database, caller }: RequestContext,
  { query }: RouteRequest<'listNotes'>,
): Promise<Page<Note>> {
  const notes = selectNotes(database)
    .innerJoin('shifts', 'shifts.id', 'notes.shiftId')
    .where('notes.agencyId', '=', caller.agencyId)
    .where(isVisibleToCaller(caller, 'shifts.caregiverId'))
    .where(
      matchesRecordFilters(query, {
        time: 'shifts.startAt',
        userId: 'shifts.caregiverId',
        shiftId: 'shifts.id',
      }),
    );
  return fetchPage(notes, query, {
    keys: [
      ['shifts.startAt', 'instant'],
      ['notes.createdAt', 'instant'],
      ['notes.id', 'id'],
    ],
    direction: 'asc',
  });
}

export function findAuthoredNote(
  database: Database,
  authorId: string,
  id: string,
): Promise<Note | undefined> {
  return selectNotes(database)
    .where(({ and }) => and({ id, authorId }))
    .executeTakeFirst();
}

/**
 * A shift to which the caller may attach a note or an incident. Its status is not checked, because
 * the record may have been waiting on the phone since before a cancellation.
 */
export function findReferableShift(
  database: Database,
  caller: Caller,
  id: string,
): Promise<Pick<Shift, 'clientId'> | undefined> {
  return database
    .selectFrom('shifts')
    .select('clientId')
    .where('id', '=', id)
    .where(isVisibleToCaller(caller, 'shifts.caregiverId'))
    .executeTakeFirst();
}

export async function insertNote(database: Database, row: Tables['notes']): Promise<void> {
  await database.insertInto('notes').values(row).execute();
}
