import type { FastifyInstance } from 'fastify';

import { listTimeEntries } from './queries';
import { registerRoute } from '../http/register-route';

export function registerTimeEntryRoutes(app: FastifyInstance): void {
  registerRoute(app, 'listTimeEntries', (context, { query }) => listTimeEntries(context, query));
}
