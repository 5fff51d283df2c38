import { ApiError, NetworkError } from '@home-care-clock/domain';

import { MAX_BACKOFF_MS } from '@/lib/async/backoff';
import { createRetryingTask, type TriggerTask } from '@/lib/async/retrying-task';

import type { Outbox } from './outbox';
import { getOrderingKey, getParentRecordId, type OutboxRecord } from './outbox-record';

const REFUSAL_STATUSES = [400, 404, 409, 413, 415, 422];

export interface SyncWorkerOptions<Acknowledgement> {
  outbox: Outbox;
  /** Selects the records that this worker delivers. */
  isAssigned(record: OutboxRecord): boolean;
  /** Resolves only with a valid response that carries the record's id. */
  sendRecord(record: OutboxRecord): Promise<Acknowledgement>;
  /** Must persist the acknowledgement. The record is removed only after this resolves. */
  onAcknowledge(acknowledgement: Acknowledgement): Promise<void>;
  /** Called after an acknowledged record has left the outbox. */
  onRemove(record: OutboxRecord): Promise<void>;
  signal: AbortSignal;
}

/** Whether the server would answer the same request with the same error. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    (REFUSAL_STATUSES.includes(error.status) || error.code === 'forbidden')
  );
}

/** Whether the next record would fail in the same way, so that the worker stops. */
export function affectsEveryRecord(error: unknown): boolean {
  return error instanceof ApiError
    ? error.status < 500 && !isRefusal(error)
    : error instanceof NetworkError;
}

/** Delivers records one at a time in enqueue order, and retries with backoff without limit. */
export function createSyncWorker<Acknowledgement>(
  options: SyncWorkerOptions<Acknowledgement>,
): TriggerTask {
  const { outbox, signal } = options;

  function findNextRecord(delayedKeys: Set<string>): OutboxRecord | undefined {
    return outbox.getSnapshot().records.find((record) => {
      if (record.rejection || !options.isAssigned(record)) return false;
      const parentId = getParentRecordId(record);
      const isWaiting = parentId !== null && outbox.hasRecord(parentId);
      return !isWaiting && !delayedKeys.has(getOrderingKey(record)) && !delayedKeys.has(record.key);
    });
  }

  async function deliverRecord(record: OutboxRecord): Promise<void> {
    try {
      await options.onAcknowledge(await options.sendRecord(record));
      await outbox.removeRecord(record);
      await options.onRemove(record);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await outbox.rejectRecord(record, { code: error.code, fields: error.details.fields });
    }
  }

  async function drainOutbox(): Promise<void> {
    await outbox.recoverRecords();
    const delayedKeys = new Set<string>();
    let lastError: unknown;
    while (!signal.aborted) {
      const record = findNextRecord(delayedKeys);
      if (!record) break;
      try {
        await deliverRecord(record);
      } catch (error) {
        if (affectsEveryRecord(error)) throw error;
        // A storage failure, such as a full disk, must not keep later records from the server.
        delayedKeys.add(error instanceof ApiError ? getOrderingKey(record) : record.key);
        lastError = error;
      }
    }
    if (lastError) throw lastError;
  }

  return createRetryingTask({ runTask: drainOutbox, intervalMs: MAX_BACKOFF_MS, signal });
}
