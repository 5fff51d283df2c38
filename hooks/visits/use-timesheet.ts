import { getPayPeriod, isWithinRange } from '@home-care-clock/domain';

import { useProfile } from '@/contexts/profile-context';
import { useDownloadedRange } from '@/hooks/sync/use-downloaded-range';
import { useCurrentTime } from '@/hooks/use-current-time';
import { type PeriodNavigation, usePeriodNavigation } from '@/hooks/use-period-navigation';
import { useStoreSelector } from '@/hooks/use-store';
import type { LoadState } from '@/lib/load-state';
import type { SubmittedRecord } from '@/lib/records/submitted-record';
import { type CorrectionState, getCorrectionState } from '@/lib/records/visit-records';
import { buildTimesheet, type TimesheetRow } from '@/lib/visits/timesheet';
import { selectSubmittedRecords } from '@/store/selectors/records';
import { selectVisits } from '@/store/selectors/visits';

export interface TimesheetView extends PeriodNavigation {
  rows: (TimesheetRow & CorrectionState)[];
  totalMinutes: number;
  /** Newest first. */
  trips: SubmittedRecord<'trip'>[];
  totalMiles: number;
  loadState: LoadState;
}

export function useTimesheet(): TimesheetView {
  const { agency } = useProfile();
  const now = useCurrentTime();
  const navigation = usePeriodNavigation(now, (instant) => getPayPeriod(instant, agency));
  const records = useStoreSelector(selectSubmittedRecords);
  const { rows, totalMinutes } = buildTimesheet(
    useStoreSelector(selectVisits),
    navigation.period,
    now,
  );
  const trips = records
    .filter((record) => record.type === 'trip')
    .filter(({ payload }) => isWithinRange(payload.startAt, navigation.period))
    .reverse();
  return {
    ...navigation,
    rows: rows.map((row) => ({ ...row, ...getCorrectionState(row.visit, records, now) })),
    totalMinutes,
    trips,
    totalMiles: trips.reduce(
      (total, { payload, rejection }) => total + (rejection ? 0 : payload.miles),
      0,
    ),
    loadState: useDownloadedRange(navigation.period, 'pay period'),
  };
}
