import { buildRoutePath } from '@home-care-clock/domain';
import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { NetworkService } from '@/lib/services';

/** Call once: `configure` discards NetInfo's existing listeners. */
export function createNetworkService(apiBaseUrl: string): NetworkService {
  // The default `reachabilityUrl` is a Google server.
  configure({
    reachabilityUrl: apiBaseUrl + buildRoutePath('checkHealth'),
    reachabilityTest: async ({ status }) => status === 204,
  });
  return {
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),

    async refreshStatus() {
      await refresh();
    },
  };
}
