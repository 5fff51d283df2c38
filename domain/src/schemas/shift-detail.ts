import { z } from 'zod';

import { clientSchema, clientSummarySchema } from './client';
import { clockEventSchema } from './clock-event';
import { shiftSchema } from './shift';
import { timeEntrySchema } from './time-entry';
import { userSummarySchema } from './user';

export const shiftDetailSchema = shiftSchema.extend({
  client: z.union([clientSchema, clientSummarySchema]),
  caregiver: userSummarySchema,
  clockEvents: z.array(clockEventSchema),
  timeEntry: timeEntrySchema.nullable(),
});

export type ShiftDetail = z.infer<typeof shiftDetailSchema>;
