import { describe, expect, it } from 'vitest';

import {
  isLocked,
  isSignedIn,
  type SessionEvent,
  type SessionState,
  transitionSession,
} from '../session-machine';

const STATES = {
  starting: { status: 'starting' },
  storageError: { status: 'storage_error' },
  signedOut: { status: 'signed_out', reason: null },
  expired: { status: 'signed_out', reason: 'expired' },
  biometricsRequired: { status: 'biometrics_required' },
  passwordChosen: { status: 'password_required', reason: null },
  passwordRequired: { status: 'password_required', reason: 'session_timeout' },
  unlocked: { status: 'unlocked' },
} satisfies Record<string, SessionState>;

const EVENTS: { [Type in SessionEvent['type']]: Extract<SessionEvent, { type: Type }> } = {
  storage_failed: { type: 'storage_failed' },
  session_absent: { type: 'session_absent' },
  session_restored: { type: 'session_restored' },
  biometrics_demanded: { type: 'biometrics_demanded' },
  password_demanded: { type: 'password_demanded', reason: 'session_timeout' },
  password_chosen: { type: 'password_chosen' },
  biometrics_chosen: { type: 'biometrics_chosen' },
  biometrics_accepted: { type: 'biometrics_accepted' },
  password_accepted: { type: 'password_accepted' },
  signed_in: { type: 'signed_in' },
  session_ended: { type: 'session_ended', reason: 'expired' },
};

type StateName = keyof typeof STATES;
type Transitions = Partial<Record<SessionEvent['type'], StateName>>;

const STATE_NAMES = Object.keys(STATES) as StateName[];

const LAUNCH_TRANSITIONS: Transitions = {
  storage_failed: 'storageError',
  session_absent: 'signedOut',
  session_restored: 'unlocked',
  biometrics_demanded: 'biometricsRequired',
  password_demanded: 'passwordRequired',
};

/** An event that is not listed leaves the state unchanged. */
const EXPECTED_TRANSITIONS: Record<StateName, Transitions> = {
  starting: LAUNCH_TRANSITIONS,
  storageError: { ...LAUNCH_TRANSITIONS, session_ended: 'expired' },
  signedOut: { signed_in: 'unlocked' },
  expired: { signed_in: 'unlocked' },
  biometricsRequired: {
    password_demanded: 'passwordRequired',
    password_chosen: 'passwordChosen',
    biometrics_accepted: 'unlocked',
    // The user can switch back to biometrics while a password check is in flight.
    password_accepted: 'unlocked',
    session_ended: 'expired',
  },
  passwordChosen: {
    password_demanded: 'passwordRequired',
    biometrics_chosen: 'biometricsRequired',
    password_accepted: 'unlocked',
    session_ended: 'expired',
  },
  passwordRequired: { password_accepted: 'unlocked', session_ended: 'expired' },
  unlocked: {
    biometrics_demanded: 'biometricsRequired',
    password_demanded: 'passwordRequired',
    session_ended: 'expired',
  },
};

describe.each(STATE_NAMES)('transitionSession from %s', (stateName) => {
  it.each(Object.values(EVENTS))('on $type', (event) => {
    const expectedName = EXPECTED_TRANSITIONS[stateName][event.type] ?? stateName;
    expect(transitionSession(STATES[stateName], event)).toEqual(STATES[expectedName]);
  });
});

it('shows the signed-in screens in the unlocked state only', () => {
  const lockedNames = STATE_NAMES.filter((name) => isLocked(STATES[name]));
  expect(lockedNames).toEqual(['biometricsRequired', 'passwordChosen', 'passwordRequired']);
  expect(STATE_NAMES.filter((name) => isSignedIn(STATES[name]))).toEqual([
    ...lockedNames,
    'unlocked',
  ]);
});
