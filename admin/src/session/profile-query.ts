import type { Profile } from '@home-care-clock/domain';
import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import { callApi } from '../api/api-client';

export const profileQueryOptions = queryOptions({
  queryKey: ['profile'],
  queryFn: () => callApi('getProfile', {}),
});

/** The signed-in admin and their agency. `SessionGuard` loads it before any page renders. */
export function useProfile(): Profile {
  return useSuspenseQuery(profileQueryOptions).data;
}
