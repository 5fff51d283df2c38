export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

/** What an input component needs. */
export interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
}

/** What a form component needs. */
export interface Form<Values> {
  values: Values;
  getField: <Name extends keyof Values & string>(name: Name) => Field<Values[Name]>;
  submitForm: () => void;
  isSubmitting: boolean;
  hasVisibleErrors: boolean;
  /** A failure that belongs to no field. */
  formError: string | null;
}

/** A form whose values are kept on the phone as they are typed. */
export interface DraftForm<Values> extends Form<Values> {
  hasDraft: boolean;
  discardDraft: () => void;
}

/** Thrown by a submit handler to show `message`, written for users, at `field` or on the form. */
export class FormError extends Error {
  readonly field?: string;

  constructor(message: string, field?: string) {
    super(message);
    this.name = 'FormError';
    this.field = field;
  }
}

export const STORAGE_FAILURE_MESSAGE =
  'This couldn’t be saved on your phone. Free up some storage space and try again.';
