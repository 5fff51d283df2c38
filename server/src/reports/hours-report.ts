import type { Readable } from 'node:stream';

import {
  type Agency,
  calculateOverlapMinutes,
  type DateRange,
  getWorkWeek,
  sumPayableMinutes,
  type TimeRange,
} from '@home-care-clock/domain';

import { createCsvStream, type CsvColumns, formatYesNo } from './csv-stream';
import { type ActivityRow, selectActivityRows } from './hours-query';
import { readBatches } from './read-batches';
import type { Database } from '../database/tables';

interface WeekTotals {
  caregiver: Pick<ActivityRow, 'caregiverId' | 'caregiverName' | 'employeeNumber'>;
  week: DateRange;
  quantityByKind: Record<ActivityRow['kind'], number>;
  overlapMinutes: number;
  openEntryCount: number;
}

function createWeekTotals(caregiver: WeekTotals['caregiver'], week: DateRange): WeekTotals {
  const quantityByKind = { entry: 0, trip: 0, pending_correction: 0, unreviewed_event: 0 };
  return { caregiver, week, quantityByKind, overlapMinutes: 0, openEntryCount: 0 };
}

function addActivity(totals: WeekTotals, activity: ActivityRow): void {
  const { kind, quantity, countedAt: clockInAt, clockOutAt, countedUntil } = activity;
  totals.quantityByKind[kind] += quantity;
  if (kind !== 'entry') return;
  totals.overlapMinutes += calculateOverlapMinutes({ clockInAt, clockOutAt }, countedUntil);
  if (clockOutAt === null) totals.openEntryCount += 1;
}

/** `getWorkWeek`, computed once per week instead of once per caregiver and week. */
function createWeekLookup(agency: Agency): (instant: string) => DateRange {
  const weeks = new Set<DateRange>();
  return (instant) => {
    for (const week of weeks) if (week.from <= instant && instant < week.to) return week;
    const week = getWorkWeek(instant, agency);
    weeks.add(week);
    return week;
  };
}

/** Yields each caregiver's week once its last row has passed. */
async function* sumByWeek(
  agency: Agency,
  batches: AsyncIterable<ActivityRow[]>,
): AsyncGenerator<WeekTotals[]> {
  const lookUpWeek = createWeekLookup(agency);
  let totals: WeekTotals | undefined;
  for await (const activities of batches) {
    const finishedTotals: WeekTotals[] = [];
    for (const activity of activities) {
      const { caregiverId, countedAt } = activity;
      if (totals?.caregiver.caregiverId !== caregiverId || countedAt >= totals.week.to) {
        if (totals) finishedTotals.push(totals);
        totals = createWeekTotals(activity, lookUpWeek(countedAt));
      }
      addActivity(totals, activity);
    }
    yield finishedTotals;
  }
  if (totals) yield [totals];
}

function getPayableMinutes({ quantityByKind, overlapMinutes }: WeekTotals): number {
  return sumPayableMinutes([{ minutes: quantityByKind.entry, overlapMinutes }]);
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

function createHoursColumns({ from, to }: TimeRange): CsvColumns<WeekTotals> {
  return {
    Caregiver: ({ caregiver }) => caregiver.caregiverName,
    'Employee number': ({ caregiver }) => caregiver.employeeNumber,
    'Week start': ({ week }) => week.firstDate,
    'Week end': ({ week }) => week.lastDate,
    'Partial week': ({ week }) => formatYesNo(week.from < from || week.to > to),
    Minutes: ({ quantityByKind }) => quantityByKind.entry,
    'Overlap minutes': ({ overlapMinutes }) => overlapMinutes,
    'Payable minutes': getPayableMinutes,
    'Payable hours': (totals) => roundToHundredths(getPayableMinutes(totals) / 60),
    Miles: ({ quantityByKind }) => roundToHundredths(quantityByKind.trip),
    'Open entries': ({ openEntryCount }) => openEntryCount,
    'Pending corrections': ({ quantityByKind }) => quantityByKind.pending_correction,
    'Unreviewed flags': ({ quantityByKind }) => quantityByKind.unreviewed_event,
    'Caregiver ID': ({ caregiver }) => caregiver.caregiverId,
  };
}

export function streamHoursReport(database: Database, agency: Agency, range: TimeRange): Readable {
  const activities = readBatches(database, selectActivityRows(agency.id, range));
  return createCsvStream(createHoursColumns(range), sumByWeek(agency, activities));
}
