import { randomUUID } from 'node:crypto';

import {
  addDays,
  type Client,
  getLocalDate,
  HOUR_MS,
  type Instant,
  type ShiftDetail,
  toEpochMs,
  toIsoString,
} from '@home-care-clock/domain';

import { type ClientFields, SAMPLE_CLIENTS, SAMPLE_TASKS } from '@/dev/seed/sample-clients';
import {
  type Account,
  type AccountFields,
  createAccount,
  createAgencyWithAdmin,
} from '@/dev/server/accounts';
import type { LocalServer } from '@/dev/server/local-server';
import { type ClockEventOptions, postClockEvent } from '@/dev/server/post-clock-event';
import { TEST_LOGINS } from '@/dev/test-logins';

export interface ShiftOptions {
  client?: Client;
  caregiver?: Account;
  /** The default is the server's current time. */
  start?: Instant;
  /** The default is two hours after `start`. */
  end?: Instant;
  tasks?: string[];
}

export type TestAgency = Awaited<ReturnType<typeof createTestAgency>>;

let agencyCount = 0;

/** A zone without daylight saving time in which `time` is between 12:00 and 13:00. */
export function getMiddayTimezone(time: number): string {
  const hoursBehindUtc = new Date(time).getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/**
 * An agency with one user of each role, one client and no shifts. Today is the fourth day of its
 * work week and pay period, so the neighboring days belong to the same ones.
 */
export async function createTestAgency(
  server: LocalServer,
  timezone = getMiddayTimezone(server.getCurrentTime()),
) {
  const emailDomain = `agency${++agencyCount}.test`;
  const buildEmail = (name: string) => `${name.toLowerCase().replace(/\W+/g, '.')}@${emailDomain}`;

  const adminName = TEST_LOGINS.admin.displayName;
  const admin = await createAgencyWithAdmin(
    server,
    { name: 'Miami Valley Home Care', timezone },
    { displayName: adminName, email: buildEmail(adminName) },
  );
  const accountsById = new Map([[admin.id, admin]]);

  /** A caregiver by default. */
  async function createUser(fields: Partial<AccountFields> & { displayName: string }) {
    const defaults = { role: 'caregiver', email: buildEmail(fields.displayName) } as const;
    const account = await createAccount(server, admin.callApi, { ...defaults, ...fields });
    accountsById.set(account.id, account);
    return account;
  }

  /** Fields default to Walter Osei's. `SAMPLE_CLIENTS` has others. */
  function createClient(fields: Partial<ClientFields> = {}) {
    const body = { id: randomUUID(), ...SAMPLE_CLIENTS.walter, ...fields };
    return admin.callApi('createClient', { body });
  }

  const payPeriodAnchorDate = addDays(getLocalDate(server.getCurrentTime(), timezone), -3);
  const [agency, coordinator, defaultCaregiver, defaultClient] = await Promise.all([
    admin.callApi('updateAgency', { body: { phone: '937-555-0100', payPeriodAnchorDate } }),
    createUser({ displayName: TEST_LOGINS.coordinator.displayName, role: 'coordinator' }),
    createUser({ displayName: TEST_LOGINS.dana.displayName }),
    createClient(),
  ]);

  function createShift({
    client = defaultClient,
    caregiver = defaultCaregiver,
    start = server.getCurrentTime(),
    end = toEpochMs(start) + 2 * HOUR_MS,
    tasks = SAMPLE_TASKS.walter,
  }: ShiftOptions = {}) {
    const times = { start: toIsoString(start), end: toIsoString(end) };
    return coordinator.callApi('createShift', {
      body: { id: randomUUID(), clientId: client.id, caregiverId: caregiver.id, tasks, ...times },
    });
  }

  /** Records one clock event as the caregiver of `shift`. */
  function clockShift(shift: ShiftDetail, options: ClockEventOptions) {
    return postClockEvent(server, accountsById.get(shift.caregiverId)!, shift, options);
  }

  /** Records an unflagged clock-in and clock-out at the scheduled times. */
  async function workShift(shift: ShiftDetail) {
    await clockShift(shift, { kind: 'in', time: shift.start });
    return clockShift(shift, { kind: 'out', time: shift.end });
  }

  /** The shift as the server has it now, with its clock events and time entry. */
  function getShift({ id }: { id: string }) {
    return coordinator.callApi('getShift', { params: { id } });
  }

  return {
    ...agency,
    admin,
    coordinator,
    caregiver: defaultCaregiver,
    client: defaultClient,
    createUser,
    createClient,
    createShift,
    clockShift,
    workShift,
    getShift,
  };
}
