import {
  ApiError,
  type DeactivationImpact,
  type RouteRequest,
  toIsoString,
  type User,
} from '@home-care-clock/domain';

import { findActiveAdmin, findUser, insertUser, updateUserRow } from './queries';
import { countDeactivationImpact } from '../agency/deactivation-impact';
import { withLockedAgency } from '../agency/queries';
import { hashPassword } from '../auth/password-hash';
import { revokeSessions } from '../auth/revoke-sessions';
import { isConstraintViolation } from '../database/database-errors';
import { createIdempotently, type CreateResult } from '../database/idempotent-create';
import { requireRecord } from '../http/api-errors';
import type { RequestContext } from '../http/request-context';

function rethrowWriteError(error: unknown): never {
  if (!isConstraintViolation(error, 'users_email_key')) throw error;
  throw new ApiError('duplicate_email', 'email belongs to another account');
}

export function createUser(
  { database, caller: { agencyId } }: RequestContext,
  { body: { password, ...fields } }: RouteRequest<'createUser'>,
): Promise<CreateResult<User>> {
  return createIdempotently({
    id: fields.id,
    findRecord: () => findUser(database, agencyId, fields.id),
    insertRecord: async () =>
      insertUser(database, { ...fields, agencyId, passwordHash: await hashPassword(password) }),
  }).catch(rethrowWriteError);
}

export async function updateUser(
  { database, caller: { agencyId }, now }: RequestContext,
  { params: { id }, body: { password, active, ...fields } }: RouteRequest<'updateUser'>,
): Promise<User> {
  const passwordHash = password === undefined ? undefined : await hashPassword(password);
  return withLockedAgency(database, agencyId, async (transaction) => {
    const storedUser = requireRecord(await findUser(transaction, agencyId, id), 'user', id);
    // A repeated deactivation keeps `deactivatedAt`, which bounds the recoverable clock events.
    const isStatusChange = active !== undefined && active !== storedUser.active;
    const user = await updateUserRow(transaction, id, {
      ...fields,
      passwordHash,
      ...(isStatusChange && { deactivatedAt: active ? null : toIsoString(now) }),
    });
    if (storedUser.role === 'admin' && !(await findActiveAdmin(transaction, agencyId))) {
      throw new ApiError('last_admin_required', `User ${id} is the agency's last active admin`);
    }
    if (!user.active || passwordHash) {
      const reason = user.active ? 'password_change' : 'deactivation';
      await revokeSessions(transaction, { userId: id, reason });
    }
    return user;
  }).catch(rethrowWriteError);
}

export async function getUserDeactivationImpact(
  context: RequestContext,
  { params: { id } }: RouteRequest<'getUserDeactivationImpact'>,
): Promise<DeactivationImpact> {
  requireRecord(await findUser(context.database, context.caller.agencyId, id), 'user', id);
  return countDeactivationImpact(context, 'shifts.caregiverId', id);
}
