import { compareStrings } from '@home-care-clock/domain';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { logError } from '@/lib/log-error';

import {
  type OutboxRecord,
  type RecordContent,
  recordContentSchema,
  type Rejection,
  rejectionSchema,
} from './outbox-record';
import type { OutboxStorage } from './outbox-storage';

const SEQUENCE_DIGITS = 12;

/** Records that belong together. The id of the first identifies the batch. */
export type RecordBatch = [RecordContent, ...RecordContent[]];

const recordBatchSchema = z.tuple([recordContentSchema], recordContentSchema);

export interface OutboxSnapshot {
  /** In enqueue order. */
  records: OutboxRecord[];
  /** Stored records that cannot be read. They are kept, and read again at each sync. */
  unreadableCount: number;
}

export interface Outbox {
  getSnapshot(): OutboxSnapshot;
  /** Persists `batch` without sending it, replacing an earlier version of it. */
  stageRecords(batch: RecordBatch): Promise<void>;
  discardStagedRecords(batchId: string): Promise<void>;
  /** Resolves once every record is persisted. An id that is already queued is skipped. */
  enqueueRecords(batch: RecordBatch): Promise<void>;
  rejectRecord(record: OutboxRecord, rejection: Rejection): Promise<void>;
  removeRecord(record: OutboxRecord): Promise<void>;
  /** Retries what `openOutbox` could not read or enqueue. */
  recoverRecords(): Promise<void>;
}

export async function openOutbox(
  storage: OutboxStorage,
  onChange?: (snapshot: OutboxSnapshot) => void,
): Promise<Outbox> {
  const mutex = new Mutex();
  const storedKeys = await storage.records.listKeys();
  const rejectedKeys = new Set(await storage.rejections.listKeys());
  const interruptedBatchIds = new Set(await storage.stagedBatches.listKeys());
  const unreadKeys = new Set(storedKeys);
  let lastSequence = Number.parseInt(storedKeys.at(-1) ?? '0', 10);
  let snapshot: OutboxSnapshot = { records: [], unreadableCount: 0 };

  function publishRecords(records: OutboxRecord[]): void {
    snapshot = { records, unreadableCount: unreadKeys.size + interruptedBatchIds.size };
    onChange?.(snapshot);
  }

  async function readRecord(key: string): Promise<OutboxRecord[]> {
    const content = await storage.records.readValue(key, recordContentSchema);
    if (!content) return [];
    // A record whose rejection is unreadable is sent again, and the server repeats its answer.
    const rejection = rejectedKeys.has(key)
      ? await storage.rejections.readValue(key, rejectionSchema)
      : null;
    unreadKeys.delete(key);
    return [{ ...content, key, rejection }];
  }

  async function appendRecords(batch: RecordBatch): Promise<void> {
    for (const content of batch) {
      const { id } = content.payload;
      if (snapshot.records.some((record) => record.payload.id === id)) continue;
      const key = `${String(++lastSequence).padStart(SEQUENCE_DIGITS, '0')}/${id}`;
      await storage.records.writeValue(key, content);
      publishRecords([...snapshot.records, { ...content, key, rejection: null }]);
    }
  }

  async function enqueueInterruptedBatch(batchId: string): Promise<void> {
    const batch = await storage.stagedBatches.readValue(batchId, recordBatchSchema);
    if (!batch) return;
    await appendRecords(batch);
    interruptedBatchIds.delete(batchId);
    await storage.stagedBatches.removeValue(batchId);
  }

  async function recoverRecords(): Promise<void> {
    if (unreadKeys.size + interruptedBatchIds.size === 0) return;
    const records = (await Promise.all([...unreadKeys].map(readRecord))).flat();
    publishRecords(
      [...snapshot.records, ...records].sort((first, second) =>
        compareStrings(first.key, second.key),
      ),
    );
    for (const batchId of interruptedBatchIds)
      await enqueueInterruptedBatch(batchId).catch(logError);
    publishRecords(snapshot.records);
  }

  function stageRecords(batch: RecordBatch): Promise<void> {
    return mutex.runExclusive(() => storage.stagedBatches.writeValue(batch[0].payload.id, batch));
  }

  function discardStagedRecords(batchId: string): Promise<void> {
    return mutex.runExclusive(() => storage.stagedBatches.removeValue(batchId));
  }

  await recoverRecords();

  return {
    getSnapshot: () => snapshot,
    stageRecords,
    discardStagedRecords,
    recoverRecords: () => mutex.runExclusive(recoverRecords),
    async enqueueRecords(batch) {
      // Storage has no transaction, so staging makes several records all-or-nothing.
      if (batch.length > 1) await stageRecords(batch);
      await mutex.runExclusive(() => appendRecords(batch));
      // A staged copy that is left behind only causes a duplicate that the server ignores.
      discardStagedRecords(batch[0].payload.id).catch(logError);
    },
    rejectRecord: ({ key }, rejection) =>
      mutex.runExclusive(async () => {
        await storage.rejections.writeValue(key, rejection);
        publishRecords(
          snapshot.records.map((record) =>
            record.key === key ? { ...record, rejection } : record,
          ),
        );
      }),
    removeRecord: ({ key, rejection }) =>
      mutex.runExclusive(async () => {
        await storage.records.removeValue(key);
        publishRecords(snapshot.records.filter((record) => record.key !== key));
        if (rejection) await storage.rejections.removeValue(key).catch(logError);
      }),
  };
}
