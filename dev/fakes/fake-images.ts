import type { ImageService, PickedImage } from '@/lib/services';

/** A gray 8 by 8 JPEG, which passes the server's photo validation. */
const SAMPLE_JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMC' +
  'UoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgo' +
  'KCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAA' +
  'AA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKwAf//Z';

type EncodeArguments = Parameters<ImageService['encodeJpeg']>;

export interface FakeImages extends ImageService {
  cameraDenied: boolean;
  /** The user's answer to the permission dialog. A refusal sets `cameraDenied`. */
  grantsCameraPermission: boolean;
  /** What `getPendingImages` returns, once. */
  pendingImages: PickedImage[];
  /** What `encodeJpeg` returns. */
  jpegBytes: Uint8Array;
  /** The arguments of each `encodeJpeg` call so far. */
  encodeCalls: { image: EncodeArguments[0]; resize: EncodeArguments[1] }[];
  /** Each `pickImages` call takes the next selection; with none queued, the user cancels. */
  queueSelection(selection: PickedImage[]): void;
}

export function createFakeImages(): FakeImages {
  const queuedSelections: PickedImage[][] = [];
  const images: FakeImages = {
    cameraDenied: false,
    grantsCameraPermission: true,
    pendingImages: [],
    jpegBytes: Uint8Array.from(atob(SAMPLE_JPEG_BASE64), (character) => character.charCodeAt(0)),
    encodeCalls: [],
    queueSelection: (selection) => void queuedSelections.push(selection),
    isCameraDenied: async () => images.cameraDenied,
    async requestCameraPermission() {
      if (!images.grantsCameraPermission) images.cameraDenied = true;
      return !images.cameraDenied;
    },
    pickImages: async () => queuedSelections.shift() ?? [],
    getPendingImages: async () => images.pendingImages.splice(0),
    async encodeJpeg(image, resize) {
      images.encodeCalls.push({ image, resize });
      return images.jpegBytes;
    },
  };
  return images;
}
