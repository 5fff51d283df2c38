import { createIncidentSchema, toIsoString, validateFields } from '@home-care-clock/domain';

import { useServices } from '@/contexts/services-context';
import type { CachedShift } from '@/lib/cache/cache-schemas';
import type { DraftForm } from '@/lib/forms/form';
import type { IncidentFormValues } from '@/lib/forms/form-values';
import type { RecordContent } from '@/lib/outbox/outbox-record';

import { useRecordForm, useRejectedRecord } from './use-record-form';

export function useIncidentForm({
  id: shiftId,
  clientId,
}: CachedShift): DraftForm<IncidentFormValues> {
  const { clock, crypto } = useServices();
  const rejectedRecord = useRejectedRecord();
  const emptyValues = {
    type: null,
    severity: null,
    occurredAt: toIsoString(clock.getCurrentTime()),
    description: '',
    photoIds: [],
  };
  return useRecordForm<IncidentFormValues>({
    formType: 'incident',
    initialValues: rejectedRecord?.type === 'incident' ? rejectedRecord.payload : emptyValues,
    validateValues: (values, id) => ({
      ...(Date.parse(values.occurredAt) > clock.getCurrentTime() && {
        occurredAt: 'This time is in the future.',
      }),
      ...validateFields(createIncidentSchema, { ...values, id, shiftId, clientId }),
    }),
    buildBatch(values, id) {
      const payload = createIncidentSchema.parse({ ...values, id, shiftId, clientId });
      const photoRecords = payload.photoIds.map((photoId): RecordContent => ({
        type: 'photo',
        payload: { id: crypto.generateUuid(), incidentId: id, photoId },
      }));
      return [{ type: 'incident', payload }, ...photoRecords];
    },
  });
}
