import {
  type ClockEvent,
  MINUTE_MS,
  type ShiftDetail,
  sumPayableMinutes,
} from '@home-care-clock/domain';
import { expect } from 'vitest';

import { toRange } from '@/dev/in-memory-server/__tests__/support/test-time';
import { buildTimesheet } from '@/lib/visits/timesheet';
import { hasUnsentEvents } from '@/lib/visits/visit';
import { listStoredKeys } from '@/store/__tests__/support/storage-interceptor';
import { selectVisits } from '@/store/selectors/visits';

import type { ClockAttempt, SimulationContext } from './simulation-context';

const YEAR_MINUTES = 365 * 24 * 60;
const WHOLE_RANGE = toRange(-YEAR_MINUTES, 5 * YEAR_MINUTES);

/** Every step has its own millisecond, so these fields identify an attempt without its id. */
function matchesAttempt(event: ClockEvent, { shiftId, kind, deviceTime }: ClockAttempt): boolean {
  return (
    event.source === 'device' &&
    event.shiftId === shiftId &&
    event.kind === kind &&
    event.deviceTime === deviceTime
  );
}

/** Holds at all times: a visit on a phone shows each event that this phone has confirmed. */
export function assertConfirmedEventsVisible({ clockAttempts }: SimulationContext): void {
  for (const attempt of clockAttempts) {
    const events = attempt.phone.app.getVisit(attempt.shiftId)?.clockEvents;
    if (
      attempt.outcome === 'confirmed' &&
      events &&
      !events.some((event) => matchesAttempt(event, attempt))
    )
      expect.fail(
        `The phone does not show the confirmed clock-${attempt.kind} at ${attempt.deviceTime}`,
      );
  }
}

function assertClockEventsStoredOnce(
  { clockAttempts, countOccurrence }: SimulationContext,
  shifts: ShiftDetail[],
): void {
  const events = shifts.flatMap(({ clockEvents }) => clockEvents);
  for (const attempt of clockAttempts) {
    const { kind, deviceTime, outcome, lat, lng } = attempt;
    const storedEvents = events.filter((event) => matchesAttempt(event, attempt));
    const message = `Stored events of the ${outcome} clock-${kind} at ${deviceTime}`;
    if (outcome === 'confirmed') expect(storedEvents, message).toMatchObject([{ lat, lng }]);
    else expect(storedEvents.length, message).toBeLessThanOrEqual(1);

    if (outcome !== 'interrupted')
      countOccurrence(outcome === 'confirmed' ? 'clock_event' : 'failed_save');
    else if (storedEvents.length > 0) countOccurrence('interrupted_clock_event');
  }
  expect(
    events.filter(
      (event) =>
        event.source === 'device' &&
        !clockAttempts.some((attempt) => matchesAttempt(event, attempt)),
    ),
    'Stored events that no clock action caused',
  ).toEqual([]);

  for (const { id } of shifts) {
    const attempts = clockAttempts.filter(
      ({ shiftId, outcome }) => shiftId === id && outcome === 'confirmed',
    );
    if (new Set(attempts.map(({ phone }) => phone)).size > 1)
      countOccurrence('visit_clocked_on_two_phones');
  }
}

async function assertRecordsStoredOnce(context: SimulationContext): Promise<void> {
  const storedRecords: { id: string }[] = [];
  for (const routeName of ['listNotes', 'listIncidents', 'listTrips', 'listCorrections'] as const)
    storedRecords.push(...(await context.coordinator.callRoute(routeName, { query: {} })).items);
  const rejectedIds = context.phones.flatMap(({ app }) =>
    app.getRejectedRecords().map(({ payload }) => payload.id),
  );

  for (const { outcome, type, payload } of context.submissions) {
    const copies = storedRecords.filter(({ id }) => id === payload.id);
    const message = `Stored copies of the ${outcome} ${type}`;
    if (outcome === 'failed' || rejectedIds.includes(payload.id)) {
      expect(copies, message).toEqual([]);
      context.countOccurrence(outcome === 'failed' ? 'failed_save' : 'rejected_correction');
    } else if (outcome === 'interrupted' && copies.length === 0) {
      continue;
    } else if (type === 'incident') {
      const { photoIds, ...fields } = payload;
      expect(copies, message).toMatchObject([
        { ...fields, photoKeys: photoIds, status: 'submitted' },
      ]);
      context.countOccurrence(type);
      photoIds.forEach(() => context.countOccurrence('photo'));
    } else if (type === 'note' || type === 'trip' || type === 'correction') {
      // The server does not store a trip's shift.
      const { shiftId, ...fields } = payload;
      expect(copies, message).toMatchObject([type === 'trip' ? fields : payload]);
      context.countOccurrence(type);
    }
  }
}

function assertNothingPending({ phones }: SimulationContext): void {
  for (const { app } of phones) {
    const { records, unreadableCount } = app.getState().userData.outbox;
    // Only a correction can conflict with what the other phone or the coordinator did meanwhile.
    expect(
      records.filter(({ type, rejection }) => type !== 'correction' || !rejection),
      'Undelivered records',
    ).toEqual([]);
    expect(unreadableCount).toBe(0);
    expect(listStoredKeys(app.services, 'outbox', 'staged')).toHaveLength(records.length);
    expect([...app.services.fileStorage.entries.keys()], 'Photo files').toEqual([]);
    expect(selectVisits(app.getState()).filter(hasUnsentEvents)).toEqual([]);
  }
}

async function assertHoursAgree(context: SimulationContext): Promise<void> {
  const query = { ...WHOLE_RANGE, userId: context.caregiver.id };
  const { items: entries } = await context.coordinator.callRoute('listTimeEntries', { query });
  // Every time is within a second of a whole minute, so a set of minutes gives the exact total.
  const workedMinutes = new Set<number>();
  const toMinute = (instant: string): number => Math.round(Date.parse(instant) / MINUTE_MS);
  for (const { clockInAt, clockOutAt } of entries) {
    const endMinute = toMinute(clockOutAt ?? clockInAt);
    for (let minute = toMinute(clockInAt); minute < endMinute; minute++) workedMinutes.add(minute);
  }
  expect(sumPayableMinutes(entries), 'Minutes on the server').toBe(workedMinutes.size);
  if (entries.some(({ overlapMinutes }) => overlapMinutes > 0))
    context.countOccurrence('overlapping_entries');

  for (const { app } of context.phones) {
    const timesheet = buildTimesheet(
      selectVisits(app.getState()),
      WHOLE_RANGE,
      context.time.getCurrentTime(),
    );
    expect(timesheet.totalMinutes, 'Minutes on the phone').toBe(workedMinutes.size);
  }
}

/** Holds once the faults have stopped and both phones have synced. */
export async function assertFinalState(context: SimulationContext): Promise<void> {
  const query = { ...WHOLE_RANGE, caregiverId: context.caregiver.id };
  assertClockEventsStoredOnce(
    context,
    (await context.coordinator.callRoute('listShifts', { query })).items,
  );
  await assertRecordsStoredOnce(context);
  assertNothingPending(context);
  await assertHoursAgree(context);
}
