import { fetchAllPages, type RouteInput } from '@home-care-clock/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { createTestShift } from '../../__tests__/support/builders';
import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario, getInstant } from '../../__tests__/support/timeclock-scenario';

const server = await startTestServer();
afterAll(server.close);

/** `shift` was worked from minute 20 to 100, and the clock is at minute 3000. */
async function createWorkedShift() {
  const scenario = await createTimeclockScenario(server);
  const { timeEntry } = await scenario.workShift(scenario.shift, 20, 100);
  server.clock.setTime(getInstant(3000));
  return { ...scenario, timeEntry };
}

describe('requesting a correction', () => {
  it.each([
    ['24 hours apart', getInstant(0), getInstant(1440), 201],
    ['over 24 hours apart', getInstant(0), getInstant(1440, 1), 422],
    ['reversed', getInstant(0), getInstant(0, -1), 422],
    ['ending now', getInstant(2900), getInstant(3000), 201],
    ['ending in the future', getInstant(2900), getInstant(3000, 1), 422],
  ])('judges times that are %s', async (_description, proposedIn, proposedOut, expectedStatus) => {
    const { shift, buildCorrection, caregiver } = await createWorkedShift();
    const body = buildCorrection(shift, proposedIn, proposedOut);
    expect((await server.sendRequest(caregiver, 'createCorrection', { body })).statusCode).toBe(
      expectedStatus,
    );
  });

  it('stores a repeated request once and keeps one pending per shift', async () => {
    const { shift, buildCorrection, requestCorrection, decideCorrection, caregiver, coordinator } =
      await createWorkedShift();
    const body = buildCorrection(shift, 0, 120);
    const responses = await Promise.all(
      Array.from({ length: 3 }, () => server.sendRequest(caregiver, 'createCorrection', { body })),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 201]);
    await expect(requestCorrection(shift, 0, 110)).rejects.toHaveProperty(
      'code',
      'correction_already_pending',
    );

    await decideCorrection(body, 'rejected');
    expect((await server.callRoute(caregiver, 'createCorrection', { body })).status).toBe(
      'rejected',
    );
    await expect(
      server.callRoute(coordinator, 'createCorrection', { body }),
    ).rejects.toHaveProperty('code', 'id_conflict');
    expect((await requestCorrection(shift, 0, 110)).status).toBe('pending');
  });

  it('claims an unclocked visit only once the shift has ended', async () => {
    const { shift, requestCorrection, decideCorrection, getShift } =
      await createTimeclockScenario(server);
    server.clock.setTime(getInstant(120, -1));
    await expect(requestCorrection(shift, 0, 90)).rejects.toHaveProperty('code', 'shift_not_ended');
    server.clock.setTime(getInstant(120));
    const correction = await requestCorrection(shift, 0, 90);
    expect(correction.timeEntryId).toBeNull();
    const { timeEntryId } = await decideCorrection(correction, 'approved');
    expect(await getShift(shift)).toMatchObject({
      status: 'completed',
      timeEntry: { id: timeEntryId, minutes: 90 },
    });
  });

  it('refuses to add overlap, but allows reducing it', async () => {
    const { shift, addShift, workShift, requestCorrection } = await createTimeclockScenario(server);
    await workShift(shift, 0, 150);
    await workShift(await addShift(120, 240), 120, 240);
    await expect(requestCorrection(shift, 0, getInstant(150, 1))).rejects.toHaveProperty(
      'code',
      'time_entry_overlap',
    );
    expect((await requestCorrection(shift, 0, 130)).status).toBe('pending');
  });
});

