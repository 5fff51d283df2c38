import { randomUUID } from 'node:crypto';

import { expect, it, jest } from '@jest/globals';

import { createLocalNotificationService } from '@/device/local-notification-service';

import { notificationMock, pressNotification } from './mocks/expo-notifications';

const message = { id: randomUUID(), kind: 'shift_assigned', refId: randomUUID() } as const;
const notification = { title: 'New shift', body: 'Open the app for details.', message };

it('asks for permission once', async () => {
  const notifications = createLocalNotificationService();
  expect(await notifications.requestPermission()).toBe(true);
  expect(await notifications.requestPermission()).toBe(true);
  expect(notificationMock.permission.dialogCount).toBe(1);
});

it('reports a refused permission', async () => {
  notificationMock.permission.isGrantedOnRequest = false;
  expect(await createLocalNotificationService().requestPermission()).toBe(false);
});

it('shows a repeated message once in the foreground, until it is dismissed', async () => {
  const notifications = createLocalNotificationService();
  await notifications.requestPermission();
  await notifications.showNotification(notification);
  await notifications.showNotification(notification);
  expect([...notificationMock.visibleNotifications.values()]).toMatchObject([
    { title: notification.title, body: notification.body, data: message },
  ]);

  await notifications.dismissAllNotifications();
  expect(notificationMock.visibleNotifications.size).toBe(0);
});

it('reports presses on its own notifications until unsubscribed', () => {
  const handler = jest.fn();
  const unsubscribe = createLocalNotificationService().onNotificationPress(handler);
  pressNotification({ data: message });
  pressNotification({ data: { url: 'unrelated' } });
  unsubscribe();
  pressNotification({ data: message });
  expect(handler.mock.calls).toEqual([[message]]);
});

it('reports the press that launched the app once', () => {
  pressNotification({ data: message });
  const notifications = createLocalNotificationService();
  const handler = jest.fn();
  notifications.onNotificationPress(handler)();
  notifications.onNotificationPress(handler)();
  expect(handler.mock.calls).toEqual([[message]]);
});
