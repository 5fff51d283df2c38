import { expect, it } from '@jest/globals';
import { Platform } from 'react-native';

import { createBiometricService } from '@/device/biometric-service';

import {
  AuthenticationType,
  biometricMock,
  SecurityLevel,
} from './mocks/expo-local-authentication';

const { FINGERPRINT, FACIAL_RECOGNITION } = AuthenticationType;
const biometrics = createBiometricService();

it.each([
  { sensorTypes: [FINGERPRINT], ios: 'touchId', android: 'fingerprint' },
  { sensorTypes: [FACIAL_RECOGNITION], ios: 'faceId', android: 'biometrics' },
  { sensorTypes: [FINGERPRINT, FACIAL_RECOGNITION], ios: 'faceId', android: 'biometrics' },
])('names the sensors $sensorTypes', async ({ sensorTypes, ...expectedByPlatform }) => {
  biometricMock.sensorTypes = sensorTypes;
  expect(await biometrics.getEnrolledType()).toBe(Platform.select(expectedByPlatform));
});

it.each(['NONE', 'SECRET', 'BIOMETRIC_WEAK'] as const)(
  'neither offers nor accepts the security level %s',
  async (level) => {
    biometricMock.enrolledLevel = SecurityLevel[level];
    expect(await biometrics.getEnrolledType()).toBeNull();
    expect(await biometrics.authenticateUser('Unlock')).toMatchObject({ success: false });
  },
);

it('accepts strong biometrics', async () => {
  expect(await biometrics.authenticateUser('Unlock')).toEqual({ success: true });
});

it.each(['user_cancel', 'lockout', 'unknown: -1004, Caller is not running foreground'])(
  'returns the error code "%s" unchanged',
  async (error) => {
    biometricMock.promptError = error;
    expect(await biometrics.authenticateUser('Unlock')).toEqual({ success: false, error });
  },
);
