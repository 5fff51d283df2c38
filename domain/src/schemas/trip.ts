import { z } from 'zod';

import { clientSummarySchema } from './client';
import {
  createRequiredTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from './primitives';

export const TRIP_PURPOSES = ['transport', 'pickup'] as const;
export const MAX_TRIP_MILES = 500;

export const tripSchema = z.object({
  id: idSchema,
  userId: idSchema,
  clientId: idSchema.nullable(),
  client: clientSummarySchema.nullable(),
  purpose: z.enum(TRIP_PURPOSES),
  fromText: z.string(),
  toText: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  miles: z.number(),
  createdAt: instantSchema,
});

const tripTimesSchema = z.object({ startAt: instantInputSchema, endAt: instantInputSchema });

export const createTripSchema = tripTimesSchema
  .extend({
    id: idSchema,
    clientId: idSchema.nullable(),
    purpose: z.enum(TRIP_PURPOSES, 'Choose the trip’s purpose.'),
    fromText: createRequiredTextSchema(300, 'Enter where the trip started.'),
    toText: createRequiredTextSchema(300, 'Enter where the trip ended.'),
    miles: z.number(`Miles must be from 0 to ${MAX_TRIP_MILES}.`).min(0).max(MAX_TRIP_MILES),
  })
  .refine(({ startAt, endAt }) => endAt > startAt, {
    path: ['endAt'],
    error: 'The end time must be after the start time.',
    // Reports the order of the times even while other fields are invalid.
    when: ({ value }) => tripTimesSchema.safeParse(value).success,
  });

export type Trip = z.infer<typeof tripSchema>;
export type TripInput = z.infer<typeof createTripSchema>;
export type TripPurpose = Trip['purpose'];
