import type { LocalAuthenticationOptions } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { createMockState } from './mock-state';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };
export const AuthenticationType = { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 };

export const biometricMock = createMockState(() => ({
  enrolledLevel: SecurityLevel.BIOMETRIC_STRONG,
  sensorTypes: [
    Platform.OS === 'ios' ? AuthenticationType.FACIAL_RECOGNITION : AuthenticationType.FINGERPRINT,
  ],
  /** The error code of every prompt; null when the user passes. */
  promptError: null as string | null,
  promptCount: 0,
}));

export async function getEnrolledLevelAsync() {
  return biometricMock.enrolledLevel;
}

export async function supportedAuthenticationTypesAsync() {
  return biometricMock.sensorTypes;
}

/** By default the device passcode and Android's weak class are accepted. */
function getRequiredLevel(options: LocalAuthenticationOptions) {
  if (!options.disableDeviceFallback) return SecurityLevel.SECRET;
  return Platform.OS === 'ios' || options.biometricsSecurityLevel === 'strong'
    ? SecurityLevel.BIOMETRIC_STRONG
    : SecurityLevel.BIOMETRIC_WEAK;
}

export async function authenticateAsync(options: LocalAuthenticationOptions) {
  biometricMock.promptCount += 1;
  const isEnrolled = biometricMock.enrolledLevel >= getRequiredLevel(options);
  const error = isEnrolled ? biometricMock.promptError : 'not_enrolled';
  return error === null ? { success: true } : { success: false, error };
}
