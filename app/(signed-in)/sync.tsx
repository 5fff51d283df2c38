import { formatCount, formatDateTime } from '@home-care-clock/domain';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/atoms/button';
import { Dock } from '@/components/molecules/dock';
import { EmptyMessage } from '@/components/molecules/empty-message';
import { FactList } from '@/components/molecules/fact-list';
import { Notice } from '@/components/molecules/notice';
import { RecordCard } from '@/components/molecules/record-card';
import { Section } from '@/components/molecules/section';
import { ListScreen } from '@/components/organisms/screen';
import { useTimezone } from '@/contexts/profile-context';
import { goBack, openRecord } from '@/hooks/navigation';
import { useOutbox } from '@/hooks/sync/use-outbox';
import { useSyncNow } from '@/hooks/sync/use-sync-status';
import { convertOutboxRecord } from '@/lib/records/submitted-record';

export default function SyncRoute(): ReactElement {
  const timezone = useTimezone();
  const { pendingRecords, rejectedRecords, unreadableCount, lastSyncAt, getClientName } =
    useOutbox();
  const syncNow = useSyncNow();
  const [isSyncing, setIsSyncing] = useState(false);
  const attentionCount = rejectedRecords.length + unreadableCount;

  function handleSync(): void {
    setIsSyncing(true);
    void syncNow().finally(() => setIsSyncing(false));
  }

  return (
    <ListScreen
      title="Sync"
      onBack={goBack}
      items={pendingRecords}
      getKey={(record) => record.key}
      renderItem={(record) => (
        <RecordCard record={convertOutboxRecord(record)} subject={getClientName(record)} />
      )}
      footer={
        <Dock>
          <Button label="Sync now" icon="refresh-cw" isBusy={isSyncing} onPress={handleSync} />
        </Dock>
      }
    >
      <FactList
        facts={[
          {
            label: 'Last synced',
            value: lastSyncAt === null ? 'Not yet' : formatDateTime(lastSyncAt, timezone),
          },
        ]}
      />
      {attentionCount > 0 && (
        <Section title="Needs attention" count={attentionCount}>
          {unreadableCount > 0 && (
            <Notice
              tone="danger"
              message={`${formatCount(unreadableCount, 'saved record')} can’t be read`}
              detail="The app keeps trying. Check your hours, and request a correction for any visit that is missing."
            />
          )}
          {rejectedRecords.map((record) => (
            <RecordCard
              key={record.key}
              record={convertOutboxRecord(record)}
              subject={getClientName(record)}
              onOpen={openRecord}
            />
          ))}
        </Section>
      )}
      {pendingRecords.length > 0 && (
        <Section title="Waiting to send" count={pendingRecords.length} />
      )}
      {pendingRecords.length + attentionCount === 0 && (
        <EmptyMessage
          icon="check-circle"
          title="Everything has been sent."
          message="What you record without a signal waits here until it’s sent."
        />
      )}
    </ListScreen>
  );
}
