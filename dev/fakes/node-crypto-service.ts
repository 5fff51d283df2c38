import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { CryptoService } from '@/lib/services';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Real AES-GCM in expo-crypto's combined format. */
export function createNodeCryptoService(): CryptoService {
  return {
    generateUuid: () => randomUUID(),
    generateRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    async encryptBytes(key, plaintext) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, key, nonce);
      return new Uint8Array(
        Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
      );
    },
    async decryptBytes(key, sealedBytes) {
      const nonce = sealedBytes.subarray(0, NONCE_BYTE_COUNT);
      const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTE_COUNT });
      decipher.setAuthTag(sealedBytes.subarray(-TAG_BYTE_COUNT));
      const ciphertext = sealedBytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
      return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
    },
  };
}
