import { expect, it } from '@jest/globals';

import { createKeyValueStorage } from '@/device/key-value-storage';

import { asyncStorageMock } from './mocks/async-storage';

const storage = createKeyValueStorage();

it('stores, lists and removes values', async () => {
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');
  await storage.removeItem('first');
  expect(await storage.getAllKeys()).toEqual(['second']);
  expect(await storage.getItem('first')).toBeNull();
  expect(await storage.getItem('second')).toBe('2');
});

it('rejects a write to a full disk', async () => {
  asyncStorageMock.isDiskFull = true;
  await expect(storage.setItem('first', '1')).rejects.toThrow('disk is full');
});
