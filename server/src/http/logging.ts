import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import pg from 'pg';

/** `true` logs JSON lines to standard output. */
export type LoggerOption = boolean | { level?: string; stream?: { write(line: string): void } };

/** Omits an error's other properties and PostgreSQL's message, which can quote stored values. */
function serializeError(error: Error): { type: string; message: string; stack: string } {
  const message =
    error instanceof pg.DatabaseError
      ? `SQLSTATE ${[error.code, error.routine, error.table, error.constraint].join(' ').trim()}`
      : error.message;
  const stack = error.stack?.replace(error.message, '') ?? '';
  return { type: error.constructor.name, message, stack };
}

export function buildLoggerOptions(logger: LoggerOption): FastifyServerOptions['logger'] {
  return (
    logger && {
      ...(logger !== true && logger),
      // @fastify/websocket logs the URL of a misdirected upgrade request under this key.
      redact: ['path'],
      serializers: { err: serializeError, req: ({ method }) => ({ method }) },
    }
  );
}

/** Logs one line per response, with the route's pattern: a URL can hold a name or a token. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      userId: request.caller?.id,
    });
    done();
  });
}
