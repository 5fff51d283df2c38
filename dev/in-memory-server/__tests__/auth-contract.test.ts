import { SERVER_TIME_HEADER, userSchema } from '@home-care-clock/domain';
import { expect } from 'vitest';

import { signIn } from './support/api-client';
import { describeContract, expectErrorCode } from './support/contract';
import { toInstant } from './support/test-time';

const THIRTY_DAYS_IN_MINUTES = 30 * 24 * 60;

describeContract((it) => {
  it('sends its time with successes and errors', async ({ scenario: { anonymous } }) => {
    const headers = { [SERVER_TIME_HEADER]: String(Date.parse(toInstant(0))) };
    expect(await anonymous.sendRequest('checkHealth')).toMatchObject({ status: 204, headers });
    expect(await anonymous.sendRequest('getProfile')).toMatchObject({ status: 401, headers });
  });

  it('signs in by email in any case, and returns only the declared fields', async ({
    scenario,
  }) => {
    const { anonymous, caregiver, agency } = scenario;
    const body = { email: ` ${caregiver.email.toUpperCase()} `, password: caregiver.password };
    expect((await anonymous.sendRequest('login', { body })).data).toEqual({
      user: userSchema.parse(caregiver),
      agency,
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      expiresIn: 900,
    });
  });

  it.for([{ email: 'nobody@agency.test' }, { password: 'wrong' }])(
    'refuses a sign-in with %j',
    async (override, { scenario }) => {
      const body = { ...scenario.caregiver, ...override };
      await expectErrorCode(scenario.anonymous.callRoute('login', { body }), 'invalid_credentials');
    },
  );

  it('expires an access token after 15 minutes', async ({ scenario: { caregiver, clock } }) => {
    clock.minute = 14;
    expect((await caregiver.sendRequest('getProfile')).status).toBe(200);
    clock.minute = 15;
    expect((await caregiver.sendRequest('getProfile')).status).toBe(401);
  });

  it('repeats a refresh until its successor has been presented', async ({ scenario }) => {
    const refreshTokens = (body: { refreshToken: string }) =>
      scenario.anonymous.callRoute('refreshSession', { body });
    const firstTokens = scenario.caregiver.getTokens();
    const secondTokens = await refreshTokens(firstTokens);
    expect((await refreshTokens(firstTokens)).refreshToken).toBe(secondTokens.refreshToken);

    const thirdTokens = await refreshTokens(secondTokens);
    await expectErrorCode(refreshTokens(firstTokens), 'invalid_token');
    expect((await refreshTokens(secondTokens)).refreshToken).toBe(thirdTokens.refreshToken);
  });

  it('ends a session 30 days after its last refresh', async ({ scenario }) => {
    const { caregiver, otherCaregiver, clock } = scenario;
    clock.minute = THIRTY_DAYS_IN_MINUTES - 1;
    await caregiver.callRoute('getProfile');
    clock.minute = THIRTY_DAYS_IN_MINUTES;
    expect((await caregiver.callRoute('getProfile')).user.id).toBe(caregiver.id);
    await expectErrorCode(otherCaregiver.callRoute('getProfile'), 'invalid_token');
  });

  it('signs out one session only', async ({ scenario: { backend, caregiver } }) => {
    const secondPhone = await signIn(backend, caregiver);
    await caregiver.callRoute('logout');
    await expectErrorCode(caregiver.callRoute('getProfile'), 'invalid_token');
    expect((await secondPhone.sendRequest('getProfile')).status).toBe(200);
  });

  it('signs out the other sessions on a password change', async ({
    scenario: { backend, caregiver },
  }) => {
    const secondPhone = await signIn(backend, caregiver);
    const body = { currentPassword: caregiver.password, newPassword: 'another long password' };
    await caregiver.callRoute('changePassword', { body });
    await expectErrorCode(caregiver.callRoute('changePassword', { body }), 'invalid_credentials');
    await expectErrorCode(secondPhone.callRoute('getProfile'), 'invalid_token');
    await signIn(backend, { ...caregiver, password: body.newPassword });
  });

  it('refuses every request of a deactivated user', async ({ scenario }) => {
    const { backend, anonymous, caregiver } = scenario;
    await backend.deactivateUser(caregiver);
    await expectErrorCode(caregiver.callRoute('getProfile'), 'account_deactivated');
    await expectErrorCode(
      anonymous.callRoute('refreshSession', { body: caregiver.getTokens() }),
      'account_deactivated',
    );
    await expectErrorCode(signIn(backend, caregiver), 'account_deactivated');
  });

  it('recovers, for 30 days, clock events dated before a deactivation', async ({ scenario }) => {
    const { backend, anonymous, caregiver, coordinator, clock, buildClockEvent } = scenario;
    const recoverEvent = (clockEvent: object) =>
      anonymous.sendRequest('recoverClockEvent', {
        body: { ...caregiver.getTokens(), clockEvent },
      });
    const shift = await scenario.scheduleShift();
    const clockIn = buildClockEvent(shift, 'in', 0);
    const clockOut = buildClockEvent(shift, 'out', 60);
    expect((await recoverEvent(clockIn)).status).toBe(401);

    await backend.deactivateUser(caregiver);
    const { status, data } = await recoverEvent(clockIn);
    expect({ status, data }).toEqual({ status: 201, data: { id: clockIn.id } });
    expect((await recoverEvent(clockOut)).status).toBe(403);
    const { clockEvents } = await coordinator.callRoute('getShift', { params: { id: shift.id } });
    expect(clockEvents).toMatchObject([{ violationCode: 'account_deactivated' }]);

    clock.minute += THIRTY_DAYS_IN_MINUTES - 1;
    expect((await recoverEvent(clockIn)).status).toBe(200);
    clock.minute += 1;
    expect((await recoverEvent(clockIn)).status).toBe(401);
  });
});
