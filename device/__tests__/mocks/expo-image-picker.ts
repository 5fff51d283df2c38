import type { ImagePickerOptions } from 'expo-image-picker';
import { Platform } from 'react-native';

import { type MockImage, writeTemporaryImage } from './mock-image';
import { MockPermission } from './mock-permission';
import { createMockState } from './mock-state';

export const imagePickerMock = createMockState(() => ({
  cameraPermission: new MockPermission(),
  /** What the user takes or selects; empty when they cancel. */
  selectedImages: [] as MockImage[],
  /** What the user selected while Android had destroyed the activity. */
  pendingImages: [] as MockImage[],
}));

function createPickerResult(images: MockImage[]) {
  return images.length === 0
    ? { canceled: true, assets: null }
    : { canceled: false, assets: images.map(writeTemporaryImage) };
}

export async function getCameraPermissionsAsync() {
  return imagePickerMock.cameraPermission.getResponse();
}

export async function requestCameraPermissionsAsync() {
  return imagePickerMock.cameraPermission.requestPermission();
}

export async function launchCameraAsync() {
  const { cameraPermission, selectedImages } = imagePickerMock;
  if (!cameraPermission.getResponse().granted) throw new Error('Missing camera permission');
  return createPickerResult(selectedImages.slice(0, 1));
}

export async function launchImageLibraryAsync(options: ImagePickerOptions) {
  const limit = options.allowsMultipleSelection ? options.selectionLimit || Infinity : 1;
  return createPickerResult(imagePickerMock.selectedImages.slice(0, limit));
}

export async function getPendingResultAsync() {
  const images = imagePickerMock.pendingImages.splice(0);
  return Platform.OS === 'android' && images.length > 0 ? createPickerResult(images) : null;
}
