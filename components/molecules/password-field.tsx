import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/atoms/icon-button';

import { TextField, type TextFieldProps } from './text-field';

export function PasswordField(props: TextFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
