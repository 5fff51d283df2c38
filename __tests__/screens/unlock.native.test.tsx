import { MINUTE_MS } from '@home-care-clock/domain';
import { expect, jest, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { biometricMock } from '@/device/__tests__/mocks/expo-local-authentication';

import { advanceTimers, getButton, pressButton, startScenario, typeText } from './render-app';

const BIOMETRIC_NAME = Platform.OS === 'ios' ? 'Face ID' : 'fingerprint';

async function startWithBiometrics() {
  const scenario = await startScenario();
  await scenario.scheduleShift();
  await scenario.signInCaregiver();
  await pressButton(`Turn on ${BIOMETRIC_NAME}`);
  return scenario;
}

test('check 11: after a restart biometrics open Today without the network', async () => {
  const { backend, restartApp } = await startWithBiometrics();
  backend.injectFault('hang', { requestCount: Infinity });
  await restartApp();
  expect(biometricMock.promptCount).toBe(2);
  expect(getButton('Clock In')).toBeEnabled();
});

test('three unsuccessful prompts lead to the password, which returns to the open form', async () => {
  const { caregiver, setAppStatus } = await startWithBiometrics();
  await pressButton(/Walter Osei/);
  await pressButton('Add note');
  await typeText('Note', 'Half a sentence');
  biometricMock.promptError = 'user_cancel';
  await setAppStatus('background');
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await setAppStatus('active');
  await advanceTimers();
  expect(screen.queryByText('Walter Osei')).toBeNull();

  await pressButton(`Unlock with ${BIOMETRIC_NAME}`);
  await pressButton(`Unlock with ${BIOMETRIC_NAME}`);
  await typeText('Password', caregiver.password);
  await pressButton('Unlock');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a sentence');
});
