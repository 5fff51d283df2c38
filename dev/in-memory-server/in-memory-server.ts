import {
  type Agency,
  type Client,
  DEFAULT_GEOFENCE_METERS,
  DEFAULT_SERVICE_TYPES,
  type User,
  userSchema,
} from '@home-care-clock/domain';

import { createFaultInjector, type FaultInjector } from './fault-injection';
import { createInMemoryAdapter } from './http-adapter';
import { getRecord } from './records';
import { ServerState } from './server-state';
import { markMissedShifts } from './timeclock';

/** The phone app's API without timers or I/O. Omitted fields get sample values. */
export interface InMemoryServer extends FaultInjector {
  /** The stored records, for assertions. */
  state: ServerState;
  addAgency(fields?: Partial<Agency>): Agency;
  addUser(fields: Partial<User> & { agencyId: string; password: string }): User;
  addClient(fields: Partial<Client> & { agencyId: string }): Client;
  deactivateUser(userId: string): void;
  runMissedShiftJob(): void;
}

export function createInMemoryServer({
  getCurrentTime,
}: {
  getCurrentTime: () => number;
}): InMemoryServer {
  const state = new ServerState();

  function addRecord<Item extends { id: string }>(
    records: Map<string, Item>,
    fields: NoInfer<Omit<Item, 'id'>>,
  ): Item {
    const record = { id: state.generateId(), ...fields } as Item;
    records.set(record.id, { ...record });
    return record;
  }

  return {
    ...createFaultInjector(createInMemoryAdapter(state, getCurrentTime), getCurrentTime),
    state,

    addAgency: (fields) =>
      addRecord(state.agencies, {
        name: 'Maple Home Care',
        phone: '937-555-0100',
        timezone: 'America/New_York',
        geofenceMeters: DEFAULT_GEOFENCE_METERS,
        serviceTypes: DEFAULT_SERVICE_TYPES,
        payPeriodType: 'biweekly',
        payPeriodAnchorDate: '2026-03-02',
        ...fields,
      }),

    addUser: (fields) =>
      userSchema.parse(
        addRecord(state.users, {
          role: 'caregiver',
          displayName: 'Maria Alvarez',
          email: `user${state.users.size + 1}@agency.test`,
          employeeNumber: null,
          active: true,
          deactivationTime: null,
          ...fields,
        }),
      ),

    addClient: (fields) =>
      addRecord(state.clients, {
        name: 'Walter Osei',
        address: '402 Maple Avenue, Dayton',
        lat: 39.7589,
        lng: -84.1916,
        phone: '937-555-0118',
        emergencyContact: 'Ama Osei, 937-555-0142',
        careNotes: 'Uses a walker. Speak on his left side.',
        medicaidId: null,
        defaultServiceCode: null,
        active: true,
        ...fields,
      }),

    deactivateUser(userId) {
      Object.assign(getRecord(state.users, userId), {
        active: false,
        deactivationTime: getCurrentTime(),
      });
    },

    runMissedShiftJob: () => markMissedShifts(state, getCurrentTime()),
  };
}
