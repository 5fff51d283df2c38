import { ApiError } from '@home-care-clock/domain';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import { matchRoute } from '@/dev/in-memory-server/match-route';
import { createErrorResponse, settleResponse } from '@/dev/in-memory-server/server-response';
import { createPortalResponse } from '@/store/__tests__/support/portal-response';

import type { CountOccurrence } from './occurrences';
import type { Delivery } from './steps';

const PORTAL_STATUSES = [200, 401, 403];

interface PendingRequest {
  config: InternalAxiosRequestConfig;
  resolve(response: AxiosResponse): void;
  reject(error: Error): void;
}

/** Requests wait here and reach the server one at a time, so that a seed decides their order. */
export interface SimulatedNetwork {
  httpAdapter: AxiosAdapter;
  /** Returns false when no request is waiting. */
  deliverRequest(delivery?: Delivery): Promise<boolean>;
  /** Delivers the delayed duplicates and the withheld responses, newest first. */
  releaseDelayedMessages(): Promise<void>;
}

export function createSimulatedNetwork(
  serverAdapter: AxiosAdapter,
  getServerTime: () => number,
  countOccurrence: CountOccurrence,
): SimulatedNetwork {
  const waitingRequests: PendingRequest[] = [];
  const delayedMessages: (() => Promise<unknown> | void)[] = [];
  let responseCount = 0;

  async function callServer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    // A request that has left the phone arrives even if the phone has stopped waiting for it.
    const headers = config.headers.concat();
    const response = await serverAdapter({ ...config, headers, signal: undefined, timeout: 0 });
    if (response.status >= 500) throw new Error(`${config.url} answered ${response.data}`);
    if (response.status === 401) countOccurrence('token_expiry');
    if (response.status === 200 && matchRoute(config)?.routeName === 'createClockEvent')
      countOccurrence('duplicate_clock_event');
    return response;
  }

  /** A request that is neither resolved nor rejected hangs until the phone's timeout. */
  async function applyFault(
    { config, resolve, reject }: PendingRequest,
    { fault, variant }: Delivery,
  ): Promise<void> {
    const isFirstForm = variant % 2 === 0;
    switch (fault) {
      case 'lost_request':
      case 'lost_response':
        if (fault === 'lost_response') await callServer(config);
        if (isFirstForm) reject(new Error('The connection was reset'));
        return countOccurrence(fault);
      case 'server_error': {
        // An internal error can follow the commit.
        if (isFirstForm) await callServer(config);
        const error = new ApiError(isFirstForm ? 'internal_error' : 'service_unavailable', fault);
        resolve(settleResponse(config, createErrorResponse(error), getServerTime()));
        return countOccurrence(fault);
      }
      case 'portal_html':
        resolve(createPortalResponse(config, PORTAL_STATUSES[variant % PORTAL_STATUSES.length]!));
        return countOccurrence(fault);
      case 'delayed_duplicate':
        delayedMessages.push(() => callServer(config).then(() => countOccurrence(fault)));
        return isFirstForm
          ? resolve(await callServer(config))
          : reject(new Error('The proxy timed out'));
      case 'reordered_response': {
        const response = await callServer(config);
        const previousCount = responseCount;
        delayedMessages.push(() => {
          if (responseCount > previousCount && !config.signal?.aborted) countOccurrence(fault);
          resolve(response);
        });
        return;
      }
      case null:
        responseCount += 1;
        return resolve(await callServer(config));
    }
  }

  return {
    httpAdapter: (config) =>
      new Promise((resolve, reject) => {
        waitingRequests.push({ config, resolve, reject });
        config.signal?.addEventListener?.('abort', () =>
          reject(new Error('The request timed out')),
        );
      }),
    async deliverRequest(delivery = { requestIndex: 0, fault: null, variant: 0 }) {
      // Half of the deliveries take a waiting write first, since downloads outnumber writes.
      const writeIndex = waitingRequests.findIndex(({ config }) => config.method !== 'get');
      const index =
        writeIndex >= 0 && delivery.requestIndex % 2 === 1
          ? writeIndex
          : delivery.requestIndex % waitingRequests.length;
      const [request] = waitingRequests.splice(index, 1);
      if (request) await applyFault(request, delivery);
      return request !== undefined;
    },
    async releaseDelayedMessages() {
      for (const deliverMessage of delayedMessages.splice(0).reverse()) await deliverMessage();
    },
  };
}
