import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/button';
import { DiscardButton } from '@/components/molecules/discard-button';
import { Dock } from '@/components/molecules/dock';
import { Notice } from '@/components/molecules/notice';
import { PhotoGrid } from '@/components/molecules/photo-grid';
import { RecordCard } from '@/components/molecules/record-card';
import { Screen } from '@/components/organisms/screen';
import { UnavailableScreen } from '@/components/organisms/unavailable-screen';
import { goBack } from '@/hooks/navigation';
import { usePhotos } from '@/hooks/visits/use-photos';
import { useRecord } from '@/hooks/visits/use-record';
import { listRecordPhotoIds } from '@/lib/outbox/outbox-record';
import {
  RECORD_STATUS_LABELS,
  RECORD_STATUS_MESSAGES,
  RECORD_TYPE_NAMES,
} from '@/lib/wording/record-wording';

export default function RecordRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, clientName, loadState, editRecord, discardRecord } = useRecord(id);
  const photos = usePhotos(id, record ? listRecordPhotoIds(record) : []);
  if (!record) return <UnavailableScreen title="Record" loadState={loadState} onBack={goBack} />;

  return (
    <Screen
      title={RECORD_TYPE_NAMES[record.type]}
      overline={clientName}
      onBack={goBack}
      footer={
        <Dock>
          {record.rejection ? (
            <>
              {editRecord && (
                <Button
                  label={record.type === 'clockEvent' ? 'Request correction' : 'Edit and resend'}
                  onPress={editRecord}
                />
              )}
              <DiscardButton
                label="Discard"
                message="Your agency doesn’t have this, and it will be deleted from the phone."
                onDiscard={discardRecord}
              />
            </>
          ) : (
            <Button label="Done" onPress={goBack} />
          )}
        </Dock>
      }
    >
      <Notice
        tone={RECORD_STATUS_LABELS[record.status].tone}
        message={RECORD_STATUS_MESSAGES[record.status]}
        isAnnounced
      />
      <RecordCard record={record} />
      <PhotoGrid photos={photos} />
    </Screen>
  );
}
