import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Column } from '@/components/atoms/layout';
import { SPACING } from '@/constants/theme';

export interface FieldFrameProps {
  label: string;
  /** Shown below the control unless there is an error. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  return (
    <Column gap="xs" style={styles.frame}>
      <AppText variant="bodyStrong">{label}</AppText>
      {children}
      {error !== undefined && (
        <AppText variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { marginBottom: SPACING.sm } });
