import { IANAZone } from 'luxon';
import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
} from './primitives';

export const DEFAULT_GEOFENCE_METERS = 150;
export const DEFAULT_SERVICE_TYPES: ServiceType[] = [{ code: 'T1019', name: 'Personal care' }];
export const PAY_PERIOD_TYPES = ['weekly', 'biweekly', 'semimonthly'] as const;

export const serviceCodeSchema = createRequiredTextSchema(
  20,
  'Enter a service code.',
).toUpperCase();

const serviceTypeSchema = z.object({
  code: serviceCodeSchema,
  name: createRequiredTextSchema(100, 'Enter the service’s name.'),
});

export const agencySchema = z.object({
  id: idSchema,
  name: z.string(),
  geofenceMeters: z.int(),
  timezone: z.string(),
  payPeriodType: z.enum(PAY_PERIOD_TYPES),
  /** The first day of any one pay period. Its weekday also starts the work week. */
  payPeriodAnchorDate: localDateSchema,
  serviceTypes: z.array(serviceTypeSchema),
  phone: z.string(),
});

/** Parses to the canonical zone name, because Hermes rejects aliases such as `US/Eastern`. */
const timezoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine((name) => IANAZone.isValidZone(name), 'Choose a time zone such as America/New_York.')
  .transform(
    (timeZone) => new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone,
  );

export const agencySettingsSchema = z.object({
  name: createRequiredTextSchema(200, 'Enter the agency’s name.'),
  geofenceMeters: z.int('Enter a whole number of meters from 25 to 5,000.').min(25).max(5000),
  timezone: timezoneSchema,
  payPeriodType: z.enum(PAY_PERIOD_TYPES),
  payPeriodAnchorDate: localDateSchema,
  serviceTypes: z
    .array(serviceTypeSchema)
    .min(1, 'Keep at least one service type.')
    .max(50, 'Use at most 50 service types.')
    .refine(
      (serviceTypes) => new Set(serviceTypes.map(({ code }) => code)).size === serviceTypes.length,
      'Each service code can be used only once.',
    ),
  phone: createTextSchema({ max: 40 }),
});

export const updateAgencySchema = agencySettingsSchema.partial();

export type Agency = z.infer<typeof agencySchema>;
export type ServiceType = z.infer<typeof serviceTypeSchema>;
export type PayPeriodType = Agency['payPeriodType'];
