import { MINUTE_MS } from '@home-care-clock/domain';

import type { AppStatus, Services } from '@/lib/services';

import { startStopwatch } from './stopwatch';

export const BACKGROUND_LOCK_MS = 5 * MINUTE_MS;

/** A dialog or camera left open for longer than this means that the phone was left unattended. */
export const MAX_SYSTEM_DIALOG_MS = 60 * MINUTE_MS;

export interface BackgroundTracker {
  /**
   * Runs `showDialog`, which opens system UI such as a permission dialog, the biometric prompt or
   * the camera, and resolves once the app is active again. That time is not background time.
   */
  runSystemDialog<Result>(showDialog: () => Promise<Result>): Promise<Result>;
  /** The time spent in the background when `status` is a return to the foreground, else null. */
  recordStatus(status: AppStatus): number | null;
}

export function createBackgroundTracker({ appState, clock }: Services): BackgroundTracker {
  let openDialogCount = 0;
  let backgroundPeriod: { getElapsedMs: () => number; isDialogOpen: boolean } | null = null;

  async function waitUntilActive(): Promise<void> {
    if (appState.getStatus() === 'active') return;
    await new Promise<void>((resolve) => {
      const unsubscribe = appState.subscribe((status) => {
        if (status !== 'active') return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    async runSystemDialog(showDialog) {
      await waitUntilActive();
      openDialogCount += 1;
      try {
        return await showDialog();
      } finally {
        openDialogCount = Math.max(0, openDialogCount - 1);
        await waitUntilActive();
      }
    },
    recordStatus(status) {
      if (status === 'background') {
        backgroundPeriod ??= {
          getElapsedMs: startStopwatch(clock),
          isDialogOpen: openDialogCount > 0,
        };
        // A request that never settles exempts one background period, not every later one.
        openDialogCount = 0;
      }
      if (status !== 'active' || !backgroundPeriod) return null;

      const { getElapsedMs, isDialogOpen } = backgroundPeriod;
      backgroundPeriod = null;
      const elapsedMs = getElapsedMs();
      return isDialogOpen && elapsedMs <= MAX_SYSTEM_DIALOG_MS ? null : elapsedMs;
    },
  };
}
