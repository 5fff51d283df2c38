import { randomUUID } from 'node:crypto';

import { errorResponseSchema, type RouteDefinition } from '@home-care-clock/domain';
import { jsonValue, sample } from 'fast-check';
import type { LightMyRequestResponse } from 'fastify';
import { afterAll, describe, expect, it } from 'vitest';
import type { z } from 'zod';

import { createRouteScenario, ROUTE_ENTRIES } from './support/route-scenario';
import { type RawInput, startTestServer } from './support/test-server';

const server = await startTestServer();
afterAll(server.close);

const NUL_TEXT = 'Long enough\u0000 text';
/** No field of any JSON body accepts these. */
const INVALID_BODY_VALUES = [
  NUL_TEXT,
  'Long enough\ud800 text',
  { a: [] },
  [[null]],
  'x'.repeat(6000),
  'x'.repeat(70_000),
];
const EXTREME_DATES = [
  '0000-01-01T00:00:00Z',
  '1969-12-31T23:59:59Z',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00.000Z',
  '2026-02-30T00:00:00Z',
  '2026-03-04T09:00:00',
  '0000-00-00',
  'infinity',
];
/** Some fields accept some of these. */
const UNUSUAL_VALUES = [
  ...[undefined, null, true, [], '', ' ', '%_\\\'"{},', '\u0301', randomUUID()],
  ...[0, -1, 0.5, 2 ** 31, Number.MIN_VALUE, Number.MAX_VALUE],
  ...['1970-01-01T00:00:00Z', '2000-01-01T00:00:00Z', '2199-12-31T23:59:59.999999Z'],
  ...sample(jsonValue({ stringUnit: 'binary' }), { seed: 1, numRuns: 4 }),
];
const CURSOR_VALUES = [
  NUL_TEXT,
  '\ud800',
  'text',
  ...EXTREME_DATES.slice(0, 3),
  2 ** 53,
  0.5,
  null,
];

function forgeCursor(values: unknown[]) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

type Path = string[];

function listNestedPaths(value: unknown, path: Path): Path[] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listNestedPaths(child, [...path, key]))];
}

function getValue(input: unknown, path: Path) {
  return path.reduce((value, key) => (value as Record<string, unknown>)?.[key], input);
}

function replaceValue(container: unknown, [key, ...path]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const child = replaceValue(getValue(container, [key]), path, value);
  return Object.assign(Array.isArray(container) ? [] : {}, container, { [key]: child });
}

/** Every field that the route's schemas declare, and every value nested in `input` below one. */
function listFieldPaths(route: RouteDefinition, input: RawInput): Path[] {
  return (['params', 'query', 'body'] as const).flatMap((part) =>
    Object.keys(route[part] ? (route[part] as z.ZodObject).shape : {}).flatMap((name) =>
      listNestedPaths(getValue(input, [part, name]), [part, name]),
    ),
  );
}

function expectClientError(response: LightMyRequestResponse, description: string) {
  expect.soft(`${response.statusCode}`, description).toMatch(/^4/);
  expect.soft(() => errorResponseSchema.parse(response.json()), description).not.toThrow();
}

const routesWithInput = ROUTE_ENTRIES.filter(
  ([, { params, query, body }]) => params || query || body,
);

describe.each(routesWithInput)('%s', (routeName, route) => {
  async function createSender() {
    const { caller, input } = await createRouteScenario(server, routeName);
    function sendWith(path: Path, value: unknown, headers?: RawInput['headers']) {
      // A repeated id would return the stored record without processing the other fields.
      const hasId = route.createsRecord && getValue(input, ['body', 'id']);
      const baseInput = hasId ? replaceValue(input, ['body', 'id'], randomUUID()) : input;
      const changedInput = replaceValue(baseInput, path, value) as RawInput;
      return server.sendRequest(caller, routeName, { ...changedInput, headers });
    }
    return { input, sendWith };
  }

  it('refuses invalid field values, and fails on no unusual one', async () => {
    const { input, sendWith } = await createSender();
    for (const path of listFieldPaths(route, input)) {
      const [part] = path;
      const isDate = /^\d{4}-\d\d-\d\d/.test(String(getValue(input, path)));
      const invalidValues: unknown[] = [
        ...(part === 'body' ? INVALID_BODY_VALUES : [NUL_TEXT, 'x'.repeat(6000)]),
        ...(isDate || part === 'params' ? EXTREME_DATES : []),
      ];
      for (const value of [...invalidValues, ...(part === 'params' ? [] : UNUSUAL_VALUES)]) {
        const response = await sendWith(path, value);
        const description = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`;
        if (invalidValues.includes(value)) expectClientError(response, description);
        else expect.soft(response.statusCode, description).toBeLessThan(500);
      }
    }
  });

  if (route.body || route.requestContentType) {
    it('refuses a body that is not the declared object', async () => {
      const { sendWith } = await createSender();
      const bodies = ['', 'null', '[]', '"text"', '{"id":', '{"__proto__":{}}', '['.repeat(30_000)];
      for (const contentType of [
        'application/json',
        'text/plain',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
      ]) {
        for (const body of bodies) {
          const response = await sendWith(['body'], body, { 'content-type': contentType });
          expectClientError(response, `${contentType}: ${body.slice(0, 60)}`);
        }
      }
    });
  }

  if ((route.query as z.ZodObject | undefined)?.shape.cursor) {
    it('refuses malformed cursors, and fails on no forged one', async () => {
      const { sendWith } = await createSender();
      for (const cursor of ['', '!', btoa('null'), btoa('{}'), forgeCursor([])]) {
        expectClientError(await sendWith(['query', 'cursor'], cursor), cursor);
      }
      const [instant, id] = ['2026-03-04T14:00:00Z', randomUUID()];
      for (const value of CURSOR_VALUES) {
        for (const values of [
          [value, id],
          [value, 1],
          [instant, value],
          [value, instant, id],
        ]) {
          const response = await sendWith(['query', 'cursor'], forgeCursor(values));
          expect.soft([200, 422], JSON.stringify(values)).toContain(response.statusCode);
        }
      }
    });
  }
});
