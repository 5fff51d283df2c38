import { HOUR_MS, MINUTE_MS } from '@home-care-clock/domain';
import type { FastifyInstance } from 'fastify';

import { scheduleJob } from './schedule-job';
import { RECOVERY_PERIOD_MS } from '../auth/authenticate';
import { deleteExpiredLoginAttempts } from '../auth/login-throttle';
import { deleteSessionsExpiredBefore } from '../auth/session-queries';
import { markMissedShifts } from '../shifts/missed-shifts';

export function scheduleMaintenanceJobs(app: FastifyInstance): void {
  const { database, getCurrentTime } = app.services;
  scheduleJob(app, 'missed shifts', MINUTE_MS, () => markMissedShifts(database, getCurrentTime()));
  scheduleJob(app, 'expired sign-in records', HOUR_MS, async () => {
    await deleteExpiredLoginAttempts(database, getCurrentTime());
    await deleteSessionsExpiredBefore(database, getCurrentTime() - RECOVERY_PERIOD_MS);
  });
}
