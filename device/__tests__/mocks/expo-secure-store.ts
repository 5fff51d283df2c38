import type { SecureStoreOptions } from 'expo-secure-store';
import { Platform } from 'react-native';

import { createMockState } from './mock-state';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED = 5;

const MAX_VALUE_LENGTH = 2048;

export const secureStoreMock = createMockState(() => ({
  entries: new Map<string, SecureStoreOptions & { value: string }>(),
  isPhoneLocked: false,
  hasEnrollmentChanged: false,
  readError: null as Error | null,
}));

export async function setItemAsync(key: string, value: string, options?: SecureStoreOptions) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  if (value.length > MAX_VALUE_LENGTH) throw new Error(`Value of ${key} exceeds 2 KB`);
  // Overwriting keeps the options of the first write.
  const existingEntry = secureStoreMock.entries.get(key);
  const entry = { keychainAccessible: WHEN_UNLOCKED, ...options, ...existingEntry, value };
  secureStoreMock.entries.set(key, entry);
}

export async function getItemAsync(key: string) {
  const { entries, isPhoneLocked, hasEnrollmentChanged, readError } = secureStoreMock;
  if (readError) throw readError;
  const entry = entries.get(key);
  if (!entry || (entry.requireAuthentication && hasEnrollmentChanged)) return null;
  if (Platform.OS === 'ios' && isPhoneLocked && entry.keychainAccessible === WHEN_UNLOCKED) {
    throw new Error('User interaction is not allowed.');
  }
  return entry.value;
}

export async function deleteItemAsync(key: string) {
  secureStoreMock.entries.delete(key);
}
