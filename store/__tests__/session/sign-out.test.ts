import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-care-clock/domain';
import { describe, expect } from 'vitest';

import { createApiClient, signIn } from '@/dev/in-memory-server/__tests__/support/api-client';
import { buildIncident, buildNote } from '@/dev/in-memory-server/__tests__/support/record-bodies';
import { getDraftKey } from '@/lib/drafts/draft';
import { saveDraft, submitRecords } from '@/store/thunks/records';
import { changePassword } from '@/store/thunks/sign-in';
import { endSession } from '@/store/thunks/sign-out';

import { flushPromises, type SessionScenario, test, UNLOCKED } from './session-scenario';

const DRAFT_TEXT = 'I stayed until his daughter arrived.';
const NEW_PASSWORD = 'a-new-long-password';
const RETAINED_AREAS = ['drafts', 'installation', 'outbox', 'preferences'];

/** Delivers a clock-in and an incident, then leaves a clock-out, a note and a draft unsent. */
async function recordWorkday({
  phone,
  shift,
  clock,
  enableBiometrics,
  setOnline,
}: SessionScenario) {
  await enableBiometrics();
  await phone.clockIn(shift.id);
  await phone.dispatch(submitRecords([{ type: 'incident', payload: buildIncident(shift) }]));
  await phone.syncNow();
  await setOnline(false);
  clock.advanceTime(5 * MINUTE_MS);
  await phone.clockOut(shift.id);
  await phone.dispatch(submitRecords([{ type: 'note', payload: buildNote(shift) }]));
  const draft = { recordId: randomUUID(), values: { reason: DRAFT_TEXT } };
  await phone.dispatch(saveDraft(getDraftKey('correction', shift.id), draft));
  await flushPromises();
  clock.advanceTime(MINUTE_MS);
}

function expectSignedOut(app: SessionScenario, reason: string, unsentCount: number) {
  expect(app.getSession()).toEqual({ status: 'signed_out', reason });
  expect(app.listStorageAreas()).toEqual(RETAINED_AREAS);
  expect(app.listSecureKeys()).toEqual(['outbox-key']);
  expect(app.phone.getState().device.signedOutRecordCount).toBe(unsentCount);
  expect(JSON.stringify(app.phone.getState())).not.toContain(app.shift.id);
}

test('stores no token, password or client detail in clear text', async ({ app }) => {
  await recordWorkday(app);
  const { keyValueStorage, secureStorage } = app.phone.services;
  const { accessToken, refreshToken } = app.readStoredSession();
  const { name, address, lat, lng, phone, careNotes } = app.client;
  const { email, password, displayName } = app.caregiver;
  const recordTexts = [DRAFT_TEXT, buildNote(app.shift).text, buildIncident(app.shift).description];
  const storedText = [...keyValueStorage.entries]
    .flatMap(([key, value]) => [key, value, Buffer.from(value, 'base64').toString()])
    .join('\n');

  expect(app.listStorageAreas()).toEqual(['cache', ...RETAINED_AREAS]);
  const secrets = [
    [accessToken, refreshToken, ...secureStorage.entries.values()],
    [name, address, lat, lng, phone, careNotes],
    [email, password, displayName, ...recordTexts],
  ].flat();
  expect(secrets.filter((secret) => storedText.includes(String(secret)))).toEqual([]);
  expect([...secureStorage.entries.values()].join()).not.toContain(password);
});

