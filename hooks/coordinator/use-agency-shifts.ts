import {
  combineLocalDateTime,
  getDayRange,
  getWorkWeek,
  type ShiftDetail,
} from '@home-care-clock/domain';
import { useState } from 'react';

import { useProfile } from '@/contexts/profile-context';
import { useApi } from '@/hooks/remote/use-api';
import { useRemoteList } from '@/hooks/remote/use-remote-data';
import { useCurrentTime } from '@/hooks/use-current-time';
import { type PeriodNavigation, usePeriodNavigation } from '@/hooks/use-period-navigation';
import type { PersonOption } from '@/lib/forms/shift-form';
import type { RemoteList } from '@/lib/load-state';

export interface AgencyShifts extends PeriodNavigation {
  now: number;
  list: RemoteList<ShiftDetail>;
  caregiver: PersonOption | null;
  setCaregiver: (caregiver: PersonOption | null) => void;
  showDate: (localDate: string) => void;
}

/** One day of the whole agency's shifts, or one week of a caregiver's. */
export function useAgencyShifts(): AgencyShifts {
  const { agency } = useProfile();
  const { sendRequest } = useApi();
  const now = useCurrentTime();
  const [caregiver, setCaregiver] = useState<PersonOption | null>(null);
  const navigation = usePeriodNavigation(now, (instant) =>
    caregiver ? getWorkWeek(instant, agency) : getDayRange(instant, agency.timezone),
  );
  const filter = {
    from: navigation.period.from,
    to: navigation.period.to,
    caregiverId: caregiver?.id,
  };
  return {
    ...navigation,
    now,
    list: useRemoteList(['listShifts', filter], (pageQuery) =>
      sendRequest('listShifts', { query: { ...filter, ...pageQuery } }),
    ),
    caregiver,
    setCaregiver,
    showDate: (localDate) =>
      navigation.showInstant(Date.parse(combineLocalDateTime(localDate, '12:00', agency.timezone))),
  };
}
