import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import release from './fixtures/release-1.0.0.json' with { type: 'json' };
import { createTemporaryDatabase } from '../../../../dev/database/temporary-database';
import { signIn } from '../../__tests__/support/builders';
import { buildClockEventBody } from '../../__tests__/support/record-bodies';
import { startTestServer } from '../../__tests__/support/test-server';
import { getInstant } from '../../__tests__/support/timeclock-scenario';
import { withDatabase } from '../connection';

it('upgrades a database of release 1.0.0 in the middle of a visit', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const dump = await readFile(new URL('fixtures/release-1.0.0.sql', import.meta.url), 'utf8');
  await withDatabase(databaseUrl, (database) => sql.raw(dump).execute(database));
  const server = await startTestServer({ databaseUrl });
  onTestFinished(server.close);
  server.clock.setTime(getInstant(260));

  const session = await server.callRoute(null, 'refreshSession', { body: release });
  const query = { from: getInstant(0), to: getInstant(1440) };
  const { items: shifts } = await server.callRoute(session, 'listShifts', { query });
  expect(shifts.map(({ status }) => status)).toEqual(['completed', 'in_progress']);
  const body = buildClockEventBody(shifts[1]!, { kind: 'out', deviceTime: getInstant(260) });
  await server.callRoute(session, 'createClockEvent', { body });

  const admin = await signIn(server, { email: 'admin@agency.test' });
  for (const [routeName, expectedItems] of [
    [
      'listTimeEntries',
      [
        { status: 'corrected', minutes: 120 },
        { status: 'closed', minutes: 60 },
      ],
    ],
    ['listClockEvents', [{ flags: ['noLocation'] }]],
    ['listCorrections', [{ status: 'approved' }]],
    ['listNotes', [{ text: 'Ate all of lunch.' }]],
    ['listTrips', [{ miles: 12.5 }]],
  ] as const) {
    const { items } = await server.callRoute(admin, routeName, {
      query: { ...query, needsReview: 'true' },
    });
    expect(items).toMatchObject(expectedItems);
  }
  expect((await server.callRoute(session, 'listNotifications')).items).toHaveLength(2);

  const [incident] = (await server.callRoute(admin, 'listIncidents', { query })).items;
  const params = { id: incident!.id, photoKey: incident!.photoKeys[0]! };
  const { rawPayload } = await server.sendRequest(admin, 'getIncidentPhoto', { params });
  expect(createHash('sha256').update(rawPayload).digest('hex')).toBe(release.photoSha256);
});
