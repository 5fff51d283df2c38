import {
  API_ROUTES,
  buildRouteRequest,
  hasErrorCode,
  NetworkError,
  parseRouteResponse,
  type RouteInput,
  type RouteName,
  type RouteResponse,
  SECOND_MS,
  SERVER_TIME_HEADER,
} from '@home-care-clock/domain';
import { type AxiosResponse, create as createAxios } from 'axios';

import type { Services } from '@/lib/services';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface RequestOptions {
  accessToken?: string;
  timeoutMs?: number;
  /** The body of a multipart route. */
  formData?: FormData;
}

export type SendRequest = <Name extends RouteName>(
  routeName: Name,
  input: RouteInput<Name>,
  options?: RequestOptions,
) => Promise<RouteResponse<Name>>;

export interface ConnectionStatus {
  isOffline: boolean;
  /** Server time minus device time at the last measurement; 0 before the first. */
  serverTimeOffsetMs: number;
}

export interface Transport {
  /** Rejects with `ApiError` or `NetworkError`. */
  sendRequest: SendRequest;
  getServerTimeOffset(): number;
}

export function createTransport(
  { apiBaseUrl, httpAdapter, clock }: Services,
  onStatus: (status: ConnectionStatus) => void,
): Transport {
  const httpClient = createAxios({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    validateStatus: null,
  });
  let serverTimeOffsetMs = 0;
  let requestCount = 0;
  let lastReportedRequest = 0;

  async function fetchResponse(
    routeName: RouteName,
    input: object,
    { accessToken, formData, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions,
  ): Promise<AxiosResponse> {
    const route = API_ROUTES[routeName];
    // On iOS axios's `timeout` limits only idle time, so a signal limits the whole request.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await httpClient.request({
        ...buildRouteRequest(routeName, input),
        ...(formData && { data: formData }),
        headers: { Authorization: accessToken && `Bearer ${accessToken}` },
        responseType: 'responseContentType' in route ? 'arraybuffer' : undefined,
        timeout: timeoutMs,
        signal: controller.signal,
      });
    } catch (error) {
      throw new NetworkError(`No response to ${routeName}: ${String(error)}`);
    } finally {
      clearTimeout(timer);
    }
  }

  function measureServerTimeOffset(response: AxiosResponse, startTime: number): void {
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    const endTime = clock.getCurrentTime();
    // A response that waited while the app was suspended carries a stale time.
    if (serverTime > 0 && Math.abs(endTime - startTime) <= REQUEST_TIMEOUT_MS) {
      serverTimeOffsetMs = serverTime - endTime;
    }
  }

  /** The late timeout of an old request must not override the result of a newer one. */
  function reportStatus(requestNumber: number, isOffline: boolean): void {
    if (requestNumber < lastReportedRequest) return;
    lastReportedRequest = requestNumber;
    onStatus({ isOffline, serverTimeOffsetMs });
  }

  return {
    getServerTimeOffset: () => serverTimeOffsetMs,
    async sendRequest(routeName, input, options = {}) {
      const requestNumber = ++requestCount;
      const startTime = clock.getCurrentTime();
      let isOffline = false;
      try {
        const response = await fetchResponse(routeName, input, options);
        measureServerTimeOffset(response, startTime);
        return parseRouteResponse(routeName, response);
      } catch (error) {
        isOffline = error instanceof NetworkError || hasErrorCode(error, 'service_unavailable');
        throw error;
      } finally {
        reportStatus(requestNumber, isOffline);
      }
    },
  };
}
