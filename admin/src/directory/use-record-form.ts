import type { FormikContextType, FormikValues } from 'formik';
import { useRef, useState } from 'react';

import type { DirectoryRecord, RecordFormDefinition } from './directory-definition';
import { pickChangedFields } from '../forms/pick-changed-fields';
import { useApiForm } from '../forms/use-api-form';

/** A form that updates the changed fields of `record`, or creates one when `record` is null. */
export function useRecordForm<Item extends DirectoryRecord, Values extends FormikValues>(
  definition: RecordFormDefinition<Item, Values>,
  record: Item | null,
  onSaved: (savedRecord: Item) => void,
): FormikContextType<Values> {
  const [id] = useState(() => record?.id ?? crypto.randomUUID());
  const createAttemptCount = useRef(0);
  const initialValues = definition.getInitialValues(record);

  async function saveRecord(values: Values): Promise<Item> {
    if (record) return definition.updateRecord(id, pickChangedFields(values, initialValues));
    createAttemptCount.current += 1;
    const createdRecord = await definition.createRecord(id, values);
    // If an earlier attempt was stored and its response lost, the server ignored these values.
    return createAttemptCount.current > 1 ? definition.updateRecord(id, values) : createdRecord;
  }

  return useApiForm({
    initialValues,
    validate: (values) =>
      record
        ? definition.validateChanges(pickChangedFields(values, initialValues))
        : definition.validateNewRecord(id, values),
    submit: async (values) => onSaved(await saveRecord(values)),
    fieldByErrorCode: definition.fieldByErrorCode,
  });
}
