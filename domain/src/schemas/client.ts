import { z } from 'zod';

import { serviceCodeSchema } from './agency';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './primitives';

export const clientSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  emergencyContact: z.string(),
  careNotes: z.string(),
  active: z.boolean(),
  medicaidId: z.string().nullable(),
  defaultServiceCode: z.string().nullable(),
});

export const clientSummarySchema = clientSchema.pick({ id: true, name: true });

const clientFieldsSchema = z.object({
  name: createRequiredTextSchema(200, 'Enter the client’s name.'),
  address: createRequiredTextSchema(300, 'Enter the address.'),
  lat: latitudeSchema,
  lng: longitudeSchema,
  phone: createTextSchema({ max: 40 }),
  emergencyContact: createTextSchema({ max: 300 }),
  careNotes: createTextSchema({ max: 5000 }),
  medicaidId: createOptionalTextSchema(50),
  defaultServiceCode: serviceCodeSchema.nullish(),
});

function checkCoordinates(
  { lat, lng }: { lat?: number; lng?: number },
  context: z.RefinementCtx,
): void {
  if ((lat === undefined) !== (lng === undefined)) {
    const message = 'Enter both latitude and longitude.';
    context.addIssue({ code: 'custom', path: ['lat'], message });
  } else if (lat === 0 && lng === 0) {
    const message = '0, 0 is in the ocean. Copy the home’s coordinates from a map app.';
    context.addIssue({ code: 'custom', path: ['lat'], message });
  }
}

export const createClientSchema = clientFieldsSchema
  .extend({ id: idSchema })
  .superRefine(checkCoordinates);

export const updateClientSchema = clientFieldsSchema
  .extend({ active: z.boolean() })
  .partial()
  .superRefine(checkCoordinates);

export type Client = z.infer<typeof clientSchema>;
export type ClientSummary = z.infer<typeof clientSummarySchema>;

/** False for the id-and-name form that a caregiver receives with a cancelled shift. */
export function hasClientDetails(client: Client | ClientSummary): client is Client {
  return 'address' in client;
}
