import { expect, it } from '@jest/globals';

import { createFileStorage } from '@/device/file-storage';

import { fileSystemMock } from './mocks/expo-file-system';

const BYTES = Uint8Array.of(1, 2, 3);
const storage = createFileStorage();

it('is empty before the first write', async () => {
  expect(await storage.listFiles()).toEqual([]);
  expect(await storage.readFile('photo')).toBeNull();
  await expect(storage.deleteFile('photo')).resolves.toBeUndefined();
});

it('keeps files by name, outside the purgeable cache directory', async () => {
  await storage.writeFile('first', BYTES);
  await storage.writeFile('second', BYTES);
  await storage.deleteFile('first');
  expect(await storage.listFiles()).toEqual(['second']);
  expect(await storage.readFile('second')).toEqual(BYTES);
  expect([...fileSystemMock.files.keys()]).toEqual(['file:///document/attachments/second']);
});