describe('sign-out', () => {
  test('keeps only the outbox, drafts and preferences, and the next sign-in delivers', async ({
    app,
  }) => {
    await recordWorkday(app);
    await app.phone.dispatch(endSession('requested'));
    await app.setOnline(true);
    expectSignedOut(app, 'requested', 2);

    await app.restartApp();
    await app.phone.signIn(app.caregiver);
    expect((await app.getServerShift()).status).toBe('completed');
    expect(app.listStorageAreas()).not.toContain('outbox');
    expect(JSON.stringify(app.phone.getState().userData.drafts)).toContain(DRAFT_TEXT);
  });

  test('revokes the server session even when its access token has expired', async ({ app }) => {
    const body = { refreshToken: app.readStoredSession().refreshToken };
    app.clock.advanceTime(HOUR_MS);
    await app.phone.dispatch(endSession('requested'));
    await flushPromises();
    const { status } = await createApiClient(app.backend).sendRequest('refreshSession', { body });
    expect(status).toBe(401);
  });

  test('leaves the next user of a shared phone nothing to see or send', async ({ app }) => {
    await recordWorkday(app);
    await app.phone.dispatch(endSession('requested'));
    await app.setOnline(true);
    await app.phone.signIn(app.otherCaregiver);

    const stateText = JSON.stringify(app.phone.getState());
    const details = [app.caregiver.id, app.shift.id, app.client.name, DRAFT_TEXT];
    expect(details.filter((detail) => stateText.includes(detail))).toEqual([]);
    expect(app.phone.getState().userData.preferences.biometrics).toBe('undecided');
    expect((await app.getServerShift()).clockEvents).toHaveLength(1);

    await app.setOnline(false);
    await app.phone.dispatch(endSession('requested'));
    await flushPromises();
    expectSignedOut(app, 'requested', 2);
  });

  test('follows the revocation of the session by the server', async ({ app }) => {
    await recordWorkday(app);
    app.backend.clearFaults();
    const otherDevice = await signIn(app.backend, app.caregiver);
    await otherDevice.callRoute('changePassword', {
      body: { currentPassword: app.caregiver.password, newPassword: NEW_PASSWORD },
    });
    await app.setOnline(true);
    expectSignedOut(app, 'expired', 2);

    await app.phone.signIn({ ...app.caregiver, password: NEW_PASSWORD });
    expect((await app.getServerShift()).status).toBe('completed');
  });
});

describe('deactivation', () => {
  const RECOVERED_EVENTS = [{ kind: 'in' }, { kind: 'out', violationCode: 'account_deactivated' }];

  test.for([0, DAY_MS])(
    'noticed %i ms later wipes the cache and recovers the clock-out',
    async (elapsedMs, { app }) => {
      await recordWorkday(app);
      await app.backend.deactivateUser(app.caregiver);
      await app.returnFromBackground(elapsedMs);
      await app.setOnline(true);
      expectSignedOut(app, 'deactivated', 1);
      expect((await app.getServerShift()).clockEvents).toMatchObject(RECOVERED_EVENTS);
    },
  );

  test('keeps the refresh token, across a restart, until the recovery succeeds', async ({
    app,
  }) => {
    await recordWorkday(app);
    await app.backend.deactivateUser(app.caregiver);
    app.backend.clearFaults();
    app.backend.injectFault('timeout', { routeName: 'recoverClockEvent', requestCount: Infinity });
    await app.restartApp();
    expect(app.listStorageAreas()).toEqual(RETAINED_AREAS);
    expect(app.listSecureKeys()).toEqual(['outbox-key', 'recovery-tokens']);

    app.backend.clearFaults();
    await app.restartApp();
    expect((await app.getServerShift()).clockEvents).toMatchObject(RECOVERED_EVENTS);
    expect(app.listSecureKeys()).toEqual(['outbox-key']);
  });
});

describe('a password change', () => {
  test('keeps the session and replaces the offline password', async ({ app }) => {
    await app.phone.dispatch(changePassword(app.caregiver.password, NEW_PASSWORD));
    await app.returnFromBackground(DAY_MS);
    await app.setOnline(false);
    expect(await app.enterPassword()).toEqual({ outcome: 'incorrect_offline' });
    expect(await app.enterPassword(NEW_PASSWORD)).toBeNull();
  });

  test('with a wrong current password changes nothing', async ({ app }) => {
    const storedSession = app.readStoredSession();
    await expect(app.phone.dispatch(changePassword('wrong', NEW_PASSWORD))).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
    await flushPromises();
    expect(app.getSession()).toEqual(UNLOCKED);
    expect(app.readStoredSession()).toEqual(storedSession);
  });
});
