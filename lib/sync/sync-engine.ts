import { MINUTE_MS } from '@home-care-clock/domain';

import { createRetryingTask, type TriggerTask } from '@/lib/async/retrying-task';
import { getDraftSubjectId } from '@/lib/drafts/draft';
import { getRecordShiftId } from '@/lib/outbox/outbox-record';

import { createDownloader, type Downloader } from './downloader';
import { syncInbox } from './sync-inbox';
import { createUploader, type Uploader, type UploaderOptions } from './uploader';
import { removeAcceptedRecords } from './user-storage';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export interface SyncEngine extends Uploader, Omit<Downloader, 'refreshCache'> {
  triggerRefresh: TriggerTask;
  triggerInboxSync: TriggerTask;
  /** Uploads and downloads everything. */
  triggerSync: TriggerTask;
}

export function createSyncEngine(userId: string, options: UploaderOptions): SyncEngine {
  const { services, sendRequest, signal } = options;
  const { cache, outbox, drafts } = options.storage;
  const uploader = createUploader(options);
  const { refreshCache, ...downloader } = createDownloader({
    userId,
    sendRequest,
    cache,
    getCurrentTime: () => services.clock.getCurrentTime(),
    getPinnedShiftIds: () => [
      ...outbox.getSnapshot().records.map(getRecordShiftId),
      ...Object.keys(drafts.getData().forms).map(getDraftSubjectId),
    ],
  });

  const taskOptions = { intervalMs: REFRESH_INTERVAL_MS, signal };
  const triggerRefresh = createRetryingTask({
    ...taskOptions,
    async runTask() {
      await refreshCache();
      await removeAcceptedRecords(options.storage);
    },
  });
  const triggerInboxSync = createRetryingTask({
    ...taskOptions,
    async runTask() {
      const hasNewNotification = await syncInbox(sendRequest, cache);
      if (hasNewNotification) void triggerRefresh();
    },
  });

  return {
    ...uploader,
    ...downloader,
    triggerRefresh,
    triggerInboxSync,
    async triggerSync() {
      await Promise.all([uploader.triggerUpload(), triggerRefresh(), triggerInboxSync()]);
    },
  };
}
