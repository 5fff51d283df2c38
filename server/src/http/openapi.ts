import swagger from '@fastify/swagger';
import { idSchema } from '@home-care-clock/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { SECURITY_SCHEME_NAME } from './route-schema';
import manifest from '../../package.json' with { type: 'json' };

/** Documents the multipart body, which its handler reads as a stream. */
const uploadBodySchema = z.object({ id: idSchema, file: z.file().mime('image/jpeg') });

/** Must be registered before the routes that it documents. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Home Care Clock API', version: manifest.version },
      components: {
        securitySchemes: { [SECURITY_SCHEME_NAME]: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: (route) =>
      jsonSchemaTransform(
        route.schema?.consumes
          ? { ...route, schema: { ...route.schema, body: uploadBodySchema } }
          : route,
      ),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
