import { type ReactElement, use, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon, type IconName } from '@/components/atoms/icon';
import { Row } from '@/components/atoms/layout';
import { TONE_COLORS } from '@/components/atoms/tone-colors';
import { Touchable } from '@/components/atoms/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';
import { PrivacyContext } from '@/contexts/privacy-context';
import type { Tone } from '@/lib/wording/status-label';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  warning: 'alert-triangle',
  danger: 'alert-circle',
  success: 'check-circle',
};

export interface NoticeProps {
  tone: Tone;
  message: string;
  /** A second, smaller line. */
  detail?: string;
  /** A count at the trailing edge. */
  value?: string;
  icon?: IconName;
  /** Screen readers read the notice when it appears. */
  isAnnounced?: boolean;
  onPress?: () => void;
}

export function Notice({
  tone,
  message,
  detail,
  value,
  icon,
  isAnnounced,
  onPress,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const { content: color, container } = TONE_COLORS[tone];
  const style = [styles.notice, { backgroundColor: palette[container] }];

  const { isLocked } = use(PrivacyContext);
  useEffect(() => {
    if (isAnnounced && !isLocked)
      AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
  }, [isAnnounced, isLocked, message, detail]);

  const content = (
    <>
      <Icon name={icon ?? TONE_ICONS[tone]} color={color} size={18} />
      <View style={styles.text}>
        <Row isSpread>
          <AppText variant="bodyStrong" color={color}>
            {message}
          </AppText>
          {value !== undefined && (
            <AppText variant="numeric" color={color}>
              {value}
            </AppText>
          )}
        </Row>
        {detail !== undefined && (
          <AppText variant="caption" color={color}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role={isAnnounced ? 'alert' : undefined} accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.md,
  },
  text: { flex: 1 },
});
