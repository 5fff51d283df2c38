import { useQueryClient } from '@tanstack/react-query';
import type { FormikValues } from 'formik';
import { X } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import type {
  DirectoryDefinition,
  DirectoryRecord,
  RecordFormDefinition,
} from './directory-definition';
import { StatusSection } from './status-section';
import { useRecordForm } from './use-record-form';
import { Button } from '../components/button';
import { Modal } from '../components/modal';
import { useToast } from '../components/toast';
import { ApiForm, FormError, SubmitButton } from '../forms/api-form';
import { DiscardDialog, UnsavedChangesGuard } from '../forms/unsaved-changes-guard';

interface RecordEditorProps<Item extends DirectoryRecord, Values> {
  directory: DirectoryDefinition<Item>;
  recordForm: RecordFormDefinition<Item, Values>;
  /** Null to create a record. */
  record: Item | null;
  onClose: () => void;
}

export function RecordEditor<Item extends DirectoryRecord, Values extends FormikValues>({
  directory,
  recordForm,
  record,
  onClose,
}: RecordEditorProps<Item, Values>): ReactNode {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useRecordForm(recordForm, record, (savedRecord) => {
    void queryClient.invalidateQueries();
    showToast(`${directory.getName(savedRecord)} was ${record ? 'saved' : 'added'}.`);
    onClose();
  });
  const title = `${record ? 'Edit' : 'New'} ${directory.noun}`;

  function requestClose(): void {
    // A save in progress cannot be discarded, and its failure needs the form to show it.
    if (form.isSubmitting) return;
    if (form.dirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Modal variant="drawer" label={title} onDismiss={requestClose} focusesEmptyInput={!record}>
      <ApiForm form={form} className="drawer">
        <div className="drawer-heading">
          <h2>{title}</h2>
          <Button variant="text" icon={X} aria-label="Close" onClick={requestClose} />
        </div>
        <div className="drawer-body stack">
          <recordForm.Fields record={record} />
          {record && <StatusSection directory={directory} record={record} />}
        </div>
        <div className="drawer-footer stack">
          <FormError />
          <div className="button-row">
            <Button onClick={requestClose}>Cancel</Button>
            <SubmitButton>{`Save ${directory.noun}`}</SubmitButton>
          </div>
        </div>
      </ApiForm>
      {form.dirty && <UnsavedChangesGuard />}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />
      )}
    </Modal>
  );
}
