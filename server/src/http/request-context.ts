import type { Caller } from '../auth/caller';
import type { DatabaseConnection } from '../database/connection';

/** What `buildServer` shares with every feature, as `app.services`. */
export interface ServerServices extends DatabaseConnection {
  databaseUrl: string;
  tokenSecret: string;
  getCurrentTime: () => number;
}

export interface PublicContext extends DatabaseConnection {
  tokenSecret: string;
  /** The time of the request in epoch milliseconds. Queries never read the database's clock. */
  now: number;
}

export interface RequestContext extends PublicContext {
  caller: Caller;
}

declare module 'fastify' {
  interface FastifyInstance {
    services: ServerServices;
  }
  interface FastifyRequest {
    /** Null on public routes. */
    caller: Caller | null;
  }
}

export function createPublicContext(services: ServerServices): PublicContext {
  const { database, pool, tokenSecret } = services;
  return { database, pool, tokenSecret, now: services.getCurrentTime() };
}

/** Runs `operation` with a copy of `context` whose `database` is a transaction. */
export function runInTransaction<Result>(
  context: RequestContext,
  operation: (transactionContext: RequestContext) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute((database) => operation({ ...context, database }));
}
