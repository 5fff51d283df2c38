import type { NotificationKind, PushMessage } from '@home-care-clock/domain';

import type { AppStatus, LocalNotification } from '@/lib/services';

import type { PhoneSettings } from './phone-settings';
import type { OpenedLink } from '../fakes/fake-system-links';

/** Dispatched on the parent window whenever `PhoneState` changes. */
export const PHONE_STATE_EVENT = 'phonestatechange';

/** What a phone shows outside the app. It resets when the app restarts. */
export interface PhoneState {
  appStatus: AppStatus;
  notifications: LocalNotification[];
  openedLinks: OpenedLink[];
  biometricPromptCount: number;
}

/** Used by the control panel and by browser tests. Arguments and results are serializable. */
export interface PhoneControls {
  getState(): PhoneState;
  updateSettings(changes: Partial<PhoneSettings>): void;
  advanceClock(durationMs: number): void;
  setAppStatus(status: AppStatus): void;
  /**
   * `refId` defaults to a shift or correction that the app has cached.
   * Returns false, and fires nothing, when there is none.
   */
  firePushMessage(kind: NotificationKind, refId?: string): boolean;
  pressNotification(message: PushMessage): void;
  getSecureStorageKeys(): Promise<string[]>;
  getSecureStorageItem(key: string): Promise<string | null>;
  getFileNames(): Promise<string[]>;
}

declare global {
  interface Window {
    /** Defined in the window that runs the app, once its bundle has loaded. */
    phoneControls?: PhoneControls;
  }
}
