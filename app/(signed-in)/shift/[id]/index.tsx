import { canCancelShift, canCorrectShift, formatDatedWindow } from '@home-care-clock/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Row } from '@/components/atoms/layout';
import { StatusChip } from '@/components/atoms/status-chip';
import { ActionTile } from '@/components/molecules/action-tile';
import { ConfirmationSheet } from '@/components/molecules/confirmation-sheet';
import { ErrorNotice } from '@/components/molecules/error-notice';
import { LoadStateView } from '@/components/molecules/load-state-view';
import { PhotoGrid } from '@/components/molecules/photo-grid';
import { RecordCard } from '@/components/molecules/record-card';
import { Section } from '@/components/molecules/section';
import { Screen } from '@/components/organisms/screen';
import { ClientSections } from '@/components/organisms/visit/client-sections';
import { ClockEventList } from '@/components/organisms/visit/clock-event-list';
import { VisitLoader, type VisitScreenProps } from '@/components/organisms/visit/visit-loader';
import { useProfile } from '@/contexts/profile-context';
import {
  useAgencyVisit,
  useAgencyVisitRecords,
  useShiftCancellation,
} from '@/hooks/coordinator/use-agency-visit';
import { goBack } from '@/hooks/navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSystemLinks } from '@/hooks/use-system-links';
import { usePhotos } from '@/hooks/visits/use-photos';
import { listRecordPhotoIds } from '@/lib/outbox/outbox-record';
import { isUndecided, type SubmittedRecord } from '@/lib/records/submitted-record';
import { describeVisitStatus } from '@/lib/wording/visit-wording';

function RecordItem({ record }: { record: SubmittedRecord }): ReactElement {
  const photos = usePhotos(record.payload.id, listRecordPhotoIds(record));
  return (
    <>
      <RecordCard record={record} />
      <PhotoGrid photos={photos} />
    </>
  );
}

function ShiftScreen({ visit }: VisitScreenProps): ReactElement {
  const { shift, entry, clockEvents } = visit;
  const { agency } = useProfile();
  const now = useCurrentTime();
  const { data: records = [], loadState } = useAgencyVisitRecords(shift.id);
  const cancellation = useShiftCancellation();
  const systemLinks = useSystemLinks();
  const [isCancelling, setIsCancelling] = useState(false);
  const isEditable = shift.status !== 'cancelled';
  const params = { id: shift.id };

  return (
    <Screen
      title={shift.client.name}
      overline={formatDatedWindow(shift.start, shift.end, agency.timezone)}
      onBack={goBack}
    >
      <Card>
        <Row isSpread>
          <AppText variant="headline">{shift.caregiver.displayName}</AppText>
          <StatusChip {...describeVisitStatus(visit, now)} />
        </Row>
        <AppText color="textMuted">
          {agency.serviceTypes.find(({ code }) => code === shift.serviceCode)?.name ?? 'Service'} (
          {shift.serviceCode})
        </AppText>
      </Card>
      <Row isSpread>
        {isEditable && (
          <ActionTile
            icon="edit-2"
            label="Edit shift"
            onPress={() => router.navigate({ pathname: '/shift/[id]/edit', params })}
          />
        )}
        {canCorrectShift(shift, entry, now) && !records.some(isUndecided) && (
          <ActionTile
            icon="clock"
            label="File correction"
            onPress={() => router.navigate({ pathname: '/shift/[id]/correction', params })}
          />
        )}
        {isEditable && canCancelShift(clockEvents) && (
          <ActionTile icon="x-circle" label="Cancel shift" onPress={() => setIsCancelling(true)} />
        )}
      </Row>
      {clockEvents.length > 0 && (
        <Section title="Clock events">
          <ClockEventList visit={visit} isCoordinatorView />
        </Section>
      )}
      <Section title="Notes, incidents and corrections">
        <LoadStateView loadState={loadState}>
          {records.map((record) => (
            <RecordItem key={record.payload.id} record={record} />
          ))}
          {records.length === 0 && (
            <Card>
              <AppText color="textMuted">None for this visit.</AppText>
            </Card>
          )}
        </LoadStateView>
      </Section>
      <ClientSections shift={shift} {...systemLinks} />
      {isCancelling && (
        <ConfirmationSheet
          title="Cancel this shift?"
          message={`${shift.caregiver.displayName} will be notified.`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep the shift"
          isBusy={cancellation.isBusy}
          onConfirm={() => cancellation.sendWrite(shift.id, () => setIsCancelling(false))}
          onClose={() => setIsCancelling(false)}
        >
          <ErrorNotice message={cancellation.error} />
        </ConfirmationSheet>
      )}
    </Screen>
  );
}

export default function ShiftRoute(): ReactElement {
  return <VisitLoader {...useAgencyVisit()} screen={ShiftScreen} onBack={goBack} />;
}
