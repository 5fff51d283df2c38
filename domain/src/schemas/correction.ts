import { z } from 'zod';

import { clockEventSchema, MAX_COMMENT_LENGTH } from './clock-event';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from './primitives';
import { shiftSummarySchema } from './shift';
import { userSummarySchema } from './user';

export const correctionStatusSchema = z.enum(['pending', 'approved', 'rejected']);

export const correctionSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  timeEntryId: idSchema.nullable(),
  /** The caregiver whose hours are corrected. */
  userId: idSchema,
  createdBy: idSchema,
  proposedIn: instantSchema,
  proposedOut: instantSchema,
  reason: z.string(),
  status: correctionStatusSchema,
  reviewerId: idSchema.nullable(),
  reviewerComment: z.string().nullable(),
  reviewedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

export const correctionDetailSchema = correctionSchema.extend({
  shift: shiftSummarySchema,
  reviewer: userSummarySchema.nullable(),
  /** Every clock event of the shift, including those received after the request. */
  clockEvents: z.array(clockEventSchema),
});

/** The rules on the proposed times depend on the current time; see `validateCorrectionTimes`. */
export const createCorrectionSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  proposedIn: instantInputSchema,
  proposedOut: instantInputSchema,
  reason: createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Say why the times need to change.'),
});

export const correctionDecisionSchema = z.object({
  id: idSchema,
  status: correctionStatusSchema.exclude(['pending']),
  reviewerComment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
});

export type Correction = z.infer<typeof correctionSchema>;
export type CorrectionDetail = z.infer<typeof correctionDetailSchema>;
export type CorrectionInput = z.infer<typeof createCorrectionSchema>;
export type CorrectionStatus = Correction['status'];
