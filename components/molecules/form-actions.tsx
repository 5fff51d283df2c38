import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import type { DraftForm, Form } from '@/lib/forms/form';

import { DiscardButton } from './discard-button';
import { ErrorNotice } from './error-notice';

export interface FormActionsProps<Values> {
  form: Form<Values> | DraftForm<Values>;
  submitLabel: string;
  /** Further buttons, below the submit button. */
  children?: ReactNode;
}

export function FormActions<Values>({
  form,
  submitLabel,
  children,
}: FormActionsProps<Values>): ReactElement {
  return (
    <>
      <ErrorNotice message={form.formError} />
      <Button
        label={submitLabel}
        onPress={form.submitForm}
        isBusy={form.isSubmitting}
        isDisabled={form.hasVisibleErrors}
      />
      {children}
      {'hasDraft' in form && form.hasDraft && (
        <DiscardButton
          label="Delete draft"
          message="What you entered here will be gone."
          onDiscard={form.discardDraft}
        />
      )}
      {form.hasVisibleErrors && (
        <AppText variant="caption" color="danger" isCentered>
          Check the marked fields above.
        </AppText>
      )}
    </>
  );
}
