import {
  ApiError,
  buildRouteRequest,
  hasErrorCode,
  NetworkError,
  parseRouteResponse,
  type RouteInput,
  type RouteName,
  type RouteResponse,
  SECOND_MS,
} from '@home-care-clock/domain';
import axios, { type AxiosRequestConfig } from 'axios';

import { expireSession, getSession, storeSession } from './session-store';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'responseType' | 'onDownloadProgress'
> {
  accessToken?: string;
}

/** Sends one request, outside the stored session. Throws `ApiError` or `NetworkError`. */
export async function sendRequest<Name extends RouteName>(
  routeName: Name,
  input: RouteInput<Name>,
  { accessToken, ...config }: RequestOptions = {},
): Promise<RouteResponse<Name>> {
  const { status, headers, data } = await axios
    .request<unknown>({
      ...buildRouteRequest(routeName, input),
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      ...config,
    })
    .catch((cause: unknown) => {
      throw new NetworkError(`Request to ${routeName} received no complete response`, { cause });
    });
  const isErrorBlob = status >= 300 && data instanceof Blob;
  return parseRouteResponse(routeName, {
    status,
    headers,
    data: isErrorBlob ? await data.arrayBuffer() : data,
  });
}

function requireTokens(): { accessToken: string; refreshToken: string } {
  const tokens = getSession()?.tokens;
  if (!tokens) throw new ApiError('invalid_token', 'The console session has no tokens');
  return tokens;
}

async function refreshTokens(): Promise<void> {
  const tokens = requireTokens();
  const body = { refreshToken: tokens.refreshToken };
  const authResult = await sendRequest('refreshSession', { body });
  // A sign-out during the request must not be undone by its response.
  if (getSession()?.tokens === tokens) storeSession(authResult);
}

/** Shared by the requests that receive a 401 at the same time. */
let pendingRefresh: Promise<void> | null = null;

/** Calls a route as the signed-in user. A 401 is retried once, after a token refresh. */
export async function callApi<Name extends RouteName>(
  routeName: Name,
  input: RouteInput<Name>,
  options: RequestOptions = {},
): Promise<RouteResponse<Name>> {
  async function sendWithAccessToken(): Promise<RouteResponse<Name>> {
    return sendRequest(routeName, input, { ...options, accessToken: requireTokens().accessToken });
  }

  try {
    return await sendWithAccessToken().catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null));
      await pendingRefresh;
      return sendWithAccessToken();
    });
  } catch (error) {
    if (hasErrorCode(error, 'invalid_token') || hasErrorCode(error, 'account_deactivated')) {
      expireSession();
    }
    throw error;
  }
}
