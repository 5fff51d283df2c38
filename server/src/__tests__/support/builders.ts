import { randomUUID } from 'node:crypto';

import {
  type Client,
  DEFAULT_GEOFENCE_METERS,
  DEFAULT_SERVICE_TYPES,
  HOUR_MS,
  toIsoString,
  type Agency,
  type Instant,
  type Shift,
  toEpochMs,
  type User,
} from '@home-care-clock/domain';

import type { TestServer } from './test-server';
import { hashPassword } from '../../auth/password-hash';

// Builders insert rows directly, so that a test depends only on the routes that it calls.

export const TEST_PASSWORD = 'correct-horse-battery';
const passwordHashPromise = hashPassword(TEST_PASSWORD);

/** A user with a sign-in session, usable as the credentials of a request. */
export type TestUser = User & { sessionId: string };

export async function createTestAgency(server: TestServer, overrides: Partial<Agency> = {}) {
  const agency: Agency = {
    id: randomUUID(),
    name: 'Maple Home Care',
    geofenceMeters: DEFAULT_GEOFENCE_METERS,
    timezone: 'America/New_York',
    payPeriodType: 'biweekly',
    payPeriodAnchorDate: '2026-03-02',
    serviceTypes: DEFAULT_SERVICE_TYPES,
    phone: '937-555-0100',
    ...overrides,
  };
  await server.database
    .insertInto('agencies')
    .values({ ...agency, serviceTypes: JSON.stringify(agency.serviceTypes) })
    .execute();
  return agency;
}

/** A caregiver by default. The password is `TEST_PASSWORD`, and the session does not expire. */
export async function createTestUser(
  server: TestServer,
  overrides: Partial<User> & Pick<User, 'agencyId'>,
): Promise<TestUser> {
  const { active = true, ...fields } = overrides;
  const row = {
    id: randomUUID() as string,
    role: 'caregiver' as const,
    displayName: 'Maria Alvarez',
    email: `${randomUUID()}@agency.test`,
    employeeNumber: null,
    ...fields,
  };
  const createdAt = toIsoString(server.clock.getTime());
  const passwordHash = await passwordHashPromise;
  await server.database
    .insertInto('users')
    .values({ ...row, passwordHash, deactivatedAt: active ? null : createdAt })
    .execute();
  const sessionId = randomUUID();
  await server.database
    .insertInto('sessions')
    .values({
      id: sessionId,
      agencyId: row.agencyId,
      userId: row.id,
      createdAt,
      expiresAt: '2200-01-01T00:00:00.000Z',
      revocationReason: active ? null : 'deactivation',
    })
    .execute();
  return { ...row, active, sessionId };
}

export async function createTestClient(
  server: TestServer,
  overrides: Partial<Client> & Pick<Client, 'agencyId'>,
) {
  const client: Client = {
    id: randomUUID(),
    name: 'Eleanor Whitfield',
    address: '418 Linden Avenue, Dayton, OH',
    lat: 39.7589,
    lng: -84.1916,
    phone: '937-555-0142',
    emergencyContact: 'Ruth Whitfield, 937-555-0177',
    careNotes: 'Uses a walker.',
    active: true,
    medicaidId: null,
    defaultServiceCode: null,
    ...overrides,
  };
  await server.database.insertInto('clients').values(client).execute();
  return client;
}

export type ShiftOverrides = Partial<
  Omit<Shift, 'start' | 'end'> & Record<'start' | 'end', Instant>
>;

/** By default the shift starts at the clock's current time and lasts two hours. */
export async function createTestShift(
  server: TestServer,
  { caregiver, client }: { caregiver: User; client: Client },
  overrides: ShiftOverrides = {},
) {
  const start = toIsoString(overrides.start ?? server.clock.getTime());
  const shift: Shift = {
    id: randomUUID(),
    agencyId: caregiver.agencyId,
    clientId: client.id,
    caregiverId: caregiver.id,
    tasks: ['Prepare lunch'],
    status: 'scheduled',
    serviceCode: 'T1019',
    replacesShiftId: null,
    updatedAt: toIsoString(server.clock.getTime()),
    ...overrides,
    start,
    end: toIsoString(overrides.end ?? toEpochMs(start) + 2 * HOUR_MS),
  };
  const { start: startAt, end: endAt, ...columns } = shift;
  await server.database
    .insertInto('shifts')
    .values({ ...columns, startAt, endAt, earliestStartAt: startAt })
    .execute();
  return shift;
}

export type StaffedAgency = Awaited<ReturnType<typeof createStaffedAgency>>;

/** A new agency with one user of each role and one client. */
export async function createStaffedAgency(server: TestServer, overrides: Partial<Agency> = {}) {
  const agency = await createTestAgency(server, overrides);
  const agencyId = agency.id;
  const [admin, coordinator, caregiver, client] = await Promise.all([
    createTestUser(server, { agencyId, role: 'admin', displayName: 'Alex Morgan' }),
    createTestUser(server, { agencyId, role: 'coordinator', displayName: 'Dana Brooks' }),
    createTestUser(server, { agencyId }),
    createTestClient(server, { agencyId }),
  ]);
  return { agency, admin, coordinator, caregiver, client };
}

/** Starts a real sign-in session, whose tokens expire with the clock. */
export function signIn(
  server: TestServer,
  { email }: Pick<User, 'email'>,
  password = TEST_PASSWORD,
) {
  return server.callRoute(null, 'login', { body: { email, password } });
}
