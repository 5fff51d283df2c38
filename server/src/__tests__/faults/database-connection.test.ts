import { afterAll, describe, expect, it } from 'vitest';

import { MAX_CONCURRENT_EXPORTS } from '../../reports/routes';
import { startDatabaseProxy } from '../support/tcp-proxy';
import { startTestServer } from '../support/test-server';
import { createTimeclockScenario, getInstant } from '../support/timeclock-scenario';

const directServer = await startTestServer();
const proxy = await startDatabaseProxy(directServer.databaseUrl);
const server = await startTestServer({ databaseUrl: proxy.databaseUrl });
afterAll(async () => {
  await server.close();
  proxy.close();
  await directServer.close();
});

describe.each([
  ['before', 201],
  ['after', 200],
] as const)('a connection that is cut %s COMMIT', (timing, retryStatus) => {
  it('leaves a clock event unacknowledged, and the retry stores it once', async () => {
    const { shift, caregiver, buildEvent, getShift } = await createTimeclockScenario(directServer);
    const body = buildEvent(shift, 'in', 0);
    proxy.cutAtStatement('commit', timing);
    expect((await server.sendRequest(caregiver, 'createClockEvent', { body })).statusCode).toBe(
      503,
    );
    expect((await server.sendRequest(caregiver, 'createClockEvent', { body })).statusCode).toBe(
      retryStatus,
    );
    expect(await getShift(shift)).toMatchObject({
      status: 'in_progress',
      clockEvents: [{ id: body.id, flags: [] }],
    });
  });

  it('stores a replacement with its cancellation and notifications, or none of them', async () => {
    const { shift, coordinator, listNotifications } = await createTimeclockScenario(directServer);
    const body = { ...shift, id: crypto.randomUUID(), replacesShiftId: shift.id };
    proxy.cutAtStatement('commit', timing);
    expect((await server.sendRequest(coordinator, 'createShift', { body })).statusCode).toBe(503);
    expect((await server.sendRequest(coordinator, 'createShift', { body })).statusCode).toBe(
      retryStatus,
    );
    expect((await listNotifications()).map(({ kind }) => kind)).toEqual([
      'shift_assigned',
      'shift_cancelled',
    ]);
  });
});

it('answers 503, never 401, while the database is unreachable, and then recovers', async () => {
  const { caregiver } = await createTimeclockScenario(directServer);
  const getStatuses = async () => [
    (await server.sendRequest(null, 'checkHealth')).statusCode,
    (await server.sendRequest(caregiver, 'getProfile')).statusCode,
  ];
  proxy.setAccepting(false);
  proxy.cutConnections();
  expect(await getStatuses()).toEqual([503, 503]);
  proxy.setAccepting(true);
  expect(await getStatuses()).toEqual([204, 200]);
});

it('frees the connection of an export that is cut', async () => {
  const { admin } = await createTimeclockScenario(directServer);
  const query = { from: getInstant(0), to: getInstant(1440) };
  const exportVisits = () => server.callRoute(admin, 'exportVisits', { query });
  for (let cutCount = 0; cutCount < MAX_CONCURRENT_EXPORTS; cutCount++) {
    proxy.cutAtStatement('fetch', 'before');
    await expect(exportVisits()).rejects.toHaveProperty('code', 'service_unavailable');
  }
  expect(String(await exportVisits())).toContain('Service code');
});

it('stores every event once while connections are cut under load', async () => {
  const scenarios = await Promise.all(
    Array.from({ length: 8 }, () => createTimeclockScenario(directServer)),
  );
  const startMinutes = Array.from({ length: 6 }, (_, index) => 200 + index * 100);
  const statuses: number[] = [];
  let acknowledgedCount = 0;

  await Promise.all(
    scenarios.map(async ({ caregiver, addShift, buildEvent }) => {
      for (const start of startMinutes) {
        const shift = await addShift(start, start + 60);
        for (const body of [buildEvent(shift, 'in', start), buildEvent(shift, 'out', start + 60)]) {
          do {
            const { statusCode } = await server.sendRequest(caregiver, 'createClockEvent', {
              body,
            });
            statuses.push(statusCode);
          } while (statuses.at(-1) === 503);
          if (++acknowledgedCount % 14 === 0) proxy.cutConnections();
        }
      }
    }),
  );

  expect(new Set(statuses.filter((status) => status >= 300))).toEqual(new Set([503]));
  for (const { caregiver } of scenarios) {
    const query = { from: getInstant(200), to: getInstant(2000) };
    const { items } = await directServer.callRoute(caregiver, 'listShifts', { query });
    expect(
      items.map(({ clockEvents, timeEntry }) => [clockEvents.length, timeEntry?.minutes]),
    ).toEqual(startMinutes.map(() => [2, 60]));
  }
});
