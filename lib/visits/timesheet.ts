import {
  assignOverlapMinutes,
  compareStrings,
  isWithinRange,
  sumPayableMinutes,
  type TimeRange,
} from '@home-care-clock/domain';

import { getVisitStatus, type Visit } from './visit';

export interface TimesheetRow {
  visit: Visit;
  /** The clock-in, or the scheduled start of a missed visit. */
  startedAt: string;
  minutes: number;
  overlapMinutes: number;
}

export interface Timesheet {
  /** Newest first. */
  rows: TimesheetRow[];
  totalMinutes: number;
}

/** The worked and missed visits of `period`. Overlaps are resolved across all of `visits`. */
export function buildTimesheet(
  visits: readonly Visit[],
  period: TimeRange,
  now: number,
): Timesheet {
  const workedRows = assignOverlapMinutes(
    visits.flatMap((visit) => (visit.entry ? { ...visit.entry, visit } : [])),
  ).map(({ visit, clockInAt, minutes, overlapMinutes }) => ({
    visit,
    startedAt: clockInAt,
    minutes,
    overlapMinutes,
  }));
  const missedRows = visits
    .filter((visit) => getVisitStatus(visit, now) === 'missed')
    .map((visit) => ({ visit, startedAt: visit.shift.start, minutes: 0, overlapMinutes: 0 }));
  const rows = [...workedRows, ...missedRows]
    .filter((row) => isWithinRange(row.startedAt, period))
    .sort((first, second) => compareStrings(second.startedAt, first.startedAt));
  return { rows, totalMinutes: sumPayableMinutes(rows) };
}
