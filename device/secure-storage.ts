import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/lib/services';

// With the default accessibility, reads throw while an iPhone is locked. Overwriting a value
// never changes its accessibility, so every write passes these options.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createSecureStorage(): SecureStorage {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
  };
}
