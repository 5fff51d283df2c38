import { pushMessageSchema } from '@home-care-clock/domain';
import * as Notifications from 'expo-notifications';

import type { LocalNotificationService } from '@/lib/services';

const CHANNEL_ID = 'schedule-updates';

/** Android shows neither the permission dialog nor a notification without a channel. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Shifts and corrections',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createLocalNotificationService(): LocalNotificationService {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      await createChannel();
      // `status` is no guide: Android 13 reports `denied` before the first request.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted || !canAskAgain) return granted;
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async showNotification({ title, body, message }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: message.id,
        content: { title, body, data: message, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

    onNotificationPress(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const result = pushMessageSchema.safeParse(response?.notification.request.content.data);
        if (!result.success) return;
        Notifications.clearLastNotificationResponse();
        handler(result.data);
      }

      // The press that launched the app precedes this subscription.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
