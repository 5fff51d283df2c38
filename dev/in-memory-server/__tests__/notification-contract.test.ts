import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { describeContract, expectErrorCode, getIds } from './support/contract';

describeContract((it) => {
  it('notifies the caregiver once per change, newest first', async ({ scenario }) => {
    const { caregiver, coordinator } = scenario;
    const params = { id: (await scenario.scheduleShift()).id };
    const body = { tasks: ['Prepare lunch'] };
    await coordinator.callRoute('updateShift', { params, body });
    await coordinator.callRoute('updateShift', { params, body });
    await coordinator.callRoute('cancelShift', { params });
    const kinds = ['shift_cancelled', 'shift_changed', 'shift_assigned'];
    expect((await caregiver.callRoute('listNotifications', { query: {} })).items).toMatchObject(
      kinds.map((kind) => ({ kind, refId: params.id, read: false, correctionStatus: null })),
    );
  });

  it('lets only its recipient mark a notification read', async ({ scenario }) => {
    const { caregiver, coordinator } = scenario;
    await scenario.scheduleShift();
    const [id = ''] = getIds(await caregiver.callRoute('listNotifications', { query: {} }));
    await expectErrorCode(
      coordinator.callRoute('markNotificationRead', { params: { id } }),
      'not_found',
    );
    expect((await caregiver.callRoute('markNotificationRead', { params: { id } })).read).toBe(true);
  });

  it.for(['registerPushToken', 'removePushToken'] as const)(
    '%s is safe to repeat',
    async (routeName, { scenario: { caregiver } }) => {
      const params = { token: randomUUID() };
      await caregiver.callRoute(routeName, { params });
      expect((await caregiver.sendRequest(routeName, { params })).status).toBe(204);
    },
  );
});
