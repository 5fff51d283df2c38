import { type DeactivationImpact, toIsoString } from '@home-care-clock/domain';

import type { RequestContext } from '../http/request-context';

/** Counts the unstarted shifts that have not ended, and the open entries, of one person. */
export function countDeactivationImpact(
  { database, caller, now }: RequestContext,
  personColumn: 'shifts.caregiverId' | 'shifts.clientId',
  personId: string,
): Promise<DeactivationImpact> {
  return database
    .selectFrom('shifts')
    .leftJoin('timeEntries', 'timeEntries.shiftId', 'shifts.id')
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('shifts.status', '=', 'scheduled')
        .filterWhere('shifts.endAt', '>', toIsoString(now))
        .as('futureShiftCount'),
      fn.countAll<number>().filterWhere('timeEntries.status', '=', 'open').as('openEntryCount'),
    ])
    .where('shifts.agencyId', '=', caller.agencyId)
    .where(personColumn, '=', personId)
    .where('shifts.status', 'not in', ['completed', 'missed'])
    .executeTakeFirstOrThrow();
}
