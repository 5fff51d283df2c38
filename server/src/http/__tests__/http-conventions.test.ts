import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { API_ROUTES, SERVER_TIME_HEADER } from '@home-care-clock/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { createStaffedAgency, TEST_PASSWORD } from '../../__tests__/support/builders';
import { startTestServer, TEST_START_TIME } from '../../__tests__/support/test-server';

const APP_ORIGIN = 'http://localhost:8081';
const consoleDirectory = await mkdtemp(path.join(tmpdir(), 'console-'));
await mkdir(path.join(consoleDirectory, 'assets'));
await writeFile(path.join(consoleDirectory, 'index.html'), '<h1>Console</h1>');
await writeFile(path.join(consoleDirectory, 'assets/main.js'), 'export {};');
const server = await startTestServer({ corsOrigin: APP_ORIGIN, consoleDirectory });
afterAll(async () => {
  await server.close();
  await rm(consoleDirectory, { recursive: true });
});

describe('responses', () => {
  it.each([
    ['GET', '/health', 204],
    ['HEAD', '/health', 204],
    ['GET', '/me', 401],
    ['GET', '/unknown', 404],
    ['GET', '/shifts/%zz', 400],
    ['POST', '/auth/register', 404],
    ['POST', '/auth/login', 422],
  ] as const)('%s %s answers %i with the server time, uncached', async (method, url, status) => {
    const response = await server.app.inject({ method, url });
    expect(response.statusCode).toBe(status);
    expect(response.headers).toMatchObject({
      [SERVER_TIME_HEADER]: String(TEST_START_TIME),
      'cache-control': 'no-store',
    });
  });

  it.each([
    ['bad_request', 'application/json', '{"email":'],
    ['unsupported_media_type', 'text/plain', 'email'],
    ['payload_too_large', 'application/json', `"${'x'.repeat(64 * 1024 - 1)}"`],
    ['validation_failed', 'application/json', `"${'x'.repeat(64 * 1024 - 2)}"`],
  ])('reports %s in the error format', async (code, contentType, body) => {
    const headers = { 'content-type': contentType };
    const response = await server.sendRequest(null, 'login', { headers, body });
    expect(response.json().error.code).toBe(code);
  });

  it('names each invalid field', async () => {
    const response = await server.sendRequest(null, 'login', {
      body: { email: ' ', password: '' },
    });
    expect(response.json().error.fields).toEqual({
      email: 'Enter your agency email.',
      password: 'Enter your password.',
    });
  });

  it('ignores the content type of an empty body', async () => {
    const { caregiver } = await createStaffedAgency(server);
    const body = { email: caregiver.email, password: TEST_PASSWORD };
    const session = await server.callRoute(null, 'login', { body });
    const headers = { 'content-type': 'application/x-www-form-urlencoded', 'content-length': '0' };
    expect((await server.sendRequest(session, 'logout', { headers })).statusCode).toBe(204);
  });
});

describe('CORS', () => {
  it('lets browsers cache preflights', async () => {
    const headers = { origin: APP_ORIGIN, 'access-control-request-method': 'PATCH' };
    const response = await server.app.inject({ method: 'OPTIONS', url: '/agency', headers });
    expect(response.headers['access-control-max-age']).toBe('7200');
    expect(response.headers['access-control-allow-methods']).toContain('PATCH');
  });

  it('exposes the server time, also on errors', async () => {
    const response = await server.app.inject({ url: '/me', headers: { origin: APP_ORIGIN } });
    expect(response.headers['access-control-expose-headers']).toContain(SERVER_TIME_HEADER);
  });
});

describe('console', () => {
  it.each(['/admin', '/admin/', '/admin/users/new'])('serves the page at %s', async (url) => {
    const response = await server.app.inject({ url });
    expect([response.statusCode, response.body]).toEqual([200, '<h1>Console</h1>']);
  });

  it('serves assets and never substitutes the page for a missing one', async () => {
    expect((await server.app.inject({ url: '/admin/assets/main.js' })).body).toBe('export {};');
    expect((await server.app.inject({ url: '/admin/assets/old.js' })).statusCode).toBe(404);
  });
});

describe('/openapi.json', () => {
  it('documents exactly the routes of the route table', async () => {
    const { paths } = (await server.app.inject({ url: '/openapi.json' })).json();
    const operationIds = Object.values<object>(paths)
      .flatMap((operations) => Object.values(operations))
      .map(({ operationId }) => operationId);
    expect(operationIds.sort()).toEqual(Object.keys(API_ROUTES).sort());
    expect(paths['/incidents/{id}/photos'].post.requestBody.content).toHaveProperty([
      'multipart/form-data',
    ]);
  });
});
