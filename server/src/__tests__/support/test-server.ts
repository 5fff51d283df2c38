import {
  API_ROUTES,
  buildRoutePath,
  type Instant,
  MINUTE_MS,
  parseRouteResponse,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  toEpochMs,
} from '@home-care-clock/domain';
import type { InjectOptions } from 'fastify';

import { createTemporaryDatabase } from '../../../../dev/database/temporary-database';
import { signToken } from '../../auth/tokens';
import { buildServer, type ServerOptions } from '../../build-server';
import { migrateDatabase } from '../../database/migrate-database';

export const TEST_TOKEN_SECRET = 'test-token-secret-with-32-characters';

/** Wednesday, 09:00 in New York. */
export const TEST_START_TIME = Date.parse('2026-03-04T14:00:00.000Z');

/** A user from `createTestUser`, a result of `login`, or null for an anonymous request. */
export type Credentials = { sessionId: string } | { accessToken: string } | null;

/** Unlike `RouteInput`, admits invalid values. */
export interface RawInput extends Pick<InjectOptions, 'headers' | 'remoteAddress'> {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A server with a settable clock, on a temporary database unless `databaseUrl` is given. */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  const { databaseUrl, dropDatabase } = options.databaseUrl
    ? { databaseUrl: options.databaseUrl, dropDatabase: undefined }
    : await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);

  let currentTime = TEST_START_TIME;
  const clock = {
    getTime: () => currentTime,
    setTime: (instant: Instant) => void (currentTime = toEpochMs(instant)),
    advanceTime: (durationMs: number) => void (currentTime += durationMs),
  };
  const app = await buildServer({
    tokenSecret: TEST_TOKEN_SECRET,
    getCurrentTime: clock.getTime,
    ...options,
    databaseUrl,
  });
  await app.ready();

  /** For a `sessionId`, signs a token that is valid at the clock's current time. */
  function getAccessToken(credentials: NonNullable<Credentials>) {
    if ('accessToken' in credentials) return credentials.accessToken;
    const claims = { sessionId: credentials.sessionId, value: currentTime + MINUTE_MS };
    return signToken(TEST_TOKEN_SECRET, 'access', claims);
  }

  /** Returns the raw response, whatever its status. */
  function sendRequest(credentials: Credentials, routeName: RouteName, input: RawInput = {}) {
    const queryEntries = Object.entries(input.query ?? {})
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]);
    return app.inject({
      method: API_ROUTES[routeName].method,
      url: buildRoutePath(routeName, input.params),
      query: Object.fromEntries(queryEntries),
      payload: input.body as InjectOptions['payload'],
      remoteAddress: input.remoteAddress,
      headers: {
        ...(credentials && { authorization: `Bearer ${getAccessToken(credentials)}` }),
        ...input.headers,
      },
    });
  }

  /** Returns the schema-checked result, or throws the response's `ApiError`. */
  async function callRoute<Name extends RouteName>(
    credentials: Credentials,
    routeName: Name,
    input?: RouteInput<Name>,
  ) {
    const response = await sendRequest(credentials, routeName, input as RawInput);
    const route: RouteDefinition = API_ROUTES[routeName];
    return parseRouteResponse(routeName, {
      status: response.statusCode,
      headers: response.headers,
      data: route.responseContentType ? response.rawPayload : response.body && response.json(),
    });
  }

  async function close() {
    await app.close();
    await dropDatabase?.();
  }

  const { database } = app.services;
  return { app, database, databaseUrl, clock, getAccessToken, sendRequest, callRoute, close };
}
