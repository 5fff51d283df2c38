import { type FieldInputProps, useField, useFormikContext } from 'formik';
import { type AriaAttributes, type ReactNode, useId } from 'react';

export interface FieldProps {
  /** The dotted path of the value in the form. */
  name: string;
  label: string;
  isOptional?: boolean;
  hint?: ReactNode;
}

type ControlProps = FieldInputProps<string> & AriaAttributes & { id: string; className: string };

interface FieldLayoutProps extends FieldProps {
  renderControl: (controlProps: ControlProps) => ReactNode;
}

/** Binds a control to the form, with its label, error and hint. */
export function FieldLayout({
  name,
  label,
  isOptional = false,
  hint,
  renderControl,
}: FieldLayoutProps): ReactNode {
  const id = useId();
  const { submitCount } = useFormikContext();
  const [inputProps, { error, touched, value }] = useField<string>(name);
  // Leaving a field empty is an error only once the form has been submitted.
  const visibleError = submitCount > 0 || (touched && value !== '') ? error : undefined;

  return (
    <div className="field">
      <div className="field-heading">
        <label htmlFor={id}>{label}</label>
        {isOptional && <span className="caption">Optional</span>}
      </div>
      {renderControl({
        ...inputProps,
        id,
        className: 'control',
        'aria-required': !isOptional,
        'aria-invalid': visibleError !== undefined,
        'aria-describedby': `${id}-description`,
      })}
      <div id={`${id}-description`} className="field-description caption">
        {visibleError && <p className="field-error">{visibleError}</p>}
        {hint && <p>{hint}</p>}
      </div>
    </div>
  );
}
