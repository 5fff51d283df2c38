import { Form, type FormikContextType, FormikProvider, useFormikContext } from 'formik';
import { type ReactNode, useEffect, useRef } from 'react';

import { Button } from '../components/button';
import { Notice } from '../components/notice';

interface ApiFormProps<Values> {
  form: FormikContextType<Values>;
  className: string;
  children: ReactNode;
}

/** Provides `form` to its fields, and focuses the first invalid one after a failed submit. */
export function ApiForm<Values>({ form, className, children }: ApiFormProps<Values>): ReactNode {
  const formRef = useRef<HTMLFormElement>(null);
  const { submitCount, isSubmitting } = form;

  useEffect(() => {
    if (submitCount === 0 || isSubmitting) return;
    formRef.current?.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }, [submitCount, isSubmitting]);

  return (
    <FormikProvider value={form}>
      <Form ref={formRef} className={className} noValidate>
        {children}
      </Form>
    </FormikProvider>
  );
}

/** The failure of the last submit, when it belongs to no field. */
export function FormError(): ReactNode {
  const { status } = useFormikContext();
  return status ? <Notice tone="danger">{status}</Notice> : null;
}

export function SubmitButton({ children }: { children: string }): ReactNode {
  const { isSubmitting } = useFormikContext();
  return (
    <Button type="submit" variant="primary" isBusy={isSubmitting}>
      {children}
    </Button>
  );
}
