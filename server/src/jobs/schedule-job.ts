import type { FastifyInstance } from 'fastify';

/**
 * Runs `job` at start-up and then every `intervalMs`, never two runs at once. A failed run is
 * logged, and shutdown waits for the current one.
 */
export function scheduleJob(
  app: FastifyInstance,
  jobName: string,
  intervalMs: number,
  job: () => Promise<void>,
): void {
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void> | undefined;

  function runJob(): Promise<void> {
    currentRun ??= job()
      .catch((error: unknown) => app.log.error({ err: error }, `Job "${jobName}" failed`))
      .finally(() => (currentRun = undefined));
    return currentRun;
  }

  app.addHook('onReady', () => {
    timer = setInterval(runJob, intervalMs).unref();
    return runJob();
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await currentRun;
  });
}
