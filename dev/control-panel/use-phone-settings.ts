import { useSyncExternalStore } from 'react';

import type { PhoneSettings } from '../browser/phone-settings';
import { getPhoneSettings, subscribeToPhoneSettings } from '../browser/phone-settings-store';

export function usePhoneSettings(): PhoneSettings {
  return useSyncExternalStore(subscribeToPhoneSettings, getPhoneSettings);
}
