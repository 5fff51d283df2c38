import { fileSystemMock } from './expo-file-system';
import { decodeImage, writeTemporaryImage } from './mock-image';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function createContext(uri: string) {
  let size: { width?: number; height?: number } = {};
  return {
    resize(requestedSize: typeof size) {
      size = requestedSize;
    },
    release() {},
    async renderAsync() {
      const source = decodeImage(fileSystemMock.files.get(uri));
      const scale = size.width
        ? size.width / source.width
        : (size.height ?? source.height) / source.height;
      const width = Math.round(source.width * scale);
      const height = Math.round(source.height * scale);
      return {
        release() {},
        saveAsync: async ({ format }: { format: string }) =>
          writeTemporaryImage({ format, width, height, hasGpsTags: false }),
      };
    },
  };
}

export const ImageManipulator = { manipulate: createContext };
