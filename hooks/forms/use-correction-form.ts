import { useServices } from '@/contexts/services-context';
import { goBack } from '@/hooks/navigation';
import { useApi } from '@/hooks/remote/use-api';
import { useStoreSelector } from '@/hooks/use-store';
import { getDraftKey } from '@/lib/drafts/draft';
import {
  buildCorrectionInput,
  type CorrectionFormValues,
  getCorrectionDefaults,
  validateCorrectionForm,
} from '@/lib/forms/correction-form';
import type { DraftForm } from '@/lib/forms/form';
import type { OutboxRecord } from '@/lib/outbox/outbox-record';
import type { Clock } from '@/lib/services';
import type { Visit } from '@/lib/visits/visit';
import { selectVisits } from '@/store/selectors/visits';

import { type DraftFormOptions, useDraftForm } from './use-draft-form';
import { useRecordForm, useRejectedRecord } from './use-record-form';

type SharedOptions = Omit<DraftFormOptions<CorrectionFormValues>, 'draftKey' | 'submitValues'>;

function getSharedOptions(visit: Visit, allVisits: readonly Visit[], clock: Clock): SharedOptions {
  return {
    initialValues: getCorrectionDefaults(visit, clock.getCurrentTime()),
    dependentFields: ['proposedIn', 'proposedOut'],
    validateValues: (values, id) =>
      validateCorrectionForm(values, { visit, allVisits, id, now: clock.getCurrentTime() }),
  };
}

function getRejectedValues(record: OutboxRecord | undefined): Partial<CorrectionFormValues> {
  if (record?.type === 'clockEvent') {
    return {
      [record.payload.kind === 'in' ? 'proposedIn' : 'proposedOut']: record.payload.deviceTime,
    };
  }
  return record?.type === 'correction'
    ? { ...record.payload, isVoid: record.payload.proposedIn === record.payload.proposedOut }
    : {};
}

/** The caregiver's own request. It works offline. */
export function useCorrectionForm(visit: Visit): DraftForm<CorrectionFormValues> {
  const { clock } = useServices();
  const allVisits = useStoreSelector(selectVisits);
  const options = getSharedOptions(visit, allVisits, clock);
  const rejectedValues = getRejectedValues(useRejectedRecord());
  return useRecordForm({
    ...options,
    formType: 'correction',
    initialValues: { ...options.initialValues, ...rejectedValues },
    buildBatch: (values, id) => [
      {
        type: 'correction',
        payload: buildCorrectionInput(values, {
          visit,
          allVisits,
          id,
          now: clock.getCurrentTime(),
        }),
      },
    ],
  });
}

/** A coordinator's request on a caregiver's behalf. It needs a connection. */
export function useCoordinatorCorrectionForm(visit: Visit): DraftForm<CorrectionFormValues> {
  const { clock } = useServices();
  const { sendRequest, reloadData } = useApi();
  return useDraftForm({
    ...getSharedOptions(visit, [], clock),
    draftKey: getDraftKey('correction', visit.shift.id),
    async submitValues(values, id) {
      await sendRequest('createCorrection', {
        body: buildCorrectionInput(values, {
          visit,
          allVisits: [],
          id,
          now: clock.getCurrentTime(),
        }),
      });
      reloadData();
      goBack();
    },
  });
}
