import { API_ROUTES, type RouteName } from '@home-care-clock/domain';
import type { AxiosRequestConfig } from 'axios';

export interface RouteMatch {
  routeName: RouteName;
  params: Record<string, string>;
}

const ROUTE_PATTERNS = Object.entries(API_ROUTES).map(([routeName, { method, path }]) => ({
  routeName: routeName as RouteName,
  pattern: new RegExp(`^${method} ${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

/** `url` is a path without a query string, relative to the request's `baseURL`. */
export function matchRoute({ method, url }: AxiosRequestConfig): RouteMatch | undefined {
  const requestLine = `${method?.toUpperCase()} ${url}`;
  const route = ROUTE_PATTERNS.find(({ pattern }) => pattern.test(requestLine));
  return (
    route && { routeName: route.routeName, params: { ...route.pattern.exec(requestLine)?.groups } }
  );
}
