import { ApiError, type AuthResult, DAY_MS, MINUTE_MS, SECOND_MS } from '@home-care-clock/domain';

import type { Transport } from '@/lib/api/transport';
import { waitForTimeout } from '@/lib/async/wait-for-timeout';
import type { Clock } from '@/lib/services';

import { verifyPassword } from './password-verifier';
import type { SessionRecord } from './session-record';
import type { SessionStore } from './session-store';

export const VERDICT_TIMEOUT_MS = 3 * SECOND_MS;
export const OFFLINE_PASSWORD_VALIDITY_MS = 14 * DAY_MS;
const FAILURES_BEFORE_DELAY = 5;
const INITIAL_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 15 * MINUTE_MS;

export type PasswordFailure =
  | { outcome: 'incorrect' | 'incorrect_offline' | 'connection_required' | 'deactivated' }
  | { outcome: 'delayed'; remainingMs: number };

export type PasswordResult =
  | { outcome: 'accepted'; authResult: AuthResult }
  | { outcome: 'accepted_offline' }
  | PasswordFailure;

export interface PasswordCheckDependencies {
  transport: Transport;
  sessionStore: SessionStore;
  clock: Clock;
}

function getRemainingDelayMs(
  { offlineFailureCount, lastOfflineFailureAt }: SessionRecord,
  now: number,
): number {
  if (offlineFailureCount < FAILURES_BEFORE_DELAY) return 0;
  const delayMs = INITIAL_DELAY_MS * 2 ** (offlineFailureCount - FAILURES_BEFORE_DELAY);
  return Math.max(0, Math.min(delayMs, MAX_DELAY_MS) - Math.abs(now - lastOfflineFailureAt));
}

/** Undefined when the server gives no verdict. Only success, our 401 and our 403 are verdicts. */
async function requestVerdict(
  transport: Transport,
  email: string,
  password: string,
): Promise<PasswordResult | undefined> {
  try {
    return {
      outcome: 'accepted',
      authResult: await transport.sendRequest('login', { body: { email, password } }),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) return undefined;
    if (error.code === 'account_deactivated') return { outcome: 'deactivated' };
    return error.status === 401 ? { outcome: 'incorrect' } : undefined;
  }
}

/** Checks the signed-in user's password with the server or, failing that, against the verifier. */
export async function checkPassword(
  password: string,
  session: SessionRecord,
  { transport, sessionStore, clock }: PasswordCheckDependencies,
): Promise<PasswordResult> {
  const verdictRequest = requestVerdict(transport, session.email, password);
  const verdict = await Promise.race([verdictRequest, waitForTimeout(VERDICT_TIMEOUT_MS)]);
  if (verdict) return verdict;

  const now = clock.getCurrentTime();
  if (
    !session.passwordVerifier ||
    now - session.lastServerContactAt > OFFLINE_PASSWORD_VALIDITY_MS
  ) {
    return (await verdictRequest) ?? { outcome: 'connection_required' };
  }
  const remainingMs = getRemainingDelayMs(session, now);
  if (remainingMs > 0) return { outcome: 'delayed', remainingMs };

  // Counted before the comparison, so that terminating the app does not undo a failure.
  await sessionStore.updateSession({
    offlineFailureCount: session.offlineFailureCount + 1,
    lastOfflineFailureAt: now,
  });
  const isMatch = await verifyPassword(password, session.passwordVerifier);
  return { outcome: isMatch ? 'accepted_offline' : 'incorrect_offline' };
}
