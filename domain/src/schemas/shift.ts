import { z } from 'zod';

import { serviceCodeSchema } from './agency';
import { clientSummarySchema } from './client';
import {
  createRequiredTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from './primitives';
import { userSummarySchema } from './user';
import { DAY_MS } from '../time/instant';

export const MAX_SHIFT_DURATION_MS = DAY_MS;
export const SHIFT_STATUSES = [
  'scheduled',
  'in_progress',
  'completed',
  'missed',
  'cancelled',
] as const;

export const shiftSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  clientId: idSchema,
  caregiverId: idSchema,
  start: instantSchema,
  end: instantSchema,
  tasks: z.array(z.string()),
  status: z.enum(SHIFT_STATUSES),
  serviceCode: z.string(),
  replacesShiftId: idSchema.nullable(),
  /** Strictly increases with every change to the shift, its status included. */
  updatedAt: instantSchema,
});

/** Identifies the visit on records that are listed without their shift. */
export const shiftSummarySchema = shiftSchema
  .pick({ id: true, start: true, end: true })
  .extend({ client: clientSummarySchema, caregiver: userSummarySchema });

function checkShiftTimes(
  { start, end }: { start: string; end: string },
  context: z.RefinementCtx,
): void {
  const durationMs = Date.parse(end) - Date.parse(start);
  if (durationMs <= 0) {
    context.addIssue({
      code: 'custom',
      path: ['end'],
      message: 'The end must be after the start.',
    });
  } else if (durationMs > MAX_SHIFT_DURATION_MS) {
    const message = 'A shift can last at most 24 hours.';
    context.addIssue({ code: 'custom', path: ['end'], message });
  }
}

const shiftFieldsSchema = z.object({
  start: instantInputSchema,
  end: instantInputSchema,
  tasks: z.array(createRequiredTextSchema(200, 'Enter the task.')).max(50, 'Use at most 50 tasks.'),
  serviceCode: serviceCodeSchema.optional(),
});

/** Validates the times that result from applying an update to the stored shift. */
export const shiftTimesSchema = shiftFieldsSchema
  .pick({ start: true, end: true })
  .superRefine(checkShiftTimes);

export const createShiftSchema = shiftFieldsSchema
  .extend({
    id: idSchema,
    clientId: idSchema,
    caregiverId: idSchema,
    replacesShiftId: idSchema.nullish(),
  })
  .superRefine(checkShiftTimes);

export const updateShiftSchema = shiftFieldsSchema.partial();

export type Shift = z.infer<typeof shiftSchema>;
export type ShiftStatus = Shift['status'];
export type ShiftSummary = z.infer<typeof shiftSummarySchema>;
