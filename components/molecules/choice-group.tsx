import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Row } from '@/components/atoms/layout';
import { Touchable } from '@/components/atoms/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';
import { useRaisedColor } from '@/contexts/surface-context';
import type { Field } from '@/lib/forms/form';

import { FieldFrame } from './field-frame';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A count below the label. */
  detail?: string;
}

export function listChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export interface ChoiceGroupProps<Value> extends Field<Value> {
  label: string;
  choices: Choice<NoInfer<Value>>[];
  /** `tab` when the choice switches the content below it. */
  choiceRole?: 'radio' | 'tab';
}

export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
  choiceRole = 'radio',
}: ChoiceGroupProps<Value>): ReactElement {
  const palette = usePalette();
  const raisedColor = useRaisedColor();
  return (
    <Row
      role={choiceRole === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role={choiceRole}
            {...(choiceRole === 'tab'
              ? { 'aria-selected': isSelected }
              : { 'aria-checked': isSelected })}
            onPress={() => onChange(choice.value)}
            style={[styles.choice, { backgroundColor: isSelected ? palette.primary : raisedColor }]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} isCentered>
              {choice.label}
            </AppText>
            {choice.detail !== undefined && (
              <AppText variant="numeric" color={isSelected ? 'onPrimary' : 'textMuted'} isCentered>
                {choice.detail}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

export function ChoiceField<Value>(props: ChoiceGroupProps<Value>): ReactElement {
  return (
    <FieldFrame label={props.label} error={props.error}>
      <ChoiceGroup {...props} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    minWidth: '26%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
});
