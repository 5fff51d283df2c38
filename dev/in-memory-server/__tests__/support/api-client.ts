import {
  API_ROUTES,
  buildRouteRequest,
  hasErrorCode,
  parseRouteResponse,
  type RouteInput,
  type RouteName,
} from '@home-care-clock/domain';
import axios from 'axios';

import type { TestBackend, TestUser } from './test-backend';

interface RawInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** A client without the app's outbox, retries and timers. */
export function createApiClient(backend: TestBackend, accessToken?: string) {
  /** Returns the raw response, whatever its status. */
  function sendRequest(routeName: RouteName, input?: RawInput) {
    const route = API_ROUTES[routeName];
    return axios({
      ...buildRouteRequest(routeName, input),
      adapter: backend.httpAdapter,
      baseURL: backend.apiBaseUrl,
      validateStatus: null,
      headers: { Authorization: accessToken && `Bearer ${accessToken}` },
      ...('responseContentType' in route && { responseType: 'arraybuffer' }),
    });
  }

  /** Returns the schema-checked result, or throws the response's `ApiError`. */
  async function callRoute<Name extends RouteName>(routeName: Name, input?: RouteInput<Name>) {
    return parseRouteResponse(routeName, await sendRequest(routeName, input as RawInput));
  }

  return { sendRequest, callRoute };
}

export type SignedInUser = Awaited<ReturnType<typeof signIn>>;

/** `callRoute` refreshes an expired access token once; `sendRequest` does not. */
export async function signIn(backend: TestBackend, user: TestUser) {
  const anonymousClient = createApiClient(backend);
  let tokens = await anonymousClient.callRoute('login', { body: user });
  const getClient = () => createApiClient(backend, tokens.accessToken);

  async function callRoute<Name extends RouteName>(routeName: Name, input?: RouteInput<Name>) {
    try {
      return await getClient().callRoute(routeName, input);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      tokens = await anonymousClient.callRoute('refreshSession', { body: tokens });
      return getClient().callRoute(routeName, input);
    }
  }

  return {
    ...user,
    callRoute,
    sendRequest: (routeName: RouteName, input?: RawInput) =>
      getClient().sendRequest(routeName, input),
    getTokens: () => tokens,
  };
}
