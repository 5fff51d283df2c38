import type { FastifyInstance } from 'fastify';

import { registerPushToken, removePushToken } from './queries';
import { registerRoute } from '../http/register-route';

export function registerPushTokenRoutes(app: FastifyInstance): void {
  registerRoute(app, 'registerPushToken', (context, { params }) =>
    registerPushToken(context, params.token),
  );
  registerRoute(app, 'removePushToken', (context, { params }) =>
    removePushToken(context, params.token),
  );
}
