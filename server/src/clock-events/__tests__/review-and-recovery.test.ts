import { randomUUID } from 'node:crypto';

import { type ClockEventInput, DAY_MS, fetchAllPages } from '@home-care-clock/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { signIn } from '../../__tests__/support/builders';
import { startTestServer } from '../../__tests__/support/test-server';
import { createTimeclockScenario, getInstant } from '../../__tests__/support/timeclock-scenario';

const server = await startTestServer();
afterAll(server.close);

describe('reviews', () => {
  async function createFlaggedVisit() {
    const scenario = await createTimeclockScenario(server);
    const { shift, sendEvent, coordinator } = scenario;
    const clockOut = (await sendEvent(shift, 'out', 120, { mocked: true })).clockEvent;
    const clockIn = (await sendEvent(shift, 'in', 0, { distanceMeters: 400 })).clockEvent;
    const listUnreviewedEvents = () =>
      fetchAllPages(({ cursor }) =>
        server.callRoute(coordinator, 'listClockEvents', {
          query: { needsReview: 'true', limit: 1, cursor },
        }),
      );
    const reviewEvent = (params: { id: string }, body: { id: string; comment?: string }) =>
      server.callRoute(coordinator, 'reviewClockEvent', { params, body });
    return { ...scenario, clockIn, clockOut, listUnreviewedEvents, reviewEvent };
  }

  it('removes a reviewed event from the list and leaves the event unchanged', async () => {
    const { clockIn, clockOut, listUnreviewedEvents, reviewEvent, caregiver, shift } =
      await createFlaggedVisit();
    expect(await listUnreviewedEvents()).toMatchObject([clockIn, clockOut]);

    await reviewEvent(clockIn, { id: randomUUID(), comment: 'At the pharmacy.' });
    expect(await listUnreviewedEvents()).toMatchObject([clockOut]);
    const { items } = await server.callRoute(caregiver, 'listClockEvents', {
      query: { shiftId: shift.id },
    });
    expect(items).toMatchObject([
      {
        ...clockIn,
        review: { comment: 'At the pharmacy.', reviewer: { displayName: 'Dana Brooks' } },
      },
      { ...clockOut, review: null },
    ]);
  });

  it('keeps one of several racing reviews', async () => {
    const { clockIn, reviewEvent } = await createFlaggedVisit();
    const results = await Promise.all(
      Array.from({ length: 5 }, () => reviewEvent(clockIn, { id: randomUUID() })),
    );
    expect(new Set(results.map(({ review }) => review!.id)).size).toBe(1);
  });

  it('refuses the id of the review of another event', async () => {
    const { clockIn, clockOut, reviewEvent, listUnreviewedEvents } = await createFlaggedVisit();
    const body = { id: randomUUID() };
    await reviewEvent(clockIn, body);
    await expect(reviewEvent(clockOut, body)).rejects.toHaveProperty('code', 'id_conflict');
    expect(await listUnreviewedEvents()).toMatchObject([clockOut]);
  });

  it('hides the review list from caregivers', async () => {
    const { caregiver } = await createFlaggedVisit();
    const request = server.callRoute(caregiver, 'listClockEvents', {
      query: { needsReview: 'true' },
    });
    await expect(request).rejects.toHaveProperty('code', 'forbidden');
  });
});

describe('recovery after a deactivation', () => {
  async function createSignedInCaregiver() {
    const scenario = await createTimeclockScenario(server);
    const session = await signIn(server, scenario.caregiver);
    const setActive = (active: boolean, minute = 200) => {
      server.clock.setTime(getInstant(minute));
      return server.callRoute(scenario.admin, 'updateUser', {
        params: scenario.caregiver,
        body: { active },
      });
    };
    const clockIn = scenario.buildEvent(scenario.shift, 'in', 0);
    const recoverEvent = (clockEvent: ClockEventInput = clockIn) =>
      server.sendRequest(null, 'recoverClockEvent', {
        body: { refreshToken: session.refreshToken, clockEvent },
      });
    return { ...scenario, session, setActive, clockIn, recoverEvent };
  }

  it('stores earlier events for review and returns only their id', async () => {
    const { setActive, recoverEvent, clockIn, buildEvent, shift, coordinator } =
      await createSignedInCaregiver();
    await setActive(false);
    const response = await recoverEvent();
    expect([response.statusCode, response.json()]).toEqual([201, { id: clockIn.id }]);
    expect((await recoverEvent()).statusCode).toBe(200);
    expect((await recoverEvent(buildEvent(shift, 'out', 200))).statusCode).toBe(403);
    expect((await recoverEvent(buildEvent(shift, 'out', getInstant(200, -1)))).statusCode).toBe(
      201,
    );

    const { items } = await server.callRoute(coordinator, 'listClockEvents', {
      query: { needsReview: 'true' },
    });
    expect(items.map(({ violationCode }) => violationCode)).toEqual(
      Array(2).fill('account_deactivated'),
    );
    expect(
      (await server.callRoute(coordinator, 'getShift', { params: shift })).timeEntry?.minutes,
    ).toBe(200);
  });

  it.each([
    [30 * DAY_MS - 1, 201],
    [30 * DAY_MS, 401],
  ])('answers a request %i ms later with %i', async (delayMs, expectedStatus) => {
    const { setActive, recoverEvent } = await createSignedInCaregiver();
    await setActive(false);
    server.clock.advanceTime(delayMs);
    expect((await recoverEvent()).statusCode).toBe(expectedStatus);
  });

  it('refuses an active or reactivated user', async () => {
    const { setActive, recoverEvent } = await createSignedInCaregiver();
    expect((await recoverEvent()).statusCode).toBe(401);
    await setActive(false);
    await setActive(true);
    expect((await recoverEvent()).statusCode).toBe(401);
  });

  it('refuses a session that was signed out before the deactivation', async () => {
    const { session, setActive, recoverEvent } = await createSignedInCaregiver();
    await server.callRoute(session, 'logout');
    await setActive(false);
    expect((await recoverEvent()).statusCode).toBe(401);
  });

  it('refuses a session that expired before the deactivation', async () => {
    const { setActive, recoverEvent } = await createSignedInCaregiver();
    await setActive(false, 30 * 24 * 60);
    expect((await recoverEvent()).statusCode).toBe(401);
  });

  it('refuses a superseded refresh token', async () => {
    const { session, setActive, recoverEvent } = await createSignedInCaregiver();
    const body = await server.callRoute(null, 'refreshSession', { body: session });
    await server.callRoute(null, 'refreshSession', { body });
    await setActive(false);
    expect((await recoverEvent()).statusCode).toBe(401);
  });
});
