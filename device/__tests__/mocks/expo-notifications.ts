import type { NotificationContentInput } from 'expo-notifications';
import { Platform } from 'react-native';

import { MockPermission, PermissionStatus } from './mock-permission';
import { addSubscription, createMockState } from './mock-state';

interface NotificationRequest {
  identifier: string;
  content: NotificationContentInput;
  trigger: { channelId: string };
}
type NotificationResponse = { notification: { request: Pick<NotificationRequest, 'content'> } };
type NotificationHandler = { handleNotification(): Promise<{ shouldShowBanner: boolean }> };

const isAndroid = Platform.OS === 'android';

export const notificationMock = createMockState(() => ({
  permission: new MockPermission(),
  handler: null as NotificationHandler | null,
  channelIds: new Set<string>(),
  visibleNotifications: new Map<string, NotificationContentInput>(),
  lastResponse: null as NotificationResponse | null,
  listeners: new Set<(response: NotificationResponse) => void>(),
}));

export function pressNotification(content: NotificationContentInput) {
  const response = { notification: { request: { content } } };
  notificationMock.lastResponse = response;
  notificationMock.listeners.forEach((listener) => listener(response));
}

export const AndroidImportance = { HIGH: 6 };

export function setNotificationHandler(handler: NotificationHandler) {
  notificationMock.handler = handler;
}

export async function setNotificationChannelAsync(channelId: string) {
  notificationMock.channelIds.add(channelId);
}

/** Android 13 reports `denied` before the first request. */
export async function getPermissionsAsync() {
  const response = notificationMock.permission.getResponse();
  return isAndroid && !response.granted
    ? { ...response, status: PermissionStatus.DENIED }
    : response;
}

/** Android shows no dialog until a channel exists. */
export async function requestPermissionsAsync() {
  if (isAndroid && notificationMock.channelIds.size === 0) return getPermissionsAsync();
  return notificationMock.permission.requestPermission();
}

export async function scheduleNotificationAsync(request: NotificationRequest) {
  const { permission, handler, channelIds, visibleNotifications } = notificationMock;
  const behavior = await handler?.handleNotification();
  const hasChannel = !isAndroid || channelIds.has(request.trigger.channelId);
  if (permission.getResponse().granted && hasChannel && behavior?.shouldShowBanner) {
    visibleNotifications.set(request.identifier, request.content);
  }
}

export async function dismissAllNotificationsAsync() {
  notificationMock.visibleNotifications.clear();
}

export function getLastNotificationResponse() {
  return notificationMock.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationMock.lastResponse = null;
}

export function addNotificationResponseReceivedListener(
  listener: (response: NotificationResponse) => void,
) {
  return addSubscription(notificationMock.listeners, listener);
}
