import { logError } from '@/lib/log-error';

import { calculateBackoffMs } from './backoff';

/** Runs the task now, or once more after the run in progress. Resolves when it is idle again. */
export type TriggerTask = () => Promise<void>;

export interface RetryingTaskOptions {
  /** A rejection schedules a retry with backoff, without limit. */
  runTask(): Promise<void>;
  /** Delay from a successful run to the next one. Without it, the next run needs a trigger. */
  intervalMs?: number;
  /** Stops the task for good. */
  signal?: AbortSignal;
}

export function createRetryingTask({
  runTask,
  intervalMs,
  signal,
}: RetryingTaskOptions): TriggerTask {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runUntilIdle(): Promise<void> {
    while (isRunRequested && !signal?.aborted) {
      isRunRequested = false;
      try {
        await runTask();
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        if (!signal?.aborted) logError(error);
      }
    }
    activeRun = null;
    const delayMs = failureCount > 0 ? calculateBackoffMs(failureCount) : intervalMs;
    if (delayMs !== undefined && !signal?.aborted) timer = setTimeout(triggerTask, delayMs);
  }

  function triggerTask(): Promise<void> {
    clearTimeout(timer);
    isRunRequested = true;
    activeRun ??= Promise.resolve().then(runUntilIdle);
    return activeRun;
  }

  signal?.addEventListener('abort', () => clearTimeout(timer));
  return triggerTask;
}
