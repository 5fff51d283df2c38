import type { FastifyInstance } from 'fastify';

import { registerIncidentRoutes } from './incidents/routes';
import { registerNoteRoutes } from './notes/routes';
import { registerTripRoutes } from './trips/routes';

export async function registerVisitRecordRoutes(app: FastifyInstance): Promise<void> {
  registerNoteRoutes(app);
  registerTripRoutes(app);
  await registerIncidentRoutes(app);
}
