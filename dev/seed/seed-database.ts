import { fetchAllPages } from '@home-care-clock/domain';

import { seedAgencies } from './seed-agencies';
import { seedCurrentVisit } from './seed-current-visit';
import { seedSchedule } from './seed-schedule';
import type { Account } from '../server/accounts';
import { startLocalServer } from '../server/local-server';

const UNREAD_NOTIFICATION_COUNT = 2;

async function markOlderNotificationsRead({ callApi }: Account): Promise<void> {
  const notifications = await fetchAllPages((query) => callApi('listNotifications', { query }));
  for (const { id, read } of notifications.slice(UNREAD_NOTIFICATION_COUNT)) {
    if (!read) await callApi('markNotificationRead', { params: { id } });
  }
}

/** Migrates the database and brings its sample data up to `now`, through the API. */
export async function seedDatabase(databaseUrl: string, now: number): Promise<void> {
  // At `now`, the start-up job would mark as missed the visits that the seed is about to work.
  const server = await startLocalServer({ databaseUrl }, 0);
  try {
    server.setCurrentTime(now);
    const context = await seedAgencies(server);
    const caregivers = Object.values(context.caregivers);
    // An access token issued at `now` is also valid at every earlier time that the seed visits.
    for (const { callApi } of [context.coordinator, ...caregivers]) await callApi('getProfile');
    await seedSchedule(context);
    await seedCurrentVisit(context);
    await Promise.all(caregivers.map(markOlderNotificationsRead));
  } finally {
    await server.closeServer();
  }
}
