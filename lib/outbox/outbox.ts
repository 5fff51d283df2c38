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
  /** Whether a record with `id` is stored, be it pending, rejected or unreadable. */
  hasRecord(id: string): boolean;
  /** Persists `batch` without sending it, replacing an earlier version of it. */
  stageRecords(batch: RecordBatch): Promise<void>;
  /** A removal that fails is retried at each sync. */
  discardStagedRecords(batchId: string): Promise<void>;
  /** Persists all of `batch`, or rejects and enqueues none. A queued batch is not enqueued again. */
  enqueueRecords(batch: RecordBatch): Promise<void>;
  rejectRecord(record: OutboxRecord, rejection: Rejection): Promise<void>;
  removeRecord(record: OutboxRecord): Promise<void>;
  /** Retries the reads and the removals of staged batches that have failed. */
  recoverRecords(): Promise<void>;
}

export async function openOutbox(
  storage: OutboxStorage,
  onChange?: (snapshot: OutboxSnapshot) => void,
): Promise<Outbox> {
  const mutex = new Mutex();
  const storedKeys = await storage.records.listKeys();
  const rejectedKeys = new Set(await storage.rejections.listKeys());
  const unreadKeys = new Set(storedKeys);
  /** Staged by an earlier process and not yet enqueued. */
  const interruptedBatchIds = new Set(await storage.stagedBatches.listKeys());
  /** Passed to `stageRecords` by this process. */
  const stagedBatchIds = new Set<string>();
  /** Enqueued or discarded batches, with the ids of the records that exist only in the staged copy. */
  const finishedBatches = new Map<string, string[]>();
  let lastSequence = Number.parseInt(storedKeys.at(-1) ?? '0', 10);
  let snapshot: OutboxSnapshot = { records: [], unreadableCount: 0 };

  const isQueued = (id: string): boolean =>
    snapshot.records.some(({ payload }) => payload.id === id);
  const isUnread = (id: string): boolean => [...unreadKeys].some((key) => key.endsWith(`/${id}`));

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
    return [{ ...content, key, rejection }];
  }

  /** With `isStaged`, the staged copy persists any record whose own write fails. */
  async function appendRecords(batch: RecordBatch, isStaged: boolean): Promise<void> {
    const batchId = batch[0].payload.id;
    const records: OutboxRecord[] = [];
    const unwrittenIds: string[] = [];
    for (const content of batch.filter(({ payload }) => !isQueued(payload.id))) {
      const key = `${String(++lastSequence).padStart(SEQUENCE_DIGITS, '0')}/${content.payload.id}`;
      try {
        await storage.records.writeValue(key, content);
      } catch (error) {
        // iOS keeps the value of a failed write in memory and persists it with a later write.
        await storage.records.removeValue(key).catch(logError);
        if (!isStaged) throw error;
        unwrittenIds.push(content.payload.id);
      }
      records.push({ ...content, key, rejection: null });
    }
    if (stagedBatchIds.delete(batchId) || isStaged) finishedBatches.set(batchId, unwrittenIds);
    interruptedBatchIds.delete(batchId);
    publishRecords([...snapshot.records, ...records]);
  }

  async function enqueueRecords(batch: RecordBatch): Promise<void> {
    const batchId = batch[0].payload.id;
    if (isQueued(batchId)) return;
    // Storage has no transaction, so one staged value makes several records all-or-nothing.
    const isStaged = batch.length > 1;
    try {
      if (isStaged) await storage.stagedBatches.writeValue(batchId, batch);
    } catch (error) {
      if (!stagedBatchIds.has(batchId)) await discardBatch(batchId);
      throw error;
    }
    await appendRecords(batch, isStaged);
  }

  /** A copy that is left behind is enqueued again at the next launch; the server ignores duplicates. */
  async function removeFinishedBatches(): Promise<void> {
    for (const [batchId, unwrittenIds] of finishedBatches) {
      if (unwrittenIds.some(isQueued)) continue;
      await storage.stagedBatches
        .removeValue(batchId)
        .then(() => finishedBatches.delete(batchId), logError);
    }
  }

  function discardBatch(batchId: string): Promise<void> {
    stagedBatchIds.delete(batchId);
    finishedBatches.set(batchId, []);
    return removeFinishedBatches();
  }

  async function recoverRecords(): Promise<void> {
    if (unreadKeys.size + interruptedBatchIds.size > 0) {
      const records = (await Promise.all([...unreadKeys].map(readRecord))).flat();
      for (const { key } of records) unreadKeys.delete(key);
      publishRecords(
        [...snapshot.records, ...records].sort((first, second) =>
          compareStrings(first.key, second.key),
        ),
      );
    }
    for (const batchId of interruptedBatchIds) {
      const batch = await storage.stagedBatches.readValue(batchId, recordBatchSchema);
      // A staged clock event can predate its location fix, so it never replaces an unread record.
      if (batch && !batch.some(({ payload }) => isUnread(payload.id)))
        await appendRecords(batch, true);
    }
    await removeFinishedBatches();
  }

  await recoverRecords();

  return {
    getSnapshot: () => snapshot,
    hasRecord: (id) => isQueued(id) || isUnread(id),
    stageRecords: (batch) =>
      mutex.runExclusive(() => {
        stagedBatchIds.add(batch[0].payload.id);
        return storage.stagedBatches.writeValue(batch[0].payload.id, batch);
      }),
    discardStagedRecords: (batchId) => mutex.runExclusive(() => discardBatch(batchId)),
    recoverRecords: () => mutex.runExclusive(recoverRecords),
    async enqueueRecords(batch) {
      await mutex.runExclusive(() => enqueueRecords(batch));
      void mutex.runExclusive(removeFinishedBatches);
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
        await removeFinishedBatches();
      }),
  };
}
