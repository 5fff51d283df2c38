import { type AxiosAdapter, AxiosError, CanceledError } from 'axios';

import { createHttpAdapter } from '@/device/http-adapter';
import { createNetworkService } from '@/device/network-service';
import type { NetworkService } from '@/lib/services';

import type { NetworkMode } from './phone-settings';
import { getPhoneSettings, subscribeToPhoneSettings } from './phone-settings-store';
import { createFakeNetwork } from '../fakes/fake-network';

const failRequest: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

const hangRequest: AxiosAdapter = (config) =>
  new Promise((_resolve, reject) => {
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    if (!config.timeout) return;
    const error = new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    setTimeout(() => reject(error), config.timeout);
  });

const respondWithPortalPage: AxiosAdapter = async (config) => ({
  status: 200,
  statusText: 'OK',
  headers: { 'content-type': 'text/html' },
  data: '<!doctype html><title>Guest Wi-Fi</title><p>Accept the terms to continue.',
  config,
});

/** Sends or fails each request as `networkMode` says. */
export function createSimulatedHttpAdapter(): AxiosAdapter {
  const adapters: Record<NetworkMode, AxiosAdapter> = {
    online: createHttpAdapter(),
    offline: failRequest,
    unreachable: failRequest,
    hanging: hangRequest,
    captivePortal: respondWithPortalPage,
  };
  return (config) => adapters[getPhoneSettings().networkMode](config);
}

/** NetInfo's status, except that `networkMode` `offline` reports no connection. */
export function createSimulatedNetwork(apiBaseUrl: string): NetworkService {
  const browserNetwork = createNetworkService(apiBaseUrl);
  const network = createFakeNetwork();
  let isBrowserConnected = true;

  function updateStatus(): void {
    const isConnected = isBrowserConnected && getPhoneSettings().networkMode !== 'offline';
    if (isConnected !== network.isConnected) network.setConnected(isConnected);
  }

  updateStatus();
  subscribeToPhoneSettings(updateStatus);
  browserNetwork.subscribe((isConnected) => {
    isBrowserConnected = isConnected;
    updateStatus();
  });
  return { subscribe: network.subscribe, refreshStatus: browserNetwork.refreshStatus };
}
