import { formatDatedWindow, hasClientDetails, SECOND_MS } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/button';
import { Row } from '@/components/atoms/layout';
import { ActionTile } from '@/components/molecules/action-tile';
import { Notice } from '@/components/molecules/notice';
import { RecordCard } from '@/components/molecules/record-card';
import { Section } from '@/components/molecules/section';
import { ClockDock } from '@/components/organisms/clock/clock-dock';
import { Screen } from '@/components/organisms/screen';
import { ClientSections } from '@/components/organisms/visit/client-sections';
import { ClockEventList } from '@/components/organisms/visit/clock-event-list';
import { VisitLoader, type VisitScreenProps } from '@/components/organisms/visit/visit-loader';
import { useTimezone } from '@/contexts/profile-context';
import { goBack, openRecord, openVisitForm } from '@/hooks/navigation';
import { useSyncNow } from '@/hooks/sync/use-sync-status';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSystemLinks } from '@/hooks/use-system-links';
import { useClockAction } from '@/hooks/visits/use-clock-action';
import { useRouteVisit, useVisitRecords } from '@/hooks/visits/use-visit';
import { getVisitStatus } from '@/lib/visits/visit';
import { RECORD_TYPE_NAMES } from '@/lib/wording/record-wording';

const RECORD_FORMS = [
  { formType: 'note', icon: 'edit-3', label: 'Add note' },
  { formType: 'incident', icon: 'alert-triangle', label: 'Incident' },
  { formType: 'trip', icon: 'truck', label: 'Trip' },
] as const;

function VisitScreen({ visit }: VisitScreenProps): ReactElement {
  const { shift } = visit;
  const timezone = useTimezone();
  const now = useCurrentTime(SECOND_MS);
  const control = useClockAction(visit, now);
  const { records, corrections, canRequestCorrection, needsCorrection, hasDraft } = useVisitRecords(
    visit,
    now,
  );
  const systemLinks = useSystemLinks();
  const syncNow = useSyncNow();
  const status = getVisitStatus(visit, now);
  const confirmedEvent =
    control.confirmedEvent?.shiftId === shift.id ? control.confirmedEvent : null;

  return (
    <Screen
      title={shift.client.name}
      overline={formatDatedWindow(shift.start, shift.end, timezone)}
      onBack={goBack}
      onRefresh={syncNow}
      footer={<ClockDock visit={visit} control={{ ...control, confirmedEvent }} now={now} />}
    >
      {status === 'cancelled' && <Notice tone="warning" message="This visit was cancelled." />}
      {status === 'missed' && (
        <Notice
          tone="danger"
          message="This visit was missed."
          detail="If you worked it, request a correction."
        />
      )}
      {needsCorrection && (
        <Notice
          tone="danger"
          message="Needs correction"
          detail="A location is missing. Request a correction to confirm your times."
        />
      )}
      <ClockEventList visit={visit} />
      {corrections.map((record) => (
        <RecordCard key={record.payload.id} record={record} onOpen={openRecord} />
      ))}
      {canRequestCorrection && (
        <Button
          label="Request correction"
          variant="secondary"
          onPress={() => openVisitForm('correction', shift.id)}
        />
      )}
      <ClientSections shift={shift} {...systemLinks} />
      <Section title="Notes and reports" count={records.length}>
        {records.map((record) => (
          <RecordCard key={record.payload.id} record={record} onOpen={openRecord} />
        ))}
        {RECORD_FORMS.filter(({ formType }) => hasDraft(formType)).map(({ formType, icon }) => (
          <Notice
            key={formType}
            tone="info"
            icon={icon}
            message={`${RECORD_TYPE_NAMES[formType]} draft`}
            detail="Not submitted. Tap to continue."
            onPress={() => openVisitForm(formType, shift.id)}
          />
        ))}
        {(hasClientDetails(shift.client) || visit.entry) && (
          <Row isSpread>
            {RECORD_FORMS.map(({ formType, ...tile }) => (
              <ActionTile
                key={formType}
                {...tile}
                onPress={() => openVisitForm(formType, shift.id)}
              />
            ))}
          </Row>
        )}
      </Section>
    </Screen>
  );
}

export default function VisitRoute(): ReactElement {
  return <VisitLoader {...useRouteVisit()} screen={VisitScreen} onBack={goBack} />;
}