describe('deciding a correction', () => {
  it('approval adds two events, corrects the entry and notifies, once', async () => {
    const {
      shift,
      timeEntry,
      requestCorrection,
      decideCorrection,
      getShift,
      listNotifications,
      coordinator,
    } = await createWorkedShift();
    const correction = await requestCorrection(shift, 0, 120);
    const [decided, repeated] = await Promise.all([
      decideCorrection(correction, 'approved'),
      decideCorrection(correction, 'approved'),
    ]);
    expect(decided).toMatchObject({
      status: 'approved',
      reviewerId: coordinator.id,
      reviewedAt: getInstant(3000),
    });
    expect(repeated).toEqual(decided);

    const storedShift = await getShift(shift);
    expect(storedShift.timeEntry).toMatchObject({
      id: timeEntry?.id,
      status: 'corrected',
      minutes: 120,
    });
    expect(storedShift.clockEvents.map(({ source }) => source)).toEqual([
      'correction',
      'device',
      'device',
      'correction',
    ]);
    expect(await listNotifications()).toMatchObject([
      { kind: 'correction_decided', refId: correction.id, correctionStatus: 'approved' },
    ]);
    await expect(decideCorrection(correction, 'rejected')).rejects.toHaveProperty(
      'code',
      'correction_already_decided',
    );
  });

  it('rejection leaves the entry unchanged and notifies', async () => {
    const { shift, timeEntry, requestCorrection, decideCorrection, getShift, listNotifications } =
      await createWorkedShift();
    const { reviewerComment } = await decideCorrection(
      await requestCorrection(shift, 0, 120),
      'rejected',
    );
    expect(reviewerComment).toBe('Checked with the family.');
    expect((await getShift(shift)).timeEntry).toEqual(timeEntry);
    expect(await listNotifications()).toMatchObject([{ correctionStatus: 'rejected' }]);
  });

  it('the latest approval overrides earlier ones and later clock events', async () => {
    const { shift, requestCorrection, decideCorrection, sendEvent } = await createWorkedShift();
    await decideCorrection(await requestCorrection(shift, 0, 120), 'approved');
    await decideCorrection(await requestCorrection(shift, 10, 60), 'approved');
    expect((await sendEvent(shift, 'out', 200)).timeEntry).toMatchObject({
      status: 'corrected',
      minutes: 50,
    });
  });

  it('approval checks again, and shows events that arrived after the request', async () => {
    const {
      shift,
      addShift,
      workShift,
      sendEvent,
      requestCorrection,
      decideCorrection,
      coordinator,
    } = await createWorkedShift();
    const correction = await requestCorrection(shift, 0, 150);
    const { clockEvent } = await sendEvent(shift, 'out', 110);
    await workShift(await addShift(120, 240), 120, 240);
    await expect(decideCorrection(correction, 'approved')).rejects.toHaveProperty(
      'code',
      'time_entry_overlap',
    );
    expect(
      await server.callRoute(coordinator, 'getCorrection', { params: correction }),
    ).toMatchObject({
      status: 'pending',
      clockEvents: [...correction.clockEvents, clockEvent],
    });
  });

  it('a coordinator closes an open entry, which opens the deferred one', async () => {
    const {
      shift,
      addShift,
      sendEvent,
      buildCorrection,
      decideCorrection,
      getShift,
      caregiver,
      coordinator,
    } = await createTimeclockScenario(server);
    const nextShift = await addShift(200, 260);
    await sendEvent(shift, 'in', 0);
    await sendEvent(nextShift, 'in', 200);
    const correction = await server.callRoute(coordinator, 'createCorrection', {
      body: buildCorrection(shift, 0, 120),
    });
    expect(correction).toMatchObject({ userId: caregiver.id, createdBy: coordinator.id });
    await decideCorrection(correction, 'approved');
    expect(await getShift(nextShift)).toMatchObject({
      status: 'in_progress',
      timeEntry: { status: 'open' },
    });
  });

  it.each([
    ['coordinator', 'forbidden'],
    ['admin', 'approved'],
  ] as const)('the %s’s decision on their own hours is %s', async (role, expectedOutcome) => {
    const { client, buildCorrection, decideCorrection, [role]: user } = await createWorkedShift();
    const ownShift = await createTestShift(
      server,
      { caregiver: user, client },
      { start: getInstant(0) },
    );
    const correction = await server.callRoute(user, 'createCorrection', {
      body: buildCorrection(ownShift, 0, 120),
    });
    const outcome = await decideCorrection(correction, 'approved', user).then(
      ({ status }) => status,
      ({ code }) => code,
    );
    expect(outcome).toBe(expectedOutcome);
  });
});

it('lists corrections newest first, by status, shift, user and shift start', async () => {
  const { shift, addShift, requestCorrection, decideCorrection, coordinator } =
    await createWorkedShift();
  const rejected = await decideCorrection(await requestCorrection(shift, 0, 120), 'rejected');
  server.clock.advanceTime(1);
  const pending = await requestCorrection(await addShift(500, 560), 500, 560);
  const listIds = async (query: RouteInput<'listCorrections'>['query']) => {
    const items = await fetchAllPages(({ cursor }) =>
      server.callRoute(coordinator, 'listCorrections', { query: { ...query, cursor, limit: 1 } }),
    );
    return items.map(({ id }) => id);
  };
  expect(await listIds({})).toEqual([pending.id, rejected.id]);
  expect(await listIds({ status: 'pending' })).toEqual([pending.id]);
  expect(await listIds({ shiftId: shift.id })).toEqual([rejected.id]);
  expect(await listIds({ from: getInstant(0), to: getInstant(500) })).toEqual([rejected.id]);
  expect(await listIds({ userId: coordinator.id })).toEqual([]);
});
