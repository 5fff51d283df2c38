import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../../../dev/database/temporary-database';
import {
  buildIncidentBody,
  buildPhotoForm,
  createImage,
} from '../../__tests__/support/record-bodies';
import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario } from '../../__tests__/support/timeclock-scenario';

it('restores a pg_dump with its photos, hours, sessions and constraints', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { shift, caregiver, admin, workShift } = await createTimeclockScenario(server);
  await workShift(shift, 0, 120);
  const photoKey = randomUUID();
  const photo = await createImage(800, 600).jpeg().toBuffer();
  const { id } = await server.callRoute(caregiver, 'createIncident', {
    body: buildIncidentBody(shift, { photoIds: [photoKey] }),
  });
  await server.sendRequest(caregiver, 'uploadIncidentPhoto', {
    params: { id },
    body: buildPhotoForm(photoKey, photo),
  });

  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', databaseUrl], {
    input: dump,
  });
  const restoredServer = await startTestServer({ databaseUrl });
  onTestFinished(restoredServer.close);

  const { rawPayload } = await restoredServer.sendRequest(caregiver, 'getIncidentPhoto', {
    params: { id, photoKey },
  });
  expect(rawPayload.equals(photo)).toBe(true);
  const query = { from: shift.start, to: shift.end };
  const report = String(await restoredServer.callRoute(admin, 'exportVisits', { query }));
  expect(report).toContain(shift.id);
  expect(report).toBe(String(await server.callRoute(admin, 'exportVisits', { query })));
  await expect(restoredServer.database.deleteFrom('clockEvents').execute()).rejects.toThrow(
    'append-only',
  );
});
