import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { ApiError } from '@home-care-clock/domain';
import type { FastifyInstance } from 'fastify';

/** Serves the built console at `/admin`. A path that is not a file is one of its own pages. */
export async function registerConsoleFiles(
  app: FastifyInstance,
  consoleDirectory: string,
): Promise<void> {
  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root: path.resolve(consoleDirectory) });
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || request.url.startsWith('/admin/assets/')) {
          throw new ApiError('not_found', 'The console has no such file');
        }
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/admin' },
  );
}
