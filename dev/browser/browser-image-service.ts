import { createImageService } from '@/device/image-service';
import type { ImageService } from '@/lib/services';

import { getPhoneSettings } from './phone-settings-store';

/** The real picker and manipulator, whose temporary files are object URLs in a browser. */
export function createBrowserImageService(): ImageService {
  return {
    ...createImageService({
      readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      deleteFile: async (uri) => URL.revokeObjectURL(uri),
    }),
    isCameraDenied: async () => !getPhoneSettings().cameraAllowed,
    requestCameraPermission: async () => getPhoneSettings().cameraAllowed,
  };
}
