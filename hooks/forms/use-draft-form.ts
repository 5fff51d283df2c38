import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { goBack } from '@/hooks/navigation';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import { type DraftForm, type FieldErrors, STORAGE_FAILURE_MESSAGE } from '@/lib/forms/form';
import { logError } from '@/lib/log-error';
import { deleteDraft, saveDraft } from '@/store/thunks/records';

import { type FormOptions, type FormValues, useForm } from './use-form';

export interface DraftFormOptions<Values> extends Pick<
  FormOptions<Values>,
  'initialValues' | 'dependentFields'
> {
  draftKey: string;
  validateValues: (values: Values, recordId: string) => FieldErrors<Values>;
  submitValues: (values: Values, recordId: string) => Promise<void>;
}

/**
 * A form that saves its values on every change. `recordId` changes with the values, so that
 * submitting the same values twice makes one record and an edit is never taken for a duplicate.
 */
export function useDraftForm<Values extends FormValues>(
  options: DraftFormOptions<Values>,
): DraftForm<Values> {
  const { draftKey } = options;
  const dispatch = useStoreDispatch();
  const { crypto } = useServices();
  const draft = useStoreSelector((state) => state.userData.drafts.forms[draftKey]);
  const [initialRecordId] = useState(() => crypto.generateUuid());
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isClosedRef = useRef(false);
  const recordId = draft?.recordId ?? initialRecordId;

  function closeDraft(): void {
    isClosedRef.current = true;
    dispatch(deleteDraft(draftKey)).catch(logError);
  }

  const form = useForm<Values>({
    initialValues: { ...options.initialValues, ...draft?.values },
    dependentFields: options.dependentFields,
    validateValues: (values) => options.validateValues(values, recordId),
    async submitValues(values) {
      if (isClosedRef.current) return;
      await options.submitValues(values, recordId);
      closeDraft();
    },
  });

  const [mountedValues] = useState(form.values);
  const handleValuesChange = useEffectEvent((values: Values) => {
    if (values === mountedValues || isClosedRef.current) return;
    dispatch(saveDraft(draftKey, { recordId: crypto.generateUuid(), values })).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  });
  useEffect(() => handleValuesChange(form.values), [form.values]);

  return {
    ...form,
    formError: form.formError ?? (hasSaveFailed ? STORAGE_FAILURE_MESSAGE : null),
    hasDraft: draft !== undefined,
    discardDraft() {
      closeDraft();
      goBack();
    },
  };
}
