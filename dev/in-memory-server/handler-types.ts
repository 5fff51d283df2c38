import type { ApiRoutes, RouteName, RouteRequest, RouteResponse } from '@home-care-clock/domain';

import type { ServerState, StoredSession, StoredUser } from './server-state';

export interface PublicContext {
  state: ServerState;
  now: number;
  /** The parts of a multipart body. */
  parts: Record<string, string | ArrayBuffer>;
  /** Makes the status 201. */
  markCreated(): void;
}

export interface CallerContext extends PublicContext {
  caller: StoredUser;
  session: StoredSession;
}

/** Every route that the phone app can call. Admin routes belong to the console. */
export type RouteHandlers = {
  [Name in RouteName as ApiRoutes[Name]['access'] extends 'admin' ? never : Name]: (
    context: ApiRoutes[Name]['access'] extends 'public' ? PublicContext : CallerContext,
    request: RouteRequest<Name>,
  ) => RouteResponse<Name>;
};

/** Handlers are synchronous and check before they write, which makes each request atomic. */
export type HandlerGroup = Partial<RouteHandlers>;
