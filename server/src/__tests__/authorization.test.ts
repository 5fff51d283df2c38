import { subscribe } from 'node:diagnostics_channel';

import { hasRole, PUSH_SOCKET_PATH, USER_ROLES, type UserRole } from '@home-care-clock/domain';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createStaffedAgency, createTestUser, type TestUser } from './support/builders';
import { createRouteScenario, ROUTE_ENTRIES } from './support/route-scenario';
import { type Credentials, startTestServer } from './support/test-server';

const registeredRoutes = new Set<string>();
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    registeredRoutes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
  });
});

const server = await startTestServer();
afterAll(server.close);
const tables = await server.database.withoutPlugins().introspection.getTables();

/** Every row of every table that contains one of `ids`. */
async function readRowsContaining(ids: string[]) {
  const selections = tables.map(({ name }) => sql`select t::text as row from ${sql.table(name)} t`);
  const { rows } = await sql`
    select row from (${sql.join(selections, sql` union all `)}) rows
    where row like any (${ids.map((id) => `%${id}%`)}) order by row
  `.execute(server.database);
  return rows;
}

it('registers no route outside the route table', () => {
  const tableRoutes = ROUTE_ENTRIES.map(([, { method, path }]) => `${method} ${path}`);
  expect([...registeredRoutes].sort()).toEqual(
    [...tableRoutes, 'GET /openapi.json', `GET ${PUSH_SOCKET_PATH}`].sort(),
  );
});

it('leaves only the known routes public', () => {
  const publicRoutes = ROUTE_ENTRIES.filter(([, { access }]) => access === 'public');
  expect(publicRoutes.map(([routeName]) => routeName)).toEqual([
    'checkHealth',
    'login',
    'refreshSession',
    'recoverClockEvent',
  ]);
});

describe.each(ROUTE_ENTRIES)('%s', (routeName, route) => {
  let scenario: Awaited<ReturnType<typeof createRouteScenario>>;
  beforeAll(async () => {
    scenario = await createRouteScenario(server, routeName);
  });

  async function getErrorCode(credentials: Credentials) {
    return (await server.sendRequest(credentials, routeName, scenario.input)).json().error?.code;
  }

  /** `outsider` has a sufficient role, but can neither read nor change the records with `ids`. */
  async function expectIsolation(outsider: TestUser, ids: string[]) {
    const { input } = scenario;
    const { caregiver: userId, workedShift: shiftId } = scenario.ids;
    const rowsBefore = await readRowsContaining(ids);

    const response = await server.sendRequest(outsider, routeName, input);
    const addressesRecord = ids.some((id) =>
      JSON.stringify([input.params, input.body]).includes(id),
    );
    if (addressesRecord) expect(response.json().error?.code).toBe('not_found');

    const filters = [
      { userId, caregiverId: userId },
      { shiftId },
      { needsReview: true, shiftId: undefined },
    ];
    const filteredResponses = await Promise.all(
      (route.query ? filters : []).map((filter) =>
        server.sendRequest(outsider, routeName, { query: { ...input.query, ...filter } }),
      ),
    );
    for (const { statusCode, body } of [response, ...filteredResponses]) {
      expect([200, 201, 204, 403, 404]).toContain(statusCode);
      expect(ids.filter((id) => statusCode < 300 && body.includes(id))).toEqual([]);
    }
    expect(await readRowsContaining(ids)).toEqual(rowsBefore);
  }

  if (route.access !== 'public') {
    it('refuses an anonymous caller', async () => {
      expect(await getErrorCode(null)).toBe('invalid_token');
    });

    it('refuses a deactivated admin', async () => {
      const fields = { agencyId: scenario.ids.agency, role: 'admin', active: false } as const;
      expect(await getErrorCode(await createTestUser(server, fields))).toBe('account_deactivated');
    });

    const lowerRoles = USER_ROLES.filter((role) => !hasRole(role, route.access as UserRole));
    it.each(lowerRoles)('refuses a %s', async (role) => {
      expect(await getErrorCode(scenario.staff[role])).toBe('forbidden');
    });

    it('isolates the records from the admin of another agency', async () => {
      await expectIsolation((await createStaffedAgency(server)).admin, Object.values(scenario.ids));
    });
  }

  if (route.access === 'caregiver') {
    it('isolates the records from another caregiver', async () => {
      const { agency: agencyId, ...recordIds } = scenario.ids;
      await expectIsolation(await createTestUser(server, { agencyId }), Object.values(recordIds));
    });
  }

  it('accepts the same request from an authorized caller', async () => {
    // An outsider may have used the request's id for a record of their own.
    if (route.createsRecord) scenario = await createRouteScenario(server, routeName);
    const response = await server.sendRequest(scenario.caller, routeName, scenario.input);
    expect(response.statusCode, response.body).toBeLessThan(300);
    // A list that is empty for everyone would make the isolation tests vacuous.
    const { caregiver, client } = scenario.ids;
    if (route.query) expect(response.body).toMatch(new RegExp(`${caregiver}|${client}`));
  });
});
