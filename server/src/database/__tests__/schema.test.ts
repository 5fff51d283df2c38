import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../../../dev/database/temporary-database';
import { createTestShift } from '../../__tests__/support/builders';
import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario, getInstant } from '../../__tests__/support/timeclock-scenario';
import { migrateDatabase } from '../migrate-database';

// These statements bypass the services, to show that the database enforces the invariants too.
const server = await startTestServer();
const { database } = server;
afterAll(server.close);

it('refuses overlapping shifts of a caregiver, and accepts adjacent ones', async () => {
  const { addShift } = await createTimeclockScenario(server);
  await expect(addShift(getInstant(120, -1), 180)).rejects.toHaveProperty(
    'constraint',
    'shifts_no_overlap',
  );
  await expect(addShift(120, 180)).resolves.toHaveProperty('start', getInstant(120));
});

it('refuses a shift whose client is in another agency', async () => {
  const { caregiver } = await createTimeclockScenario(server);
  const { client } = await createTimeclockScenario(server);
  await expect(
    createTestShift(server, { caregiver, client }, { start: getInstant(500) }),
  ).rejects.toThrow('foreign key');
});

it('refuses a second open entry for a caregiver', async () => {
  const { shift, addShift, sendEvent } = await createTimeclockScenario(server);
  await sendEvent(shift, 'in', 0);
  await sendEvent(await addShift(200, 260), 'in', 200);
  await expect(
    database.updateTable('timeEntries').set({ deferred: false }).execute(),
  ).rejects.toHaveProperty('constraint', 'time_entries_one_open');
});

it('refuses a second pending correction for a shift', async () => {
  const { shift, workShift, requestCorrection } = await createTimeclockScenario(server);
  await workShift(shift, 0, 120);
  await requestCorrection(shift, 0, 100);
  const row = await database.selectFrom('corrections').selectAll().executeTakeFirstOrThrow();
  await expect(
    database
      .insertInto('corrections')
      .values({ ...row, id: randomUUID() })
      .execute(),
  ).rejects.toHaveProperty('constraint', 'corrections_one_pending');
});

it.each([
  'update clock_events set lat = 0',
  'delete from clock_events',
  'truncate clock_events cascade',
])('refuses to %s', async (statement) => {
  await expect(sql.raw(statement).execute(database)).rejects.toThrow('append-only');
});

it('migrates an empty database from several instances at once', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const results = await Promise.allSettled(
    Array.from({ length: 6 }, () => migrateDatabase(databaseUrl)),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
