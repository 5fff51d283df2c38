import { type Note, type RouteRequest, toIsoString } from '@home-care-clock/domain';

import { findAuthoredNote, findReferableShift, insertNote } from './queries';
import { createIdempotently, type CreateResult } from '../database/idempotent-create';
import { requireRecord } from '../http/api-errors';
import type { RequestContext } from '../http/request-context';

export function createNote(
  { database, caller, now }: RequestContext,
  { body }: RouteRequest<'createNote'>,
): Promise<CreateResult<Note>> {
  const { id, shiftId } = body;
  return createIdempotently({
    id,
    findRecord: () => findAuthoredNote(database, caller.id, id),
    insertRecord: async () => {
      requireRecord(await findReferableShift(database, caller, shiftId), 'shift', shiftId);
      await insertNote(database, {
        ...body,
        agencyId: caller.agencyId,
        authorId: caller.id,
        submittedAt: toIsoString(now),
      });
    },
  });
}
