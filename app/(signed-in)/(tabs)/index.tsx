import { formatCount, formatLongDate, hasRole } from '@home-care-clock/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/atoms/layout';
import { ActionTile } from '@/components/molecules/action-tile';
import { EmptyMessage } from '@/components/molecules/empty-message';
import { LoadStateView } from '@/components/molecules/load-state-view';
import { VisitCard } from '@/components/molecules/visit-card';
import { ClockDock } from '@/components/organisms/clock/clock-dock';
import { ClockTargetSummary } from '@/components/organisms/clock/clock-target-summary';
import { Screen } from '@/components/organisms/screen';
import { useProfile } from '@/contexts/profile-context';
import { openVisit } from '@/hooks/navigation';
import { useSyncNow } from '@/hooks/sync/use-sync-status';
import { useClockAction } from '@/hooks/visits/use-clock-action';
import { useTodayShifts } from '@/hooks/visits/use-today-shifts';
import { describeVisitStatus, NEXT_VISIT_LABEL } from '@/lib/wording/visit-wording';

export default function TodayRoute(): ReactElement {
  const { user, agency } = useProfile();
  const { now, visits, target, loadState } = useTodayShifts();
  const control = useClockAction(target, now);
  const syncNow = useSyncNow();
  const date = formatLongDate(now, agency.timezone);
  const visitCount = visits.filter(
    ({ shift, entry }) => entry || shift.status !== 'cancelled',
  ).length;

  return (
    <Screen
      title="Today"
      overline={visitCount > 0 ? `${date} · ${formatCount(visitCount, 'visit')}` : date}
      onRefresh={syncNow}
      footer={
        <ClockDock visit={target} control={control} now={now}>
          {target && <ClockTargetSummary visit={target} now={now} />}
        </ClockDock>
      }
    >
      {visits.map((visit) => (
        <VisitCard
          key={visit.shift.id}
          shift={visit.shift}
          onOpen={openVisit}
          status={
            visit === target && !visit.entry ? NEXT_VISIT_LABEL : describeVisitStatus(visit, now)
          }
        />
      ))}
      <LoadStateView loadState={loadState}>
        {visits.length === 0 && (
          <EmptyMessage
            icon="sun"
            title="No visits today."
            message="Visits appear here when your agency schedules them."
          />
        )}
      </LoadStateView>
      {hasRole(user.role, 'coordinator') && (
        <Row isSpread>
          <ActionTile
            icon="calendar"
            label="My schedule"
            onPress={() => router.navigate('/schedule')}
          />
          <ActionTile icon="list" label="My hours" onPress={() => router.navigate('/hours')} />
        </Row>
      )}
    </Screen>
  );
}
