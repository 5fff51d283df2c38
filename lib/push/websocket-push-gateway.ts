import {
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_SOCKET_PATH,
  type PushFrame,
  pushFrameSchema,
  type PushHandshake,
  type PushMessage,
} from '@home-care-clock/domain';

import { calculateBackoffMs } from '@/lib/async/backoff';
import type { PushConnectionOptions, PushGateway, Unsubscribe } from '@/lib/services';

const IDLE_TIMEOUT_MS = 2 * PUSH_HEARTBEAT_INTERVAL_MS;

function parseFrame(data: unknown): PushFrame | null {
  try {
    return pushFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** Keeps a WebSocket to the API open, and reconnects with backoff when it closes or goes idle. */
export function createWebSocketPushGateway(apiBaseUrl: string): PushGateway {
  const socketUrl = apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '') + PUSH_SOCKET_PATH;
  const handlers = new Set<(message: PushMessage) => void>();

  function register(pushToken: string, options: PushConnectionOptions): Unsubscribe {
    let socket: WebSocket | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isRegistered = true;

    function closeSocket(): void {
      clearTimeout(timer);
      if (!socket) return;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }

    function scheduleReconnect(): void {
      closeSocket();
      if (isRegistered) timer = setTimeout(connectSocket, calculateBackoffMs(++failureCount));
    }

    function restartIdleTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
    }

    function handleFrame(frame: PushFrame | null): void {
      restartIdleTimer();
      if (frame?.type === 'notification') handlers.forEach((handler) => handler(frame.message));
      if (frame?.type === 'ready') {
        failureCount = 0;
        options.onConnect();
      }
    }

    function openSocket(accessToken: string): void {
      if (!isRegistered) return;
      const handshake: PushHandshake = { accessToken, pushToken };
      socket = new WebSocket(socketUrl);
      socket.onopen = () => socket?.send(JSON.stringify(handshake));
      socket.onmessage = (event) => handleFrame(parseFrame(event.data));
      socket.onclose = scheduleReconnect;
      restartIdleTimer();
    }

    function connectSocket(): void {
      options.getAccessToken().then(openSocket).catch(scheduleReconnect);
    }

    connectSocket();
    return () => {
      isRegistered = false;
      closeSocket();
    };
  }

  return {
    register,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
