import type { FastifyInstance } from 'fastify';

import { listUsers } from './queries';
import { createUser, getUserDeactivationImpact, updateUser } from './service';
import { registerRoute } from '../http/register-route';

export function registerUserRoutes(app: FastifyInstance): void {
  registerRoute(app, 'listUsers', listUsers);
  registerRoute(app, 'createUser', createUser);
  registerRoute(app, 'updateUser', updateUser);
  registerRoute(app, 'getUserDeactivationImpact', getUserDeactivationImpact);
}
