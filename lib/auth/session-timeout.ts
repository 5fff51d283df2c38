import { CLOCK_SKEW_THRESHOLD_MS, HOUR_MS } from '@home-care-clock/domain';

import type { SessionRecord } from './session-record';

export const SESSION_TIMEOUT_MS = 12 * HOUR_MS;

/** Requires the password over 12 hours after the later of token expiry and the last password check. */
export function applySessionTimeout(session: SessionRecord, now: number): SessionRecord {
  const deadline =
    Math.max(session.accessTokenExpiresAt, session.lastPasswordCheckAt) + SESSION_TIMEOUT_MS;
  return session.passwordReason === null && now > deadline
    ? { ...session, passwordReason: 'session_timeout' }
    : session;
}

/**
 * Records a reading of the device clock. `monotonicElapsedMs` is the least time that has passed
 * since `session.latestObservedAt`. A clock that was set back requires the password, because the
 * real elapsed time is then unknown.
 */
export function applyClockReading(
  session: SessionRecord,
  now: number,
  monotonicElapsedMs: number,
): SessionRecord {
  const earliestPossibleTime = session.latestObservedAt + monotonicElapsedMs;
  const isClockSetBack = now < earliestPossibleTime - CLOCK_SKEW_THRESHOLD_MS;
  const latestObservedAt = Math.max(now, Math.floor(earliestPossibleTime));
  const { passwordReason } = applySessionTimeout(session, latestObservedAt);
  return {
    ...session,
    latestObservedAt,
    passwordReason: passwordReason ?? (isClockSetBack ? 'clock_changed' : null),
  };
}
