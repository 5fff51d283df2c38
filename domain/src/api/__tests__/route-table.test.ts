import { expect, it } from 'vitest';
import type { z } from 'zod';

import type { RouteDefinition } from '../route-definition';
import { API_ROUTES, buildRoutePath } from '../route-table';

const routeEntries = Object.entries<RouteDefinition>(API_ROUTES);

it('declares each method and path once', () => {
  expect(new Set(routeEntries.map(([, { method, path }]) => `${method} ${path}`)).size).toBe(
    routeEntries.length,
  );
});

it.each(routeEntries)('validates every path parameter of %s', (_routeName, { path, params }) => {
  const validatedNames = Object.keys((params as z.ZodObject | undefined)?.shape ?? {});
  expect(validatedNames).toEqual([...(path.match(/(?<=:)\w+/g) ?? [])]);
});

it('opens only health, sign-in, refresh and recovery to anonymous callers', () => {
  const publicEntries = routeEntries.filter(([, { access }]) => access === 'public');
  expect(publicEntries.map(([routeName]) => routeName)).toEqual([
    'checkHealth',
    'login',
    'refreshSession',
    'recoverClockEvent',
  ]);
});

it('encodes path parameters and names a missing one', () => {
  expect(buildRoutePath('getIncidentPhoto', { id: 'a/b', photoKey: 'c' })).toBe(
    '/incidents/a%2Fb/photos/c',
  );
  expect(() => buildRoutePath('getShift')).toThrow('params.id is required');
});
