import {
  clockEventSchema,
  correctionSchema,
  incidentSchema,
  instantSchema,
  noteSchema,
  notificationSchema,
  profileSchema,
  shiftDetailSchema,
  tripSchema,
} from '@home-care-clock/domain';
import { z } from 'zod';

import type { CollectionChanges, Collections, EntityStore } from '@/lib/storage/entity-store';

const cachedShiftSchema = shiftDetailSchema.omit({ clockEvents: true, timeEntry: true });

const cachedVisitSchema = z.object({
  /** Null when a clock event was acknowledged before its shift was downloaded. */
  shift: cachedShiftSchema.nullable(),
  clockEvents: z.array(clockEventSchema),
});

const cacheMetadataSchema = z.object({
  profile: profileSchema.nullable(),
  /** The ranges whose shifts have all been downloaded, disjoint and in order. */
  downloadedRanges: z.array(z.object({ from: instantSchema, to: instantSchema })),
  /** Device time of the last complete download. */
  lastSyncAt: z.number().nullable(),
});

export const CACHE_SCHEMAS = {
  visits: cachedVisitSchema,
  corrections: correctionSchema,
  notes: noteSchema,
  incidents: incidentSchema,
  trips: tripSchema,
  notifications: notificationSchema,
  metadata: cacheMetadataSchema,
};

export type CachedShift = z.infer<typeof cachedShiftSchema>;
export type CachedVisit = z.infer<typeof cachedVisitSchema>;
export type CacheMetadata = z.infer<typeof cacheMetadataSchema>;
export type CacheData = Collections<typeof CACHE_SCHEMAS>;
export type CacheChanges = CollectionChanges<typeof CACHE_SCHEMAS>;
export type Cache = EntityStore<typeof CACHE_SCHEMAS>;
