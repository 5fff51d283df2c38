import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  ApiError,
  type AuthResult,
  DAY_MS,
  SECOND_MS,
} from '@home-care-clock/domain';

import type { CallerContext, PublicContext } from './handler-types';
import { getRecord } from './records';
import type { ServerState, StoredSession } from './server-state';

const SESSION_LIFETIME_MS = 30 * DAY_MS;
const RECOVERY_PERIOD_MS = 30 * DAY_MS;

// Tokens are unsigned: `access.<session id>.<expiry time>` and `refresh.<session id>.<counter>`.
type TokenType = 'access' | 'refresh';
type TokenContext = CallerContext & { tokenValue: number };

function rejectToken(reason: string): never {
  throw new ApiError('invalid_token', reason);
}

function readToken(context: PublicContext, type: TokenType, token: string): TokenContext {
  const [actualType, sessionId = '', value] = token.split('.');
  const session = context.state.sessions.get(sessionId);
  if (!session || actualType !== type) rejectToken(`The ${type} token is unknown`);
  const caller = getRecord(context.state.users, session.userId);
  return { ...context, session, caller, tokenValue: Number(value) };
}

function assertActiveSession({ caller, session, now }: CallerContext): void {
  if (!caller.active) throw new ApiError('account_deactivated', `User ${caller.id} is deactivated`);
  if (session.isRevoked || now >= session.expiryTime)
    rejectToken(`Session ${session.id} has ended`);
}

function assertCurrentRefreshToken({ session, tokenValue }: TokenContext): void {
  if (tokenValue < session.refreshCounter) rejectToken(`Refresh token ${tokenValue} is superseded`);
}

function issueTokens(
  { state, caller, session, now }: CallerContext,
  refreshCounter: number,
): AuthResult {
  return {
    user: caller,
    agency: getRecord(state.agencies, caller.agencyId),
    accessToken: `access.${session.id}.${now + ACCESS_TOKEN_LIFETIME_SECONDS * SECOND_MS}`,
    refreshToken: `refresh.${session.id}.${refreshCounter}`,
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  };
}

export function startSession(context: Omit<CallerContext, 'session'>): AuthResult {
  const session = {
    id: context.state.generateId(),
    userId: context.caller.id,
    refreshCounter: 0,
    expiryTime: context.now + SESSION_LIFETIME_MS,
    isRevoked: false,
  };
  assertActiveSession({ ...context, session });
  context.state.sessions.set(session.id, session);
  return issueTokens({ ...context, session }, 0);
}

/** Token `n` yields token `n + 1`, however often, until a later token has been presented. */
export function rotateTokens(publicContext: PublicContext, refreshToken: string): AuthResult {
  const context = readToken(publicContext, 'refresh', refreshToken);
  assertActiveSession(context);
  assertCurrentRefreshToken(context);
  context.session.refreshCounter = context.tokenValue;
  context.session.expiryTime = context.now + SESSION_LIFETIME_MS;
  return issueTokens(context, context.tokenValue + 1);
}

export function authenticateCaller(
  publicContext: PublicContext,
  accessToken: string,
): CallerContext {
  const context = readToken(publicContext, 'access', accessToken);
  if (context.now >= context.tokenValue) rejectToken('The access token is expired');
  assertActiveSession(context);
  return context;
}

/** Accepts a refresh token that was valid until its user's recent deactivation. */
export function authenticateDeactivatedCaller(
  publicContext: PublicContext,
  refreshToken: string,
): CallerContext & { deactivationTime: number } {
  const context = readToken(publicContext, 'refresh', refreshToken);
  const { deactivationTime } = context.caller;
  if (deactivationTime === null || context.now >= deactivationTime + RECOVERY_PERIOD_MS) {
    rejectToken(`User ${context.caller.id} was not deactivated within the recovery period`);
  }
  assertActiveSession({
    ...context,
    caller: { ...context.caller, active: true },
    now: deactivationTime,
  });
  assertCurrentRefreshToken(context);
  return { ...context, deactivationTime };
}

export function revokeSession(state: ServerState, session: StoredSession): void {
  session.isRevoked = true;
  for (const [token, owner] of state.pushTokens) {
    if (owner === session) state.pushTokens.delete(token);
  }
}
