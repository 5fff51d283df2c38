import { DAY_MS, HOUR_MS, SECOND_MS } from '@home-care-clock/domain';
import { beforeEach, describe, expect, vi } from 'vitest';

import { createApiClient } from '@/dev/in-memory-server/__tests__/support/api-client';
import { describePasswordFailure } from '@/lib/wording/session-wording';

import {
  buildPasswordState,
  flushPromises,
  type SessionScenario,
  test,
  UNLOCKED,
} from './session-scenario';

const TIMED_OUT = buildPasswordState('session_timeout');

async function enterWrongPasswords(app: SessionScenario, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    expect(await app.enterPassword('wrong')).toEqual({ outcome: 'incorrect_offline' });
  }
}

describe('when the password is required', () => {
  beforeEach<{ app: SessionScenario }>(({ app }) => app.returnFromBackground(DAY_MS));

  test('unlocks online and revokes the server session that it replaces', async ({ app }) => {
    const { refreshToken } = app.readStoredSession();
    expect(await app.enterPassword()).toBeNull();
    await flushPromises();
    await app.returnFromBackground(HOUR_MS);
    expect(app.getSession()).toEqual(UNLOCKED);
    await expect(
      createApiClient(app.backend).callRoute('refreshSession', { body: { refreshToken } }),
    ).rejects.toMatchObject({ code: 'invalid_token' });
  });

  test('takes our 401 as the verdict, even on the password of the verifier', async ({ app }) => {
    expect(await app.enterPassword('wrong')).toEqual({ outcome: 'incorrect' });
    app.backend.injectFault('invalid_credentials', { routeName: 'login' });
    expect(await app.enterPassword()).toEqual({ outcome: 'incorrect' });
    expect(app.getSession()).toEqual(TIMED_OUT);
  });

  test('signs a deactivated user out', async ({ app }) => {
    await app.backend.deactivateUser(app.caregiver);
    expect(await app.enterPassword()).toEqual({ outcome: 'deactivated' });
    expect(app.getSession()).toEqual({ status: 'signed_out', reason: 'deactivated' });
  });

  test.for([
    'timeout',
    'drop_response',
    'too_many_requests',
    'internal_error',
    'service_unavailable',
  ] as const)('uses the verifier after %s', async (fault, { app }) => {
    app.backend.injectFault(fault, { routeName: 'login', requestCount: 2 });
    await enterWrongPasswords(app, 1);
    expect(app.getSession()).toEqual(TIMED_OUT);
    await app.enterPassword();
    expect(app.getSession()).toEqual(UNLOCKED);
  });

  test.for([200, 401, 403, 502])(
    'uses the verifier after HTML with status %i',
    async (status, { app }) => {
      const response = { status, statusText: '', headers: {}, data: '<title>Guest Wi-Fi</title>' };
      app.phone.services.httpAdapter = async (config) => ({ ...response, config });
      await enterWrongPasswords(app, 1);
      await app.enterPassword();
      await flushPromises();
      expect(app.getSession()).toEqual(UNLOCKED);
    },
  );

  test('waits 3 s for the verdict', async ({ app }) => {
    app.backend.injectFault('hang', { routeName: 'login' });
    void app.enterPassword();
    await vi.advanceTimersByTimeAsync(3 * SECOND_MS - 1);
    expect(app.getSession()).toEqual(TIMED_OUT);
    await vi.advanceTimersByTimeAsync(1);
    expect(app.getSession()).toEqual(UNLOCKED);
  });

  test('waits for a slow verdict once the verifier has expired', async ({ app }) => {
    app.clock.advanceTime(15 * DAY_MS);
    app.phone.services.httpAdapter = async (config) => {
      await new Promise((resolve) => setTimeout(resolve, 8 * SECOND_MS));
      return app.backend.httpAdapter(config);
    };
    void app.enterPassword();
    await vi.advanceTimersByTimeAsync(8 * SECOND_MS);
    expect(app.getSession()).toEqual(UNLOCKED);
  });

  test('discards a check that was suspended with the app', async ({ app }) => {
    app.backend.injectFault('hang', { routeName: 'login' });
    const failure = app.enterPassword();
    await app.returnFromBackground(HOUR_MS);
    await vi.advanceTimersByTimeAsync(3 * SECOND_MS);
    expect(await failure).toEqual({ outcome: 'interrupted' });
    expect(app.getSession()).toEqual(TIMED_OUT);
  });

  describe('offline', () => {
    beforeEach<{ app: SessionScenario }>(({ app }) => app.setOnline(false));

    test('works for 14 days after the last server contact, and does not extend them', async ({
      app,
    }) => {
      app.clock.advanceTime(14 * DAY_MS);
      expect(await app.enterPassword()).toBeNull();
      await app.returnFromBackground(DAY_MS);
      expect(await app.enterPassword()).toEqual({ outcome: 'connection_required' });
    });

    test('needs a connection after 14 days, even if the clock is then set back', async ({
      app,
    }) => {
      app.clock.advanceTime(14 * DAY_MS + 1);
      expect(await app.enterPassword()).toEqual({ outcome: 'connection_required' });
      app.clock.offsetMs = -7 * DAY_MS;
      await app.restartApp();
      expect(await app.enterPassword()).toEqual({ outcome: 'connection_required' });
      await app.setOnline(true);
      expect(await app.enterPassword()).toBeNull();
    });

    test('doubles a delay after five failures, up to 15 minutes', async ({ app }) => {
      await enterWrongPasswords(app, 4);
      for (const delaySeconds of [30, 60, 120, 240, 480, 900, 900]) {
        await enterWrongPasswords(app, 1);
        app.clock.advanceTime(delaySeconds * SECOND_MS - 1);
        expect(await app.enterPassword()).toEqual({ outcome: 'delayed', remainingMs: 1 });
        app.clock.advanceTime(1);
      }
      expect(await app.enterPassword()).toBeNull();
      expect(app.readStoredSession().offlineFailureCount).toBe(0);
    });

    test('keeps the delay across a restart and a clock set back', async ({ app }) => {
      await enterWrongPasswords(app, 5);
      app.clock.offsetMs = -DAY_MS;
      await app.restartApp();
      expect(describePasswordFailure((await app.enterPassword())!)).toBe(
        'Too many tries. Try again in 30 seconds.',
      );
      app.clock.advanceTime(30 * SECOND_MS);
      expect(await app.enterPassword()).toBeNull();
    });

    test('does not delay a check by the server', async ({ app }) => {
      await enterWrongPasswords(app, 5);
      await app.setOnline(true);
      expect(await app.enterPassword()).toBeNull();
    });
  });
});

test('field case 18: after three days without a signal the password unlocks and clock-in works', async ({
  app,
}) => {
  const shift = await app.scheduleShift(app.clock.getActualTime() + 3 * DAY_MS);
  await app.phone.syncNow();
  await app.enableBiometrics();
  await app.setOnline(false);
  app.clock.advanceTime(3 * DAY_MS);
  await app.restartApp();
  expect(app.getSession()).toEqual(TIMED_OUT);

  expect(await app.enterPassword()).toBeNull();
  expect(await app.phone.clockIn(shift.id)).toMatchObject({ shiftId: shift.id, kind: 'in' });
  expect(app.phone.getPendingRecords()).toHaveLength(1);
  await app.setOnline(true);
  expect(app.phone.getState().userData.outbox.records).toEqual([]);
  expect(app.getSession()).toEqual(UNLOCKED);
});
