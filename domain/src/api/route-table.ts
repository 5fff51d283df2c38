import type { z } from 'zod';

import { AGENCY_ROUTES } from './routes/agency-routes';
import { AUTH_ROUTES } from './routes/auth-routes';
import { NOTIFICATION_ROUTES } from './routes/notification-routes';
import { SHIFT_ROUTES } from './routes/shift-routes';
import { TIMECLOCK_ROUTES } from './routes/timeclock-routes';
import { VISIT_RECORD_ROUTES } from './routes/visit-record-routes';

/** Every HTTP route. The server registers from this table and the clients are typed from it. */
export const API_ROUTES = {
  ...AUTH_ROUTES,
  ...SHIFT_ROUTES,
  ...TIMECLOCK_ROUTES,
  ...VISIT_RECORD_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...AGENCY_ROUTES,
};

/** On every API response: the server's current time in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

export type ApiRoutes = typeof API_ROUTES;
export type RouteName = keyof ApiRoutes;

type RequestPart<Name extends RouteName> = keyof ApiRoutes[Name] & ('params' | 'query' | 'body');

/** What a client passes: those of `params`, `query` and `body` that the route declares. */
export type RouteInput<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.input<ApiRoutes[Name][Part]>;
};

/** What a handler receives: `RouteInput` after parsing. */
export type RouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.output<ApiRoutes[Name][Part]>;
};

export type RouteResponse<Name extends RouteName> = ApiRoutes[Name] extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : ApiRoutes[Name] extends { responseContentType: string }
    ? ArrayBuffer
    : void;

/** The path of `routeName` with each `:name` segment replaced from `params`. */
export function buildRoutePath(routeName: RouteName, params: Record<string, string> = {}): string {
  return API_ROUTES[routeName].path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`params.${name} is required for route ${routeName}`);
    return encodeURIComponent(value);
  });
}

export interface HttpRequest {
  method: ApiRoutes[RouteName]['method'];
  url: string;
  /** Query parameters. */
  params: unknown;
  data: unknown;
}

/** The request for `routeName` under axios's field names. `input` is its `RouteInput`. */
export function buildRouteRequest(routeName: RouteName, input: object = {}): HttpRequest {
  const { params, query, body } = input as {
    params?: Record<string, string>;
    query?: unknown;
    body?: unknown;
  };
  return {
    method: API_ROUTES[routeName].method,
    url: buildRoutePath(routeName, params),
    params: query,
    data: body,
  };
}
