import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateService, AppStatus } from '@/lib/services';

/** iOS reports `unknown` while the app launches. */
function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppStateService(): AppStateService {
  return {
    getStatus: () => toAppStatus(AppState.currentState),

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toAppStatus(status)),
      );
      return () => subscription.remove();
    },
  };
}
