import type { ShiftDetail } from '@home-care-clock/domain';

import { SAMPLE_TASKS } from './sample-clients';
import type { SeedContext } from './seed-agencies';
import { deriveSeedId } from './seed-ids';
import type { PlannedVisit } from './visit-plan';

export function scheduleVisit(
  { coordinator, caregivers }: SeedContext,
  { caregiverKey, clientKey, ...fields }: PlannedVisit,
): Promise<ShiftDetail> {
  return coordinator.callApi('createShift', {
    body: {
      ...fields,
      caregiverId: caregivers[caregiverKey].id,
      clientId: deriveSeedId(clientKey),
      tasks: SAMPLE_TASKS[clientKey],
    },
  });
}
