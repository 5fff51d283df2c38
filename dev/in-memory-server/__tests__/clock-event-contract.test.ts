import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { describeContract, expectErrorCode, getIds } from './support/contract';
import { toInstant, toRange } from './support/test-time';

describeContract((it) => {
  it('opens and closes an entry', async ({
    scenario: { scheduleShift, sendClockEvent, getShift },
  }) => {
    const shift = await scheduleShift();
    const clockIn = await sendClockEvent(shift, 'in', 0);
    expect(clockIn).toMatchObject({
      clockEvent: { flags: [], distanceM: 0, serverTime: toInstant(0) },
      timeEntry: { status: 'open' },
      shiftStatus: 'in_progress',
    });
    const clockOut = await sendClockEvent(shift, 'out', 118);
    expect(await getShift(shift)).toMatchObject({
      status: 'completed',
      clockEvents: [clockIn.clockEvent, clockOut.clockEvent],
      timeEntry: { id: clockIn.timeEntry?.id, status: 'closed', minutes: 118 },
    });
  });

  it('completes a missed shift whose offline events arrive in reverse', async ({ scenario }) => {
    const shift = await scenario.scheduleShift(-300, -200);
    await scenario.backend.runMissedShiftJob();
    expect(await scenario.sendClockEvent(shift, 'out', -200)).toMatchObject({
      clockEvent: { violationCode: 'not_clocked_in' },
      timeEntry: null,
      shiftStatus: 'missed',
    });
    expect(await scenario.sendClockEvent(shift, 'in', -300, { offline: true })).toMatchObject({
      clockEvent: { flags: ['offline', 'sync_delay'] },
      timeEntry: { minutes: 100 },
      shiftStatus: 'completed',
    });
  });

  it('refuses only a clock-in that is too early for every start the shift has had', async ({
    scenario,
  }) => {
    const { id } = await scenario.scheduleShift(30, 120);
    await scenario.coordinator.callRoute('updateShift', {
      params: { id },
      body: { start: toInstant(60) },
    });
    await expectErrorCode(scenario.sendClockEvent({ id }, 'in', 14), 'clock_in_too_early');
    const { clockEvent } = await scenario.sendClockEvent({ id }, 'in', 15);
    expect(clockEvent.violationCode).toBe('shift_moved');
  });

  it('keeps the entry of a shift that was cancelled first', async ({ scenario }) => {
    const { id } = await scenario.scheduleShift();
    await scenario.coordinator.callRoute('cancelShift', { params: { id } });
    await scenario.sendClockEvent({ id }, 'in', 0);
    expect(await scenario.getShift({ id })).toMatchObject({
      status: 'cancelled',
      client: scenario.client,
      clockEvents: [{ violationCode: 'shift_cancelled' }],
      timeEntry: { status: 'open' },
    });
  });

  it('defers a second open entry, then counts shared minutes once', async ({ scenario }) => {
    const { caregiver, scheduleShift, sendClockEvent, getShift } = scenario;
    const firstShift = await scheduleShift(0, 60);
    const secondShift = await scheduleShift(60, 120);
    await sendClockEvent(firstShift, 'in', 0);
    await sendClockEvent(secondShift, 'in', 60);
    scenario.clock.minute = 200;
    await scenario.backend.runMissedShiftJob();
    expect(await getShift(secondShift)).toMatchObject({
      status: 'scheduled',
      clockEvents: [{ violationCode: 'time_entry_already_open' }],
      timeEntry: null,
    });

    await sendClockEvent(firstShift, 'out', 75);
    expect(await getShift(secondShift)).toMatchObject({
      status: 'in_progress',
      timeEntry: { status: 'open' },
    });
    await sendClockEvent(secondShift, 'out', 120);
    const { items } = await caregiver.callRoute('listTimeEntries', { query: toRange(1, 61) });
    expect(items).toMatchObject([
      { minutes: 60, overlapMinutes: 15, flags: ['sync_delay', 'rule_violation'] },
    ]);
  });

  it('lists a flagged event for review until its first review', async ({ scenario }) => {
    const { caregiver, coordinator, sendClockEvent } = scenario;
    const shift = await scenario.scheduleShift();
    await sendClockEvent(shift, 'in', 11);
    const { id } = (await sendClockEvent(shift, 'out', 120, { lat: null, lng: null })).clockEvent;
    const query = { needsReview: 'true' } as const;
    await expectErrorCode(caregiver.callRoute('listClockEvents', { query }), 'forbidden');
    expect(getIds(await coordinator.callRoute('listClockEvents', { query }))).toEqual([id]);

    for (const comment of ['Confirmed by phone', 'Reviewed again']) {
      await coordinator.callRoute('reviewClockEvent', {
        params: { id },
        body: { id: randomUUID(), comment },
      });
    }
    expect(getIds(await coordinator.callRoute('listClockEvents', { query }))).toEqual([]);
    const { items } = await caregiver.callRoute('listClockEvents', {
      query: { shiftId: shift.id },
    });
    expect(items).toMatchObject([
      { flags: ['late'], review: null },
      { flags: ['noLocation'], review: { comment: 'Confirmed by phone' } },
    ]);
  });
});
