import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { ApiError, SECOND_MS, SERVER_TIME_HEADER } from '@home-care-clock/domain';
import Fastify, { type FastifyInstance, type FastifyReply, LogController } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';

import { registerAdministrationRoutes } from './administration-routes';
import { registerAuthRoutes } from './auth/routes';
import { registerClockEventRoutes } from './clock-events/routes';
import { registerCorrectionRoutes } from './corrections/routes';
import { connectDatabase } from './database/connection';
import { registerConsoleFiles } from './http/console-files';
import { sendErrorResponse } from './http/error-handler';
import { registerHealthRoute } from './http/health-route';
import { buildLoggerOptions, type LoggerOption, registerRequestLog } from './http/logging';
import { registerOpenApi } from './http/openapi';
import { compileValidator } from './http/route-schema';
import { scheduleMaintenanceJobs } from './jobs/maintenance-jobs';
import { registerNotificationRoutes } from './notifications/routes';
import { registerPushSocket } from './push/push-socket';
import { registerPushTokenRoutes } from './push/routes';
import { registerShiftRoutes } from './shifts/routes';
import { registerTimeEntryRoutes } from './time-entries/routes';
import { registerVisitRecordRoutes } from './visit-record-routes';

const MAX_JSON_BODY_BYTES = 64 * 1024;
const PREFLIGHT_CACHE_SECONDS = 7200;
const DATABASE_TIMEOUT_MS = 30 * SECOND_MS;
/** Long enough to receive the largest photo over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 600 * SECOND_MS;

const ROUTE_REGISTRARS: ((app: FastifyInstance) => void | Promise<void>)[] = [
  registerHealthRoute,
  registerAuthRoutes,
  registerShiftRoutes,
  registerClockEventRoutes,
  registerTimeEntryRoutes,
  registerCorrectionRoutes,
  registerNotificationRoutes,
  registerPushTokenRoutes,
  registerVisitRecordRoutes,
  registerAdministrationRoutes,
];

export interface ServerOptions {
  /** A database that `migrateDatabase` has migrated. */
  databaseUrl: string;
  tokenSecret: string;
  /** The server's only source of time, in epoch milliseconds. */
  getCurrentTime?: () => number;
  /** Browser origins that may call the API. Phones and the console need none. */
  corsOrigin?: string | string[] | RegExp | boolean;
  /** Which proxies' `X-Forwarded-For` to trust, as Fastify's option of the same name. */
  trustProxy?: boolean | string;
  logger?: LoggerOption;
  /** The built console, served at `/admin`. */
  consoleDirectory?: string;
}

/** The server, ready to `listen` or `inject`. `close` also closes its database connections. */
export async function buildServer({
  databaseUrl,
  tokenSecret,
  getCurrentTime = Date.now,
  corsOrigin,
  trustProxy = false,
  logger = false,
  consoleDirectory,
}: ServerOptions): Promise<FastifyInstance> {
  const setApiHeaders = (reply: FastifyReply): FastifyReply =>
    reply.header('cache-control', 'no-store').header(SERVER_TIME_HEADER, String(getCurrentTime()));

  const app = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
    logger: buildLoggerOptions(logger),
    logController: new LogController({ disableRequestLogging: true }),
    // During shutdown, a request on an open connection is served and the connection then closes.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      sendErrorResponse(error, request, setApiHeaders(reply)),
  });

  const connection = connectDatabase(databaseUrl, {
    query_timeout: DATABASE_TIMEOUT_MS,
    // Releases a caregiver's lock when the instance that holds it loses its network.
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
  });
  app.decorate('services', { ...connection, databaseUrl, tokenSecret, getCurrentTime });
  app.decorateRequest('caller', null);
  app.addHook('onClose', () => connection.pool.end());

  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
  app.addHook('onRequest', (request, reply, done) => {
    setApiHeaders(reply);
    // HTTP clients give an empty POST a default content type, which Fastify would try to parse.
    if (request.headers['content-length'] === '0') delete request.raw.headers['content-type'];
    done();
  });
  registerRequestLog(app);

  await app.register(helmet);
  if (corsOrigin) {
    await app.register(cors, {
      origin: corsOrigin,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, 'retry-after', 'content-disposition'],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    });
  }
  await registerPushSocket(app);
  await registerOpenApi(app);
  for (const registerRoutes of ROUTE_REGISTRARS) {
    await app.register(async (scope) => registerRoutes(scope));
  }
  if (consoleDirectory) await registerConsoleFiles(app, consoleDirectory);
  scheduleMaintenanceJobs(app);
  return app;
}
