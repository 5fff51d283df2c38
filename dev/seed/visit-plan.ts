import {
  addDays,
  combineLocalDateTime,
  compareStrings,
  type DateRange,
} from '@home-care-clock/domain';

import type { SampleClientKey } from './sample-clients';
import type { CaregiverKey } from './seed-agencies';
import { deriveSeedId } from './seed-ids';

export interface PlannedVisit {
  id: string;
  caregiverKey: CaregiverKey;
  clientKey: SampleClientKey;
  start: string;
  end: string;
}

/** Times are local. Days of the week count from 0 for Sunday. */
type WeeklyVisit = [
  caregiverKey: CaregiverKey,
  clientKey: SampleClientKey,
  startTime: string,
  endTime: string,
  daysOfWeek: number[],
];

const WEEKLY_VISITS: WeeklyVisit[] = [
  ['dana', 'ruth', '08:00', '10:00', [1, 2, 3, 4, 5, 6]],
  ['dana', 'walter', '11:00', '13:00', [0, 1, 2, 3, 4, 5, 6]],
  ['dana', 'june', '14:30', '17:00', [1, 2, 3, 4, 5]],
  ['marcus', 'harold', '09:00', '12:00', [1, 2, 3, 4, 5]],
  ['marcus', 'odessa', '13:30', '16:30', [1, 3, 5]],
  ['priya', 'frank', '18:00', '21:00', [1, 2, 4]],
  ['priya', 'harold', '22:00', '06:00', [6]],
];

/** The recurring visits that start within `dateRange`, in start order. */
export function planVisits({ firstDate, lastDate }: DateRange, timezone: string): PlannedVisit[] {
  const visits: PlannedVisit[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    for (const [caregiverKey, clientKey, startTime, endTime, daysOfWeek] of WEEKLY_VISITS) {
      if (!daysOfWeek.includes(new Date(date).getUTCDay())) continue;
      visits.push({
        id: deriveSeedId(`${caregiverKey}/${clientKey}/${date}`),
        caregiverKey,
        clientKey,
        start: combineLocalDateTime(date, startTime, timezone),
        end: combineLocalDateTime(endTime > startTime ? date : addDays(date, 1), endTime, timezone),
      });
    }
  }
  return visits.sort((first, second) => compareStrings(first.start, second.start));
}
