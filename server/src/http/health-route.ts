import type { FastifyInstance } from 'fastify';

import { registerRoute } from './register-route';

export function registerHealthRoute(app: FastifyInstance): void {
  registerRoute(app, 'checkHealth', async ({ pool }) => {
    await pool.query('select 1');
  });
}
