import type { Agency, Client, User } from '@home-care-clock/domain';

import type { FaultInjector } from '../../fault-injection';

export type TestUser = User & { password: string };

/** The in-memory server or the real one. Faults can be injected into both. */
export interface TestBackend extends FaultInjector {
  apiBaseUrl: string;
  addAgency(fields?: Partial<Agency>): Promise<Agency>;
  addUser(fields: Partial<User> & { agencyId: string }): Promise<TestUser>;
  addClient(fields: Partial<Client> & { agencyId: string }): Promise<Client>;
  deactivateUser(user: User): Promise<void>;
  runMissedShiftJob(): Promise<void>;
  close(): Promise<void>;
}

/** The backend's clock is whatever `getCurrentTime` returns. */
export type StartBackend = (options: { getCurrentTime: () => number }) => Promise<TestBackend>;

/** A new agency with a coordinator, two caregivers and a client, and no shifts. */
export async function addStaffedAgency(backend: TestBackend) {
  const agency = await backend.addAgency();
  const agencyId = agency.id;
  return {
    agency,
    coordinator: await backend.addUser({
      agencyId,
      displayName: 'Dana Brooks',
      role: 'coordinator',
    }),
    caregiver: await backend.addUser({ agencyId, displayName: 'Maria Alvarez' }),
    otherCaregiver: await backend.addUser({ agencyId, displayName: 'Tom Nguyen' }),
    client: await backend.addClient({ agencyId, name: 'Walter Osei' }),
  };
}
