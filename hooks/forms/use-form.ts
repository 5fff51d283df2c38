import { type FormikErrors, useFormik } from 'formik';
import { useState } from 'react';

import { describeFailure } from '@/lib/forms/describe-failure';
import { type FieldErrors, type Form, FormError } from '@/lib/forms/form';

export type FormValues = Record<string, unknown>;

export interface FormOptions<Values> {
  initialValues: Values;
  validateValues: (values: Values) => FieldErrors<Values>;
  /** A rejection is shown on the form, and the values are kept. */
  submitValues: (values: Values) => Promise<void>;
  /** Fields whose error shows at once, because another field can cause it. */
  dependentFields?: (keyof Values)[];
}

export function useForm<Values extends FormValues>(options: FormOptions<Values>): Form<Values> {
  const { initialValues, validateValues, submitValues, dependentFields = [] } = options;
  const [failure, setFailure] = useState<{
    values: Values;
    message: string;
    field?: string;
  } | null>(null);
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    validate: (values) => validateValues(values) as FormikErrors<Values>,
    async onSubmit(values) {
      setFailure(null);
      await submitValues(values).catch((error: unknown) => {
        const field = error instanceof FormError ? error.field : undefined;
        setFailure({ values, field, message: describeFailure(error) });
      });
    },
  });

  const { values, touched, submitCount, isSubmitting } = formik;
  const errors = validateValues(values);
  const currentFailure = failure?.values === values ? failure : null;
  const isErrorVisible = (name: string): boolean =>
    submitCount > 0 ||
    dependentFields.includes(name) ||
    (touched[name] === true && values[name] !== '');

  return {
    values,
    isSubmitting,
    hasVisibleErrors: Object.keys(errors).some(isErrorVisible),
    formError: currentFailure && !currentFailure.field ? currentFailure.message : null,
    submitForm() {
      if (!isSubmitting) void formik.submitForm();
    },
    getField(name) {
      const validationError = isErrorVisible(name) ? errors[name] : undefined;
      return {
        value: values[name],
        onChange: (value) => void formik.setFieldValue(name, value),
        onBlur: () => void formik.setFieldTouched(name),
        error: currentFailure?.field === name ? currentFailure.message : validationError,
      };
    },
  };
}
