import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import type { CryptoService } from '@/lib/services';

export function createCryptoService(): CryptoService {
  return {
    generateUuid: () => randomUUID(),

    // expo-crypto's `getRandomBytes` uses `Math.random` in development builds.
    generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

    async encryptBytes(key, plaintext) {
      const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
      return sealedData.combined();
    },

    async decryptBytes(key, sealedBytes) {
      // `fromCombined` throws for a string on Android, and ignores a view's offset in a browser.
      const sealedData = AESSealedData.fromCombined(new Uint8Array(sealedBytes));
      return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key));
    },
  };
}
