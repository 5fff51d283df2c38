import { ApiError, DAY_MS } from '@home-care-clock/domain';

import type { Caller } from './caller';
import { FIND_SESSION } from './session-queries';
import { verifyToken } from './tokens';
import type { PublicContext } from '../http/request-context';

/** How long after a deactivation the user's unsent clock events are still accepted. */
export const RECOVERY_PERIOD_MS = 30 * DAY_MS;

/** The user of a sign-in session that is unexpired and unrevoked, and whose user is active. */
export async function authenticateSession(
  { pool, now }: PublicContext,
  sessionId: string,
): Promise<Caller> {
  const [session] = await FIND_SESSION.execute(pool, [sessionId]);
  if (session?.deactivatedAt) throw createDeactivatedError(session.id);
  if (!session || session.revocationReason !== null || now >= Date.parse(session.expiresAt)) {
    throw new ApiError('invalid_token', 'The sign-in session is expired or revoked');
  }
  return { id: session.id, agencyId: session.agencyId, role: session.role, sessionId };
}

export async function authenticateAccessToken(
  context: PublicContext,
  accessToken: string,
): Promise<Caller> {
  const { sessionId, value: expiryTime } = verifyToken(context.tokenSecret, 'access', accessToken);
  if (context.now >= expiryTime) throw new ApiError('invalid_token', 'The access token is expired');
  return authenticateSession(context, sessionId);
}

export function createDeactivatedError(userId: string): ApiError {
  return new ApiError('account_deactivated', `User ${userId} is deactivated`);
}

/** The deactivated user of a refresh token that was valid until the deactivation. */
export async function authenticateRecovery(
  { pool, tokenSecret, now }: PublicContext,
  refreshToken: string,
): Promise<{ userId: string; deactivatedAt: string }> {
  const { sessionId, value: counter } = verifyToken(tokenSecret, 'refresh', refreshToken);
  const [session] = await FIND_SESSION.execute(pool, [sessionId]);
  if (
    !session?.deactivatedAt ||
    session.revocationReason !== 'deactivation' ||
    session.refreshCounter > counter ||
    session.expiresAt <= session.deactivatedAt ||
    now >= Date.parse(session.deactivatedAt) + RECOVERY_PERIOD_MS
  ) {
    throw new ApiError('invalid_token', 'refreshToken is not that of a recently deactivated user');
  }
  return { userId: session.id, deactivatedAt: session.deactivatedAt };
}
