import type { NetInfoConfiguration } from '@react-native-community/netinfo';

import { addSubscription, createMockState } from './mock-state';

type Listener = (state: { isConnected: boolean | null }) => void;

export const netInfoMock = createMockState(() => ({
  /** Listeners learn of a direct assignment only through `refresh`. */
  isConnected: true as boolean | null,
  configuration: {
    reachabilityUrl: 'https://clients3.google.com/generate_204',
  } as Partial<NetInfoConfiguration>,
  listeners: new Set<Listener>(),
}));

export function emitConnectivity(isConnected: boolean | null) {
  netInfoMock.isConnected = isConnected;
  netInfoMock.listeners.forEach((listener) => listener({ isConnected }));
}

export function configure(configuration: Partial<NetInfoConfiguration>) {
  Object.assign(netInfoMock.configuration, configuration);
  netInfoMock.listeners.clear();
}

export function addEventListener(listener: Listener) {
  listener({ isConnected: netInfoMock.isConnected });
  return addSubscription(netInfoMock.listeners, listener).remove;
}

export async function refresh() {
  emitConnectivity(netInfoMock.isConnected);
}
