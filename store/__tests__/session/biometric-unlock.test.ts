import { describe, expect } from 'vitest';

import { sendSessionEvent } from '@/store/slices/session-slice';
import { setBiometricsEnabled } from '@/store/thunks/preferences';
import { endSession } from '@/store/thunks/sign-out';

import {
  BIOMETRICS_REQUIRED,
  buildPasswordState,
  CANCELLED_PROMPT,
  flushPromises,
  OPEN_PROMPT,
  test,
  UNLOCKED,
} from './session-scenario';

describe('the biometric setting', () => {
  test('stays off after an unsuccessful prompt', async ({ app }) => {
    app.phone.services.biometrics.queueResults(CANCELLED_PROMPT);
    await app.enableBiometrics();
    await app.restartApp(OPEN_PROMPT);
    expect(app.getSession()).toEqual(UNLOCKED);
    expect(app.phone.getState().userData.preferences.biometrics).toBe('undecided');
  });

  test('stays off when it cannot be saved', async ({ app }) => {
    app.phone.services.keyValueStorage.failWrites();
    await expect(app.enableBiometrics()).rejects.toThrow('write failure');
    expect(app.phone.getState().userData.preferences.biometrics).toBe('undecided');
  });

  test('remembers a refusal across sign-out', async ({ app }) => {
    await app.phone.dispatch(setBiometricsEnabled(false));
    await app.phone.dispatch(endSession('requested'));
    await app.restartApp();
    await app.phone.signIn(app.caregiver);
    expect(app.phone.getState().userData.preferences.biometrics).toBe('disabled');
  });
});

test.for([true, false])('prompts at launch and unlocks (online: %s)', async (isOnline, { app }) => {
  await app.enableBiometrics();
  await app.setOnline(isOnline);
  await app.restartApp();
  expect(app.phone.services.biometrics.promptMessages).toEqual(['Unlock Home Care Clock']);
  expect(app.getSession()).toEqual(UNLOCKED);
  expect(app.phone.getVisit(app.shift.id)?.shift.client.name).toBe(app.client.name);
});

test('is never unlocked between launch and the result of the prompt', async ({ app }) => {
  await app.enableBiometrics();
  app.phone.terminateApp();
  app.phone.services.biometrics.queueResults(OPEN_PROMPT);
  const statuses = new Set<string>();
  app.phone.store.subscribe(() => statuses.add(app.getSession().status));
  await app.phone.launchApp();
  await flushPromises();
  expect([...statuses]).toEqual(['starting', 'biometrics_required']);
});

const UNAVAILABLE = buildPasswordState('biometrics_unavailable');

test.for([
  // Both platforms
  ['user_cancel', BIOMETRICS_REQUIRED, 1],
  ['app_cancel', BIOMETRICS_REQUIRED, 0],
  ['lockout', buildPasswordState('biometric_lockout'), 1],
  ['not_available', UNAVAILABLE, 1],
  ['not_enrolled', UNAVAILABLE, 1],
  // Android
  ['timeout', BIOMETRICS_REQUIRED, 1],
  ['no_space', BIOMETRICS_REQUIRED, 1],
  ['unable_to_process', BIOMETRICS_REQUIRED, 1],
  ['unknown', BIOMETRICS_REQUIRED, 1],
  // iOS
  ['authentication_failed', BIOMETRICS_REQUIRED, 1],
  ['system_cancel', BIOMETRICS_REQUIRED, 0],
  ['user_fallback', buildPasswordState(null), 0],
  ['passcode_not_set', UNAVAILABLE, 1],
  ['invalid_context', BIOMETRICS_REQUIRED, 1],
  ['missing_usage_description', UNAVAILABLE, 1],
  ['unknown: -1004, User interaction required.', BIOMETRICS_REQUIRED, 1],
] as const)(
  'handles the error %s',
  async ([error, expectedState, expectedFailureCount], { app }) => {
    await app.enableBiometrics();
    await app.restartApp({ success: false, error });
    expect(app.getSession()).toEqual(expectedState);
    expect(app.readStoredSession().biometricFailureCount).toBe(expectedFailureCount);
    expect(app.phone.services.biometrics.promptMessages).toHaveLength(1);
  },
);

test('counts a prompt that rejects as a failure', async ({ app }) => {
  await app.enableBiometrics();
  await app.restartApp(CANCELLED_PROMPT);
  app.phone.services.biometrics.authenticateUser = () => Promise.reject(new Error('No activity'));
  await app.requestPrompt();
  expect(app.getSession()).toEqual(BIOMETRICS_REQUIRED);
  expect(app.readStoredSession().biometricFailureCount).toBe(2);
});

test('requires the password after three failures, across restarts', async ({ app }) => {
  await app.enableBiometrics();
  await app.restartApp(CANCELLED_PROMPT);
  await app.requestPrompt(CANCELLED_PROMPT);
  expect(app.getSession()).toEqual(BIOMETRICS_REQUIRED);
  await app.restartApp(CANCELLED_PROMPT);
  expect(app.getSession()).toEqual(buildPasswordState('biometric_failures'));

  await app.restartApp();
  await app.requestPrompt();
  expect(app.getSession()).toEqual(buildPasswordState('biometric_failures'));
  expect(app.phone.services.biometrics.promptMessages).toEqual([]);

  expect(await app.enterPassword()).toBeNull();
  await app.restartApp(CANCELLED_PROMPT);
  expect(app.getSession()).toEqual(BIOMETRICS_REQUIRED);
});

test('resets the failure count on success', async ({ app }) => {
  await app.enableBiometrics();
  await app.restartApp(CANCELLED_PROMPT);
  await app.requestPrompt();
  expect(app.getSession()).toEqual(UNLOCKED);
  expect(app.readStoredSession().biometricFailureCount).toBe(0);
});

test('opens one prompt at a time, and recovers from one that never settles', async ({ app }) => {
  await app.enableBiometrics();
  await app.restartApp(OPEN_PROMPT);
  app.phone.services.appState.setStatus('active');
  await app.requestPrompt();
  expect(app.phone.services.biometrics.promptMessages).toHaveLength(1);

  app.phone.dispatch(sendSessionEvent({ type: 'password_chosen' }));
  await flushPromises();
  await app.requestPrompt();
  expect(app.getSession()).toEqual(UNLOCKED);
});

test('field case 19: after biometrics are removed the password works and the outbox is intact', async ({
  app,
}) => {
  await app.enableBiometrics();
  await app.setOnline(false);
  const clockEvent = await app.phone.clockIn(app.shift.id);
  app.phone.services.biometrics.enrolledType = null;
  await app.restartApp();
  expect(app.getSession()).toEqual(UNAVAILABLE);

  await app.enterPassword();
  expect(app.getSession()).toEqual(UNLOCKED);
  await app.setOnline(true);
  expect((await app.getServerShift()).clockEvents).toMatchObject([{ id: clockEvent?.id }]);
});
