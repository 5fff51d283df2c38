import type { PushMessage } from '@home-care-clock/domain';

import type { LocalNotification, LocalNotificationService } from '@/lib/services';

import { createListenerSet } from './listener-set';

export interface FakeLocalNotifications extends LocalNotificationService {
  /** Without permission the OS drops every notification. */
  grantsPermission: boolean;
  /** The notification tray: shown, and neither pressed nor dismissed. */
  shownNotifications: LocalNotification[];
  pressNotification(message: PushMessage): void;
}

export function createFakeLocalNotifications(onChange?: () => void): FakeLocalNotifications {
  const pressListeners = createListenerSet<PushMessage>();

  function setShownNotifications(notifications: LocalNotification[]): void {
    service.shownNotifications = notifications;
    onChange?.();
  }

  const service: FakeLocalNotifications = {
    grantsPermission: true,
    shownNotifications: [],
    pressNotification(message) {
      setShownNotifications(
        service.shownNotifications.filter((shown) => shown.message.id !== message.id),
      );
      pressListeners.emitValue(message);
    },
    requestPermission: async () => service.grantsPermission,
    async showNotification(notification) {
      if (!service.grantsPermission) return;
      setShownNotifications([...service.shownNotifications, notification]);
    },
    dismissAllNotifications: async () => setShownNotifications([]),
    onNotificationPress: pressListeners.addListener,
  };
  return service;
}
