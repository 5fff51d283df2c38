import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, type RouteInput } from '@home-care-clock/domain';
import { afterAll, describe, expect, it } from 'vitest';

import {
  createStaffedAgency,
  createTestShift,
  createTestUser,
  TEST_PASSWORD,
  type TestUser,
} from '../../__tests__/support/builders';
import { buildClockEventBody, buildUserBody } from '../../__tests__/support/record-bodies';
import { startTestServer } from '../../__tests__/support/test-server';

const server = await startTestServer();
afterAll(server.close);

function updateUser(caller: TestUser, { id }: TestUser, body: RouteInput<'updateUser'>['body']) {
  return server.callRoute(caller, 'updateUser', { params: { id }, body });
}

function logIn({ email }: { email: string }, password = TEST_PASSWORD) {
  return server.callRoute(null, 'login', { body: { email, password } });
}

describe('createUser', () => {
  it('creates one account from racing duplicates, and the account can sign in', async () => {
    const { admin } = await createStaffedAgency(server);
    const body = buildUserBody({ email: ' Noor.Haddad@Agency.test ', employeeNumber: ' ' });
    const responses = await Promise.all(
      [1, 2, 3].map(() => server.sendRequest(admin, 'createUser', { body })),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 201]);
    expect(responses[0]!.body).not.toMatch(/password|argon/i);
    const { user } = await logIn({ email: 'noor.haddad@agency.test' });
    expect(user).toMatchObject({ id: body.id, agencyId: admin.agencyId, employeeNumber: null });
  });

  it('refuses an email or an id that another agency uses', async () => {
    const { admin } = await createStaffedAgency(server);
    const { id, email } = (await createStaffedAgency(server)).caregiver;
    const createUser = (fields: object) =>
      server.callRoute(admin, 'createUser', { body: buildUserBody(fields) });
    await expect(createUser({ email: email.toUpperCase() })).rejects.toHaveProperty(
      'code',
      'duplicate_email',
    );
    await expect(createUser({ id })).rejects.toHaveProperty('code', 'id_conflict');
    await expect(updateUser(admin, admin, { email })).rejects.toHaveProperty(
      'code',
      'duplicate_email',
    );
  });
});

describe('updateUser', () => {
  it('changes only the given fields, and keeps the sessions', async () => {
    const { admin, caregiver } = await createStaffedAgency(server);
    await updateUser(admin, caregiver, { employeeNumber: '007' });
    await updateUser(admin, caregiver, { role: 'coordinator' });
    await updateUser(admin, caregiver, {});
    const { user } = await server.callRoute(caregiver, 'getProfile');
    expect(user).toMatchObject({
      email: caregiver.email,
      employeeNumber: '007',
      role: 'coordinator',
    });
  });

  it('revokes the sessions when it sets a password', async () => {
    const { admin, caregiver } = await createStaffedAgency(server);
    await updateUser(admin, caregiver, { password: 'a new password' });
    await expect(server.callRoute(caregiver, 'getProfile')).rejects.toHaveProperty(
      'code',
      'invalid_token',
    );
    await expect(logIn(caregiver)).rejects.toHaveProperty('code', 'invalid_credentials');
    expect((await logIn(caregiver, 'a new password')).user.id).toBe(caregiver.id);
  });

  it.each([{ active: false }, { role: 'coordinator' as const }])(
    'refuses %o for the last active admin',
    async (changes) => {
      const { admin } = await createStaffedAgency(server);
      await createTestUser(server, { agencyId: admin.agencyId, role: 'admin', active: false });
      await expect(updateUser(admin, admin, changes)).rejects.toHaveProperty(
        'code',
        'last_admin_required',
      );
      expect((await server.callRoute(admin, 'getProfile')).user.role).toBe('admin');
    },
  );

  it('keeps one admin when all of them resign at once', { repeats: 9 }, async () => {
    const { admin, agency } = await createStaffedAgency(server);
    const createAdmin = () => createTestUser(server, { agencyId: agency.id, role: 'admin' });
    const admins = [admin, await createAdmin(), await createAdmin()];
    const results = await Promise.allSettled(
      admins.map((user, index) =>
        updateUser(user, user, index ? { active: false } : { role: 'caregiver' }),
      ),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'last_admin_required' } },
    ]);
  });
});

