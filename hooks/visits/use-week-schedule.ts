import {
  addDays,
  type DateRange,
  getDateRange,
  getWorkWeek,
  isWithinRange,
  overlapsRange,
} from '@home-care-clock/domain';

import { useProfile } from '@/contexts/profile-context';
import { useDownloadedRange } from '@/hooks/sync/use-downloaded-range';
import { useCurrentTime } from '@/hooks/use-current-time';
import { type PeriodNavigation, usePeriodNavigation } from '@/hooks/use-period-navigation';
import { useStoreSelector } from '@/hooks/use-store';
import type { LoadState } from '@/lib/load-state';
import type { Visit } from '@/lib/visits/visit';
import { selectVisits } from '@/store/selectors/visits';

export interface WeekSchedule extends PeriodNavigation {
  now: number;
  /** The days that have visits. An overnight visit is listed once, on its first day in the week. */
  days: { day: DateRange; visits: Visit[] }[];
  loadState: LoadState;
}

export function useWeekSchedule(): WeekSchedule {
  const { agency } = useProfile();
  const now = useCurrentTime();
  const navigation = usePeriodNavigation(now, (instant) => getWorkWeek(instant, agency));
  const week = navigation.period;
  const weekVisits = useStoreSelector(selectVisits).filter((visit) =>
    overlapsRange(visit.shift, week),
  );
  const days = Array.from({ length: 7 }, (_value, dayIndex) => {
    const date = addDays(week.firstDate, dayIndex);
    const day = getDateRange(date, date, agency.timezone);
    const visits = weekVisits.filter(({ shift }) =>
      isWithinRange(shift.start < week.from ? week.from : shift.start, day),
    );
    return { day, visits };
  }).filter(({ visits }) => visits.length > 0);
  return { ...navigation, now, days, loadState: useDownloadedRange(week, 'week') };
}
