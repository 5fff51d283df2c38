import { router, useLocalSearchParams } from 'expo-router';

import type { VisitFormType } from '@/hooks/navigation';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import { getDraftKey } from '@/lib/drafts/draft';
import type { DraftForm } from '@/lib/forms/form';
import { logError } from '@/lib/log-error';
import type { RecordBatch } from '@/lib/outbox/outbox';
import type { OutboxRecord } from '@/lib/outbox/outbox-record';
import { selectRejectedRecords } from '@/store/selectors/outbox';
import { discardRejectedRecord, submitRecords } from '@/store/thunks/records';

import { type DraftFormOptions, useDraftForm } from './use-draft-form';
import type { FormValues } from './use-form';

type VisitFormParams = { id: string; rejectedId?: string };

/** The rejected record that the current form route edits, if any. */
export function useRejectedRecord(): OutboxRecord | undefined {
  const { rejectedId } = useLocalSearchParams<VisitFormParams>();
  return useStoreSelector((state) =>
    selectRejectedRecords(state).find(({ payload }) => payload.id === rejectedId),
  );
}

export interface RecordFormOptions<Values> extends Omit<
  DraftFormOptions<Values>,
  'draftKey' | 'submitValues'
> {
  formType: VisitFormType;
  buildBatch: (values: Values, recordId: string) => RecordBatch;
}

/** A form that submits through the outbox and then shows the record with its status. */
export function useRecordForm<Values extends FormValues>({
  formType,
  buildBatch,
  ...options
}: RecordFormOptions<Values>): DraftForm<Values> {
  const dispatch = useStoreDispatch();
  const { id: shiftId, rejectedId } = useLocalSearchParams<VisitFormParams>();
  return useDraftForm({
    ...options,
    draftKey: getDraftKey(formType, rejectedId ?? shiftId),
    async submitValues(values, id) {
      await dispatch(submitRecords(buildBatch(values, id)));
      if (rejectedId) await dispatch(discardRejectedRecord(rejectedId)).catch(logError);
      router.replace({ pathname: '/record/[id]', params: { id } });
    },
  });
}
