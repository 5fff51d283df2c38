import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { IconButton } from '@/components/atoms/icon-button';
import { Column, Row } from '@/components/atoms/layout';
import { FIXED_AREA_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { MaxFontScaleContext } from '@/contexts/font-scale-context';

export interface TitleBarProps {
  title: string;
  overline?: string;
  /** Without it the title is a tab's large title. */
  onBack?: () => void;
  /** A button at the trailing edge. */
  action?: ReactNode;
}

export function TitleBar({ title, overline, onBack, action }: TitleBarProps): ReactElement {
  const overlineText = overline !== undefined && (
    <AppText variant="overline" color="textMuted" numberOfLines={3}>
      {overline}
    </AppText>
  );
  if (!onBack) {
    return (
      <Column gap="xs" style={styles.large}>
        {overlineText}
        <Row isSpread>
          <AppText variant="display" role="heading">
            {title}
          </AppText>
          {action}
        </Row>
      </Column>
    );
  }
  return (
    <Row gap="xs" style={styles.compact}>
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      <View style={styles.titles}>
        <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {overlineText}
        </MaxFontScaleContext>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  large: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  compact: { paddingLeft: SPACING.xs, paddingRight: SPACING.lg, paddingVertical: SPACING.md },
  titles: { flex: 1 },
});
