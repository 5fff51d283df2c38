import { randomUUID } from 'node:crypto';

import { type NotificationKind, type Shift, toIsoString } from '@home-care-clock/domain';

import { insertNotification } from './queries';
import type { RequestContext } from '../http/request-context';
import { publishPushEvent } from '../push/push-events';

/** Call it inside the transaction of the change, so that both commit or neither does. */
export async function notifyCaregiver(
  { database, caller, now }: RequestContext,
  kind: NotificationKind,
  shift: Pick<Shift, 'id' | 'caregiverId'>,
  correctionId?: string,
): Promise<void> {
  const id = randomUUID();
  const userId = shift.caregiverId;
  await insertNotification(database, {
    id,
    agencyId: caller.agencyId,
    userId,
    kind,
    shiftId: shift.id,
    correctionId,
    createdAt: toIsoString(now),
  });
  const message = { id, kind, refId: correctionId ?? shift.id };
  await publishPushEvent(database, { type: 'notification', userId, message });
}
