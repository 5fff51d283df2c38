import { HOUR_MS, MINUTE_MS } from '@home-care-clock/domain';
import { beforeEach, describe, expect } from 'vitest';

import type { BiometricResult } from '@/lib/services';
import { pickImages, requestMicrophonePermission } from '@/store/thunks/media';
import { setBiometricsEnabled, setNotificationsEnabled } from '@/store/thunks/preferences';

import {
  BIOMETRICS_REQUIRED,
  CANCELLED_PROMPT,
  createDeferred,
  flushPromises,
  type SessionScenario,
  test,
  UNLOCKED,
} from './session-scenario';

beforeEach<{ app: SessionScenario }>(async ({ app }) => {
  await app.enableBiometrics();
  app.phone.services.biometrics.defaultResult = CANCELLED_PROMPT;
});

test.for([
  [5 * MINUTE_MS - 1, UNLOCKED],
  [5 * MINUTE_MS, BIOMETRICS_REQUIRED],
] as const)('after %i ms in the background is %j', async ([durationMs, expected], { app }) => {
  await app.returnFromBackground(durationMs);
  expect(app.getSession()).toEqual(expected);
});

test('locks synchronously with the return to the foreground', ({ app }) => {
  app.phone.services.appState.setStatus('background');
  app.clock.advanceTime(5 * MINUTE_MS);
  app.phone.services.appState.setStatus('active');
  expect(app.getSession()).toEqual(BIOMETRICS_REQUIRED);
});

test('does not add up separate background periods', async ({ app }) => {
  await app.returnFromBackground(4 * MINUTE_MS);
  await app.returnFromBackground(4 * MINUTE_MS);
  expect(app.getSession()).toEqual(UNLOCKED);
});

test('locks although the clock was set back in the background', async ({ app }) => {
  await app.returnFromBackground(5 * MINUTE_MS, -MINUTE_MS);
  expect(app.getSession()).toEqual(BIOMETRICS_REQUIRED);
});

test('does not lock once biometrics are turned off', async ({ app }) => {
  await app.phone.dispatch(setBiometricsEnabled(false));
  await app.returnFromBackground(HOUR_MS);
  expect(app.getSession()).toEqual(UNLOCKED);
});

test('prompts again on a later return to the unlock screen', async ({ app }) => {
  await app.restartApp(CANCELLED_PROMPT);
  await app.returnFromBackground(HOUR_MS);
  expect(app.getSession()).toEqual(UNLOCKED);
});

test.for([10 * MINUTE_MS, 4 * HOUR_MS])(
  'discards a successful prompt from before %i ms in the background',
  async (durationMs, { app }) => {
    const prompt = createDeferred<BiometricResult>();
    await app.restartApp(prompt.promise, CANCELLED_PROMPT);
    app.phone.services.appState.setStatus('background');
    prompt.resolve({ success: true });
    await app.returnFromBackground(durationMs);
    expect(app.getSession()).toEqual(BIOMETRICS_REQUIRED);
    expect(app.phone.services.biometrics.promptMessages).toHaveLength(2);
  },
);

describe('system UI that sends the app to the background', () => {
  type ShowDialog = <Result>(result: Result) => Promise<Result>;

  const OPERATIONS = {
    camera({ phone }, showDialog) {
      phone.services.images.requestCameraPermission = () => showDialog(true);
      phone.services.images.pickImages = () => showDialog([]);
      return phone.dispatch(pickImages('camera', 1));
    },
    locationPermission({ phone, shift }, showDialog) {
      phone.services.location.requestPermission = () => showDialog('precise' as const);
      return phone.clockIn(shift.id);
    },
    microphonePermission({ phone }, showDialog) {
      phone.services.speech.requestPermission = () => showDialog(true);
      return phone.dispatch(requestMicrophonePermission());
    },
    notificationPermission({ phone }, showDialog) {
      phone.services.localNotifications.requestPermission = () => showDialog(true);
      return phone.dispatch(setNotificationsEnabled(true));
    },
    biometricPrompt({ phone }, showDialog) {
      phone.services.biometrics.authenticateUser = () => showDialog(CANCELLED_PROMPT);
      return phone.dispatch(setBiometricsEnabled(true));
    },
  } satisfies Record<string, (app: SessionScenario, showDialog: ShowDialog) => Promise<unknown>>;

  function createDialog(app: SessionScenario, durationMs: number): ShowDialog {
    return (result) => app.returnFromBackground(durationMs).then(() => result);
  }

  test.for(Object.entries(OPERATIONS))('%s does not lock', async ([, runOperation], { app }) => {
    const startTime = app.clock.getActualTime();
    await runOperation(app, createDialog(app, 10 * MINUTE_MS));
    expect(app.clock.getActualTime()).toBeGreaterThan(startTime);
    expect(app.getSession()).toEqual(UNLOCKED);

    await app.returnFromBackground(5 * MINUTE_MS);
    expect(app.getSession()).toEqual(BIOMETRICS_REQUIRED);
  });

  test.for([
    [HOUR_MS, UNLOCKED],
    [HOUR_MS + 1, BIOMETRICS_REQUIRED],
  ] as const)('after %i ms is %j', async ([durationMs, expected], { app }) => {
    await OPERATIONS.microphonePermission(app, createDialog(app, durationMs));
    expect(app.getSession()).toEqual(expected);
  });

  test('exempts only one background period when the dialog never settles', async ({ app }) => {
    void OPERATIONS.microphonePermission(app, () => new Promise(() => undefined));
    await flushPromises();
    await app.returnFromBackground(10 * MINUTE_MS);
    expect(app.getSession()).toEqual(UNLOCKED);
    await app.returnFromBackground(10 * MINUTE_MS);
    expect(app.getSession()).toEqual(BIOMETRICS_REQUIRED);
  });
});
