import type { FastifyInstance } from 'fastify';

import { listCorrections } from './queries';
import { createCorrection, decideCorrection, getCorrection } from './service';
import { registerRoute } from '../http/register-route';

export function registerCorrectionRoutes(app: FastifyInstance): void {
  registerRoute(app, 'createCorrection', (context, { body }) => createCorrection(context, body));
  registerRoute(app, 'listCorrections', ({ database, caller }, { query }) =>
    listCorrections(database, caller, query),
  );
  registerRoute(app, 'getCorrection', (context, { params }) => getCorrection(context, params.id));
  registerRoute(app, 'decideCorrection', (context, { params, body }) =>
    decideCorrection(context, params.id, body),
  );
}
