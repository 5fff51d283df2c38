import { formatDatedWindow, formatDateTime } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Card } from '@/components/atoms/card';
import { Row } from '@/components/atoms/layout';
import { StatusChip } from '@/components/atoms/status-chip';
import { EmptyMessage } from '@/components/molecules/empty-message';
import { ListScreen } from '@/components/organisms/screen';
import { useTimezone } from '@/contexts/profile-context';
import { useSyncNow } from '@/hooks/sync/use-sync-status';
import { useInbox } from '@/hooks/use-inbox';
import { getNotificationTitle } from '@/lib/wording/notification-wording';

export default function InboxRoute(): ReactElement {
  const timezone = useTimezone();
  const { notifications, unreadCount, openNotification, markAllRead } = useInbox();
  const syncNow = useSyncNow();
  return (
    <ListScreen
      title="Inbox"
      overline={unreadCount > 0 ? `${unreadCount} unread` : 'Nothing unread'}
      onRefresh={syncNow}
      items={notifications}
      getKey={(notification) => notification.id}
      renderItem={(notification) => (
        <Card onPress={() => openNotification(notification)}>
          <Row isSpread>
            <AppText variant="headline">{getNotificationTitle(notification)}</AppText>
            {!notification.read && <StatusChip label="Unread" tone="info" />}
          </Row>
          <AppText>{notification.shift.client.name}</AppText>
          <AppText variant="numeric" color="textMuted">
            {formatDatedWindow(notification.shift.start, notification.shift.end, timezone)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            Received {formatDateTime(notification.createdAt, timezone)}
          </AppText>
        </Card>
      )}
    >
      {unreadCount > 1 && (
        <Button label="Mark all read" variant="secondary" onPress={markAllRead} />
      )}
      {notifications.length === 0 && (
        <EmptyMessage
          icon="bell"
          title="No notifications."
          message="Schedule changes and answers to your correction requests appear here."
        />
      )}
    </ListScreen>
  );
}
