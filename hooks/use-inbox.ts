import type { InboxNotification } from '@home-care-clock/domain';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { selectNotifications } from '@/store/selectors/records';
import { markNotificationsRead } from '@/store/thunks/notifications';

import { openNotificationSubject } from './navigation';
import { useStoreDispatch, useStoreSelector } from './use-store';

export interface Inbox {
  notifications: InboxNotification[];
  unreadCount: number;
  openNotification: (notification: InboxNotification) => void;
  markAllRead: () => void;
}

export function useInbox(): Inbox {
  const dispatch = useStoreDispatch();
  const notifications = useStoreSelector(selectNotifications);
  const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);
  return {
    notifications,
    unreadCount: unreadIds.length,
    openNotification(notification) {
      void dispatch(markNotificationsRead([notification.id]));
      openNotificationSubject(notification);
    },
    markAllRead: () => void dispatch(markNotificationsRead(unreadIds)),
  };
}

/** Opens the shift or correction of a system notification that the user presses. */
export function useNotificationPresses(): void {
  const { localNotifications } = useServices();
  const dispatch = useStoreDispatch();
  useEffect(
    () =>
      localNotifications.onNotificationPress((message) => {
        void dispatch(markNotificationsRead([message.id]));
        openNotificationSubject(message);
      }),
    [localNotifications, dispatch],
  );
}
