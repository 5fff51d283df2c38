import { describe, expect, it } from '@jest/globals';
import { Platform } from 'react-native';

import { createImageService } from '@/device/image-service';
import { createTemporaryFiles } from '@/device/temporary-files';

import { fileSystemMock } from './mocks/expo-file-system';
import { imagePickerMock } from './mocks/expo-image-picker';
import { decodeImage, writeTemporaryImage } from './mocks/mock-image';

const PHOTO = { format: 'heic', width: 4032, height: 3024, hasGpsTags: true };
const images = createImageService(createTemporaryFiles());

describe('camera permission', () => {
  it('is not denied before the first request, and checking shows no dialog', async () => {
    expect(await images.isCameraDenied()).toBe(false);
    expect(imagePickerMock.cameraPermission.dialogCount).toBe(0);
  });

  it('is denied once the OS will not ask again', async () => {
    imagePickerMock.cameraPermission.isGrantedOnRequest = false;
    expect(await images.requestCameraPermission()).toBe(false);
    expect(await images.isCameraDenied()).toBe(Platform.OS === 'ios');
    await images.requestCameraPermission();
    expect(await images.isCameraDenied()).toBe(true);
  });
});

describe('picking', () => {
  it.each([
    { source: 'camera', selectionLimit: 5, expectedCount: 1 },
    { source: 'library', selectionLimit: 1, expectedCount: 1 },
    { source: 'library', selectionLimit: 2, expectedCount: 2 },
  ] as const)('returns $expectedCount from the $source', async (testCase) => {
    imagePickerMock.selectedImages = [PHOTO, PHOTO, PHOTO];
    await images.requestCameraPermission();
    const pickedImages = await images.pickImages(testCase.source, testCase.selectionLimit);
    expect(pickedImages).toHaveLength(testCase.expectedCount);
    expect(pickedImages[0]).toEqual({ uri: expect.any(String), width: 4032, height: 3024 });
  });

  it('returns nothing when the user cancels', async () => {
    expect(await images.pickImages('library', 5)).toEqual([]);
  });

  it('returns the selection of a destroyed Android activity once', async () => {
    imagePickerMock.pendingImages = [PHOTO];
    expect(await images.getPendingImages()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
    expect(await images.getPendingImages()).toEqual([]);
  });
});

describe('encodeJpeg', () => {
  it.each([
    { resize: { width: 2048 }, width: 2048, height: 1536 },
    { resize: { height: 1512 }, width: 2016, height: 1512 },
    { resize: null, width: 4032, height: 3024 },
  ])('drops GPS tags and leaves no file with resize $resize', async ({ resize, ...size }) => {
    const bytes = await images.encodeJpeg(writeTemporaryImage(PHOTO), resize);
    expect(decodeImage(bytes)).toEqual({ format: 'jpeg', hasGpsTags: false, ...size });
    expect(fileSystemMock.files.size).toBe(0);
  });

  it('deletes an original that cannot be decoded', async () => {
    const image = writeTemporaryImage(PHOTO);
    fileSystemMock.files.set(image.uri, Uint8Array.of(0));
    await expect(images.encodeJpeg(image, null)).rejects.toThrow();
    expect(fileSystemMock.files.size).toBe(0);
  });
});
