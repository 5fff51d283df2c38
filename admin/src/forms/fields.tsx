import { ChevronDown, Eye, EyeOff } from 'lucide-react';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { FieldLayout, type FieldProps } from './field-layout';
import { Button } from '../components/button';

type InputProps = Pick<ComponentProps<'input'>, 'type' | 'inputMode' | 'autoComplete'>;

export function TextField({
  type,
  inputMode,
  autoComplete = 'off',
  ...fieldProps
}: FieldProps & InputProps): ReactNode {
  const inputProps = { type, inputMode, autoComplete, spellCheck: false };
  return (
    <FieldLayout
      {...fieldProps}
      renderControl={(controlProps) => <input {...controlProps} {...inputProps} />}
    />
  );
}

export function MultilineField(fieldProps: FieldProps): ReactNode {
  return (
    <FieldLayout
      {...fieldProps}
      renderControl={(controlProps) => <textarea {...controlProps} rows={5} />}
    />
  );
}

export function SelectField({
  children,
  ...fieldProps
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <FieldLayout
      {...fieldProps}
      renderControl={(controlProps) => (
        <div className="control-group">
          <select {...controlProps}>{children}</select>
          <ChevronDown />
        </div>
      )}
    />
  );
}

export function SelectOptions({
  labelByValue,
}: {
  labelByValue: Record<string, string>;
}): ReactNode {
  return Object.entries(labelByValue).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

export function PasswordField({
  autoComplete,
  ...fieldProps
}: FieldProps & { autoComplete: 'current-password' | 'new-password' }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FieldLayout
      {...fieldProps}
      renderControl={(controlProps) => (
        <div className="control-group">
          <input
            {...controlProps}
            type={isVisible ? 'text' : 'password'}
            autoComplete={autoComplete}
            autoCapitalize="none"
            spellCheck={false}
          />
          <Button
            variant="text"
            icon={isVisible ? EyeOff : Eye}
            aria-label={isVisible ? 'Hide password' : 'Show password'}
            onClick={() => setIsVisible(!isVisible)}
          />
        </div>
      )}
    />
  );
}
