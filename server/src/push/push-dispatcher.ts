import type { WebSocket } from '@fastify/websocket';
import type { PushFrame } from '@home-care-clock/domain';

import type { PushEvent } from './push-events';
import { PushListener } from './push-listener';
import { findTokenSessions } from './queries';
import type { Caller } from '../auth/caller';
import type { ServerServices } from '../http/request-context';

/** Close codes of RFC 6455 and its registry. */
export const CLOSE_CODES = { policyViolation: 1008, tryAgainLater: 1013 };

interface Subscriber {
  socket: WebSocket;
  caller: Caller;
  pushToken: string;
}

function sendFrame(subscribers: Subscriber[], frame: PushFrame): void {
  for (const { socket } of subscribers) socket.send(JSON.stringify(frame));
}

/** A client fetches its inbox when it reconnects, so closing its socket loses nothing. */
function requestReconnection(subscribers: Iterable<Subscriber>): void {
  for (const { socket } of subscribers) socket.close(CLOSE_CODES.tryAgainLater);
}

/** Delivers the push events of every instance to the sockets that are open on this one. */
export class PushDispatcher {
  private readonly subscribers = new Set<Subscriber>();
  private readonly listener: PushListener;

  constructor(
    private readonly services: ServerServices,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.listener = new PushListener(services.databaseUrl, {
      onEvent: (event) => this.dispatchEvent(event),
      onDisconnect: () => requestReconnection(this.subscribers),
    });
  }

  async addSubscriber(subscriber: Subscriber): Promise<void> {
    const { socket } = subscriber;
    if (socket.readyState !== socket.OPEN) return;
    // Added before it is verified, so that a revocation in between is not missed.
    this.subscribers.add(subscriber);
    socket.once('close', () => this.subscribers.delete(subscriber));
    sendFrame(await this.verifySubscribers([subscriber]), { type: 'ready' });
  }

  async sendHeartbeats(): Promise<void> {
    sendFrame(await this.verifySubscribers([...this.subscribers]), { type: 'heartbeat' });
  }

  close(): Promise<void> {
    return this.listener.close();
  }

  private dispatchEvent(event: PushEvent): void {
    const recipients = [...this.subscribers].filter(({ caller }) => caller.id === event.userId);
    if (event.type === 'revocation') void this.verifySubscribers(recipients);
    else sendFrame(recipients, { type: 'notification', message: event.message });
  }

  /** Returns those of `subscribers` that can receive events, and closes the other sockets. */
  private async verifySubscribers(subscribers: Subscriber[]): Promise<Subscriber[]> {
    if (subscribers.length === 0) return [];
    try {
      await this.listener.ensureListening();
      const { database, getCurrentTime } = this.services;
      const tokens = subscribers.map(({ pushToken }) => pushToken);
      const sessionIdByToken = await findTokenSessions(database, tokens, getCurrentTime());
      return subscribers.filter(({ socket, caller, pushToken }) => {
        const isValid = sessionIdByToken.get(pushToken) === caller.sessionId;
        if (!isValid) socket.close(CLOSE_CODES.policyViolation);
        return isValid;
      });
    } catch (error) {
      this.reportError(error);
      requestReconnection(subscribers);
      return [];
    }
  }
}
