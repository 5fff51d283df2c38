import { expect, it } from '@jest/globals';

import { createNetworkService } from '@/device/network-service';

import { emitConnectivity, netInfoMock } from './mocks/netinfo';

function subscribeToNetwork() {
  const network = createNetworkService('https://api.example.org');
  const statuses: boolean[] = [];
  const unsubscribe = network.subscribe((isConnected) => statuses.push(isConnected));
  return { network, statuses, unsubscribe };
}

it('checks reachability against the API, where a portal page does not count', async () => {
  subscribeToNetwork();
  const { reachabilityUrl, reachabilityTest } = netInfoMock.configuration;
  expect(reachabilityUrl).toBe('https://api.example.org/health');
  expect(await reachabilityTest?.({ status: 204 } as Response)).toBe(true);
  expect(await reachabilityTest?.({ status: 200 } as Response)).toBe(false);
});

it('reports each status until unsubscribed, and an unknown one as connected', () => {
  const { statuses, unsubscribe } = subscribeToNetwork();
  emitConnectivity(false);
  emitConnectivity(null);
  unsubscribe();
  emitConnectivity(false);
  expect(statuses).toEqual([true, false, true]);
});

it('reports a change that fired no event once refreshed', async () => {
  const { network, statuses } = subscribeToNetwork();
  netInfoMock.isConnected = false;
  await network.refreshStatus();
  expect(statuses).toEqual([true, false]);
});
