import { API_ROUTES, ApiError, type RouteDefinition } from '@home-care-clock/domain';

import type { PublicContext, RouteHandlers } from './handler-types';
import { AUTH_HANDLERS } from './handlers/auth-handlers';
import { CLOCK_EVENT_HANDLERS } from './handlers/clock-event-handlers';
import { CORRECTION_HANDLERS } from './handlers/correction-handlers';
import { DIRECTORY_HANDLERS } from './handlers/directory-handlers';
import { INCIDENT_HANDLERS } from './handlers/incident-handlers';
import { NOTE_HANDLERS } from './handlers/note-handlers';
import { NOTIFICATION_HANDLERS } from './handlers/notification-handlers';
import { SHIFT_HANDLERS } from './handlers/shift-handlers';
import { TRIP_HANDLERS } from './handlers/trip-handlers';
import type { RouteMatch } from './match-route';
import { requireRole } from './records';
import type { ServerResponse } from './server-response';
import type { ServerState } from './server-state';
import { authenticateCaller } from './sessions';
import { parseInput } from './validation';

const ROUTE_HANDLERS: RouteHandlers = {
  ...AUTH_HANDLERS,
  ...CLOCK_EVENT_HANDLERS,
  ...CORRECTION_HANDLERS,
  ...DIRECTORY_HANDLERS,
  ...INCIDENT_HANDLERS,
  ...NOTE_HANDLERS,
  ...NOTIFICATION_HANDLERS,
  ...SHIFT_HANDLERS,
  ...TRIP_HANDLERS,
};

type UntypedHandler = (context: PublicContext, request: object) => unknown;

export interface ServerRequest extends RouteMatch, Pick<PublicContext, 'parts'> {
  accessToken: string;
  query: Record<string, string>;
  body: unknown;
}

function authorizeRequest(
  publicContext: PublicContext,
  { access }: RouteDefinition,
  accessToken: string,
): PublicContext {
  if (access === 'public') return publicContext;
  const context = authenticateCaller(publicContext, accessToken);
  requireRole(context, access);
  return context;
}

/** Throws `ApiError` for a refused request. */
export function handleRequest(
  state: ServerState,
  request: ServerRequest,
  now: number,
): ServerResponse {
  const { routeName, accessToken, parts } = request;
  const route: RouteDefinition = API_ROUTES[routeName];
  let status = route.response || route.responseContentType ? 200 : 204;
  const markCreated = (): void => void (status = 201);
  const context = authorizeRequest({ state, now, parts, markCreated }, route, accessToken);

  const handler = ROUTE_HANDLERS[routeName as keyof RouteHandlers] as UntypedHandler | undefined;
  if (!handler) throw new ApiError('not_found', `The in-memory server has no route ${routeName}`);
  const result = handler(context, {
    params: route.params && parseInput(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body),
  });
  // Handlers return stored records whole. The response schema removes the undeclared fields.
  return {
    status,
    data: route.response ? JSON.stringify(route.response.parse(result)) : (result ?? ''),
  };
}
