import type { FastifyInstance } from 'fastify';

import { listNotifications, markNotificationRead } from './queries';
import { requireRecord } from '../http/api-errors';
import { registerRoute } from '../http/register-route';

export function registerNotificationRoutes(app: FastifyInstance): void {
  registerRoute(app, 'listNotifications', ({ database, caller }, { query }) =>
    listNotifications(database, caller.id, query),
  );
  registerRoute(app, 'markNotificationRead', async ({ database, caller }, { params: { id } }) =>
    requireRecord(await markNotificationRead(database, caller.id, id), 'notification', id),
  );
}
