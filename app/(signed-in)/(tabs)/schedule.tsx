import { formatDateRange, formatLongDate, isWithinRange } from '@home-care-clock/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/atoms/button';
import { Column } from '@/components/atoms/layout';
import { EmptyMessage } from '@/components/molecules/empty-message';
import { LoadStateView } from '@/components/molecules/load-state-view';
import { PeriodSwitcher } from '@/components/molecules/period-switcher';
import { Section } from '@/components/molecules/section';
import { VisitCard } from '@/components/molecules/visit-card';
import { Screen } from '@/components/organisms/screen';
import { useTimezone } from '@/contexts/profile-context';
import { openVisit } from '@/hooks/navigation';
import { useSyncNow } from '@/hooks/sync/use-sync-status';
import { useHorizontalSwipe } from '@/hooks/use-horizontal-swipe';
import { useWeekSchedule } from '@/hooks/visits/use-week-schedule';
import { describeVisitStatus } from '@/lib/wording/visit-wording';

export default function ScheduleRoute(): ReactElement {
  const timezone = useTimezone();
  const { now, period, isCurrentPeriod, stepPeriod, showInstant, days, loadState } =
    useWeekSchedule();
  const { gesture, isSwiping } = useHorizontalSwipe(stepPeriod);
  const syncNow = useSyncNow();

  function handleOpen(shiftId: string): void {
    if (!isSwiping) openVisit(shiftId);
  }

  return (
    <Screen
      title="Schedule"
      overline={isCurrentPeriod ? 'This week' : 'By week'}
      onRefresh={syncNow}
    >
      <PeriodSwitcher periodName="week" onStep={stepPeriod}>
        {formatDateRange(period)}
      </PeriodSwitcher>
      {!isCurrentPeriod && (
        <Button label="Back to this week" variant="secondary" onPress={() => showInstant(null)} />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Column collapsable={false} style={styles.week}>
          <LoadStateView loadState={loadState}>
            {days.length === 0 && (
              <EmptyMessage
                icon="calendar"
                title="No visits this week."
                message="Swipe sideways to see another week."
              />
            )}
          </LoadStateView>
          {days.map(({ day, visits }) => (
            <Section
              key={day.firstDate}
              title={
                formatLongDate(day.from, timezone) + (isWithinRange(now, day) ? ' · Today' : '')
              }
            >
              {visits.map((visit) => (
                <VisitCard
                  key={visit.shift.id}
                  shift={visit.shift}
                  status={describeVisitStatus(visit, now)}
                  onOpen={handleOpen}
                />
              ))}
            </Section>
          ))}
        </Column>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({ week: { flexGrow: 1 } });
