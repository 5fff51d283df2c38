import { type Agency, DEFAULT_SERVICE_TYPES } from '@home-care-clock/domain';

import { hashPassword } from '@/server/src/auth/password-hash';

import { SAMPLE_CLIENTS } from './sample-clients';
import { deriveSeedId } from './seed-ids';
import { type Account, createAccount, createAgencyWithAdmin, toAccount } from '../server/accounts';
import { createApiCaller } from '../server/api-caller';
import type { LocalServer } from '../server/local-server';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '../test-logins';

const TIMEZONE = 'America/New_York';

export type CaregiverKey = 'dana' | 'marcus' | 'priya';

export interface SeedContext {
  server: LocalServer;
  now: number;
  agency: Agency;
  coordinator: Account;
  caregivers: Record<CaregiverKey, Account>;
}

/** Undoes edits that would make a test login fail. Null when the account does not exist. */
async function restoreAccount(
  server: LocalServer,
  { email, role }: TestLogin,
): Promise<Account | null> {
  const row = await server.database
    .updateTable('users')
    .set({ role, passwordHash: await hashPassword(TEST_PASSWORD), deactivatedAt: null })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (!row) return null;
  const body = { email, password: TEST_PASSWORD };
  return toAccount(server, (await createApiCaller(server.url)('login', { body })).user);
}

/** Creates whichever of the two agencies, their users and their clients are missing. */
export async function seedAgencies(server: LocalServer): Promise<SeedContext> {
  const ensureAgency = async (name: string, login: TestLogin): Promise<Account> =>
    (await restoreAccount(server, login)) ??
    createAgencyWithAdmin(server, { name, timezone: TIMEZONE }, login);
  const ensureAccount = async ({ callApi }: Account, login: TestLogin): Promise<Account> =>
    (await restoreAccount(server, login)) ?? createAccount(server, callApi, login);

  const otherAdmin = await ensureAgency('Stillwater Home Care', TEST_LOGINS.emptyAgencyAdmin);
  await ensureAccount(otherAdmin, TEST_LOGINS.emptyAgencyCaregiver);

  const admin = await ensureAgency('Miami Valley Home Care', TEST_LOGINS.admin);
  const { items: existingClients } = await admin.callApi('listClients', { query: { limit: 1 } });
  if (existingClients.length === 0) {
    const serviceTypes = [...DEFAULT_SERVICE_TYPES, { code: 'S5130', name: 'Homemaker service' }];
    await admin.callApi('updateAgency', { body: { phone: '937-555-0100', serviceTypes } });
  }
  for (const [clientKey, fields] of Object.entries(SAMPLE_CLIENTS)) {
    const id = deriveSeedId(clientKey);
    const { active } = await admin.callApi('createClient', { body: { id, ...fields } });
    if (!active) await admin.callApi('updateClient', { params: { id }, body: { active: true } });
  }

  return {
    server,
    now: server.getCurrentTime(),
    agency: (await admin.callApi('getProfile')).agency,
    coordinator: await ensureAccount(admin, TEST_LOGINS.coordinator),
    caregivers: {
      dana: await ensureAccount(admin, TEST_LOGINS.dana),
      marcus: await ensureAccount(admin, TEST_LOGINS.marcus),
      priya: await ensureAccount(admin, TEST_LOGINS.priya),
    },
  };
}
