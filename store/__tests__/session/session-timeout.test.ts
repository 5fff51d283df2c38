import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-care-clock/domain';
import { describe, expect } from 'vitest';

import {
  buildPasswordState,
  CANCELLED_PROMPT,
  test,
  TOKEN_LIFETIME_MS,
  UNLOCKED,
} from './session-scenario';

const DEADLINE_MS = TOKEN_LIFETIME_MS + 12 * HOUR_MS;
const TIMED_OUT = buildPasswordState('session_timeout');

describe.each([
  { hasBiometrics: false, elapsedMs: DEADLINE_MS, expected: UNLOCKED },
  { hasBiometrics: true, elapsedMs: DEADLINE_MS, expected: UNLOCKED },
  { hasBiometrics: false, elapsedMs: DEADLINE_MS + 1, expected: TIMED_OUT },
  { hasBiometrics: true, elapsedMs: DEADLINE_MS + 1, expected: TIMED_OUT },
])(
  '$elapsedMs ms after sign-in (biometrics: $hasBiometrics)',
  ({ hasBiometrics, elapsedMs, expected }) => {
    test(`is ${expected.status} at launch`, async ({ app }) => {
      if (hasBiometrics) await app.enableBiometrics();
      app.clock.advanceTime(elapsedMs);
      await app.restartApp();
      expect(app.getSession()).toEqual(expected);
    });

    test(`is ${expected.status} on foreground`, async ({ app }) => {
      if (hasBiometrics) await app.enableBiometrics();
      await app.returnFromBackground(elapsedMs);
      expect(app.getSession()).toEqual(expected);
    });
  },
);

test.for([
  [12 * HOUR_MS, UNLOCKED],
  [12 * HOUR_MS + 1, TIMED_OUT],
] as const)(
  '%i ms after an offline password check is %j',
  async ([elapsedMs, expected], { app }) => {
    await app.setOnline(false);
    await app.returnFromBackground(DAY_MS);
    await app.enterPassword();
    await app.returnFromBackground(elapsedMs);
    expect(app.getSession()).toEqual(expected);
  },
);

test('counts from the latest token while the app is in regular use', async ({ app }) => {
  await app.returnFromBackground(10 * HOUR_MS);
  await app.returnFromBackground(10 * HOUR_MS);
  expect(app.getSession()).toEqual(UNLOCKED);
});

test('is not postponed by a refresh after the deadline', async ({ app }) => {
  app.phone.services.appState.setStatus('background');
  app.clock.advanceTime(DEADLINE_MS + 1);
  await app.phone.syncNow();
  expect(app.readStoredSession().accessTokenExpiresAt).toBeGreaterThan(app.clock.getActualTime());
  await app.restartApp();
  expect(app.getSession()).toEqual(TIMED_OUT);
});

test('applies when the deadline passes on the unlock screen', async ({ app }) => {
  await app.enableBiometrics();
  await app.restartApp(CANCELLED_PROMPT);
  app.clock.advanceTime(DEADLINE_MS + 1);
  await app.requestPrompt();
  expect(app.getSession()).toEqual(TIMED_OUT);
});

test('delivers the outbox while the password is required', async ({ app }) => {
  await app.setOnline(false);
  await app.phone.clockIn(app.shift.id);
  await app.returnFromBackground(DAY_MS);
  await app.setOnline(true);
  expect((await app.getServerShift()).clockEvents).toHaveLength(1);
  expect(app.getSession()).toEqual(TIMED_OUT);
});

describe('a clock set back', () => {
  test.for([
    [2 * MINUTE_MS, UNLOCKED],
    [2 * MINUTE_MS + 1, buildPasswordState('clock_changed')],
  ] as const)('by %i ms is %j at launch', async ([setBackMs, expected], { app }) => {
    app.clock.offsetMs = -setBackMs;
    await app.restartApp();
    expect(app.getSession()).toEqual(expected);
  });

  test('is detected by monotonic time while the app runs', async ({ app }) => {
    await app.setOnline(false);
    await app.returnFromBackground(DAY_MS, -DAY_MS);
    expect(app.getSession()).toEqual(TIMED_OUT);
  });

  test('is detected by the server time after a restart', async ({ app }) => {
    app.clock.advanceTime(DAY_MS);
    app.clock.offsetMs = -DAY_MS;
    await app.restartApp();
    expect(app.getSession()).toEqual(TIMED_OUT);
    await app.restartApp();
    expect(app.getSession()).toEqual(TIMED_OUT);
  });

  test('does not postpone the deadline that follows an offline password check', async ({ app }) => {
    await app.setOnline(false);
    await app.returnFromBackground(HOUR_MS, -7 * DAY_MS);
    expect(await app.enterPassword()).toBeNull();
    await app.returnFromBackground(12 * HOUR_MS + 1);
    expect(app.getSession()).toEqual(TIMED_OUT);
  });

  test('requires the password once, not again on reconnection', async ({ app }) => {
    await app.setOnline(false);
    await app.returnFromBackground(DAY_MS, -7 * DAY_MS);
    await app.enterPassword();
    await app.setOnline(true);
    expect(app.getSession()).toEqual(UNLOCKED);
  });

  test('by years and then corrected still unlocks offline', async ({ app }) => {
    await app.setOnline(false);
    await app.returnFromBackground(HOUR_MS, -5000 * DAY_MS);
    expect(await app.enterPassword()).toBeNull();
    await app.returnFromBackground(MINUTE_MS, 0);
    expect(await app.enterPassword()).toBeNull();
    await app.setOnline(true);
    expect(app.getSession()).toEqual(UNLOCKED);
  });
});
