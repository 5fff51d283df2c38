import { z } from 'zod';

import { correctionStatusSchema } from './correction';
import { idSchema, instantSchema } from './primitives';
import { shiftSummarySchema } from './shift';

export const NOTIFICATION_KINDS = [
  'shift_assigned',
  'shift_changed',
  'shift_cancelled',
  'correction_decided',
] as const;

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  /** The correction's id for `correction_decided`, otherwise the shift's. */
  refId: idSchema,
  read: z.boolean(),
  createdAt: instantSchema,
  shift: shiftSummarySchema,
  correctionStatus: correctionStatusSchema.nullable(),
});

/** Carries no client name, because it can appear on a lock screen. */
export const pushMessageSchema = notificationSchema.pick({ id: true, kind: true, refId: true });

export type InboxNotification = z.infer<typeof notificationSchema>;
export type NotificationKind = InboxNotification['kind'];
export type PushMessage = z.infer<typeof pushMessageSchema>;
