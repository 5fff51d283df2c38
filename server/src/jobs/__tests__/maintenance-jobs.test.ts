import { DAY_MS } from '@home-care-clock/domain';
import { afterAll, expect, it } from 'vitest';

import { createStaffedAgency, signIn } from '../../__tests__/support/builders';
import { startTestServer, TEST_START_TIME } from '../../__tests__/support/test-server';

const server = await startTestServer();
const { database, databaseUrl } = server;
afterAll(server.close);

async function countRowsAfterStartup(elapsedMs: number) {
  const instance = await startTestServer({
    databaseUrl,
    getCurrentTime: () => TEST_START_TIME + elapsedMs,
  });
  await instance.close();
  const sessions = await database.selectFrom('sessions').select('id').execute();
  const attempts = await database.selectFrom('loginAttempts').select('key').execute();
  return { sessionCount: sessions.length, attemptCount: attempts.length };
}

it('deletes expired attempts, and an expired session once it cannot recover events', async () => {
  const { caregiver } = await createStaffedAgency(server);
  await signIn(server, caregiver);
  await expect(signIn(server, caregiver, 'wrong')).rejects.toHaveProperty('status', 401);

  const { sessionCount, attemptCount } = await countRowsAfterStartup(0);
  expect(attemptCount).toBe(2);
  expect(await countRowsAfterStartup(60 * DAY_MS)).toEqual({ sessionCount, attemptCount: 0 });
  expect((await countRowsAfterStartup(60 * DAY_MS + 1)).sessionCount).toBe(sessionCount - 1);
});
