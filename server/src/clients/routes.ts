import type { FastifyInstance } from 'fastify';

import { listClients } from './queries';
import { createClient, getClient, getClientDeactivationImpact, updateClient } from './service';
import { registerRoute } from '../http/register-route';

export function registerClientRoutes(app: FastifyInstance): void {
  registerRoute(app, 'listClients', listClients);
  registerRoute(app, 'getClient', getClient);
  registerRoute(app, 'createClient', createClient);
  registerRoute(app, 'updateClient', updateClient);
  registerRoute(app, 'getClientDeactivationImpact', getClientDeactivationImpact);
}
