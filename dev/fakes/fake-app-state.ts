import type { AppStateService, AppStatus } from '@/lib/services';

import { createListenerSet } from './listener-set';

export interface FakeAppState extends AppStateService {
  /** The status under a system dialog: `inactive` on iOS, `background` for Android permissions. */
  dialogStatus: AppStatus;
  setStatus(status: AppStatus): void;
  /** Holds `dialogStatus` until `getResult` settles, then returns to `active`. */
  showSystemDialog<Result>(getResult: () => Result | Promise<Result>): Promise<Result>;
}

export function createFakeAppState(): FakeAppState {
  const listeners = createListenerSet<AppStatus>();
  let currentStatus: AppStatus = 'active';
  const appState: FakeAppState = {
    dialogStatus: 'inactive',
    getStatus: () => currentStatus,
    subscribe: listeners.addListener,
    setStatus(status) {
      if (status === currentStatus) return;
      currentStatus = status;
      listeners.emitValue(status);
    },
    async showSystemDialog(getResult) {
      const { dialogStatus } = appState;
      const wasActive = currentStatus === 'active';
      if (wasActive) appState.setStatus(dialogStatus);
      try {
        return await getResult();
      } finally {
        if (wasActive && currentStatus === dialogStatus) appState.setStatus('active');
      }
    },
  };
  return appState;
}
