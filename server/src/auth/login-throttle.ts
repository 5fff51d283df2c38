import { ApiError, MINUTE_MS, SECOND_MS, toIsoString } from '@home-care-clock/domain';
import { sql } from 'kysely';

import { computeHmac } from './tokens';
import type { Database } from '../database/tables';
import type { PublicContext } from '../http/request-context';

export const THROTTLE_WINDOW_MS = 15 * MINUTE_MS;
export const MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS = 10;
export const MAX_ATTEMPTS_PER_ACCOUNT = 50;

export interface LoginSource {
  email: string;
  address: string;
}

/** No counter is keyed by address alone, because a whole office can share one address. */
function getCounters(
  tokenSecret: string,
  { email, address }: LoginSource,
): { key: string; maxAttempts: number }[] {
  return [
    {
      key: computeHmac(tokenSecret, ['login', email, address]),
      maxAttempts: MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS,
    },
    { key: computeHmac(tokenSecret, ['login', email]), maxAttempts: MAX_ATTEMPTS_PER_ACCOUNT },
  ];
}

/**
 * Counts an attempt before its password is checked, so that concurrent guesses are limited too.
 * An attempt that its address's counter refuses does not count against the account.
 */
export async function countLoginAttempt(
  { database, tokenSecret, now }: PublicContext,
  source: LoginSource,
): Promise<void> {
  const isExpired = sql`login_attempts.expires_at <= ${toIsoString(now)}`;
  for (const { key, maxAttempts } of getCounters(tokenSecret, source)) {
    const { attemptCount, expiresAt } = await database
      .insertInto('loginAttempts')
      .values({ key, attemptCount: 1, expiresAt: toIsoString(now + THROTTLE_WINDOW_MS) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          attemptCount: sql`case when ${isExpired} then 1 else login_attempts.attempt_count + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at
            else login_attempts.expires_at end`,
        }),
      )
      .returning(['attemptCount', 'expiresAt'])
      .executeTakeFirstOrThrow();
    if (attemptCount > maxAttempts) {
      throw new ApiError('too_many_requests', `More than ${maxAttempts} password attempts`, {
        retryAfterSeconds: Math.ceil((Date.parse(expiresAt) - now) / SECOND_MS),
      });
    }
  }
}

export async function clearLoginAttempts(
  { database, tokenSecret }: PublicContext,
  source: LoginSource,
): Promise<void> {
  const keys = getCounters(tokenSecret, source).map(({ key }) => key);
  await database.deleteFrom('loginAttempts').where('key', 'in', keys).execute();
}

export async function deleteExpiredLoginAttempts(database: Database, now: number): Promise<void> {
  await database.deleteFrom('loginAttempts').where('expiresAt', '<=', toIsoString(now)).execute();
}
