import { z } from 'zod';

import { clientSummarySchema } from './client';
import { reviewSchema } from './clock-event';
import { createTextSchema, idSchema, instantInputSchema, instantSchema } from './primitives';
import { userSummarySchema } from './user';

export const INCIDENT_TYPES = [
  'fall',
  'injury',
  'medication',
  'behavior',
  'property',
  'other',
] as const;
export const INCIDENT_SEVERITIES = ['low', 'medium', 'high'] as const;
export const MAX_INCIDENT_DESCRIPTION_LENGTH = 4000;
export const MAX_INCIDENT_PHOTOS = 5;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PIXELS = 2048;

export const incidentSchema = z.object({
  id: idSchema,
  shiftId: idSchema.nullable(),
  clientId: idSchema,
  client: clientSummarySchema,
  reporterId: idSchema,
  reporter: userSummarySchema,
  type: z.enum(INCIDENT_TYPES),
  severity: z.enum(INCIDENT_SEVERITIES),
  occurredAt: instantSchema,
  description: z.string(),
  /** Photos that the server has received. */
  photoKeys: z.array(idSchema),
  /** Photos that the report declared and the server has not received. */
  pendingPhotoIds: z.array(idSchema),
  status: z.enum(['queued', 'submitted', 'reviewed']),
  reviewerId: idSchema.nullable(),
  review: reviewSchema.nullable(),
  createdAt: instantSchema,
});

export const createIncidentSchema = z.object({
  id: idSchema,
  shiftId: idSchema.nullable(),
  clientId: idSchema,
  type: z.enum(INCIDENT_TYPES, 'Choose what kind of incident it was.'),
  severity: z.enum(INCIDENT_SEVERITIES, 'Choose how serious it was.'),
  occurredAt: instantInputSchema,
  description: createTextSchema({
    min: 10,
    max: MAX_INCIDENT_DESCRIPTION_LENGTH,
    tooShortMessage: 'Describe what happened in at least 10 characters.',
  }),
  photoIds: z
    .array(idSchema)
    .max(MAX_INCIDENT_PHOTOS, `You can attach up to ${MAX_INCIDENT_PHOTOS} photos.`)
    .refine((ids) => new Set(ids).size === ids.length, 'Attach each photo only once.'),
});

export const photoUploadResultSchema = z.object({ photoKey: idSchema, incident: incidentSchema });

export type Incident = z.infer<typeof incidentSchema>;
export type IncidentInput = z.infer<typeof createIncidentSchema>;
export type IncidentType = Incident['type'];
export type IncidentSeverity = Incident['severity'];
