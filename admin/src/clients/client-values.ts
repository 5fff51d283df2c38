import { type Client, validateFields } from '@home-care-clock/domain';
import type { z } from 'zod';

import { formatCoordinates, parseCoordinates } from './parse-coordinates';

export interface ClientValues {
  name: string;
  address: string;
  /** Latitude and longitude as typed or pasted. */
  coordinates: string;
  phone: string;
  emergencyContact: string;
  careNotes: string;
  medicaidId: string;
  /** Empty for the agency's default. */
  defaultServiceCode: string;
}

export function getClientValues(client: Client | null): ClientValues {
  return {
    name: client?.name ?? '',
    address: client?.address ?? '',
    coordinates: client ? formatCoordinates(client) : '',
    phone: client?.phone ?? '',
    emergencyContact: client?.emergencyContact ?? '',
    careNotes: client?.careNotes ?? '',
    medicaidId: client?.medicaidId ?? '',
    defaultServiceCode: client?.defaultServiceCode ?? '',
  };
}

type ClientInput = Partial<ClientValues> & { id?: string };

/** The unvalidated request body for `values`. It omits coordinates that cannot be read. */
export function buildClientBody({ coordinates = '', ...values }: ClientInput): object {
  const result = parseCoordinates(coordinates);
  return {
    ...values,
    ...('coordinates' in result && result.coordinates),
    ...(values.defaultServiceCode === '' && { defaultServiceCode: null }),
  };
}

/** Field errors of `values` under `schema`, with those of `lat` and `lng` under `coordinates`. */
export function validateClientValues(
  schema: z.ZodType,
  values: ClientInput,
): Record<string, string> {
  const { lat, lng, ...fieldErrors } = validateFields(schema, buildClientBody(values));
  if (values.coordinates === undefined) return fieldErrors;
  const result = parseCoordinates(values.coordinates);
  const coordinatesError = 'error' in result ? result.error : (lat ?? lng);
  return coordinatesError ? { ...fieldErrors, coordinates: coordinatesError } : fieldErrors;
}
