import { formatDateRange, formatLongDate, formatShortDate } from '@home-care-clock/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/button';
import { WallClockInput } from '@/components/molecules/date-time-field';
import { Dock } from '@/components/molecules/dock';
import { PeriodSwitcher } from '@/components/molecules/period-switcher';
import { PersonPicker } from '@/components/molecules/person-picker';
import { VisitCard } from '@/components/molecules/visit-card';
import { RemoteListScreen } from '@/components/organisms/remote-list-screen';
import { useTimezone } from '@/contexts/profile-context';
import { useAgencyShifts } from '@/hooks/coordinator/use-agency-shifts';
import { usePersonSearch } from '@/hooks/coordinator/use-person-search';
import { openShift } from '@/hooks/navigation';
import { buildVisit } from '@/lib/visits/visit';
import { describeVisitStatus } from '@/lib/wording/visit-wording';

export default function ShiftsRoute(): ReactElement {
  const timezone = useTimezone();
  const { now, list, period, isCurrentPeriod, stepPeriod, showDate, caregiver, setCaregiver } =
    useAgencyShifts();
  const caregiverSearch = usePersonSearch('listUsers');
  const periodName = caregiver ? 'week' : 'day';
  const params = { date: isCurrentPeriod ? undefined : period.firstDate };

  return (
    <RemoteListScreen
      title="Shifts"
      overline={
        caregiver ? `Week of ${formatDateRange(period)}` : formatLongDate(period.from, timezone)
      }
      list={list}
      emptyMessage={{
        icon: 'calendar',
        title: `No shifts this ${periodName}.`,
        message: 'Add one, or choose another date.',
      }}
      renderItem={(shift) => (
        <VisitCard
          shift={shift}
          status={describeVisitStatus(buildVisit(shift, shift.clockEvents), now)}
          detail={caregiver ? formatShortDate(shift.start, timezone) : shift.caregiver.displayName}
          onOpen={openShift}
        />
      )}
      footer={
        <Dock>
          <Button
            label="New shift"
            icon="plus"
            onPress={() => router.navigate({ pathname: '/shift/new', params })}
          />
        </Dock>
      }
    >
      <PeriodSwitcher periodName={periodName} onStep={stepPeriod}>
        <WallClockInput
          mode="date"
          label="Shown date"
          value={period.firstDate}
          onChange={showDate}
        />
      </PeriodSwitcher>
      <PersonPicker
        label="Caregiver filter"
        placeholder="All caregivers"
        isClearable
        search={caregiverSearch}
        value={caregiver}
        onChange={setCaregiver}
      />
    </RemoteListScreen>
  );
}
