import type { PushMessage } from '@home-care-clock/domain';

import type { Unsubscribe } from './unsubscribe';

export interface LocalNotification {
  title: string;
  body: string;
  message: PushMessage;
}

export interface LocalNotificationService {
  /** Shows the system dialog only if the user has not decided yet. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  onNotificationPress(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface PushConnectionOptions {
  /** Called before each connection attempt. A rejection schedules another attempt. */
  getAccessToken(): Promise<string>;
  /** Called after each connection, since messages sent while disconnected are not replayed. */
  onConnect(): void;
}

export interface PushGateway {
  /** Delivers messages for the installation `token` until the returned function is called. */
  register(token: string, options: PushConnectionOptions): Unsubscribe;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
