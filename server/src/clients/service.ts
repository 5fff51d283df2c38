import type { Agency, Client, DeactivationImpact, RouteRequest } from '@home-care-clock/domain';

import { findClient, insertClient, saveClient } from './queries';
import { countDeactivationImpact } from '../agency/deactivation-impact';
import { withLockedAgency } from '../agency/queries';
import { createIdempotently, type CreateResult } from '../database/idempotent-create';
import { createValidationError, requireRecord } from '../http/api-errors';
import type { RequestContext } from '../http/request-context';

function assertServiceOffered(agency: Agency, serviceCode: string | null | undefined): void {
  if (serviceCode && !agency.serviceTypes.some(({ code }) => code === serviceCode)) {
    throw createValidationError({ defaultServiceCode: 'Choose one of the agency’s services.' });
  }
}

export async function getClient(
  { database, caller }: RequestContext,
  { params: { id } }: RouteRequest<'getClient'>,
): Promise<Client> {
  return requireRecord(await findClient(database, caller, id), 'client', id);
}

export function createClient(
  { database, caller }: RequestContext,
  { body }: RouteRequest<'createClient'>,
): Promise<CreateResult<Client>> {
  return createIdempotently({
    id: body.id,
    findRecord: () => findClient(database, caller, body.id),
    insertRecord: () =>
      withLockedAgency(database, caller.agencyId, (transaction, agency) => {
        assertServiceOffered(agency, body.defaultServiceCode);
        return insertClient(transaction, { ...body, agencyId: agency.id });
      }),
  });
}

export function updateClient(
  { database, caller }: RequestContext,
  { params: { id }, body: changes }: RouteRequest<'updateClient'>,
): Promise<Client> {
  return withLockedAgency(database, caller.agencyId, async (transaction, agency) => {
    const storedClient = requireRecord(await findClient(transaction, caller, id), 'client', id);
    assertServiceOffered(agency, changes.defaultServiceCode);
    return saveClient(transaction, { ...storedClient, ...changes });
  });
}

export async function getClientDeactivationImpact(
  context: RequestContext,
  request: RouteRequest<'getClientDeactivationImpact'>,
): Promise<DeactivationImpact> {
  const { id } = await getClient(context, request);
  return countDeactivationImpact(context, 'shifts.clientId', id);
}
