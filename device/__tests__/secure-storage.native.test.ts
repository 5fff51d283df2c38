import { beforeEach, expect, it } from '@jest/globals';

import { createSecureStorage } from '@/device/secure-storage';

import { secureStoreMock } from './mocks/expo-secure-store';

const storage = createSecureStorage();

beforeEach(() => storage.setItem('token', 'first'));

it('overwrites and removes a value', async () => {
  await storage.setItem('token', 'second');
  expect(await storage.getItem('token')).toBe('second');
  await storage.removeItem('token');
  expect(await storage.getItem('token')).toBeNull();
});

it('reads while the phone is locked', async () => {
  secureStoreMock.isPhoneLocked = true;
  expect(await storage.getItem('token')).toBe('first');
});

it('keeps values when the enrolled biometrics change', async () => {
  secureStoreMock.hasEnrollmentChanged = true;
  expect(await storage.getItem('token')).toBe('first');
});

it('rejects a failed read instead of reporting a missing key', async () => {
  secureStoreMock.readError = new Error('Could not decrypt the value');
  await expect(storage.getItem('token')).rejects.toThrow('Could not decrypt');
});
