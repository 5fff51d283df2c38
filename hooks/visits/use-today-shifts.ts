import { getDayRange, SECOND_MS } from '@home-care-clock/domain';
import { shallowEqual } from 'react-redux';

import { useTimezone } from '@/contexts/profile-context';
import { useDownloadedRange } from '@/hooks/sync/use-downloaded-range';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useStoreSelector } from '@/hooks/use-store';
import { findClockTarget, listTodayVisits } from '@/lib/clock/clock-availability';
import type { LoadState } from '@/lib/load-state';
import type { Visit } from '@/lib/visits/visit';
import { selectVisits } from '@/store/selectors/visits';

export interface TodayShifts {
  now: number;
  visits: Visit[];
  /** The visit that the clock button acts on. */
  target: Visit | undefined;
  loadState: LoadState;
}

export function useTodayShifts(): TodayShifts {
  const now = useCurrentTime(SECOND_MS);
  const day = getDayRange(now, useTimezone());
  const visits = useStoreSelector(
    (state) => listTodayVisits(selectVisits(state), day, now),
    shallowEqual,
  );
  return {
    now,
    visits,
    target: findClockTarget(visits, now),
    loadState: useDownloadedRange(day, 'day'),
  };
}
