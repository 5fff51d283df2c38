import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { Client } from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { getDatabaseUrl } from '../database-server';
import { createTemporaryDatabase } from '../temporary-database';

afterEach(() => void vi.unstubAllEnvs());

async function checkConnection(databaseUrl: string) {
  const client = new Client(databaseUrl);
  await client.connect().finally(() => client.end());
}

test('a temporary database accepts connections until it is dropped', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  await checkConnection(databaseUrl).finally(dropDatabase);
  await expect(checkConnection(databaseUrl)).rejects.toMatchObject({ code: '3D000' });
});

test('a malformed URL gives one line that names DATABASE_URL', async () => {
  vi.stubEnv('DATABASE_URL', 'localhost:5432');
  await expect(createTemporaryDatabase()).rejects.toThrow(/^DATABASE_URL must have the form .*$/);
});

test('a server that drops the connection gives one line that names DATABASE_URL', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  vi.stubEnv('DATABASE_URL', `postgresql://127.0.0.1:${(server.address() as AddressInfo).port}`);
  await expect(createTemporaryDatabase()).rejects.toThrow(/^Cannot connect .* DATABASE_URL\.$/);
});

test('a refused login gives one line that names DATABASE_URL', async () => {
  const url = new URL(getDatabaseUrl('postgres'));
  url.searchParams.set('user', 'nonexistent_role');
  vi.stubEnv('DATABASE_URL', url.href);
  await expect(createTemporaryDatabase()).rejects.toThrow(/^.* refused .* DATABASE_URL\.$/);
});
