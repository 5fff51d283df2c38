import type { MultipartService } from '@/lib/services';

/** For Node and browsers, whose `FormData` takes a `Blob` and needs no temporary file. */
export function createBlobMultipartService(): MultipartService {
  return {
    createJpegPart: async (fileName, bytes) => ({
      value: new File([new Uint8Array(bytes)], fileName, { type: 'image/jpeg' }),
      dispose: () => Promise.resolve(),
    }),
  };
}
