import { randomUUID } from 'node:crypto';

import { PUSH_HEARTBEAT_INTERVAL_MS } from '@home-care-clock/domain';
import { afterEach, expect, test, vi } from 'vitest';

import { createWebSocketPushGateway } from '../websocket-push-gateway';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

async function connectGateway() {
  const sockets: FakeSocket[] = [];
  class FakeSocket {
    send = vi.fn();
    close = vi.fn();
    onopen?: () => void;
    onclose?: () => void;
    onmessage?: (event: { data: string }) => void;
    constructor(readonly url: string) {
      sockets.push(this);
    }
    receiveFrame(frame: unknown) {
      this.onmessage?.({ data: JSON.stringify(frame) });
    }
  }
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeSocket);
  const gateway = createWebSocketPushGateway('https://api.agency.test');
  const options = { getAccessToken: vi.fn(async () => 'access'), onConnect: vi.fn() };
  const onMessage = vi.fn();
  gateway.onMessage(onMessage);
  const unregisterToken = gateway.register('installation', options);
  await vi.advanceTimersByTimeAsync(0);
  return { sockets, onMessage, unregisterToken, ...options };
}

test('authenticates in the first message and delivers only valid notifications', async () => {
  const {
    sockets: [socket],
    onMessage,
    onConnect,
  } = await connectGateway();
  const message = { id: randomUUID(), kind: 'shift_assigned', refId: randomUUID() };
  socket.onopen?.();
  socket.receiveFrame({ type: 'ready' });
  socket.onmessage?.({ data: '<html>' });
  socket.receiveFrame({ type: 'notification', message });

  expect(socket.url).toBe('wss://api.agency.test/push');
  expect(socket.send.mock.calls).toEqual([['{"accessToken":"access","pushToken":"installation"}']]);
  expect(onConnect).toHaveBeenCalledOnce();
  expect(onMessage.mock.calls).toEqual([[message]]);
});

test('reconnects after a close, even when the first token request fails', async () => {
  const { sockets, getAccessToken } = await connectGateway();
  getAccessToken.mockRejectedValueOnce(new Error('offline'));
  sockets[0].onclose?.();
  await vi.advanceTimersByTimeAsync(6000);
  expect(sockets).toHaveLength(2);
});

test('replaces a socket only after two missed heartbeats', async () => {
  const { sockets } = await connectGateway();
  for (let heartbeatCount = 0; heartbeatCount < 3; heartbeatCount++) {
    await vi.advanceTimersByTimeAsync(PUSH_HEARTBEAT_INTERVAL_MS);
    sockets[0].receiveFrame({ type: 'heartbeat' });
  }
  expect(sockets).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(2 * PUSH_HEARTBEAT_INTERVAL_MS + 2000);
  expect(sockets[0].close).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(2);
});

test('unregistering closes the socket for good', async () => {
  const { sockets, unregisterToken } = await connectGateway();
  unregisterToken();
  expect(sockets[0].close).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});
