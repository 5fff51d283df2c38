import { scryptSync } from 'node:crypto';

import { expect, it } from 'vitest';

import { createNodeCryptoService } from '@/dev/fakes/node-crypto-service';

import { createPasswordVerifier, verifyPassword } from '../password-verifier';

const PASSWORD = 'contraseña de Dana';
const crypto = createNodeCryptoService();

it.each([
  [PASSWORD, true],
  [PASSWORD.toUpperCase(), false],
  [`${PASSWORD} `, false],
  ['', false],
])('verifies %j as %s', async (candidate, expected) => {
  const verifier = await createPasswordVerifier(PASSWORD, crypto);
  expect(await verifyPassword(candidate, verifier)).toBe(expected);
});

it('salts each verifier', async () => {
  const { hash } = await createPasswordVerifier(PASSWORD, crypto);
  expect((await createPasswordVerifier(PASSWORD, crypto)).hash).not.toBe(hash);
});

it('agrees with node:crypto at the cost that the verifier stores', async () => {
  const [cost, salt] = [256, 'c2FsdA=='];
  const hash = scryptSync(PASSWORD, salt, 32, { N: cost, r: 8, p: 1 }).toString('base64');
  expect(await verifyPassword(PASSWORD, { cost, salt, hash })).toBe(true);
});
