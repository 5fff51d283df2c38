import type { InboxNotification, Page, PageQuery } from '@home-care-clock/domain';
import type { Insertable, SelectQueryBuilder } from 'kysely';

import { selectShiftSummary } from '../database/json-fragments';
import { fetchPage, type SortOrder } from '../database/pagination';
import type { Database, Tables } from '../database/tables';

const NEWEST_FIRST: SortOrder = {
  keys: [
    ['notifications.createdAt', 'instant'],
    ['notifications.sequenceNumber', 'integer'],
  ],
  direction: 'desc',
};

function selectNotifications(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'notifications', InboxNotification> {
  return database
    .selectFrom('notifications')
    .select((builder) => [
      'id',
      'userId',
      'kind',
      'read',
      'createdAt',
      builder.fn.coalesce('correctionId', 'shiftId').as('refId'),
      selectShiftSummary('notifications.shiftId').as('shift'),
      builder
        .selectFrom('corrections')
        .select('status')
        .whereRef('corrections.id', '=', 'notifications.correctionId')
        .as('correctionStatus'),
    ])
    .where('userId', '=', userId);
}

export function listNotifications(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<InboxNotification>> {
  return fetchPage(selectNotifications(database, userId), pageQuery, NEWEST_FIRST);
}

export async function insertNotification(
  transaction: Database,
  notification: Insertable<Tables['notifications']>,
): Promise<void> {
  await transaction.insertInto('notifications').values(notification).execute();
}

/** Undefined when the user has no notification with `id`. */
export async function markNotificationRead(
  database: Database,
  userId: string,
  id: string,
): Promise<InboxNotification | undefined> {
  await database
    .updateTable('notifications')
    .set({ read: true })
    .where((builder) => builder.and({ id, userId }))
    .execute();
  return selectNotifications(database, userId).where('id', '=', id).executeTakeFirst();
}
