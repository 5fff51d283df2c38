import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DOCK_SHADOW, FIXED_AREA_MAX_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';
import { MaxFontScaleContext } from '@/contexts/font-scale-context';

/** The raised panel with a screen's main action. If it overflows, its end stays in view. */
export function Dock({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <View style={[styles.dock, { backgroundColor: palette.surface }]}>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      >
        <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    maxHeight: '65%',
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    borderRadius: RADII.lg,
    boxShadow: DOCK_SHADOW,
  },
  content: { gap: SPACING.md, padding: SPACING.md },
});
