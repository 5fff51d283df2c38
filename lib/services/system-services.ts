import type { Unsubscribe } from './unsubscribe';

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can change it. */
  getCurrentTime(): number;
  /** Milliseconds from an arbitrary origin. Never decreases, but may pause during sleep. */
  getMonotonicTime(): number;
}

export interface NetworkService {
  /** Reports the current status, then each change. An unknown status counts as connected. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
  refreshStatus(): Promise<void>;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface SystemLinks {
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  openMaps(address: string): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
}
