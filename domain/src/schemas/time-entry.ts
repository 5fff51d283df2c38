import { z } from 'zod';

import { clockEventSchema, clockFlagSchema } from './clock-event';
import { idSchema, instantSchema } from './primitives';
import { shiftSchema, shiftSummarySchema } from './shift';

export const timeEntrySchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  userId: idSchema,
  clockInId: idSchema,
  clockOutId: idSchema.nullable(),
  clockInAt: instantSchema,
  clockOutAt: instantSchema.nullable(),
  minutes: z.int(),
  status: z.enum(['open', 'closed', 'corrected']),
});

export const timeEntryDetailSchema = timeEntrySchema.extend({
  /** Flags of every clock event of the shift. */
  flags: z.array(clockFlagSchema),
  /** Minutes that an entry with an earlier clock-in already counts. */
  overlapMinutes: z.int(),
  shift: shiftSummarySchema,
});

export const clockEventResultSchema = z.object({
  clockEvent: clockEventSchema,
  timeEntry: timeEntrySchema.nullable(),
  shiftStatus: shiftSchema.shape.status,
});

export type TimeEntry = z.infer<typeof timeEntrySchema>;
export type TimeEntryDetail = z.infer<typeof timeEntryDetailSchema>;
export type ClockEventResult = z.infer<typeof clockEventResultSchema>;
