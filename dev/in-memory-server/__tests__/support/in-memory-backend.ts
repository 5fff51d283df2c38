import type { StartBackend } from './test-backend';
import { createInMemoryServer } from '../../in-memory-server';

const password = 'in-memory-password';

export const startInMemoryBackend: StartBackend = async (options) => {
  const server = createInMemoryServer(options);
  return {
    ...server,
    apiBaseUrl: 'https://api.example.test',
    addAgency: async (fields) => server.addAgency(fields),
    addUser: async (fields) => ({ ...server.addUser({ ...fields, password }), password }),
    addClient: async (fields) => server.addClient(fields),
    deactivateUser: async ({ id }) => server.deactivateUser(id),
    runMissedShiftJob: async () => server.runMissedShiftJob(),
    close: () => Promise.resolve(),
  };
};
