import {
  addDays,
  DAY_MS,
  type DateRange,
  fetchAllPages,
  getDateRange,
  getLocalDate,
  getPayPeriod,
  getPreviousPayPeriod,
  hasErrorCode,
  type ShiftDetail,
  type TimeRange,
} from '@home-care-clock/domain';

import { scheduleVisit } from './schedule-visit';
import type { SeedContext } from './seed-agencies';
import { type PlannedVisit, planVisits } from './visit-plan';
import { EXCEPTIONAL_SCENARIOS, workVisit } from './visit-scenarios';

const FUTURE_DAY_COUNT = 14;

function getSeededDates({ now, agency }: SeedContext): DateRange {
  const previousPayPeriod = getPreviousPayPeriod(getPayPeriod(now, agency), agency);
  const { firstDate } = getPreviousPayPeriod(previousPayPeriod, agency);
  const lastDate = addDays(getLocalDate(now, agency.timezone), FUTURE_DAY_COUNT);
  return getDateRange(firstDate, lastDate, agency.timezone);
}

async function fetchShiftsById(
  { coordinator }: SeedContext,
  { from, to }: TimeRange,
): Promise<Map<string, ShiftDetail>> {
  const shifts = await fetchAllPages((pageQuery) =>
    coordinator.callApi('listShifts', { query: { from, to, ...pageQuery } }),
  );
  return new Map(shifts.map((shift) => [shift.id, shift]));
}

/** Undefined when a shift that a developer scheduled already occupies the time. */
async function scheduleVisitInAdvance(
  context: SeedContext,
  visit: PlannedVisit,
): Promise<ShiftDetail | undefined> {
  const schedulingTime = Date.parse(visit.start) - (FUTURE_DAY_COUNT + 2) * DAY_MS;
  try {
    return await context.server.runAtTime(schedulingTime, () => scheduleVisit(context, visit));
  } catch (error) {
    if (hasErrorCode(error, 'shift_overlap')) return undefined;
    throw error;
  }
}

/** Adds the missing recurring shifts, and works those that have ended since the last run. */
export async function seedSchedule(context: SeedContext): Promise<void> {
  const { server, now, agency, caregivers } = context;
  const dates = getSeededDates(context);
  const visits = planVisits(dates, agency.timezone);
  const shiftsById = await fetchShiftsById(context, dates);
  const pastVisits = visits.filter(({ end }) => Date.parse(end) <= now);
  const exceptionalVisits =
    shiftsById.size === 0
      ? pastVisits.filter(({ caregiverKey }) => caregiverKey === 'dana').reverse()
      : [];

  for (const visit of visits) {
    const shift = shiftsById.get(visit.id) ?? (await scheduleVisitInAdvance(context, visit));
    if (shift?.status !== 'scheduled' || Date.parse(shift.end) > now) continue;
    const scenario = EXCEPTIONAL_SCENARIOS[exceptionalVisits.indexOf(visit)];
    if (scenario === null) continue;
    const pastVisit = { server, caregiver: caregivers[visit.caregiverKey], shift };
    await server.runAtTime(shift.end, () => (scenario ?? workVisit)(pastVisit));
  }
}
