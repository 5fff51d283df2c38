import { fetchAllPages } from '@home-care-clock/domain';
import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario } from '../../__tests__/support/timeclock-scenario';

const server = await startTestServer();
afterAll(server.close);

it('pages through the inbox newest first, also within one millisecond', async () => {
  const { shift, caregiver, client, updateShift, cancelShift } =
    await createTimeclockScenario(server);
  await updateShift(shift, { tasks: [] });
  await cancelShift(shift);
  const inbox = await fetchAllPages(({ cursor }) =>
    server.callRoute(caregiver, 'listNotifications', { query: { cursor, limit: 1 } }),
  );
  const expectedFields = { read: false, refId: shift.id, shift: { client: { name: client.name } } };
  expect(inbox).toMatchObject([
    { kind: 'shift_cancelled', ...expectedFields },
    { kind: 'shift_changed', ...expectedFields },
  ]);
});

it('lets only its recipient mark a notification read', async () => {
  const { shift, caregiver, admin, cancelShift, listNotifications } =
    await createTimeclockScenario(server);
  await cancelShift(shift);
  const params = { id: (await listNotifications())[0]!.id };
  await expect(server.callRoute(admin, 'markNotificationRead', { params })).rejects.toHaveProperty(
    'code',
    'not_found',
  );
  expect(await listNotifications()).toMatchObject([{ read: false }]);

  const notification = await server.callRoute(caregiver, 'markNotificationRead', { params });
  expect(await listNotifications()).toEqual([{ ...notification, read: true }]);
});
