import type { ClockEvent } from '@home-care-clock/domain';

import { REQUEST_TIMEOUT_MS, type SendRequest } from '@/lib/api/transport';
import type { TriggerTask } from '@/lib/async/retrying-task';
import { mergeServerData, type ServerData } from '@/lib/cache/merge-server-data';
import type { RecordBatch } from '@/lib/outbox/outbox';
import type { OutboxRecord } from '@/lib/outbox/outbox-record';
import { sendRecord } from '@/lib/outbox/record-senders';
import { affectsEveryRecord, createSyncWorker } from '@/lib/outbox/sync-worker';
import type { Services } from '@/lib/services';

import type { UserStorage } from './user-storage';

export interface UploaderOptions {
  services: Services;
  storage: UserStorage;
  sendRequest: SendRequest;
  signal: AbortSignal;
  onClockEventStored(clockEvent: ClockEvent): void;
}

export interface Uploader {
  /** Resolves when `batch` is in the outbox. It does not wait for the network. */
  submitRecords(batch: RecordBatch): Promise<void>;
  triggerUpload: TriggerTask;
}

/** Runs two workers, so that a slow photo never delays a clock event. */
export function createUploader(options: UploaderOptions): Uploader {
  const { services, sendRequest, signal } = options;
  const { outbox, cache, photos } = options.storage;
  /** Submission times of the records whose first attempt is still to come. */
  const submissionTimes = new Map<string, number>();

  async function attemptDelivery(record: OutboxRecord): Promise<ServerData> {
    const submissionTime = submissionTimes.get(record.payload.id) ?? -Infinity;
    submissionTimes.delete(record.payload.id);
    const isDelayed =
      Math.abs(services.clock.getCurrentTime() - submissionTime) > REQUEST_TIMEOUT_MS;
    try {
      return await sendRecord(record, { services, sendRequest, cache, photos, isDelayed });
    } catch (error) {
      // The records behind this one have missed their first attempt too.
      if (record.type !== 'photo' && affectsEveryRecord(error)) submissionTimes.clear();
      throw error;
    }
  }

  const workerOptions = { outbox, signal, sendRecord: attemptDelivery };
  const triggerPhotoWorker = createSyncWorker({
    ...workerOptions,
    isAssigned: (record) => record.type === 'photo',
    onAcknowledge: (data) => mergeServerData(cache, data),
    async onRemove(record) {
      if (record.type === 'photo') await photos.deletePhoto(record.payload.photoId);
    },
  });
  const triggerRecordWorker = createSyncWorker({
    ...workerOptions,
    isAssigned: (record) => record.type !== 'photo',
    async onAcknowledge(data) {
      await mergeServerData(cache, data);
      if (data.clockEventResult) options.onClockEventStored(data.clockEventResult.clockEvent);
    },
    async onRemove(record) {
      if (record.type === 'incident') void triggerPhotoWorker();
    },
  });

  async function triggerUpload(): Promise<void> {
    await Promise.all([triggerRecordWorker(), triggerPhotoWorker()]);
  }

  return {
    triggerUpload,
    async submitRecords(batch) {
      const now = services.clock.getCurrentTime();
      for (const { payload } of batch) submissionTimes.set(payload.id, now);
      await outbox.enqueueRecords(batch);
      void triggerUpload();
    },
  };
}
