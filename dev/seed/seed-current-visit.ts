import { randomUUID } from 'node:crypto';

import { getClockInOpeningTime, HOUR_MS, MINUTE_MS, toIsoString } from '@home-care-clock/domain';

import { scheduleVisit } from './schedule-visit';
import type { SeedContext } from './seed-agencies';

const START_ROUNDING_MS = 5 * MINUTE_MS;
const MAX_DURATION_MS = 2 * HOUR_MS;

/** Gives Dana a visit that she can clock into now, unless she has one. */
export async function seedCurrentVisit(context: SeedContext): Promise<void> {
  const { now, coordinator, caregivers } = context;
  const range = { from: toIsoString(now), to: toIsoString(now + 2 * MAX_DURATION_MS) };
  const { items } = await coordinator.callApi('listShifts', {
    query: { ...range, caregiverId: caregivers.dana.id },
  });
  const shifts = items.filter(({ status }) => status !== 'cancelled');
  const currentShifts = shifts.filter((shift) => getClockInOpeningTime(shift) <= now);
  if (currentShifts.some(({ clockEvents }) => clockEvents.length === 0)) return;

  // A caregiver's shifts cannot overlap, so one that was already clocked is shortened.
  const clockedShift = currentShifts.at(-1);
  const roundedNow = Math.ceil(now / START_ROUNDING_MS) * START_ROUNDING_MS;
  const start = Math.max(roundedNow, clockedShift ? Date.parse(clockedShift.start) + MINUTE_MS : 0);
  if (clockedShift && Date.parse(clockedShift.end) > start) {
    const params = { id: clockedShift.id };
    await coordinator.callApi('updateShift', { params, body: { end: toIsoString(start) } });
  }

  const nextShift = shifts[currentShifts.length];
  const end = Math.min(start + MAX_DURATION_MS, nextShift ? Date.parse(nextShift.start) : Infinity);
  await scheduleVisit(context, {
    id: randomUUID(),
    caregiverKey: 'dana',
    clientKey: 'walter',
    start: toIsoString(start),
    end: toIsoString(end),
  });
}
