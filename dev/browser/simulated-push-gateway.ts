import { createWebSocketPushGateway } from '@/lib/push/websocket-push-gateway';
import type { PushGateway, Unsubscribe } from '@/lib/services';

import { getPhoneSettings, subscribeToPhoneSettings } from './phone-settings-store';

function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Merges `fakeGateway` with the real socket, which is open only in `networkMode` `online`. */
export function createSimulatedPushGateway(
  apiBaseUrl: string,
  fakeGateway: PushGateway,
): PushGateway {
  const socketGateway = createWebSocketPushGateway(apiBaseUrl);
  return {
    register(token, options) {
      let unregisterSocket: Unsubscribe | null = null;

      function closeSocket(): void {
        unregisterSocket?.();
        unregisterSocket = null;
      }

      function updateSocket(): void {
        if (getPhoneSettings().networkMode !== 'online') closeSocket();
        else unregisterSocket ??= socketGateway.register(token, options);
      }

      updateSocket();
      return combineSubscriptions(
        subscribeToPhoneSettings(updateSocket),
        fakeGateway.register(token, options),
        closeSocket,
      );
    },
    onMessage: (handler) =>
      combineSubscriptions(socketGateway.onMessage(handler), fakeGateway.onMessage(handler)),
  };
}
