import {
  formatCount,
  MINUTE_MS,
  SECOND_MS,
  USER_MESSAGE_BY_ERROR_CODE,
} from '@home-care-clock/domain';

import type { PasswordFailure } from '@/lib/auth/check-password';
import type { SignOutReason } from '@/lib/auth/session-machine';
import type { PasswordReason } from '@/lib/auth/session-record';
import type { BiometricType } from '@/lib/services';

export const BIOMETRIC_NAMES: Record<BiometricType, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  fingerprint: 'fingerprint',
  biometrics: 'fingerprint or face',
};

export const SIGN_OUT_MESSAGES: Record<SignOutReason, string | null> = {
  requested: null,
  expired: USER_MESSAGE_BY_ERROR_CODE.invalid_token,
  deactivated: USER_MESSAGE_BY_ERROR_CODE.account_deactivated,
};

export const PASSWORD_REASON_MESSAGES: Record<PasswordReason, string> = {
  session_timeout: 'It’s been more than 12 hours, so your password is needed.',
  clock_changed: 'This phone’s clock was changed, so your password is needed.',
  biometric_failures: 'That didn’t work three times, so your password is needed.',
  biometric_lockout: 'Your phone has paused biometric unlock, so your password is needed.',
  biometrics_unavailable:
    'Biometric unlock isn’t available on this phone, so your password is needed.',
};

function formatDelay(delayMs: number): string {
  return delayMs < MINUTE_MS
    ? formatCount(Math.ceil(delayMs / SECOND_MS), 'second')
    : formatCount(Math.ceil(delayMs / MINUTE_MS), 'minute');
}

export function describePasswordFailure(failure: PasswordFailure): string {
  switch (failure.outcome) {
    case 'incorrect':
      return 'Incorrect password. Contact your agency if you’ve forgotten it.';
    case 'incorrect_offline':
      return 'That isn’t the password last used on this phone. A newer password needs a connection.';
    case 'connection_required':
      return 'This phone needs a connection to check your password. Nothing you saved is lost.';
    case 'deactivated':
      return USER_MESSAGE_BY_ERROR_CODE.account_deactivated;
    case 'interrupted':
      return 'You were away for a while, so enter your password again.';
    case 'delayed':
      return `Too many tries. Try again in ${formatDelay(failure.remainingMs)}.`;
  }
}
