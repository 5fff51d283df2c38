import { type ClockEventInput, HOUR_MS } from '@home-care-clock/domain';
import { sql } from 'kysely';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../../../dev/database/temporary-database';
import { signToken } from '../../auth/tokens';
import { lockCaregivers } from '../../shifts/caregiver-lock';
import type { TestUser } from '../support/builders';
import { startServerProcess } from '../support/server-process';
import { startTestServer, TEST_TOKEN_SECRET, type TestServer } from '../support/test-server';
import { createTimeclockScenario } from '../support/timeclock-scenario';

const server = await startTestServer();
afterAll(server.close);

/** The response's status, or null when none arrives. */
async function postEvent(baseUrl: string, { sessionId }: TestUser, event: ClockEventInput) {
  const accessToken = signToken(TEST_TOKEN_SECRET, 'access', {
    sessionId,
    value: Date.now() + HOUR_MS,
  });
  const response = await fetch(`${baseUrl}/clock-events`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(event),
  }).catch(() => null);
  return response?.status ?? null;
}

/** Eight caregivers, each with the unsent events of ten one-hour visits. */
function createOutboxes(testServer: TestServer) {
  return Promise.all(
    Array.from({ length: 8 }, async () => {
      const { caregiver, addShift, buildEvent } = await createTimeclockScenario(testServer);
      const events: ClockEventInput[] = [];
      for (let start = 200; start < 1200; start += 100) {
        const shift = await addShift(start, start + 60);
        events.push(buildEvent(shift, 'in', start), buildEvent(shift, 'out', start + 60));
      }
      return { caregiver, events };
    }),
  );
}

async function expectStoredOnce(
  { database }: TestServer,
  outboxes: Awaited<ReturnType<typeof createOutboxes>>,
) {
  for (const { caregiver, events } of outboxes) {
    const storedEvents = await database
      .selectFrom('clockEvents')
      .select(['id', 'violationCode'])
      .where('userId', '=', caregiver.id)
      .orderBy('deviceTime')
      .execute();
    expect(storedEvents).toEqual(events.map(({ id }) => ({ id, violationCode: null })));
    const entries = await database
      .selectFrom('timeEntries')
      .select('minutes')
      .where('userId', '=', caregiver.id)
      .execute();
    expect(entries).toEqual(Array(events.length / 2).fill({ minutes: 60 }));
  }
}

it('loses no acknowledged event to SIGKILL under load', async () => {
  const outboxes = await createOutboxes(server);
  const firstProcess = await startServerProcess(server.databaseUrl);
  const acknowledgedIds = new Set<string>();
  await Promise.all(
    outboxes.map(async ({ caregiver, events }) => {
      for (const event of events) {
        if ((await postEvent(firstProcess.baseUrl, caregiver, event)) !== 201) return;
        if (acknowledgedIds.add(event.id).size === 80) firstProcess.child.kill('SIGKILL');
      }
    }),
  );
  expect(acknowledgedIds.size).toBeGreaterThanOrEqual(80);

  const secondProcess = await startServerProcess(server.databaseUrl);
  await Promise.all(
    outboxes.map(async ({ caregiver, events }) => {
      for (const event of events) {
        const status = await postEvent(secondProcess.baseUrl, caregiver, event);
        expect(acknowledgedIds.has(event.id) ? [200] : [200, 201]).toContain(status);
      }
    }),
  );
  await expectStoredOnce(server, outboxes);
});

it('starts two instances on an empty database and stores racing duplicates once', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const instances = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);
  const observer = await startTestServer({ databaseUrl });
  onTestFinished(observer.close);

  const outboxes = await createOutboxes(observer);
  await Promise.all(
    outboxes.map(async ({ caregiver, events }) => {
      for (const event of events) {
        const statuses = await Promise.all(
          instances.map(({ baseUrl }) => postEvent(baseUrl, caregiver, event)),
        );
        expect(statuses.sort()).toEqual([200, 201]);
      }
    }),
  );
  await expectStoredOnce(observer, outboxes);
});

it('finishes a request in progress on SIGTERM, then exits with status 0', async () => {
  const { child, baseUrl, exited } = await startServerProcess(server.databaseUrl);
  const { shift, caregiver, buildEvent } = await createTimeclockScenario(server);
  const countBlockedQueries = async () => {
    const { rows } = await sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `.execute(server.database);
    return rows.length;
  };
  const isListening = () =>
    fetch(`${baseUrl}/health`).then(
      () => true,
      () => false,
    );

  // Holding the caregiver's lock keeps the request in progress until the server stops listening.
  const { pendingStatus } = await server.database.transaction().execute(async (transaction) => {
    await lockCaregivers(transaction, [caregiver.id]);
    const request = postEvent(baseUrl, caregiver, buildEvent(shift, 'in', 0));
    await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(1);
    child.kill('SIGTERM');
    await expect.poll(isListening, { timeout: 20_000 }).toBe(false);
    return { pendingStatus: request };
  });
  expect(await pendingStatus).toBe(201);
  expect((await exited).exitCode).toBe(0);
});
