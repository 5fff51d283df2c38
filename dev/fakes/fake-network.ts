import type { NetworkService } from '@/lib/services';

import { createListenerSet } from './listener-set';

/** Reports a status only. Whether requests succeed is up to the HTTP adapter. */
export interface FakeNetwork extends NetworkService {
  /** Assigning it directly models a change for which the OS fires no event. */
  isConnected: boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = createListenerSet<boolean>();
  const network: FakeNetwork = {
    isConnected: true,
    setConnected(isConnected) {
      network.isConnected = isConnected;
      listeners.emitValue(isConnected);
    },
    subscribe(listener) {
      listener(network.isConnected);
      return listeners.addListener(listener);
    },
    refreshStatus: async () => listeners.emitValue(network.isConnected),
  };
  return network;
}
