import { MINUTE_MS, toIsoString } from '@home-care-clock/domain';

import { useCurrentTime } from '@/hooks/use-current-time';
import type { CachedShift } from '@/lib/cache/cache-schemas';
import type { DraftForm } from '@/lib/forms/form';
import { parseTripForm, type TripFormValues, validateTripForm } from '@/lib/forms/trip-form';

import { useRecordForm, useRejectedRecord } from './use-record-form';

const DEFAULT_TRIP_DURATION_MS = 30 * MINUTE_MS;

export function useTripForm(shift: CachedShift): DraftForm<TripFormValues> {
  const endTime = Math.min(useCurrentTime(MINUTE_MS), Date.parse(shift.end));
  const rejectedRecord = useRejectedRecord();
  return useRecordForm<TripFormValues>({
    formType: 'trip',
    initialValues: {
      purpose: 'transport',
      clientId: shift.clientId,
      fromText: '',
      toText: '',
      startAt: toIsoString(endTime - DEFAULT_TRIP_DURATION_MS),
      endAt: toIsoString(endTime),
      distanceMode: 'miles',
      miles: '',
      odometerStart: '',
      odometerEnd: '',
      ...(rejectedRecord?.type === 'trip' && {
        ...rejectedRecord.payload,
        miles: String(rejectedRecord.payload.miles),
      }),
    },
    dependentFields: ['endAt'],
    validateValues: validateTripForm,
    buildBatch: (values, id) => [
      { type: 'trip', payload: { ...parseTripForm(values, id), shiftId: shift.id } },
    ],
  });
}
