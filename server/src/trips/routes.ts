import type { FastifyInstance } from 'fastify';

import { listTrips } from './queries';
import { createTrip } from './service';
import { registerRoute } from '../http/register-route';

export function registerTripRoutes(app: FastifyInstance): void {
  registerRoute(app, 'listTrips', listTrips);
  registerRoute(app, 'createTrip', createTrip);
}
