import { type RouteRequest, toIsoString, type Trip } from '@home-care-clock/domain';

import { findOwnTrip, insertTrip } from './queries';
import { findReferableClient } from '../clients/queries';
import { createIdempotently, type CreateResult } from '../database/idempotent-create';
import { requireRecord } from '../http/api-errors';
import type { RequestContext } from '../http/request-context';

export function createTrip(
  { database, caller, now }: RequestContext,
  { body }: RouteRequest<'createTrip'>,
): Promise<CreateResult<Trip>> {
  const { id, clientId } = body;
  return createIdempotently({
    id,
    findRecord: () => findOwnTrip(database, caller.id, id),
    insertRecord: async () => {
      if (clientId !== null) {
        requireRecord(await findReferableClient(database, caller, clientId), 'client', clientId);
      }
      await insertTrip(database, {
        ...body,
        agencyId: caller.agencyId,
        userId: caller.id,
        createdAt: toIsoString(now),
      });
    },
  });
}
