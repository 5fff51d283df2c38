import {
  type Incident,
  type IncidentInput,
  type RouteRequest,
  toIsoString,
} from '@home-care-clock/domain';

import { findIncident, findOwnIncident, insertIncident, setIncidentReviewer } from './queries';
import { findReferableClient } from '../clients/queries';
import { createIdempotently, type CreateResult } from '../database/idempotent-create';
import { createValidationError, requireRecord } from '../http/api-errors';
import type { RequestContext } from '../http/request-context';
import { findReferableShift } from '../notes/queries';
import { insertReview } from '../reviews/queries';

async function checkReferences(
  { database, caller }: RequestContext,
  { shiftId, clientId }: Pick<IncidentInput, 'shiftId' | 'clientId'>,
): Promise<void> {
  if (shiftId === null) {
    requireRecord(await findReferableClient(database, caller, clientId), 'client', clientId);
    return;
  }
  const shift = await findReferableShift(database, caller, shiftId);
  if (requireRecord(shift, 'shift', shiftId).clientId !== clientId) {
    throw createValidationError({ clientId: 'This visit is with a different client.' });
  }
}

export async function getIncident(context: RequestContext, id: string): Promise<Incident> {
  return requireRecord(await findIncident(context, id), 'incident', id);
}

export function createIncident(
  context: RequestContext,
  { body: { photoIds, ...fields } }: RouteRequest<'createIncident'>,
): Promise<CreateResult<Incident>> {
  const { id: reporterId, agencyId } = context.caller;
  const row = { ...fields, agencyId, reporterId, createdAt: toIsoString(context.now) };
  return createIdempotently({
    id: row.id,
    findRecord: () => findOwnIncident(context, row.id),
    insertRecord: async () => {
      await checkReferences(context, row);
      await insertIncident(context.database, row, photoIds);
    },
  });
}

/** A queued report can be reviewed too, because its photos may never arrive. */
export async function reviewIncident(
  context: RequestContext,
  { params: { id }, body }: RouteRequest<'reviewIncident'>,
): Promise<Incident> {
  await getIncident(context, id);
  await context.database.transaction().execute(async (transaction) => {
    if (await insertReview(transaction, context, { incidentId: id }, body)) {
      await setIncidentReviewer(transaction, id, context.caller.id);
    }
  });
  return getIncident(context, id);
}
