import { removeUnstorableCharacters } from '@home-care-clock/domain';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';
import type { Field } from '@/lib/forms/form';

import { FieldFrame } from './field-frame';
import { useInputAppearance } from './use-input-appearance';

const LINE_HEIGHT = 24;

export interface TextFieldProps extends Field<string>, Omit<TextInputProps, keyof Field<string>> {
  label: string;
  hint?: string;
  /** Above 1, the field is multiline and at least this many lines high. */
  lineCount?: number;
  /** A button inside the field's trailing edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  lineCount = 1,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const appearance = useInputAppearance();
  const isMultiline = lineCount > 1;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <TextInput
          {...inputProps}
          aria-label={label}
          multiline={isMultiline}
          onChangeText={(text) => onChange(removeUnstorableCharacters(text))}
          placeholderTextColor={palette.textMuted}
          style={[
            appearance,
            styles.input,
            { borderColor: error === undefined ? appearance.backgroundColor : palette.danger },
            isMultiline && [styles.multiline, { minHeight: (lineCount + 1) * LINE_HEIGHT }],
            accessory !== undefined && { paddingRight: MIN_TOUCH_SIZE },
          ]}
        />
        {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { borderWidth: 1 },
  multiline: { paddingVertical: SPACING.md, lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
  accessory: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
