import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomFillSync as getRandomValues, randomUUID } from 'node:crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const AESEncryptionKey = { import: async (bytes: Uint8Array) => ({ bytes }) };

export const AESSealedData = {
  fromCombined(combined: Uint8Array | string) {
    // The declared type allows a base64 string, but Android throws for one.
    if (typeof combined === 'string') throw new TypeError('combined must be a Uint8Array');
    return { combined: async () => new Uint8Array(combined) };
  },
};

export async function aesEncryptAsync(plaintext: Uint8Array, key: { bytes: Uint8Array }) {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
  return AESSealedData.fromCombined(Buffer.concat(parts));
}

export async function aesDecryptAsync(
  sealedData: ReturnType<typeof AESSealedData.fromCombined>,
  key: { bytes: Uint8Array },
) {
  const combined = await sealedData.combined();
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, combined.slice(0, NONCE_LENGTH));
  decipher.setAuthTag(combined.slice(-TAG_LENGTH));
  const parts = [decipher.update(combined.slice(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()];
  return new Uint8Array(Buffer.concat(parts));
}
