import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/atoms/app-text';
import { FADE_DURATION_MS, MIN_TOUCH_SIZE, RADII, SCRIM_COLOR, SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';
import { PrivacyContext } from '@/contexts/privacy-context';
import { SurfaceContext } from '@/contexts/surface-context';

import { PrivacyOverlay } from './privacy-overlay';

export interface BottomSheetProps {
  title: string;
  /** A warning label above the title. */
  overline?: string;
  message?: string;
  onClose: () => void;
  /** A tap outside the sheet does not close it, because closing would discard something. */
  requiresChoice?: boolean;
  children: ReactNode;
}

/** Shown while it is mounted. */
export function BottomSheet({
  title,
  overline,
  message,
  onClose,
  requiresChoice,
  children,
}: BottomSheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isLocked } = use(PrivacyContext);
  return (
    <Modal
      visible={!isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requiresChoice ? undefined : onClose}
          style={[styles.backdrop, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={[styles.sheet, { backgroundColor: palette.surface }]}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {overline !== undefined && (
            <AppText variant="overline" color="warning">
              {overline}
            </AppText>
          )}
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textMuted" style={styles.message}>
              {message}
            </AppText>
          )}
          <SurfaceContext value="surface">{children}</SurfaceContext>
        </ScrollView>
      </KeyboardAvoidingView>
      <PrivacyOverlay />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM_COLOR },
  container: { flex: 1 },
  backdrop: { flexGrow: 1, outlineWidth: 0 },
  sheet: { flexGrow: 0, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
  message: { marginBottom: SPACING.xs },
});
