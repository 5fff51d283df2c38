import type { FastifyInstance } from 'fastify';

import { registerAgencyRoutes } from './agency/routes';
import { registerClientRoutes } from './clients/routes';
import { registerReportRoutes } from './reports/routes';
import { registerUserRoutes } from './users/routes';

export function registerAdministrationRoutes(app: FastifyInstance): void {
  registerUserRoutes(app);
  registerClientRoutes(app);
  registerAgencyRoutes(app);
  registerReportRoutes(app);
}
