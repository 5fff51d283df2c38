import { type ApiError, SERVER_TIME_HEADER } from '@home-care-clock/domain';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface ServerResponse {
  status: number;
  /** The body as it is sent: text or bytes. */
  data: unknown;
}

export function createErrorResponse(error: ApiError): ServerResponse {
  return { status: error.status, data: JSON.stringify(error.toResponse()) };
}

/** Applies `responseType` and `validateStatus` as axios's own adapters do. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, data }: ServerResponse,
  serverTime: number,
): AxiosResponse {
  const headers = { [SERVER_TIME_HEADER]: String(serverTime) };
  const needsEncoding = config.responseType === 'arraybuffer' && typeof data === 'string';
  const body = needsEncoding ? new TextEncoder().encode(data).buffer : data;
  const response = { config, status, statusText: '', headers, data: body };
  if (!config.validateStatus || config.validateStatus(status)) return response;
  const message = `Request failed with status code ${status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}
