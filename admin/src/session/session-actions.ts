import { ApiError, hasRole, type RouteInput } from '@home-care-clock/domain';

import { profileQueryOptions } from './profile-query';
import { callApi, sendRequest } from '../api/api-client';
import { queryClient } from '../api/query-client';
import { clearSession, getSession, storeSession } from '../api/session-store';

export const SIGN_OUT_PATH = '/sign-out';

/** Throws `ApiError` with code `forbidden` when `credentials` belong to a user below admin. */
export async function signIn(credentials: RouteInput<'login'>['body']): Promise<void> {
  const authResult = await sendRequest('login', { body: credentials });
  const { user, agency, accessToken } = authResult;
  if (!hasRole(user.role, 'admin')) {
    await sendRequest('logout', {}, { accessToken });
    throw new ApiError('forbidden', `The console requires role admin, received ${user.role}`);
  }
  if (getSession()?.userId !== user.id) queryClient.clear();
  storeSession(authResult);
  queryClient.setQueryData(profileQueryOptions.queryKey, { user, agency });
  void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
}

/** Removes the session from this tab even when the server cannot be reached to revoke it. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([callApi('logout', {})]);
  clearSession();
  queryClient.clear();
}