describe('deactivation', () => {
  it('removes push tokens, and recovers only the events from before the first deactivation', async () => {
    const staff = await createStaffedAgency(server);
    const { admin, caregiver } = staff;
    const shift = await createTestShift(server, staff);
    const { refreshToken } = await logIn(caregiver);
    await server.callRoute(caregiver, 'registerPushToken', { params: { token: randomUUID() } });

    server.clock.advanceTime(HOUR_MS);
    await updateUser(admin, caregiver, { active: false, password: 'a new password' });
    server.clock.advanceTime(DAY_MS);
    await updateUser(admin, caregiver, { active: false });

    expect(await server.database.selectFrom('pushTokens').selectAll().execute()).toEqual([]);
    const recoverEvent = (kind: 'in' | 'out', deviceTime: string) =>
      server.sendRequest(null, 'recoverClockEvent', {
        body: { refreshToken, clockEvent: buildClockEventBody(shift, { kind, deviceTime }) },
      });
    expect((await recoverEvent('in', shift.start)).statusCode).toBe(201);
    expect(`${(await recoverEvent('out', shift.end)).statusCode}`).toMatch(/^4/);
  });

  it('needs a new sign-in after reactivation', async () => {
    const { admin, caregiver } = await createStaffedAgency(server);
    await updateUser(admin, caregiver, { active: false });
    await expect(logIn(caregiver)).rejects.toHaveProperty('code', 'account_deactivated');
    await updateUser(admin, caregiver, { active: true });
    expect((await server.sendRequest(caregiver, 'getProfile')).statusCode).toBe(401);
    expect((await logIn(caregiver)).user.active).toBe(true);
  });

  it('counts the future shifts and open entries of a caregiver and of a client', async () => {
    const staff = await createStaffedAgency(server);
    const { admin, coordinator, caregiver, client } = staff;
    const now = server.clock.getTime();
    const openShift = await createTestShift(server, staff, { start: now - DAY_MS });
    const body = buildClockEventBody(openShift, { kind: 'in', deviceTime: openShift.start });
    await server.callRoute(caregiver, 'createClockEvent', { body });
    await createTestShift(server, staff, { start: now - HOUR_MS, end: now });
    await createTestShift(server, staff, { start: now + DAY_MS });
    await createTestShift(server, staff, { start: now + DAY_MS, status: 'cancelled' });
    await createTestShift(server, { caregiver: coordinator, client }, { start: now - HOUR_MS });

    expect(
      await server.callRoute(admin, 'getUserDeactivationImpact', { params: { id: caregiver.id } }),
    ).toEqual({ futureShiftCount: 1, openEntryCount: 1 });
    expect(
      await server.callRoute(admin, 'getClientDeactivationImpact', { params: { id: client.id } }),
    ).toEqual({ futureShiftCount: 2, openEntryCount: 1 });
  });
});

describe('listUsers', async () => {
  const { coordinator, agency } = await createStaffedAgency(server);
  for (const fields of [
    { displayName: 'José O’Brien', employeeNumber: 'X-77' },
    { displayName: 'bea 100% Care', email: 'bea_care@agency.test' },
    { displayName: 'Zed \\ Young', active: false },
  ]) {
    await createTestUser(server, { agencyId: agency.id, ...fields });
  }

  it.each([
    [{ search: '  JOSÉ ' }, ['José O’Brien']],
    [{ search: "o'brien, jose" }, ['José O’Brien']],
    [{ search: 'x-77' }, ['José O’Brien']],
    [{ search: '%' }, ['bea 100% Care']],
    [{ search: '_' }, ['bea 100% Care']],
    [{ search: '\\' }, ['Zed \\ Young']],
    [{ search: 'zed', active: 'true' }, []],
    [{ active: 'false' }, ['Zed \\ Young']],
  ] as const)('filters by %o', async (query, expectedNames) => {
    const { items } = await server.callRoute(coordinator, 'listUsers', { query });
    expect(items.map((user) => user.displayName)).toEqual(expectedNames);
  });

  it('pages in name order, ignoring case', async () => {
    const firstPage = await server.callRoute(coordinator, 'listUsers', { query: { limit: 4 } });
    const query = { limit: 4, cursor: firstPage.nextCursor! };
    const lastPage = await server.callRoute(coordinator, 'listUsers', { query });
    const initials = [...firstPage.items, ...lastPage.items].map((user) => user.displayName[0]);
    expect([initials.join(''), lastPage.nextCursor]).toEqual(['AbDJMZ', null]);
  });
});
