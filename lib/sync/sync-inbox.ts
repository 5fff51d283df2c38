import type { SendRequest } from '@/lib/api/transport';
import type { Cache } from '@/lib/cache/cache-schemas';
import { mergeServerData } from '@/lib/cache/merge-server-data';

export const INBOX_SIZE = 100;

/**
 * Downloads the newest notifications and reports those that were read on this phone.
 * Returns whether any of them is both new and unread.
 */
export async function syncInbox(sendRequest: SendRequest, cache: Cache): Promise<boolean> {
  const { items } = await sendRequest('listNotifications', { query: { limit: INBOX_SIZE } });
  const cached = cache.getData().notifications;
  const expiredIds = Object.keys(cached).filter((id) => !items.some((item) => item.id === id));
  await mergeServerData(cache, { notifications: items });
  await cache.applyChanges({
    notifications: Object.fromEntries(expiredIds.map((id) => [id, null])),
  });

  const unreadItems = items.filter((item) => !item.read);
  for (const { id } of unreadItems) {
    if (cached[id]?.read) await sendRequest('markNotificationRead', { params: { id } });
  }
  return unreadItems.some(({ id }) => !(id in cached));
}
