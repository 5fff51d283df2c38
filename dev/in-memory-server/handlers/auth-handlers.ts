import { ApiError } from '@home-care-clock/domain';

import type { HandlerGroup } from '../handler-types';
import { filterRecords, getRecord } from '../records';
import type { ServerState, StoredUser } from '../server-state';
import { revokeSession, rotateTokens, startSession } from '../sessions';

function verifyCredentials(state: ServerState, email: string, password: string): StoredUser {
  const [user] = filterRecords(state.users, (candidate) => candidate.email === email);
  if (user?.password === password) return user;
  throw new ApiError('invalid_credentials', 'email and password do not match an account');
}

export const AUTH_HANDLERS = {
  checkHealth: () => undefined,

  login: (context, { body: { email, password } }) =>
    startSession({ ...context, caller: verifyCredentials(context.state, email, password) }),

  refreshSession: (context, { body }) => rotateTokens(context, body.refreshToken),

  logout: ({ state, session }) => revokeSession(state, session),

  changePassword({ state, caller, session }, { body }) {
    verifyCredentials(state, caller.email, body.currentPassword);
    caller.password = body.newPassword;
    for (const other of state.sessions.values()) {
      if (other.userId === caller.id && other !== session) revokeSession(state, other);
    }
  },

  getProfile: ({ state, caller }) => ({
    user: caller,
    agency: getRecord(state.agencies, caller.agencyId),
  }),
} satisfies HandlerGroup;
