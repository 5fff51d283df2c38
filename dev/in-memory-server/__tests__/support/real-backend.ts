import { userSchema } from '@home-care-clock/domain';
import { getAdapter, type InternalAxiosRequestConfig } from 'axios';

import {
  createTestAgency,
  createTestClient,
  createTestUser,
  TEST_PASSWORD,
} from '@/server/src/__tests__/support/builders';
import { startTestServer } from '@/server/src/__tests__/support/test-server';
import { markMissedShifts } from '@/server/src/shifts/missed-shifts';

import type { StartBackend } from './test-backend';
import { createFaultInjector } from '../../fault-injection';

function sendRequest(config: InternalAxiosRequestConfig) {
  // The phone's XMLHttpRequest adapter declares no content type for a request without a body.
  if (config.data === undefined) config.headers.setContentType(false);
  return getAdapter('http')({ ...config, proxy: false });
}

/** The real server on a temporary database and a free loopback port. */
export const startRealBackend: StartBackend = async ({ getCurrentTime }) => {
  const server = await startTestServer({ getCurrentTime });
  return {
    ...createFaultInjector(sendRequest, getCurrentTime),
    apiBaseUrl: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    addAgency: (fields) => createTestAgency(server, fields),
    addUser: async (fields) => ({
      ...userSchema.parse(await createTestUser(server, fields)),
      password: TEST_PASSWORD,
    }),
    addClient: (fields) => createTestClient(server, fields),
    async deactivateUser({ id, agencyId }) {
      const admin = await createTestUser(server, { agencyId, role: 'admin' });
      // `callRoute` signs its access token by the test server's own clock.
      server.clock.setTime(getCurrentTime());
      await server.callRoute(admin, 'updateUser', { params: { id }, body: { active: false } });
    },
    runMissedShiftJob: () => markMissedShifts(server.database, getCurrentTime()),
    close: server.close,
  };
};
