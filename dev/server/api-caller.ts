import {
  API_ROUTES,
  buildRouteRequest,
  hasErrorCode,
  parseRouteResponse,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@home-care-clock/domain';
import axios from 'axios';

/** Returns the validated result or throws the response's `ApiError`. */
export type ApiCaller = <Name extends RouteName>(
  routeName: Name,
  input?: RouteInput<Name> & { formData?: FormData },
) => Promise<RouteResponse<Name>>;

/** Anonymous without `accessToken`. */
export function createApiCaller(apiBaseUrl: string, accessToken?: string): ApiCaller {
  return async (routeName, input) => {
    const route: RouteDefinition = API_ROUTES[routeName];
    const response = await axios({
      ...buildRouteRequest(routeName, input),
      ...(input?.formData && { data: input.formData }),
      baseURL: apiBaseUrl,
      headers: { authorization: accessToken && `Bearer ${accessToken}` },
      responseType: route.responseContentType ? 'arraybuffer' : 'json',
      validateStatus: null,
      // The server is on the loopback interface, which a proxy from HTTP_PROXY cannot reach.
      proxy: false,
    });
    return parseRouteResponse(routeName, response);
  };
}

/** Signs in at the first call, and again when the access token has expired or been revoked. */
export function createUserApiCaller(
  apiBaseUrl: string,
  credentials: RouteInput<'login'>['body'],
): ApiCaller {
  let callerPromise: Promise<ApiCaller> | undefined;

  async function signIn(): Promise<ApiCaller> {
    try {
      const { accessToken } = await createApiCaller(apiBaseUrl)('login', { body: credentials });
      return createApiCaller(apiBaseUrl, accessToken);
    } catch (error) {
      callerPromise = undefined;
      throw error;
    }
  }

  return async (routeName, input) => {
    const callApi = await (callerPromise ??= signIn());
    try {
      return await callApi(routeName, input);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      callerPromise = signIn();
      return (await callerPromise)(routeName, input);
    }
  };
}
