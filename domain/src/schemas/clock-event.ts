import { z } from 'zod';

import {
  createOptionalTextSchema,
  deviceInstantInputSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from './primitives';
import { shiftSummarySchema } from './shift';
import { userSummarySchema } from './user';

export const MAX_COMMENT_LENGTH = 1000;

export const CLOCK_FLAGS = [
  'late',
  'offline',
  'outside_geofence',
  'noLocation',
  'sync_delay',
  'clock_skew',
  'low_accuracy',
  'mock_location',
  'late_clock_out',
  'rule_violation',
] as const;

/** In order of precedence: an event records the first one that applies. */
export const VIOLATION_CODES = [
  'shift_cancelled',
  'shift_moved',
  'shift_missed',
  'time_entry_already_open',
  'time_entry_overlap',
  'already_clocked_in',
  'already_clocked_out',
  'not_clocked_in',
  'account_deactivated',
] as const;

export const clockFlagSchema = z.enum(CLOCK_FLAGS);
export const clockKindSchema = z.enum(['in', 'out']);

export const clockEventSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  userId: idSchema,
  kind: clockKindSchema,
  deviceTime: instantSchema,
  deviceSentAt: instantSchema.nullable(),
  /** Null only on the phone, until the server acknowledges the event. */
  serverTime: instantSchema.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  distanceM: z.number().nullable(),
  /** `clientLat`, `clientLng` and `geofenceMeters` are what `distanceM` was measured against. */
  clientLat: z.number().nullable(),
  clientLng: z.number().nullable(),
  geofenceMeters: z.int().nullable(),
  flags: z.array(clockFlagSchema),
  violationCode: z.enum(VIOLATION_CODES).nullable(),
  comment: z.string().nullable(),
  source: z.enum(['device', 'correction']),
  /** The approved request that wrote this event, when `source` is `correction`. */
  correctionId: idSchema.nullable(),
});

export const reviewSchema = z.object({
  id: idSchema,
  reviewer: userSummarySchema,
  comment: z.string().nullable(),
  createdAt: instantSchema,
});

export const clockEventDetailSchema = clockEventSchema.extend({
  shift: shiftSummarySchema,
  review: reviewSchema.nullable(),
});

export const createClockEventSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    kind: clockKindSchema,
    deviceTime: deviceInstantInputSchema,
    deviceSentAt: deviceInstantInputSchema,
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    accuracyM: z.number().nonnegative().nullable(),
    offline: z.boolean(),
    mocked: z.boolean().optional(),
    comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lat'],
    error: 'A location needs both latitude and longitude.',
  });

export const createReviewSchema = z.object({
  id: idSchema,
  comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
});

export type ClockEvent = z.infer<typeof clockEventSchema>;
export type ClockEventDetail = z.infer<typeof clockEventDetailSchema>;
export type ClockEventInput = z.infer<typeof createClockEventSchema>;
/** What the phone captures. `offline` and `deviceSentAt` are added per delivery attempt. */
export type CapturedClockEvent = Omit<ClockEventInput, 'offline' | 'deviceSentAt'>;
export type ClockKind = ClockEvent['kind'];
export type ClockFlag = (typeof CLOCK_FLAGS)[number];
export type ViolationCode = (typeof VIOLATION_CODES)[number];
export type Review = z.infer<typeof reviewSchema>;
