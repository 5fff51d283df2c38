import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { isPermanentlyDenied } from '@/device/permission-status';
import type { ImageService, PickedImage } from '@/lib/services';

const JPEG_QUALITY = 0.8;

/** Access to the temporary files that the picker and the manipulator write. */
export interface TemporaryFiles {
  readFile(uri: string): Promise<Uint8Array>;
  deleteFile(uri: string): Promise<void>;
}

function toPickedImages({ assets }: ImagePicker.ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

/** Returns the URI of a new file that has the pixels of `image` and none of its metadata. */
async function saveJpeg(
  ...[image, resize]: Parameters<ImageService['encodeJpeg']>
): Promise<string> {
  const context = ImageManipulator.manipulate(image.uri);
  if (resize) context.resize(resize);
  const bitmap = await context.renderAsync().finally(() => context.release());
  const { uri } = await bitmap
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => bitmap.release());
  return uri;
}

export function createImageService({ readFile, deleteFile }: TemporaryFiles): ImageService {
  return {
    isCameraDenied: async () => isPermanentlyDenied(await ImagePicker.getCameraPermissionsAsync()),

    requestCameraPermission: async () =>
      (await ImagePicker.requestCameraPermissionsAsync()).granted,

    async pickImages(source, selectionLimit) {
      const result =
        source === 'camera'
          ? await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })
          : await ImagePicker.launchImageLibraryAsync({
              mediaTypes: ['images'],
              allowsMultipleSelection: selectionLimit > 1,
              selectionLimit,
            });
      return toPickedImages(result);
    },

    async getPendingImages() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? toPickedImages(result) : [];
    },

    async encodeJpeg(image, resize) {
      const jpegUri = await saveJpeg(image, resize).finally(() => deleteFile(image.uri));
      return readFile(jpegUri).finally(() => deleteFile(jpegUri));
    },
  };
}
