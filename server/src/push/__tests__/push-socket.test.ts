import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import {
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_SOCKET_PATH,
  pushFrameSchema,
} from '@home-care-clock/domain';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { signIn } from '../../__tests__/support/builders';
import { startDatabaseProxy } from '../../__tests__/support/tcp-proxy';
import { type Credentials, startTestServer } from '../../__tests__/support/test-server';
import {
  createTimeclockScenario,
  type TimeclockScenario,
} from '../../__tests__/support/timeclock-scenario';
import { CLOSE_CODES } from '../push-dispatcher';

// Requests go to `server` and sockets to `socketServer`, so every test spans two instances.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const server = await startTestServer();
const proxy = await startDatabaseProxy(server.databaseUrl);
const socketServer = await startTestServer({ databaseUrl: proxy.databaseUrl });
const socketServerUrl = await socketServer.app.listen({ host: '127.0.0.1', port: 0 });
afterAll(async () => {
  await socketServer.close();
  proxy.close();
  await server.close();
});

async function openSocket(handshake: string) {
  const socket = new WebSocket(socketServerUrl + PUSH_SOCKET_PATH);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(handshake);
  const readFrame = async () => pushFrameSchema.parse(JSON.parse((await messages.next()).value[0]));
  return { readFrame, closeCode };
}

async function subscribeToPush(credentials: NonNullable<Credentials>) {
  const pushToken = randomUUID();
  await server.callRoute(credentials, 'registerPushToken', { params: { token: pushToken } });
  const connection = await openSocket(
    JSON.stringify({ accessToken: server.getAccessToken(credentials), pushToken }),
  );
  expect(await connection.readFrame()).toEqual({ type: 'ready' });
  return { ...connection, pushToken };
}

describe('delivery', () => {
  it('reaches each of the caregiver’s phones and nobody else’s', async () => {
    const { shift, caregiver, coordinator, cancelShift, listNotifications } =
      await createTimeclockScenario(server);
    const phones = [await subscribeToPush(caregiver), await subscribeToPush(caregiver)];
    const coordinatorPhone = await subscribeToPush(coordinator);
    await cancelShift(shift);

    const [notification] = await listNotifications();
    const message = { id: notification?.id, kind: 'shift_cancelled', refId: shift.id };
    for (const { readFrame } of phones)
      expect(await readFrame()).toEqual({ type: 'notification', message });
    vi.advanceTimersByTime(PUSH_HEARTBEAT_INTERVAL_MS);
    expect(await coordinatorPhone.readFrame()).toEqual({ type: 'heartbeat' });
  });

  it('omits a change that was rolled back', async () => {
    const { shift, caregiver, coordinator, addShift, updateShift } =
      await createTimeclockScenario(server);
    const { readFrame } = await subscribeToPush(caregiver);
    const body = { ...(await addShift(200, 260)), id: randomUUID(), replacesShiftId: shift.id };
    await expect(server.callRoute(coordinator, 'createShift', { body })).rejects.toHaveProperty(
      'code',
      'shift_overlap',
    );
    await updateShift(shift, { tasks: [] });
    expect(await readFrame()).toHaveProperty('message.kind', 'shift_changed');
  });

  it('continues when another session signs out or another user removes the token', async () => {
    const { shift, caregiver, admin, cancelShift } = await createTimeclockScenario(server);
    const { readFrame, pushToken: token } = await subscribeToPush(caregiver);
    const otherSession = await signIn(server, caregiver);
    const otherPhone = await subscribeToPush(otherSession);
    await server.callRoute(admin, 'removePushToken', { params: { token } });
    await server.callRoute(otherSession, 'logout');
    await otherPhone.closeCode;
    await cancelShift(shift);
    expect(await readFrame()).toHaveProperty('message.kind', 'shift_cancelled');
  });

  it('asks clients to reconnect when the database connection is lost, then resumes', async () => {
    const { shift, caregiver, cancelShift } = await createTimeclockScenario(server);
    const { closeCode } = await subscribeToPush(caregiver);
    proxy.cutConnections();
    expect(await closeCode).toBe(CLOSE_CODES.tryAgainLater);

    const { readFrame } = await subscribeToPush(caregiver);
    await cancelShift(shift);
    expect(await readFrame()).toHaveProperty('message.refId', shift.id);
  });
});

it.each<[string, (scenario: TimeclockScenario, params: { token: string }) => Promise<unknown>]>([
  ['sign-out', ({ caregiver }) => server.callRoute(caregiver, 'logout')],
  [
    'deactivation',
    ({ admin, caregiver }) =>
      server.callRoute(admin, 'updateUser', { params: caregiver, body: { active: false } }),
  ],
  [
    'its removal',
    ({ caregiver }, params) => server.callRoute(caregiver, 'removePushToken', { params }),
  ],
  [
    'the next user of the phone',
    ({ admin }, params) => server.callRoute(admin, 'registerPushToken', { params }),
  ],
])('a token is unbound, and its socket closed, by %s', async (_description, revokeToken) => {
  const scenario = await createTimeclockScenario(server);
  const { closeCode, pushToken } = await subscribeToPush(scenario.caregiver);
  await revokeToken(scenario, { token: pushToken });
  expect(await closeCode).toBe(CLOSE_CODES.policyViolation);
  const tokens = server.database
    .selectFrom('pushTokens')
    .select('token')
    .where('userId', '=', scenario.caregiver.id);
  expect(await tokens.execute()).toEqual([]);
});

it('refuses a malformed handshake, a bad access token and a foreign push token', async () => {
  const { caregiver, admin } = await createTimeclockScenario(server);
  const { pushToken } = await subscribeToPush(admin);
  const accessToken = server.getAccessToken(caregiver);
  for (const handshake of [
    '{',
    JSON.stringify({ accessToken: 'invalid', pushToken }),
    JSON.stringify({ accessToken, pushToken }),
    JSON.stringify({ accessToken, pushToken: randomUUID() }),
  ]) {
    expect(await (await openSocket(handshake)).closeCode).toBe(CLOSE_CODES.policyViolation);
  }
});
