import {
  DAY_MS,
  fetchAllPages,
  getClockInOpeningTime,
  MINUTE_MS,
  toIsoString,
} from '@home-care-clock/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createTemporaryDatabase, type TemporaryDatabase } from '../../database/temporary-database';
import { toAccount } from '../../server/accounts';
import { createUserApiCaller } from '../../server/api-caller';
import { type LocalServer, startLocalServer } from '../../server/local-server';
import { postClockEvent } from '../../server/post-clock-event';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '../../test-logins';
import { seedDatabase } from '../seed-database';

let database: TemporaryDatabase;

beforeEach(async () => {
  database = await createTemporaryDatabase();
});

afterEach(() => database.dropDatabase());

async function seedAndInspect(now: number, inspectServer: (server: LocalServer) => Promise<void>) {
  const { databaseUrl } = database;
  await seedDatabase(databaseUrl, now);
  const server = await startLocalServer({ databaseUrl }, now);
  await inspectServer(server).finally(server.closeServer);
}

function createCaller(server: LocalServer, { email }: TestLogin) {
  return createUserApiCaller(server.url, { email, password: TEST_PASSWORD });
}

function listShifts(server: LocalServer, login: TestLogin) {
  const now = server.getCurrentTime();
  const range = { from: toIsoString(now - 60 * DAY_MS), to: toIsoString(now + 20 * DAY_MS) };
  const callApi = createCaller(server, login);
  return fetchAllPages((page) => callApi('listShifts', { query: { ...range, ...page } }));
}

async function expectUnflaggedVisit(server: LocalServer) {
  const now = server.getCurrentTime();
  const { user } = await createCaller(server, TEST_LOGINS.dana)('getProfile');
  const shift = (await listShifts(server, TEST_LOGINS.dana)).find(
    ({ status, end }) => status === 'scheduled' && Date.parse(end) > now,
  )!;
  expect(getClockInOpeningTime(shift)).toBeLessThanOrEqual(now);
  for (const kind of ['in', 'out'] as const) {
    const { clockEvent } = await postClockEvent(server, toAccount(server, user), shift, { kind });
    expect(clockEvent.flags).toEqual([]);
  }
}

test('the first run gives the coordinator work to review and leaves one agency empty', () =>
  seedAndInspect(Date.parse('2027-03-04T10:54:00-05:00'), async (server) => {
    const callApi = createCaller(server, TEST_LOGINS.coordinator);
    const events = await callApi('listClockEvents', { query: { needsReview: 'true' } });
    expect(events.items.flatMap(({ flags }) => flags).sort()).toEqual([
      'low_accuracy',
      'offline',
      'outside_geofence',
    ]);
    for (const name of ['listCorrections', 'listNotes', 'listIncidents', 'listTrips'] as const) {
      expect((await callApi(name, { query: {} })).items, name).toHaveLength(1);
    }
    expect(await listShifts(server, TEST_LOGINS.emptyAgencyAdmin)).toEqual([]);
  }));

test('every run leaves a visit to clock into and no further missed visit', async () => {
  const beforeMidnight = Date.parse('2027-03-13T23:58:00-05:00');
  const beforeRecurringVisit = Date.parse('2027-03-17T10:50:00-04:00');
  for (const now of [beforeMidnight, beforeRecurringVisit]) {
    await seedAndInspect(now, expectUnflaggedVisit);
    await seedAndInspect(now + MINUTE_MS, expectUnflaggedVisit);
  }
  await seedAndInspect(beforeRecurringVisit + 20 * DAY_MS, async (server) => {
    await expectUnflaggedVisit(server);
    const shifts = await listShifts(server, TEST_LOGINS.coordinator);
    expect(shifts.filter(({ status }) => status === 'missed')).toHaveLength(1);
  });
}, 180_000);
