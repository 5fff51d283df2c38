import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  ApiError,
  type AuthResult,
  type RouteRequest,
  SECOND_MS,
} from '@home-care-clock/domain';

import { authenticateSession, createDeactivatedError } from './authenticate';
import { clearLoginAttempts, countLoginAttempt, type LoginSource } from './login-throttle';
import { hashPassword, verifyPassword } from './password-hash';
import { type Account, findAccount, getProfile, lockAccount, updatePasswordHash } from './queries';
import { revokeSessions } from './revoke-sessions';
import { extendSession, insertSession } from './session-queries';
import { signToken, verifyToken } from './tokens';
import type { Database } from '../database/tables';
import type { PublicContext, RequestContext } from '../http/request-context';

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email and password do not match an account');
}

async function verifyCredentials(
  context: PublicContext,
  source: LoginSource,
  password: string,
): Promise<Account> {
  await countLoginAttempt(context, source);
  const account = await findAccount(context.database, source.email);
  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordCorrect) throw createCredentialsError();
  await clearLoginAttempts(context, source);
  return account;
}

/** Runs `operation` unless `account` is deactivated or its password changed during hashing. */
function withVerifiedAccount<Result>(
  database: Database,
  account: Account,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const lockedAccount = await lockAccount(transaction, account);
    if (!lockedAccount) throw createCredentialsError();
    if (!lockedAccount.active) throw createDeactivatedError(account.id);
    return operation(transaction);
  });
}

async function issueTokens(
  { database, tokenSecret, now }: PublicContext,
  userId: string,
  sessionId: string,
  refreshCounter: number,
): Promise<AuthResult> {
  const expiryTime = now + ACCESS_TOKEN_LIFETIME_SECONDS * SECOND_MS;
  return {
    ...(await getProfile(database, userId)),
    accessToken: signToken(tokenSecret, 'access', { sessionId, value: expiryTime }),
    refreshToken: signToken(tokenSecret, 'refresh', { sessionId, value: refreshCounter }),
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  };
}

export async function startSession(
  context: PublicContext,
  { email, password }: RouteRequest<'login'>['body'],
  address: string,
): Promise<AuthResult> {
  const account = await verifyCredentials(context, { email, address }, password);
  const sessionId = await withVerifiedAccount(context.database, account, (transaction) =>
    insertSession(transaction, account, context.now),
  );
  return issueTokens(context, account.id, sessionId, 0);
}

/** Token `n` always yields token `n + 1`, until a token above `n` has been presented. */
export async function refreshSession(
  context: PublicContext,
  refreshToken: string,
): Promise<AuthResult> {
  const { sessionId, value: counter } = verifyToken(context.tokenSecret, 'refresh', refreshToken);
  const caller = await authenticateSession(context, sessionId);
  if (!(await extendSession(context.database, sessionId, counter, context.now))) {
    throw new ApiError('invalid_token', 'refreshToken has been superseded');
  }
  return issueTokens(context, caller.id, sessionId, counter + 1);
}

export function endSession({ database, caller }: RequestContext): Promise<void> {
  return database.transaction().execute((transaction) =>
    revokeSessions(transaction, {
      userId: caller.id,
      reason: 'logout',
      onlySessionId: caller.sessionId,
    }),
  );
}

export async function changePassword(
  context: RequestContext,
  { currentPassword, newPassword }: RouteRequest<'changePassword'>['body'],
  address: string,
): Promise<void> {
  const { database, caller } = context;
  const { email } = (await getProfile(database, caller.id)).user;
  const account = await verifyCredentials(context, { email, address }, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await withVerifiedAccount(database, account, async (transaction) => {
    await updatePasswordHash(transaction, caller.id, passwordHash);
    await revokeSessions(transaction, {
      userId: caller.id,
      reason: 'password_change',
      exceptSessionId: caller.sessionId,
    });
  });
}
