import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { WebSocket } from 'ws';

import { signIn, TEST_PASSWORD } from '../../__tests__/support/builders';
import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario } from '../../__tests__/support/timeclock-scenario';

const logLines: string[] = [];
const server = await startTestServer({
  logger: { level: 'trace', stream: { write: (line) => logLines.push(line) } },
});
afterAll(server.close);

it('logs requests and errors without secrets or personal data', async () => {
  const { shift, caregiver, admin, client, sendEvent } = await createTimeclockScenario(server);
  const session = await signIn(server, caregiver);
  const pushToken = randomUUID();
  const text = 'Refused her warfarin';
  await server.callRoute(null, 'refreshSession', { body: session });
  await server.callRoute(session, 'registerPushToken', { params: { token: pushToken } });
  await server.callRoute(admin, 'listClients', { query: { search: 'Whitfield' } });
  await server.callRoute(session, 'createNote', {
    body: { id: randomUUID(), shiftId: shift.id, text, dictated: false, createdAt: shift.start },
  });
  await server.app.inject({ url: '/unknown/Whitfield?search=Whitfield' });
  await server.app.inject({ url: '/clients/%zzWhitfield' });
  await server.sendRequest(null, 'login', {
    headers: { 'content-type': 'application/json' },
    body: `{"password":${TEST_PASSWORD}`,
  });
  const baseUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  await once(new WebSocket(`${baseUrl}/health?search=Whitfield`), 'close');

  // PostgreSQL quotes the row in this error's detail, and the value in the next one's message.
  for (const condition of [sql`lat < 0`, sql`comment::integer > 0`]) {
    await sql`
      alter table clock_events drop constraint if exists forced_failure,
        add constraint forced_failure check (${condition})
    `.execute(server.database);
    await expect(sendEvent(shift, 'in', 0, { comment: text })).rejects.toMatchObject({
      code: 'internal_error',
      message: 'Unexpected server error',
    });
  }

  const log = logLines.join('');
  for (const expectedText of [
    '"route":"/clients"',
    '/push-tokens/:token',
    'forced_failure',
    '22P02',
  ]) {
    expect(log).toContain(expectedText);
  }
  for (const privateText of [
    TEST_PASSWORD,
    session.accessToken,
    session.refreshToken,
    pushToken,
    caregiver.email,
    'Whitfield',
    'warfarin',
    String(client.lat),
    String(client.lng),
  ]) {
    expect(log).not.toContain(privateText);
  }
});
