import { randomUUID } from 'node:crypto';

import type { Agency, RouteInput, User } from '@home-care-clock/domain';

import { createAgency } from '@/server/src/setup/create-agency';

import { type ApiCaller, createUserApiCaller } from './api-caller';
import type { LocalServer } from './local-server';
import { TEST_PASSWORD } from '../test-logins';

export interface Account extends User {
  password: string;
  /** Calls the API as this user. */
  callApi: ApiCaller;
}

export type AccountFields = Omit<RouteInput<'createUser'>['body'], 'id' | 'password'>;

export function toAccount(server: LocalServer, user: User): Account {
  const credentials = { email: user.email, password: TEST_PASSWORD };
  return { ...user, ...credentials, callApi: createUserApiCaller(server.url, credentials) };
}

export async function createAgencyWithAdmin(
  server: LocalServer,
  { name, timezone }: Pick<Agency, 'name' | 'timezone'>,
  { displayName, email }: Pick<User, 'displayName' | 'email'>,
): Promise<Account> {
  const { user } = await createAgency(
    server.database,
    { name, timezone, adminName: displayName, adminEmail: email, adminPassword: TEST_PASSWORD },
    server.getCurrentTime(),
  );
  return toAccount(server, user);
}

export async function createAccount(
  server: LocalServer,
  callAsAdmin: ApiCaller,
  fields: AccountFields,
): Promise<Account> {
  const body = { ...fields, id: randomUUID(), password: TEST_PASSWORD };
  return toAccount(server, await callAsAdmin('createUser', { body }));
}
