import { type AuthResult, idSchema, SECOND_MS } from '@home-care-clock/domain';
import { z } from 'zod';

import { passwordVerifierSchema } from './password-verifier';

const passwordReasonSchema = z.enum([
  'session_timeout',
  'clock_changed',
  'biometric_failures',
  'biometric_lockout',
  'biometrics_unavailable',
]);

// Times are readings of the device clock in epoch milliseconds.

const tokenFieldsSchema = z.object({
  userId: idSchema,
  email: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  accessTokenExpiresAt: z.number(),
  lastServerContactAt: z.number(),
  /** Server time minus device time when the tokens were issued. */
  serverTimeOffsetMs: z.number(),
});

const lockFieldsSchema = z.object({
  lastPasswordCheckAt: z.number(),
  /** The latest reading of the device clock, against which a clock set back is detected. */
  latestObservedAt: z.number(),
  /** Once set, only the password clears it. */
  passwordReason: passwordReasonSchema.nullable(),
  biometricFailureCount: z.int(),
  offlineFailureCount: z.int(),
  lastOfflineFailureAt: z.number(),
});

export const sessionRecordSchema = z.object({
  ...tokenFieldsSchema.shape,
  ...lockFieldsSchema.shape,
  pushToken: idSchema,
  /** Null for the moment after sign-in in which it is derived. */
  passwordVerifier: passwordVerifierSchema.nullable(),
});

export type SessionRecord = z.infer<typeof sessionRecordSchema>;
export type PasswordReason = z.infer<typeof passwordReasonSchema>;

export function getTokenFields(
  { user, accessToken, refreshToken, expiresIn }: AuthResult,
  now: number,
  serverTimeOffsetMs: number,
): z.infer<typeof tokenFieldsSchema> {
  return {
    userId: user.id,
    email: user.email,
    accessToken,
    refreshToken,
    accessTokenExpiresAt: now + expiresIn * SECOND_MS,
    lastServerContactAt: now,
    serverTimeOffsetMs,
  };
}

/** The token's times after a clock that was set back is accepted as correct at `now`. */
export function getRebasedTokenTimes(
  session: SessionRecord,
  now: number,
): Pick<SessionRecord, 'accessTokenExpiresAt' | 'serverTimeOffsetMs'> {
  const setBackMs = Math.max(0, session.latestObservedAt - now);
  return {
    accessTokenExpiresAt: session.accessTokenExpiresAt - setBackMs,
    serverTimeOffsetMs: session.serverTimeOffsetMs + setBackMs,
  };
}

/** The lock fields after a successful password check at `now`. */
export function getUnlockedFields(now: number): z.infer<typeof lockFieldsSchema> {
  return {
    lastPasswordCheckAt: now,
    latestObservedAt: now,
    passwordReason: null,
    biometricFailureCount: 0,
    offlineFailureCount: 0,
    lastOfflineFailureAt: 0,
  };
}
