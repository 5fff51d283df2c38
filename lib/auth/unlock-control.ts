import type { Form } from '@/lib/forms/form';

import type { SessionState } from './session-machine';

/** The state and the actions of the sign-out confirmation. */
export interface SignOutControl {
  isConfirming: boolean;
  /** What is still unsent, such as `2 clock events, 1 note`; empty when nothing is. */
  unsentSummary: string;
  requestSignOut: () => void;
  confirmSignOut: () => void;
  cancelSignOut: () => void;
}

/** The state and the actions of the unlock screen. */
export interface UnlockControl {
  session: SessionState;
  firstName: string | undefined;
  /** The device's own term, such as `Face ID`. */
  biometricName: string;
  passwordForm: Form<{ password: string }>;
  promptBiometrics: () => void;
  choosePassword: () => void;
}
