import { MINUTE_MS } from '@home-care-clock/domain';
import type { FastifyInstance } from 'fastify';

import { streamHoursReport } from './hours-report';
import { streamVisitsReport } from './visits-report';
import { getAgency } from '../auth/queries';
import { connectDatabase } from '../database/connection';
import { registerRoute } from '../http/register-route';

/** Per server process. A further export waits for a connection, then gets a 503. */
export const MAX_CONCURRENT_EXPORTS = 4;
/** A download that transfers nothing for this long is closed, which frees its connection. */
const STALLED_DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

const REPORTS = [
  { routeName: 'exportVisits', streamReport: streamVisitsReport },
  { routeName: 'exportHours', streamReport: streamHoursReport },
] as const;

export function registerReportRoutes(app: FastifyInstance): void {
  // An export holds a connection until its download ends, so it must not share the main pool.
  const exportConnection = connectDatabase(app.services.databaseUrl, {
    max: MAX_CONCURRENT_EXPORTS,
    query_timeout: STALLED_DOWNLOAD_TIMEOUT_MS,
  });
  app.addHook('onClose', () => exportConnection.pool.end());

  for (const { routeName, streamReport } of REPORTS) {
    registerRoute(app, routeName, async ({ database, caller }, { query: range }, reply) => {
      const agency = await getAgency(database, caller.agencyId);
      reply.raw.setTimeout(STALLED_DOWNLOAD_TIMEOUT_MS, () => reply.raw.destroy());
      return streamReport(exportConnection.database, agency, range);
    });
  }
}
