import { type AuthResult, DAY_MS, MINUTE_MS } from '@home-care-clock/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { createStaffedAgency, signIn, TEST_PASSWORD } from '../../__tests__/support/builders';
import { type Credentials, startTestServer } from '../../__tests__/support/test-server';
import { hashPassword, verifyPassword } from '../password-hash';

const server = await startTestServer();
afterAll(server.close);

async function createSession() {
  const staff = await createStaffedAgency(server);
  return { ...staff, session: await signIn(server, staff.caregiver) };
}

function refreshSession({ refreshToken }: Pick<AuthResult, 'refreshToken'>) {
  return server.callRoute(null, 'refreshSession', { body: { refreshToken } });
}

/** `ok`, or the error code. */
function getOutcome(request: Promise<unknown>) {
  return request.then(
    () => 'ok',
    ({ code }) => code,
  );
}

function checkAccess(credentials: Credentials) {
  return getOutcome(server.callRoute(credentials, 'getProfile'));
}

describe('passwords', () => {
  it('are hashed with argon2id, whichever way an accent is encoded', async () => {
    const passwordHash = await hashPassword('contrase\u00f1a-larga');
    expect(passwordHash).toMatch(/^\$argon2id\$/);
    expect(await verifyPassword(passwordHash, 'contrasen\u0303a-larga')).toBe(true);
  });

  it('can be changed, which revokes only the other sessions', async () => {
    const { caregiver, session } = await createSession();
    const otherSession = await signIn(server, caregiver);
    const newPassword = 'a-different-password';
    const changePassword = (currentPassword: string) =>
      getOutcome(
        server.callRoute(session, 'changePassword', { body: { currentPassword, newPassword } }),
      );
    expect(await changePassword('wrong')).toBe('invalid_credentials');
    expect(await checkAccess(otherSession)).toBe('ok');

    expect(await changePassword(TEST_PASSWORD)).toBe('ok');
    expect([await checkAccess(session), await checkAccess(otherSession)]).toEqual([
      'ok',
      'invalid_token',
    ]);
    expect(await getOutcome(signIn(server, caregiver))).toBe('invalid_credentials');
    expect(await getOutcome(signIn(server, caregiver, newPassword))).toBe('ok');
  });
});

describe('signing in', () => {
  it('ignores the case of the email and the spaces around it', async () => {
    const { agency, caregiver } = await createStaffedAgency(server);
    const { sessionId, ...user } = caregiver;
    const body = { email: ` ${user.email.toUpperCase()} `, password: TEST_PASSWORD };
    expect((await server.sendRequest(null, 'login', { body })).json()).toEqual({
      user,
      agency,
      expiresIn: 900,
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
    });
  });

  it('answers an unknown email as it does a wrong password', async () => {
    const { caregiver } = await createStaffedAgency(server);
    const [known, unknown] = await Promise.all(
      [caregiver.email, 'nobody@agency.test'].map((email) =>
        server.sendRequest(null, 'login', { body: { email, password: 'wrong' } }),
      ),
    );
    expect([unknown?.statusCode, unknown?.body]).toEqual([401, known?.body]);
  });
});

describe('an access token', () => {
  it('expires after 15 minutes', async () => {
    const { session } = await createSession();
    server.clock.advanceTime(15 * MINUTE_MS - 1);
    expect(await checkAccess(session)).toBe('ok');
    server.clock.advanceTime(1);
    expect(await checkAccess(session)).toBe('invalid_token');
  });

  it('cannot be altered or exchanged with a refresh token', async () => {
    const { session, admin } = await createSession();
    const [sessionId, expiry, signature] = session.accessToken.split('.');
    for (const accessToken of [
      `${admin.sessionId}.${expiry}.${signature}`,
      `${sessionId}.${expiry}0.${signature}`,
      `${sessionId}.${expiry}.`,
      session.refreshToken,
    ]) {
      expect(await checkAccess({ accessToken })).toBe('invalid_token');
    }
    expect(await getOutcome(refreshSession({ refreshToken: session.accessToken }))).toBe(
      'invalid_token',
    );
  });

  it('has the role that the user has now', async () => {
    const { session, caregiver, admin } = await createSession();
    const listUsers = () => getOutcome(server.callRoute(session, 'listUsers', { query: {} }));
    expect(await listUsers()).toBe('forbidden');
    await server.callRoute(admin, 'updateUser', {
      params: caregiver,
      body: { role: 'coordinator' },
    });
    expect(await listUsers()).toBe('ok');
  });
});

describe('a refresh', () => {
  it('returns the same successor when repeated, so a lost response is harmless', async () => {
    const { session } = await createSession();
    const results = await Promise.all(Array.from({ length: 5 }, () => refreshSession(session)));
    expect(new Set([session, ...results].map(({ refreshToken }) => refreshToken)).size).toBe(2);
  });

  it('refuses a superseded token without ending the session', async () => {
    const { session } = await createSession();
    const latestSession = await refreshSession(await refreshSession(session));
    expect(await getOutcome(refreshSession(session))).toBe('invalid_token');
    expect(await checkAccess(await refreshSession(latestSession))).toBe('ok');
  });

  it('is possible until 30 days after the last one', async () => {
    let { session } = await createSession();
    for (let refreshCount = 0; refreshCount < 2; refreshCount++) {
      server.clock.advanceTime(30 * DAY_MS - 1);
      session = await refreshSession(session);
    }
    server.clock.advanceTime(30 * DAY_MS);
    expect(await getOutcome(refreshSession(session))).toBe('invalid_token');
  });
});

it('signing out revokes both tokens of that session only', async () => {
  const { session, caregiver } = await createSession();
  await server.callRoute(session, 'logout');
  expect(await checkAccess(session)).toBe('invalid_token');
  expect(await getOutcome(refreshSession(session))).toBe('invalid_token');
  expect(await checkAccess(caregiver)).toBe('ok');
});

it('deactivation takes effect on the next request, and reactivation needs a sign-in', async () => {
  const { session, caregiver, admin } = await createSession();
  const setActive = (active: boolean) =>
    server.callRoute(admin, 'updateUser', { params: caregiver, body: { active } });
  await setActive(false);
  expect(await checkAccess(session)).toBe('account_deactivated');
  expect(await getOutcome(refreshSession(session))).toBe('account_deactivated');
  expect(await getOutcome(signIn(server, caregiver))).toBe('account_deactivated');
  expect(await getOutcome(signIn(server, caregiver, 'wrong'))).toBe('invalid_credentials');

  await setActive(true);
  expect(await checkAccess(session)).toBe('invalid_token');
  expect(await getOutcome(signIn(server, caregiver))).toBe('ok');
});
