import type { PasswordReason } from './session-record';

export type SignOutReason = 'requested' | 'expired' | 'deactivated';

export type SessionState =
  | { status: 'starting' }
  | { status: 'storage_error' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'biometrics_required' }
  /** `reason` is null when the user chose the password and can still go back to biometrics. */
  | { status: 'password_required'; reason: PasswordReason | null }
  | { status: 'unlocked' };

export type SessionEvent =
  | { type: 'storage_failed' }
  | { type: 'session_absent' }
  | { type: 'session_restored' }
  | { type: 'biometrics_demanded' }
  | { type: 'password_demanded'; reason: PasswordReason }
  | { type: 'password_chosen' }
  | { type: 'biometrics_chosen' }
  | { type: 'biometrics_accepted' }
  | { type: 'password_accepted' }
  | { type: 'signed_in' }
  | { type: 'session_ended'; reason: SignOutReason };

type SessionStatus = SessionState['status'];

const LAUNCH_STATUSES: SessionStatus[] = ['starting', 'storage_error'];
const LOCKED_STATUSES: SessionStatus[] = ['biometrics_required', 'password_required'];
const SIGNED_IN_STATUSES: SessionStatus[] = [...LOCKED_STATUSES, 'unlocked'];

export function isLaunching({ status }: SessionState): boolean {
  return LAUNCH_STATUSES.includes(status);
}

export function isSignedIn({ status }: SessionState): boolean {
  return SIGNED_IN_STATUSES.includes(status);
}

export function isLocked({ status }: SessionState): boolean {
  return LOCKED_STATUSES.includes(status);
}

/** The sign-in state machine. An event that does not apply to `state` leaves it unchanged. */
export function transitionSession(state: SessionState, event: SessionEvent): SessionState {
  const transitionFrom = (statuses: SessionStatus[], nextState: SessionState): SessionState =>
    statuses.includes(state.status) ? nextState : state;

  switch (event.type) {
    case 'storage_failed':
      return transitionFrom(LAUNCH_STATUSES, { status: 'storage_error' });
    case 'session_absent':
      return transitionFrom(LAUNCH_STATUSES, { status: 'signed_out', reason: null });
    case 'session_restored':
      return transitionFrom(LAUNCH_STATUSES, { status: 'unlocked' });
    case 'biometrics_demanded':
      return transitionFrom([...LAUNCH_STATUSES, 'unlocked'], { status: 'biometrics_required' });
    case 'password_demanded':
      return transitionFrom([...LAUNCH_STATUSES, ...SIGNED_IN_STATUSES], {
        status: 'password_required',
        reason: event.reason,
      });
    case 'password_chosen':
      return transitionFrom(['biometrics_required'], { status: 'password_required', reason: null });
    case 'biometrics_chosen':
      return state.status === 'password_required' && state.reason === null
        ? { status: 'biometrics_required' }
        : state;
    case 'biometrics_accepted':
      return transitionFrom(['biometrics_required'], { status: 'unlocked' });
    case 'password_accepted':
      return transitionFrom(LOCKED_STATUSES, { status: 'unlocked' });
    case 'signed_in':
      return transitionFrom(['signed_out'], { status: 'unlocked' });
    case 'session_ended':
      return transitionFrom([...SIGNED_IN_STATUSES, 'storage_error'], {
        status: 'signed_out',
        reason: event.reason,
      });
  }
}
