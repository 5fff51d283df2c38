import type { FastifyInstance } from 'fastify';

import { recordClockEvent } from './record-clock-event';
import { listClockEvents, recoverClockEvent, reviewClockEvent } from './service';
import { registerRoute } from '../http/register-route';

export function registerClockEventRoutes(app: FastifyInstance): void {
  registerRoute(app, 'createClockEvent', (context, { body }) =>
    recordClockEvent(context, { userId: context.caller.id, isAccountDeactivated: false }, body),
  );
  registerRoute(app, 'recoverClockEvent', (context, { body }) => recoverClockEvent(context, body));
  registerRoute(app, 'listClockEvents', (context, { query }) => listClockEvents(context, query));
  registerRoute(app, 'reviewClockEvent', (context, { params, body }) =>
    reviewClockEvent(context, params.id, body),
  );
}
