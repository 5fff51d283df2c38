import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Column } from '@/components/atoms/layout';
import { SPACING } from '@/constants/theme';

export interface SectionProps {
  title: string;
  count?: number;
  children?: ReactNode;
}

export function Section({ title, count, children }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <AppText variant="overline" color="textMuted" role="heading" aria-level={2}>
        {count === undefined ? title : `${title} · ${count}`}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.sm } });
