import type { RouteInput, RouteName, RouteResponse } from '@home-care-clock/domain';
import { useQueryClient } from '@tanstack/react-query';

import { useStoreDispatch } from '@/hooks/use-store';
import { sendApiRequest, syncNow } from '@/store/thunks/sync';

export interface Api {
  /** Needs a connection. */
  sendRequest: <Name extends RouteName>(
    routeName: Name,
    input: RouteInput<Name>,
  ) => Promise<RouteResponse<Name>>;
  /** Reloads what a write may have changed. */
  reloadData: () => void;
}

export function useApi(): Api {
  const dispatch = useStoreDispatch();
  const queryClient = useQueryClient();
  return {
    sendRequest: (routeName, input) => dispatch(sendApiRequest(routeName, input)),
    reloadData() {
      void queryClient.invalidateQueries();
      void dispatch(syncNow());
    },
  };
}
