import type { PasswordReason, SessionRecord } from './session-record';

export const MAX_BIOMETRIC_FAILURES = 3;

/** The user tapped the prompt's own password button. */
export const USER_FALLBACK_ERROR = 'user_fallback';

/** The prompt ended without a verdict on the user, so it does not count as a failure. */
const UNCOUNTED_ERRORS = ['app_cancel', 'system_cancel', USER_FALLBACK_ERROR];

const PASSWORD_REASON_BY_ERROR: Record<string, PasswordReason> = {
  lockout: 'biometric_lockout',
  not_available: 'biometrics_unavailable',
  not_enrolled: 'biometrics_unavailable',
  passcode_not_set: 'biometrics_unavailable',
  missing_usage_description: 'biometrics_unavailable',
};

type BiometricFields = Pick<SessionRecord, 'biometricFailureCount' | 'passwordReason'>;

/** The session's fields after a prompt ends with `error`. Any unlisted code counts as a failure. */
export function applyBiometricError(session: BiometricFields, error: string): BiometricFields {
  const biometricFailureCount =
    session.biometricFailureCount + (UNCOUNTED_ERRORS.includes(error) ? 0 : 1);
  const limitReason = biometricFailureCount >= MAX_BIOMETRIC_FAILURES ? 'biometric_failures' : null;
  return {
    biometricFailureCount,
    passwordReason: session.passwordReason ?? PASSWORD_REASON_BY_ERROR[error] ?? limitReason,
  };
}
