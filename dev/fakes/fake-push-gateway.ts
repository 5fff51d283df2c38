import type { NotificationKind, PushMessage } from '@home-care-clock/domain';

import type { PushConnectionOptions, PushGateway } from '@/lib/services';

import { createListenerSet } from './listener-set';

export interface FakePushGateway extends PushGateway {
  getRegisteredToken(): string | null;
  /** Delivers a message about `refId`. As on the real socket, it is lost while unregistered. */
  fireMessage(kind: NotificationKind, refId: string): PushMessage;
  /** Calls `onConnect`, as the real socket does after each handshake. */
  simulateConnection(): void;
}

export function createFakePushGateway(generateUuid: () => string): FakePushGateway {
  const listeners = createListenerSet<PushMessage>();
  let activeRegistration: { token: string; options: PushConnectionOptions } | null = null;
  return {
    getRegisteredToken: () => activeRegistration?.token ?? null,
    fireMessage(kind, refId) {
      const message = { id: generateUuid(), kind, refId };
      if (activeRegistration) listeners.emitValue(message);
      return message;
    },
    simulateConnection: () => activeRegistration?.options.onConnect(),
    register(token, options) {
      const registration = { token, options };
      activeRegistration = registration;
      return () => {
        if (activeRegistration === registration) activeRegistration = null;
      };
    },
    onMessage: listeners.addListener,
  };
}
