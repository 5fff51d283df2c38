import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon, type IconName } from '@/components/atoms/icon';
import { Column } from '@/components/atoms/layout';
import { SPACING } from '@/constants/theme';

export interface EmptyMessageProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyMessage({ icon, title, message, children }: EmptyMessageProps): ReactElement {
  return (
    <Column style={styles.container}>
      <Icon name={icon} size={32} color="textMuted" />
      <AppText variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
});
