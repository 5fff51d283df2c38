import { ApiError, describeError, type ErrorCode } from '@home-care-clock/domain';
import {
  type FormikContextType,
  type FormikErrors,
  type FormikValues,
  getIn,
  setIn,
  useFormik,
} from 'formik';

/** Messages by dotted field path. */
type FieldErrors = Record<string, string>;

export interface ApiFormOptions<Values> {
  initialValues: Values;
  validate: (values: Values) => FieldErrors;
  submit: (values: Values) => Promise<void>;
  /** Replaces the standard wording of an error code. */
  messageByErrorCode?: Partial<Record<ErrorCode, string>>;
  /** Shows the message of an error code beside a field. */
  fieldByErrorCode?: Partial<Record<ErrorCode, keyof Values & string>>;
}

// The sign-in dialog covers the form, so this is read after signing in again.
const SESSION_ENDED_MESSAGE = 'Your sign-in ended before this went through. Try again.';

function nestFieldErrors<Values>(fieldErrors: FieldErrors): FormikErrors<Values> {
  // Formik cannot hold a message for both a list and its items, so the items take precedence.
  const paths = Object.keys(fieldErrors);
  return paths
    .filter((path) => !paths.some((otherPath) => otherPath.startsWith(`${path}.`)))
    .reduce((errors, path) => setIn(errors, path, fieldErrors[path]), {});
}

/** A Formik form that shows a failed `submit` beside its field, or else in `status`. */
export function useApiForm<Values extends FormikValues>({
  initialValues,
  validate,
  submit,
  messageByErrorCode,
  fieldByErrorCode,
}: ApiFormOptions<Values>): FormikContextType<Values> {
  return useFormik<Values>({
    initialValues,
    // Validating on blur would erase a server error from a field that has not changed.
    validateOnBlur: false,
    validate: (values) => nestFieldErrors(validate(values)),
    onSubmit: async (values, { setErrors, setStatus }) => {
      setStatus(undefined);
      try {
        await submit(values);
      } catch (error) {
        if (!(error instanceof ApiError)) return setStatus(describeError(error));
        const message =
          { invalid_token: SESSION_ENDED_MESSAGE, ...messageByErrorCode }[error.code] ??
          describeError(error);
        const fieldName = fieldByErrorCode?.[error.code];
        const fieldErrors = fieldName ? { [fieldName]: message } : (error.details.fields ?? {});
        if (Object.keys(fieldErrors).some((path) => getIn(values, path) !== undefined)) {
          setErrors(nestFieldErrors(fieldErrors));
        } else {
          setStatus(message);
        }
      }
    },
  });
}
