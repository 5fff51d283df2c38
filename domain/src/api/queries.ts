import { z } from 'zod';

import { pageQuerySchema } from './pagination';
import { correctionStatusSchema } from '../schemas/correction';
import { createTextSchema, idSchema, instantInputSchema } from '../schemas/primitives';

const booleanParameterSchema = z.enum(['true', 'false']).transform((value) => value === 'true');

/** `from` and `to` bound a half-open range. */
const rangeQuerySchema = pageQuerySchema.extend({
  from: instantInputSchema,
  to: instantInputSchema,
});
const optionalRangeQuerySchema = rangeQuerySchema.partial({ from: true, to: true });

/** `userId` narrows a coordinator's list to one user's records. */
const recordQuerySchema = optionalRangeQuerySchema.extend({ userId: idSchema.optional() });
const visitRecordQuerySchema = recordQuerySchema.extend({ shiftId: idSchema.optional() });

export const shiftQuerySchema = rangeQuerySchema.extend({ caregiverId: idSchema.optional() });

/** The range applies to `clockInAt`. */
export const timeEntryQuerySchema = rangeQuerySchema.extend({ userId: idSchema.optional() });

export const clockEventQuerySchema = pageQuerySchema
  .extend({ shiftId: idSchema.optional(), needsReview: booleanParameterSchema.optional() })
  .refine(({ shiftId, needsReview }) => shiftId !== undefined || needsReview === true, {
    path: ['shiftId'],
    error: 'shiftId or needsReview=true is required',
  });

/** The range applies to the start of the correction's shift. */
export const correctionQuerySchema = visitRecordQuerySchema.extend({
  status: correctionStatusSchema.optional(),
});

/** The range applies to the start of the note's shift, and `userId` to its caregiver. */
export const noteQuerySchema = visitRecordQuerySchema;

/** The range applies to `occurredAt`. With `needsReview=true`, high severity sorts first. */
export const incidentQuerySchema = visitRecordQuerySchema.extend({
  needsReview: booleanParameterSchema.optional(),
});

/** The range applies to `startAt`. */
export const tripQuerySchema = recordQuerySchema;

export const directoryQuerySchema = pageQuerySchema.extend({
  search: createTextSchema({ max: 200 }).optional(),
  active: booleanParameterSchema.optional(),
});

export const reportQuerySchema = rangeQuerySchema
  .pick({ from: true, to: true })
  .refine(({ from, to }) => from < to, {
    path: ['to'],
    error: 'The last day can’t be before the first.',
  });
