import { NetworkError, parseApiError } from './errors';
import type { RouteDefinition } from './route-definition';
import { API_ROUTES, type RouteName, type RouteResponse, SERVER_TIME_HEADER } from './route-table';

export interface HttpResponse {
  status: number;
  /** Header names are lowercase. */
  headers: Record<string, unknown>;
  /** Parsed JSON, or the bytes for a route with `responseContentType`. */
  data: unknown;
}

function decodeJsonBytes(data: unknown): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
  } catch {
    return data;
  }
}

/**
 * Returns the validated result of `routeName`. Throws `ApiError` for this API's error responses
 * and `NetworkError` for anything else, such as a captive portal's page.
 */
export function parseRouteResponse<Name extends RouteName>(
  routeName: Name,
  { status, headers, data }: HttpResponse,
): RouteResponse<Name> {
  const route: RouteDefinition = API_ROUTES[routeName];
  if (status < 200 || status >= 300) {
    const apiError = parseApiError(
      status,
      route.responseContentType ? decodeJsonBytes(data) : data,
    );
    if (apiError) throw apiError;
  } else if (route.response) {
    const result = route.response.safeParse(data);
    if (result.success) return result.data as RouteResponse<Name>;
  } else if (headers[SERVER_TIME_HEADER] !== undefined) {
    return (route.responseContentType ? data : undefined) as RouteResponse<Name>;
  }
  throw new NetworkError(`Response to ${routeName} with status ${status} is not from this API`);
}
