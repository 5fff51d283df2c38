import { ApiError, type ErrorCode, type RouteName } from '@home-care-clock/domain';
import { type AxiosAdapter, AxiosError, CanceledError } from 'axios';

import { matchRoute } from './match-route';
import { createErrorResponse, settleResponse } from './server-response';

/**
 * - `timeout`: the request is lost, and fails at once as a timeout.
 * - `hang`: the request is lost, and stays pending until its signal aborts it.
 * - `drop_response`: the server handles the request, and its response is lost.
 * - An error code, such as `invalid_token` (401) or `validation_failed` (422): the server answers
 *   with that error and changes nothing.
 */
export type Fault = 'timeout' | 'hang' | 'drop_response' | ErrorCode;

export interface FaultOptions {
  /** By default the fault applies to every route. */
  routeName?: RouteName;
  /** 1 by default. `Infinity` lasts until `clearFaults`. */
  requestCount?: number;
}

export interface FaultInjector {
  httpAdapter: AxiosAdapter;
  /** A request takes the earliest injected fault that applies to it. */
  injectFault(fault: Fault, options?: FaultOptions): void;
  clearFaults(): void;
}

export function createFaultInjector(
  adapter: AxiosAdapter,
  getCurrentTime: () => number,
): FaultInjector {
  let rules: (FaultOptions & { fault: Fault; requestCount: number })[] = [];

  function takeFault(routeName: RouteName | undefined): Fault | undefined {
    const rule = rules.find((candidate) => (candidate.routeName ?? routeName) === routeName);
    if (rule && --rule.requestCount <= 0) rules.splice(rules.indexOf(rule), 1);
    return rule?.fault;
  }

  return {
    injectFault: (fault, options) => void rules.push({ fault, requestCount: 1, ...options }),

    clearFaults: () => void (rules = []),

    async httpAdapter(config) {
      const fault = takeFault(matchRoute(config)?.routeName);
      switch (fault) {
        case undefined:
          return adapter(config);
        case 'timeout':
          throw new AxiosError(
            `timeout of ${config.timeout}ms exceeded`,
            AxiosError.ECONNABORTED,
            config,
          );
        case 'hang':
          await new Promise((resolve) => config.signal?.addEventListener?.('abort', resolve));
          throw new CanceledError();
        case 'drop_response':
          await adapter({ ...config, validateStatus: null });
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        default: {
          const response = createErrorResponse(new ApiError(fault, `Injected fault ${fault}`));
          return settleResponse(config, response, getCurrentTime());
        }
      }
    },
  };
}
