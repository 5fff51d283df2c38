import { get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

import { API_ROUTES } from '@home-care-clock/domain';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';

import {
  createStaffedAgency,
  createTestClient,
  createTestShift,
} from '../../__tests__/support/builders';
import { buildClockEventBody } from '../../__tests__/support/record-bodies';
import { startTestServer } from '../../__tests__/support/test-server';
import { BATCH_ROW_COUNT } from '../read-batches';
import { MAX_CONCURRENT_EXPORTS } from '../routes';

const VISIT_COUNT = 30 * BATCH_ROW_COUNT;
const POLL_OPTIONS = { timeout: 30_000 };

const server = await startTestServer();
afterAll(server.close);
const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
const staff = await createStaffedAgency(server);

// The long address makes the file, about 60 MB, far larger than the socket buffers.
const client = await createTestClient(server, {
  agencyId: staff.agency.id,
  address: 'x'.repeat(20_000),
});
await sql`
  insert into shifts (id, agency_id, client_id, caregiver_id, start_at, end_at, earliest_start_at,
    tasks, status, service_code, updated_at)
  select gen_random_uuid(), ${staff.agency.id}, ${client.id}, ${staff.caregiver.id}, start_at,
    start_at + interval '1 hour', start_at, '{}', 'missed', 'T1019', start_at
  from generate_series(timestamptz '2025-01-01Z', '2026-01-01Z', '1 hour') start_at
  limit ${VISIT_COUNT}
`.execute(server.database);

/** Resolves with the response before any of its body is read. */
function startDownload() {
  const url = `${serverUrl}${API_ROUTES.exportVisits.path}?from=2025-01-01T00:00:00Z&to=2026-01-01T00:00:00Z`;
  const headers = { authorization: `Bearer ${server.getAccessToken(staff.admin)}` };
  return new Promise<IncomingMessage>((resolve, reject) =>
    get(url, { headers, agent: false }, resolve).on('error', reject),
  );
}

const EXPORT_BACKENDS = sql`
  pg_stat_activity where datname = current_database() and query like 'fetch % from report_rows'
`;

async function countOpenExports() {
  return (await sql`select pid from ${EXPORT_BACKENDS}`.execute(server.database)).rows.length;
}

it('exports every visit once while the data changes during the download', async () => {
  const response = await startDownload();
  await sql`
    update shifts set start_at = start_at + interval '300 days', end_at = end_at + interval '300 days'
    where start_at < '2025-01-02Z'
  `.execute(server.database);
  const rows = (await text(response)).trimEnd().split('\r\n').slice(1);
  expect(rows).toHaveLength(VISIT_COUNT);
  expect(new Set(rows.map((row) => row.split(',').at(-3))).size).toBe(VISIT_COUNT);
});

it('leaves the main pool free during stalled downloads, and ends abandoned ones', async () => {
  const responses = await Promise.all(
    Array.from({ length: MAX_CONCURRENT_EXPORTS }, startDownload),
  );
  const shift = await createTestShift(server, staff);
  const body = buildClockEventBody(shift, { kind: 'in', deviceTime: shift.start });
  expect((await server.sendRequest(staff.caregiver, 'createClockEvent', { body })).statusCode).toBe(
    201,
  );
  const { pool } = server.app.services;
  await expect.poll(() => pool.totalCount - pool.idleCount, POLL_OPTIONS).toBe(0);
  expect(await countOpenExports()).toBe(MAX_CONCURRENT_EXPORTS);

  for (const response of responses) response.destroy();
  await expect.poll(countOpenExports, POLL_OPTIONS).toBe(0);
});

it('aborts the response when its connection is cut, and does not leak the connection', async () => {
  for (let attempt = 0; attempt <= MAX_CONCURRENT_EXPORTS; attempt++) {
    const response = await startDownload();
    expect(response.statusCode).toBe(200);
    await sql`select pg_terminate_backend(pid) from ${EXPORT_BACKENDS}`.execute(server.database);
    await expect(text(response)).rejects.toThrow('aborted');
  }
});
