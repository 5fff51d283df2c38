import type { FastifyInstance } from 'fastify';

import { listShifts } from './list-shifts';
import { cancelShift, createShift, getShift, updateShift } from './service';
import { registerRoute } from '../http/register-route';

export function registerShiftRoutes(app: FastifyInstance): void {
  registerRoute(app, 'listShifts', (context, { query }) => listShifts(context, query));
  registerRoute(app, 'getShift', (context, { params }) => getShift(context, params.id));
  registerRoute(app, 'createShift', (context, { body }) => createShift(context, body));
  registerRoute(app, 'updateShift', (context, { params, body }) =>
    updateShift(context, params.id, body),
  );
  registerRoute(app, 'cancelShift', (context, { params }) => cancelShift(context, params.id));
}
