import { HOUR_MS, SECOND_MS } from '@home-care-clock/domain';
import { beforeEach, describe, expect, vi } from 'vitest';

import { SECURE_KEYS } from '@/lib/storage/storage-keys';
import { restoreSession } from '@/store/thunks/restore-session';
import { endSession } from '@/store/thunks/sign-out';

import { type SessionScenario, test, UNLOCKED } from './session-scenario';

const SIGNED_OUT = { status: 'signed_out', reason: null };
const STORAGE_ERROR = { status: 'storage_error' };

/** Lets the delay before the second read elapse. */
async function restartWithRetry({ phone }: SessionScenario) {
  await Promise.all([phone.restartApp(), vi.advanceTimersByTimeAsync(SECOND_MS)]);
}

function failNextRead({ phone }: SessionScenario, failingKey: string) {
  const { secureStorage } = phone.services;
  const { getItem } = secureStorage;
  const readFailingKey = vi.fn(getItem).mockRejectedValueOnce(new Error('Injected read failure'));
  secureStorage.getItem = (key) => (key === failingKey ? readFailingKey(key) : getItem(key));
  return readFailingKey;
}

// Every test starts offline, with an unsent clock-in.
beforeEach<{ app: SessionScenario }>(async ({ app }) => {
  await app.setOnline(false);
  await app.phone.clockIn(app.shift.id);
  const warnSpy = vi.spyOn(console, 'warn').mockReturnValue();
  return () => warnSpy.mockRestore();
});

test('a reinstall discards the keychain entries of the earlier installation', async ({ app }) => {
  app.phone.terminateApp();
  app.phone.services.keyValueStorage.entries.clear();
  app.requestedRoutes.length = 0;
  await app.setOnline(true);
  await app.restartApp();
  expect(app.getSession()).toEqual(SIGNED_OUT);
  expect(app.listSecureKeys()).toEqual([]);
  expect(app.requestedRoutes).toEqual([]);
});

describe('a secure storage read', () => {
  test.for([SECURE_KEYS.session, SECURE_KEYS.outboxKey, SECURE_KEYS.cacheKey])(
    'of %s that fails once goes unnoticed',
    async (failingKey, { app }) => {
      const readFailingKey = failNextRead(app, failingKey);
      await restartWithRetry(app);
      expect(readFailingKey).toHaveBeenCalledTimes(2);
      expect(app.getSession()).toEqual(UNLOCKED);
      expect(app.phone.getVisit(app.shift.id)?.entry?.status).toBe('open');
    },
  );

  test.for<[string, (app: SessionScenario) => Promise<void>]>([
    ['a retry', ({ phone }) => phone.dispatch(restoreSession())],
    ['the next foreground', (app) => app.returnFromBackground(SECOND_MS)],
  ])('that keeps failing deletes nothing, and %s recovers', async ([, recoverSession], { app }) => {
    const { secureStorage, keyValueStorage } = app.phone.services;
    const listEntries = () => [...secureStorage.entries, ...keyValueStorage.entries];
    const storedEntries = listEntries();
    secureStorage.failReads();
    await restartWithRetry(app);
    expect(app.getSession()).toEqual(STORAGE_ERROR);
    expect(listEntries()).toEqual(storedEntries);

    secureStorage.failReads(0);
    await recoverSession(app);
    expect(app.getSession()).toEqual(UNLOCKED);
    expect(app.phone.getPendingRecords()).toHaveLength(1);
  });
});

test('corrupt values do not prevent a new sign-in, which delivers the outbox', async ({ app }) => {
  const { secureStorage, keyValueStorage } = app.phone.services;
  secureStorage.entries.set(SECURE_KEYS.session, '{');
  secureStorage.entries.set(SECURE_KEYS.recoveryTokens, '{');
  keyValueStorage.entries.set(`preferences/${app.caregiver.id}`, '{');
  await restartWithRetry(app);
  expect(app.getSession()).toEqual(STORAGE_ERROR);

  await app.phone.dispatch(endSession('requested'));
  await app.setOnline(true);
  await app.phone.signIn(app.caregiver);
  expect((await app.getServerShift()).clockEvents).toHaveLength(1);
});

test('a sign-in that is reported as failed leaves no session', async ({ app }) => {
  await app.phone.dispatch(endSession('requested'));
  await app.setOnline(true);
  failNextRead(app, SECURE_KEYS.outboxKey);
  await expect(app.phone.signIn(app.caregiver)).rejects.toThrow('read failure');
  await app.restartApp();
  expect(app.getSession()).toEqual(SIGNED_OUT);
});

describe('while secure storage cannot be written', () => {
  test('a sign-out holds across a restart', async ({ app }) => {
    app.phone.services.secureStorage.failWrites();
    await app.phone.dispatch(endSession('requested'));
    await app.restartApp();
    expect(app.getSession()).toEqual(SIGNED_OUT);
    expect(app.listStorageAreas()).not.toContain('cache');

    app.phone.services.secureStorage.failWrites(0);
    await app.setOnline(true);
    await app.phone.signIn(app.caregiver);
    await app.restartApp();
    expect(app.getSession()).toEqual(UNLOCKED);
  });

  test('refreshes do not invalidate the stored refresh token', async ({ app }) => {
    await app.setOnline(true);
    app.phone.services.secureStorage.failWrites();
    await app.returnFromBackground(HOUR_MS);
    await app.returnFromBackground(HOUR_MS);
    await app.restartApp();
    expect(app.requestedRoutes.filter((name) => name === 'refreshSession')).toHaveLength(3);
    expect(app.getSession()).toEqual(UNLOCKED);
  });
});
