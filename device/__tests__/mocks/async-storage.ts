import { Platform } from 'react-native';

import { createMockState } from './mock-state';

const ANDROID_MAX_ROW_LENGTH = 2 * 1024 * 1024;

export const asyncStorageMock = createMockState(() => ({
  entries: new Map<string, string>(),
  isDiskFull: false,
}));

export default {
  async getItem(key: string) {
    const value = asyncStorageMock.entries.get(key) ?? null;
    if (Platform.OS === 'android' && value !== null && value.length > ANDROID_MAX_ROW_LENGTH) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },

  async setItem(key: string, value: string) {
    const { entries, isDiskFull } = asyncStorageMock;
    // iOS serves a value from memory even when it could not be saved.
    if (!isDiskFull || Platform.OS === 'ios') entries.set(key, value);
    if (isDiskFull) throw new Error('database or disk is full');
  },

  async removeItem(key: string) {
    asyncStorageMock.entries.delete(key);
  },

  getAllKeys: async () => [...asyncStorageMock.entries.keys()],
};
