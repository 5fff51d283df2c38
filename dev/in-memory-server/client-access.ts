import { type Client, hasRole } from '@home-care-clock/domain';

import type { CallerContext } from './handler-types';
import { getRecord } from './records';
import type { StoredShift } from './server-state';
import { getCaregiverShifts } from './shift-records';

/** A caregiver needs a shift with the client that passes `isQualifyingShift`. */
export function getVisibleClient(
  { state, caller }: CallerContext,
  clientId: string,
  isQualifyingShift: (shift: StoredShift) => boolean = () => true,
): Client {
  return getRecord(state.clients, clientId, ({ agencyId }) =>
    hasRole(caller.role, 'coordinator')
      ? agencyId === caller.agencyId
      : getCaregiverShifts(state, caller.id).some(
          (shift) => shift.clientId === clientId && isQualifyingShift(shift),
        ),
  );
}
