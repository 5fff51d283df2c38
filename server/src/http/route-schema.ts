import { errorResponseSchema, getFieldErrors, type RouteDefinition } from '@home-care-clock/domain';
import type { FastifySchema, FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';

import { createValidationError } from './api-errors';

export const SECURITY_SCHEME_NAME = 'accessToken';

/** Reports field errors exactly as the forms compute them. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    const result = schema.safeParse(data);
    return result.success
      ? { value: result.data }
      : { error: createValidationError(getFieldErrors(result.error)) };
  };

function buildSuccessResponses(route: RouteDefinition): Record<number, unknown> {
  if (route.responseContentType) {
    const schema = z.string().meta({ format: 'binary' });
    return { 200: { content: { [route.responseContentType]: { schema } } } };
  }
  if (!route.response) return { 204: z.undefined() };
  return { 200: route.response, ...(route.createsRecord && { 201: route.response }) };
}

/** The schema that Fastify validates, serializes and documents the route with. */
export function buildRouteSchema(routeName: string, route: RouteDefinition): FastifySchema {
  return {
    operationId: routeName,
    summary: route.summary,
    ...(route.access !== 'public' && {
      description: `Minimum role: ${route.access}.`,
      security: [{ [SECURITY_SCHEME_NAME]: [] }],
    }),
    ...(route.requestContentType && { consumes: [route.requestContentType] }),
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...buildSuccessResponses(route), default: errorResponseSchema },
  };
}
