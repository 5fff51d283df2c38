import { expect, it } from '@jest/globals';

import { createMultipartService } from '@/device/multipart-service';

import { fileSystemMock } from './mocks/expo-file-system';

it('backs a part with a temporary file until it is disposed', async () => {
  const bytes = Uint8Array.of(0xff, 0xd8);
  const uri = 'file:///cache/photo.jpg';
  const part = await createMultipartService().createJpegPart('photo.jpg', bytes);
  expect(part.value).toEqual({ uri, name: 'photo.jpg', type: 'image/jpeg' });
  expect(fileSystemMock.files.get(uri)).toEqual(bytes);

  await part.dispose();
  expect(fileSystemMock.files.size).toBe(0);
});
