import { afterAll, expect, it } from 'vitest';

import { createStaffedAgency, TEST_PASSWORD } from '../../__tests__/support/builders';
import { type RawInput, startTestServer } from '../../__tests__/support/test-server';
import {
  MAX_ATTEMPTS_PER_ACCOUNT,
  MAX_ATTEMPTS_PER_ACCOUNT_AND_ADDRESS as MAX_ATTEMPTS,
  THROTTLE_WINDOW_MS,
} from '../login-throttle';

const server = await startTestServer();
const proxiedServer = await startTestServer({
  databaseUrl: server.databaseUrl,
  getCurrentTime: server.clock.getTime,
  trustProxy: '127.0.0.1',
});
afterAll(async () => {
  await proxiedServer.close();
  await server.close();
});

async function attemptLogin(
  email: string,
  password: string,
  input: RawInput = {},
  instance = server,
) {
  return (await instance.sendRequest(null, 'login', { ...input, body: { email, password } }))
    .statusCode;
}

async function repeatAttempt(
  attemptCount: number,
  sendAttempt: (index: number) => Promise<number>,
) {
  return (
    await Promise.all(Array.from({ length: attemptCount }, (_, index) => sendAttempt(index)))
  ).sort();
}

const STATUSES_UNTIL_THROTTLED = [...Array(MAX_ATTEMPTS).fill(401), 429];

it('limits concurrent attempts across instances, for known and unknown emails alike', async () => {
  const { caregiver } = await createStaffedAgency(server);
  for (const email of [caregiver.email, 'nobody@agency.test']) {
    const statuses = await repeatAttempt(MAX_ATTEMPTS + 1, (index) =>
      attemptLogin(email, 'wrong', {}, index % 2 ? server : proxiedServer),
    );
    expect(statuses).toEqual(STATUSES_UNTIL_THROTTLED);
  }
});

it('refuses even the right password until the time in Retry-After', async () => {
  const { email } = (await createStaffedAgency(server)).caregiver;
  await repeatAttempt(MAX_ATTEMPTS, () => attemptLogin(email, 'wrong'));
  server.clock.advanceTime(THROTTLE_WINDOW_MS - 1000);
  const response = await server.sendRequest(null, 'login', {
    body: { email, password: TEST_PASSWORD },
  });
  expect([response.statusCode, response.headers['retry-after']]).toEqual([429, '1']);
  server.clock.advanceTime(1000);
  expect(await attemptLogin(email, TEST_PASSWORD)).toBe(200);
});

it('locks out neither the rest of an office nor the same account elsewhere', async () => {
  const { caregiver, coordinator } = await createStaffedAgency(server);
  await repeatAttempt(MAX_ATTEMPTS_PER_ACCOUNT + 1, () => attemptLogin(caregiver.email, 'wrong'));
  expect(await attemptLogin(coordinator.email, TEST_PASSWORD)).toBe(200);
  expect(await attemptLogin(caregiver.email, TEST_PASSWORD, { remoteAddress: '192.0.2.1' })).toBe(
    200,
  );
});

it('limits one account across many addresses', async () => {
  const { email } = (await createStaffedAgency(server)).caregiver;
  const statuses = await repeatAttempt(MAX_ATTEMPTS_PER_ACCOUNT + 1, (index) =>
    attemptLogin(email, 'wrong', { remoteAddress: `192.0.2.${index}` }),
  );
  expect(statuses.slice(-2)).toEqual([401, 429]);
});

it('starts counting again after a successful sign-in', async () => {
  const { email } = (await createStaffedAgency(server)).caregiver;
  await repeatAttempt(MAX_ATTEMPTS - 1, () => attemptLogin(email, 'wrong'));
  expect([await attemptLogin(email, TEST_PASSWORD), await attemptLogin(email, 'wrong')]).toEqual([
    200, 401,
  ]);
});

it('reads X-Forwarded-For only from a trusted proxy', async () => {
  const { email } = (await createStaffedAgency(server)).caregiver;
  await repeatAttempt(MAX_ATTEMPTS, () => attemptLogin(email, 'wrong'));
  const input = { headers: { 'x-forwarded-for': '192.0.2.7' } };
  expect(await attemptLogin(email, TEST_PASSWORD, input, server)).toBe(429);
  expect(await attemptLogin(email, TEST_PASSWORD, input, proxiedServer)).toBe(200);
});

it('limits wrong values of currentPassword', async () => {
  const { caregiver } = await createStaffedAgency(server);
  const body = { currentPassword: 'wrong', newPassword: 'a-different-password' };
  const statuses = await repeatAttempt(
    MAX_ATTEMPTS + 1,
    async () => (await server.sendRequest(caregiver, 'changePassword', { body })).statusCode,
  );
  expect(statuses).toEqual(STATUSES_UNTIL_THROTTLED);
});
