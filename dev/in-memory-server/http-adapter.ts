import { ApiError } from '@home-care-clock/domain';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import { handleRequest, type ServerRequest } from './handle-request';
import { matchRoute } from './match-route';
import { createErrorResponse, settleResponse } from './server-response';
import type { ServerState } from './server-state';

async function readParts(data: unknown): Promise<ServerRequest['parts']> {
  const parts: ServerRequest['parts'] = {};
  if (!(data instanceof FormData)) return parts;
  for (const [name, value] of data as unknown as Iterable<[string, string | Blob]>) {
    parts[name] = typeof value === 'string' ? value : await value.arrayBuffer();
  }
  return parts;
}

async function readRequest(config: InternalAxiosRequestConfig): Promise<ServerRequest> {
  const routeMatch = matchRoute(config);
  if (!routeMatch)
    throw new ApiError('not_found', `No route matches ${config.method} ${config.url}`);
  const query: ServerRequest['query'] = {};
  for (const [name, value] of Object.entries(config.params ?? {})) {
    if (value !== undefined && value !== null) query[name] = String(value);
  }
  return {
    ...routeMatch,
    query,
    accessToken: String(config.headers.get('Authorization') ?? '').replace('Bearer ', ''),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    parts: await readParts(config.data),
  };
}

export function createInMemoryAdapter(
  state: ServerState,
  getCurrentTime: () => number,
): AxiosAdapter {
  return async (config) => {
    const response = await readRequest(config)
      .then((request) => handleRequest(state, request, getCurrentTime()))
      .catch((error: unknown) => {
        if (error instanceof ApiError) return createErrorResponse(error);
        throw error;
      });
    return settleResponse(config, response, getCurrentTime());
  };
}
