import { formatCount, formatDateRange, formatDuration } from '@home-care-clock/domain';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { ChoiceGroup, listChoices } from '@/components/molecules/choice-group';
import { EmptyMessage } from '@/components/molecules/empty-message';
import { LoadStateView } from '@/components/molecules/load-state-view';
import { PeriodSwitcher } from '@/components/molecules/period-switcher';
import { RecordCard } from '@/components/molecules/record-card';
import { ListScreen } from '@/components/organisms/screen';
import { TimesheetCard } from '@/components/organisms/visit/timesheet-card';
import { openRecord, openVisit, openVisitForm } from '@/hooks/navigation';
import { useSyncNow } from '@/hooks/sync/use-sync-status';
import { useTimesheet } from '@/hooks/visits/use-timesheet';

const LIST_CHOICES = listChoices({ visits: 'Visits', trips: 'Trips' });

export default function HoursRoute(): ReactElement {
  const { period, isCurrentPeriod, stepPeriod, rows, totalMinutes, trips, totalMiles, loadState } =
    useTimesheet();
  const [listName, setListName] = useState<'visits' | 'trips'>('visits');
  const syncNow = useSyncNow();
  const showsTrips = listName === 'trips' && trips.length > 0;
  const visitCount = formatCount(rows.filter((row) => row.visit.entry).length, 'visit');

  return (
    <ListScreen
      title="Hours"
      overline={isCurrentPeriod ? 'This pay period' : 'By pay period'}
      onRefresh={syncNow}
      items={showsTrips ? [] : rows}
      getKey={(row) => row.visit.shift.id}
      renderItem={(row) => (
        <TimesheetCard
          row={row}
          onOpen={openVisit}
          onRequestCorrection={(shiftId) => openVisitForm('correction', shiftId)}
        />
      )}
    >
      <PeriodSwitcher periodName="pay period" onStep={stepPeriod}>
        {formatDateRange(period)}
      </PeriodSwitcher>
      <LoadStateView loadState={loadState}>
        <Card>
          <AppText variant="overline" color="textMuted">
            Total
          </AppText>
          <AppText variant="numericLarge" testID="total-hours">
            {formatDuration(totalMinutes)}
          </AppText>
          <AppText color="textMuted">
            {trips.length > 0
              ? `${visitCount} · ${totalMiles.toLocaleString('en-US')} mi driven`
              : visitCount}
          </AppText>
        </Card>
        {trips.length > 0 && (
          <ChoiceGroup
            label="List"
            choiceRole="tab"
            choices={LIST_CHOICES}
            value={listName}
            onChange={setListName}
          />
        )}
        {!showsTrips && rows.length === 0 && (
          <EmptyMessage
            icon="list"
            title="No hours in this pay period."
            message="Each visit appears here once you clock in."
          />
        )}
      </LoadStateView>
      {showsTrips &&
        trips.map((trip) => <RecordCard key={trip.payload.id} record={trip} onOpen={openRecord} />)}
    </ListScreen>
  );
}
