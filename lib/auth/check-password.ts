import { ApiError, type AuthResult, DAY_MS, MINUTE_MS, SECOND_MS } from '@home-care-clock/domain';

import type { Transport } from '@/lib/api/transport';
import { waitForTimeout } from '@/lib/async/wait-for-timeout';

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
  | { outcome: 'interrupted' }
  | { outcome: 'delayed'; remainingMs: number };

export type PasswordResult =
  | { outcome: 'accepted'; authResult: AuthResult }
  | { outcome: 'accepted_offline' }
  | PasswordFailure;

export interface PasswordCheckDependencies {
  transport: Transport;
  sessionStore: SessionStore;
}

function getRemainingDelayMs(
  { offlineFailureCount, lastOfflineFailureAt }: SessionRecord,
  now: number,
): number {
  if (offlineFailureCount < FAILURES_BEFORE_DELAY) return 0;
  const delayMs = INITIAL_DELAY_MS * 2 ** (offlineFailureCount - FAILURES_BEFORE_DELAY);
  return Math.max(0, Math.min(delayMs, MAX_DELAY_MS) - (now - lastOfflineFailureAt));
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
  email: string,
  password: string,
  { transport, sessionStore }: PasswordCheckDependencies,
): Promise<PasswordResult> {
  const verdictRequest = requestVerdict(transport, email, password);
  const verdict = await Promise.race([verdictRequest, waitForTimeout(VERDICT_TIMEOUT_MS)]);
  if (verdict) return verdict;

  // `latestObservedAt` never decreases, so setting the clock back reverses neither limit, and
  // setting it forward to skip a delay uses up the validity period.
  await sessionStore.checkTimeout();
  const session = sessionStore.getSession();
  if (
    !session?.passwordVerifier ||
    session.latestObservedAt - session.lastServerContactAt > OFFLINE_PASSWORD_VALIDITY_MS
  ) {
    return (await verdictRequest) ?? { outcome: 'connection_required' };
  }
  const now = session.latestObservedAt;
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
