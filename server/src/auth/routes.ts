import type { FastifyInstance } from 'fastify';

import { getProfile } from './queries';
import { changePassword, endSession, refreshSession, startSession } from './service';
import { registerRoute } from '../http/register-route';

export function registerAuthRoutes(app: FastifyInstance): void {
  registerRoute(app, 'login', (context, { body, ip }) => startSession(context, body, ip));
  registerRoute(app, 'refreshSession', (context, { body }) =>
    refreshSession(context, body.refreshToken),
  );
  registerRoute(app, 'logout', endSession);
  registerRoute(app, 'changePassword', (context, { body, ip }) =>
    changePassword(context, body, ip),
  );
  registerRoute(app, 'getProfile', ({ database, caller }) => getProfile(database, caller.id));
}
