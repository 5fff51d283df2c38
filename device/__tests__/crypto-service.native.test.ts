import { idSchema } from '@home-care-clock/domain';
import { expect, it } from '@jest/globals';

import { createCryptoService } from '@/device/crypto-service';

const PLAINTEXT = Uint8Array.of(1, 2, 3, 4, 5);
const crypto = createCryptoService();
const key = crypto.generateRandomBytes(32);

it('generates distinct UUIDs and keys', () => {
  expect(idSchema.parse(crypto.generateUuid())).not.toBe(crypto.generateUuid());
  expect(key).toHaveLength(32);
  expect(crypto.generateRandomBytes(32)).not.toEqual(key);
});

it('decrypts what it encrypted, with a new nonce each time', async () => {
  const sealedBytes = await crypto.encryptBytes(key, PLAINTEXT);
  expect(await crypto.decryptBytes(key, sealedBytes)).toEqual(PLAINTEXT);
  expect(await crypto.encryptBytes(key, PLAINTEXT)).not.toEqual(sealedBytes);
});

it('rejects a wrong key and altered bytes', async () => {
  const sealedBytes = await crypto.encryptBytes(key, PLAINTEXT);
  const wrongKey = crypto.generateRandomBytes(32);
  const alteredBytes = sealedBytes.map((byte, index) => (index === 14 ? byte ^ 1 : byte));
  await expect(crypto.decryptBytes(wrongKey, sealedBytes)).rejects.toThrow('authenticate');
  await expect(crypto.decryptBytes(key, alteredBytes)).rejects.toThrow('authenticate');
});
