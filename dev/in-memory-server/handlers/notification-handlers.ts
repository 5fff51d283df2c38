import type { InboxNotification } from '@home-care-clock/domain';

import type { HandlerGroup } from '../handler-types';
import { createPage } from '../lists';
import { filterRecords, getRecord } from '../records';
import type { ServerState, StoredNotification } from '../server-state';
import { getShiftSummary } from '../shift-records';

function toInboxNotification(
  state: ServerState,
  notification: StoredNotification,
): InboxNotification {
  return {
    ...notification,
    shift: getShiftSummary(state, notification.shiftId),
    correctionStatus: state.corrections.get(notification.refId)?.status ?? null,
  };
}

export const NOTIFICATION_HANDLERS = {
  listNotifications({ state, caller }, { query }) {
    const notifications = filterRecords(state.notifications, ({ userId }) => userId === caller.id);
    const items = notifications.map((notification) => toInboxNotification(state, notification));
    return createPage(items, query, ({ createdAt }) => createdAt, 'desc');
  },

  markNotificationRead({ state, caller }, { params: { id } }) {
    const notification = getRecord(state.notifications, id, ({ userId }) => userId === caller.id);
    notification.read = true;
    return toInboxNotification(state, notification);
  },

  registerPushToken({ state, session }, { params: { token } }) {
    state.pushTokens.set(token, session);
  },

  removePushToken({ state, caller }, { params: { token } }) {
    if (state.pushTokens.get(token)?.userId === caller.id) state.pushTokens.delete(token);
  },
} satisfies HandlerGroup;
