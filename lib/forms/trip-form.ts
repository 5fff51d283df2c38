import {
  createTripSchema,
  parseMiles,
  type TripInput,
  validateFields,
} from '@home-care-clock/domain';

import type { FieldErrors } from './form';

export type TripFormValues = Omit<TripInput, 'id' | 'miles'> & {
  distanceMode: 'miles' | 'odometer';
  miles: string;
  odometerStart: string;
  odometerEnd: string;
};

type DistanceResult = { miles: number } | { errors: FieldErrors<TripFormValues> };

function readDistance(values: TripFormValues): DistanceResult {
  if (values.distanceMode === 'miles') {
    const parsed = parseMiles(values.miles);
    return 'error' in parsed ? { errors: { miles: parsed.error } } : parsed;
  }
  const start = parseMiles(values.odometerStart);
  const end = parseMiles(values.odometerEnd);
  if ('error' in start) return { errors: { odometerStart: start.error } };
  if ('error' in end) return { errors: { odometerEnd: end.error } };
  return end.miles < start.miles
    ? { errors: { odometerEnd: 'The end reading can’t be lower than the start reading.' } }
    : { miles: end.miles - start.miles };
}

/** To a hundredth of a mile. Null while the distance fields are invalid. */
export function getTripMiles(values: TripFormValues): number | null {
  const distance = readDistance(values);
  return 'miles' in distance ? Math.round(distance.miles * 100) / 100 : null;
}

export function validateTripForm(values: TripFormValues, id: string): FieldErrors<TripFormValues> {
  const distance = readDistance(values);
  const { miles: limitError, ...errors } = validateFields(createTripSchema, {
    ...values,
    id,
    miles: getTripMiles(values),
  });
  if ('errors' in distance) return { ...errors, ...distance.errors };
  return limitError
    ? { ...errors, [values.distanceMode === 'miles' ? 'miles' : 'odometerEnd']: limitError }
    : errors;
}

export function parseTripForm(values: TripFormValues, id: string): TripInput {
  return createTripSchema.parse({ ...values, id, miles: getTripMiles(values) });
}
