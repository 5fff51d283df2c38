/** `biometrics` is an Android phone on which the enrolled sensor cannot be identified. */
export type BiometricType = 'faceId' | 'touchId' | 'fingerprint' | 'biometrics';

/** `error` is the platform's code, unchanged, such as `user_cancel` or `lockout`. */
export type BiometricResult = { success: true } | { success: false; error: string };

export interface BiometricService {
  /** Null unless strong biometrics are enrolled. */
  getEnrolledType(): Promise<BiometricType | null>;
  /** Prompts for strong biometrics, with no fallback to the device passcode. */
  authenticateUser(promptMessage: string): Promise<BiometricResult>;
}
