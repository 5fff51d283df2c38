import websocket, { type WebSocket } from '@fastify/websocket';
import {
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_SOCKET_PATH,
  pushHandshakeSchema,
  SECOND_MS,
} from '@home-care-clock/domain';
import type { FastifyInstance } from 'fastify';

import { CLOSE_CODES, PushDispatcher } from './push-dispatcher';
import { authenticateAccessToken } from '../auth/authenticate';
import { isDatabaseUnavailable } from '../database/database-errors';
import { createPublicContext } from '../http/request-context';
import { scheduleJob } from '../jobs/schedule-job';

const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_HANDSHAKE_BYTES = 4096;

/** Must be registered on the root instance, because the plugin handles every upgrade request. */
export async function registerPushSocket(app: FastifyInstance): Promise<void> {
  const dispatcher = new PushDispatcher(app.services, (error) =>
    app.log.error({ err: error }, 'Push subscribers could not be verified'),
  );
  app.addHook('onClose', () => dispatcher.close());
  scheduleJob(app, 'push heartbeat', PUSH_HEARTBEAT_INTERVAL_MS, () => dispatcher.sendHeartbeats());

  async function acceptHandshake(socket: WebSocket, text: string): Promise<void> {
    try {
      const { accessToken, pushToken } = pushHandshakeSchema.parse(JSON.parse(text));
      const caller = await authenticateAccessToken(createPublicContext(app.services), accessToken);
      await dispatcher.addSubscriber({ socket, caller, pushToken });
    } catch (error) {
      const { tryAgainLater, policyViolation } = CLOSE_CODES;
      socket.close(isDatabaseUnavailable(error) ? tryAgainLater : policyViolation);
    }
  }

  await app.register(websocket, {
    options: { maxPayload: MAX_HANDSHAKE_BYTES },
    // A phone without signal never answers a close frame, which would delay shutdown.
    async preClose() {
      app.websocketServer.close();
      for (const socket of app.websocketServer.clients) socket.terminate();
    },
  });
  app.get(PUSH_SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    const timeout = setTimeout(() => socket.terminate(), HANDSHAKE_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timeout));
    socket.once('message', (data) => {
      clearTimeout(timeout);
      void acceptHandshake(socket, data.toString());
    });
  });
}
