import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { BiometricService, BiometricType } from '@/lib/services';

function getBiometricType(sensorTypes: AuthenticationType[]): BiometricType {
  if (Platform.OS === 'ios') {
    return sensorTypes.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  }
  // Android lists the sensors that exist, without saying which one is enrolled.
  const isFingerprintOnly =
    sensorTypes.length === 1 && sensorTypes[0] === AuthenticationType.FINGERPRINT;
  return isFingerprintOnly ? 'fingerprint' : 'biometrics';
}

export function createBiometricService(): BiometricService {
  return {
    async getEnrolledType() {
      if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
      return getBiometricType(await supportedAuthenticationTypesAsync());
    },

    authenticateUser: (promptMessage) =>
      authenticateAsync({
        promptMessage,
        cancelLabel: 'Cancel',
        fallbackLabel: 'Use password',
        disableDeviceFallback: true,
        biometricsSecurityLevel: 'strong',
        requireConfirmation: false,
      }),
  };
}
