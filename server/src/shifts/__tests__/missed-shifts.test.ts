import { MINUTE_MS } from '@home-care-clock/domain';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario, getInstant } from '../../__tests__/support/timeclock-scenario';
import { lockCaregivers } from '../caregiver-lock';
import { markMissedShifts } from '../missed-shifts';

const server = await startTestServer();
afterAll(server.close);

function runJobAt(instant: string) {
  return markMissedShifts(server.database, Date.parse(instant));
}

it.each([
  [getInstant(180, -1), 'scheduled'],
  [getInstant(180), 'missed'],
])('at %s a shift with no clock-in is %s', async (instant, expectedStatus) => {
  const { shift, getShift } = await createTimeclockScenario(server);
  await runJobAt(instant);
  expect((await getShift(shift)).status).toBe(expectedStatus);
});

it('marks only shifts with no clock-in, once, when instances race', async () => {
  const { shift, addShift, sendEvent, cancelShift, getShift } =
    await createTimeclockScenario(server);
  const cancelledShift = await cancelShift(await addShift(200, 260));
  const clockedOutShift = await addShift(300, 360);
  await sendEvent(shift, 'in', 0);
  await sendEvent(clockedOutShift, 'out', 360);
  await Promise.all(Array.from({ length: 4 }, () => runJobAt(getInstant(900))));
  expect(await Promise.all([shift, cancelledShift, clockedOutShift].map(getShift))).toMatchObject([
    { status: 'in_progress' },
    { status: 'cancelled' },
    { status: 'missed', updatedAt: getInstant(900) },
  ]);
});

it('leaves a caregiver whose clock event is being stored for the next run', async () => {
  const { shift, caregiver, getShift } = await createTimeclockScenario(server);
  await server.database.transaction().execute(async (transaction) => {
    await lockCaregivers(transaction, [caregiver.id]);
    await runJobAt(getInstant(900));
  });
  expect((await getShift(shift)).status).toBe('scheduled');
});

it('runs at start-up and every minute', async () => {
  const { shift, addShift, getShift } = await createTimeclockScenario(server);
  const overdueShift = await addShift(-300, -200);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
  onTestFinished(async () => {
    await secondServer.close();
    vi.useRealTimers();
  });
  expect((await getShift(overdueShift)).status).toBe('missed');
  expect((await getShift(shift)).status).toBe('scheduled');

  secondServer.clock.setTime(getInstant(180));
  vi.advanceTimersByTime(MINUTE_MS);
  await expect.poll(() => getShift(shift), { timeout: 20_000 }).toHaveProperty('status', 'missed');
});
