import type { FastifyInstance } from 'fastify';

import { updateAgency } from './service';
import { registerRoute } from '../http/register-route';

export function registerAgencyRoutes(app: FastifyInstance): void {
  registerRoute(app, 'updateAgency', updateAgency);
}
