import type { Readable } from 'node:stream';

import {
  API_ROUTES,
  type ApiRoutes,
  type RouteDefinition,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '@home-care-clock/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { createPublicContext, type PublicContext, type RequestContext } from './request-context';
import { buildRouteSchema } from './route-schema';
import { authenticateAccessToken } from '../auth/authenticate';
import { assertRole } from '../auth/visibility';
import type { CreateResult } from '../database/idempotent-create';

/** JSON text that encodes a `Value`. It is sent without being parsed. */
export type SerializedJson<Value> = string & { readonly encodedValue: Value };

type HandlerResult<Name extends RouteName> = ApiRoutes[Name] extends { createsRecord: true }
  ? CreateResult<RouteResponse<Name>>
  : ApiRoutes[Name] extends { responseContentType: string }
    ? Buffer | Readable
    : RouteResponse<Name> | SerializedJson<RouteResponse<Name>>;

export type RouteHandler<Name extends RouteName> = (
  context: ApiRoutes[Name]['access'] extends 'public' ? PublicContext : RequestContext,
  request: FastifyRequest & RouteRequest<Name>,
  reply: FastifyReply,
) => Promise<HandlerResult<Name>>;

const CONTENT_TYPE_HEADERS = {
  'application/json': 'application/json; charset=utf-8',
  'image/jpeg': 'image/jpeg',
  'text/csv': 'text/csv; charset=utf-8',
};

function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}

/**
 * Serves `API_ROUTES[routeName]` with `handler`. The table entry decides authentication, the role
 * check, validation, the status code, the content type and the OpenAPI description.
 */
export function registerRoute<Name extends RouteName>(
  app: FastifyInstance,
  routeName: Name,
  handler: RouteHandler<Name>,
): void {
  const route: RouteDefinition = API_ROUTES[routeName];
  app.route({
    method: route.method,
    url: route.path,
    schema: buildRouteSchema(routeName, route),
    // Runs before the body is read, so that an unauthorized request is never parsed.
    async onRequest(request) {
      if (route.access === 'public') return;
      const context = createPublicContext(app.services);
      request.caller = await authenticateAccessToken(context, getBearerToken(request));
      assertRole(request.caller, route.access);
    },
    async handler(request, reply) {
      const context = { ...createPublicContext(app.services), caller: request.caller };
      const handlerArguments = [context, request, reply] as Parameters<RouteHandler<Name>>;
      const result: unknown = await handler(...handlerArguments);
      if (!route.response && !route.responseContentType) return reply.code(204).send();

      reply.type(CONTENT_TYPE_HEADERS[route.responseContentType ?? 'application/json']);
      if (!route.createsRecord) return result;
      const { record, created } = result as CreateResult<unknown>;
      reply.code(created ? 201 : 200);
      return record;
    },
  });
}
