import type { Agency, RouteRequest } from '@home-care-clock/domain';

import { clearRemovedServiceCodes, saveAgency, withLockedAgency } from './queries';
import type { RequestContext } from '../http/request-context';

/** Shifts keep the code of a removed service type. */
export function updateAgency(
  { database, caller }: RequestContext,
  { body: changes }: RouteRequest<'updateAgency'>,
): Promise<Agency> {
  return withLockedAgency(database, caller.agencyId, async (transaction, storedAgency) => {
    const agency = await saveAgency(transaction, { ...storedAgency, ...changes });
    if (changes.serviceTypes) await clearRemovedServiceCodes(transaction, agency);
    return agency;
  });
}
