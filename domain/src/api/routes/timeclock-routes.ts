import { refreshSchema } from '../../schemas/auth';
import {
  clockEventDetailSchema,
  clockEventSchema,
  createClockEventSchema,
  createReviewSchema,
} from '../../schemas/clock-event';
import {
  correctionDecisionSchema,
  correctionDetailSchema,
  createCorrectionSchema,
} from '../../schemas/correction';
import { clockEventResultSchema, timeEntryDetailSchema } from '../../schemas/time-entry';
import { createPageSchema } from '../pagination';
import { clockEventQuerySchema, correctionQuerySchema, timeEntryQuerySchema } from '../queries';
import { idParamsSchema, type RouteTable } from '../route-definition';

export const TIMECLOCK_ROUTES = {
  createClockEvent: {
    method: 'POST',
    path: '/clock-events',
    access: 'caregiver',
    summary: 'Store a clock event for a shift assigned to the caller',
    body: createClockEventSchema,
    response: clockEventResultSchema,
    createsRecord: true,
  },
  recoverClockEvent: {
    method: 'POST',
    path: '/clock-events/recovery',
    access: 'public',
    summary: 'Store a clock event that was recorded before the account was deactivated',
    body: refreshSchema.extend({ clockEvent: createClockEventSchema }),
    response: clockEventSchema.pick({ id: true }),
    createsRecord: true,
  },
  listClockEvents: {
    method: 'GET',
    path: '/clock-events',
    access: 'caregiver',
    summary: 'List the clock events of a shift or, for coordinators, those that need review',
    query: clockEventQuerySchema,
    response: createPageSchema(clockEventDetailSchema),
  },
  reviewClockEvent: {
    method: 'POST',
    path: '/clock-events/:id/review',
    access: 'coordinator',
    summary: 'Mark a clock event reviewed',
    params: idParamsSchema,
    body: createReviewSchema,
    response: clockEventDetailSchema,
  },
  listTimeEntries: {
    method: 'GET',
    path: '/time-entries',
    access: 'caregiver',
    summary: 'List time entries by clock-in time',
    query: timeEntryQuerySchema,
    response: createPageSchema(timeEntryDetailSchema),
  },
  createCorrection: {
    method: 'POST',
    path: '/corrections',
    access: 'caregiver',
    summary: 'Request a correction',
    body: createCorrectionSchema,
    response: correctionDetailSchema,
    createsRecord: true,
  },
  listCorrections: {
    method: 'GET',
    path: '/corrections',
    access: 'caregiver',
    summary: 'List correction requests',
    query: correctionQuerySchema,
    response: createPageSchema(correctionDetailSchema),
  },
  getCorrection: {
    method: 'GET',
    path: '/corrections/:id',
    access: 'caregiver',
    summary: 'Get a correction request',
    params: idParamsSchema,
    response: correctionDetailSchema,
  },
  decideCorrection: {
    method: 'POST',
    path: '/corrections/:id/decision',
    access: 'coordinator',
    summary: 'Approve or reject a correction request',
    params: idParamsSchema,
    body: correctionDecisionSchema,
    response: correctionDetailSchema,
  },
} as const satisfies RouteTable;
