import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/atoms/app-logo';
import { AppText } from '@/components/atoms/app-text';
import { Column } from '@/components/atoms/layout';
import { SPACING } from '@/constants/theme';

export interface EntryScreenProps {
  message: string;
  children: ReactNode;
}

/** The frame of the screens that come before Today: sign-in, unlock and start-up errors. */
export function EntryScreen({ message, children }: EntryScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      <Column gap="md" style={styles.brand}>
        <AppLogo />
        <AppText variant="display" role="heading" isCentered>
          Home Care Clock
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  brand: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xxl },
});
