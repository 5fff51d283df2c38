import { COLOR_PALETTES } from '@home-care-clock/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon, type IconName } from '@/components/atoms/icon';
import { Row } from '@/components/atoms/layout';
import { Touchable } from '@/components/atoms/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';

const THUMB_COLOR = COLOR_PALETTES.light.surface;

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
}

function RowContent({ label, description, icon }: RowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

export interface ListRowProps extends RowContentProps {
  /** Without it the row is plain text. */
  onPress?: () => void;
  accessibilityHint?: string;
}

export function ListRow({ onPress, accessibilityHint, ...content }: ListRowProps): ReactElement {
  const row = (
    <Row gap="md" style={styles.row}>
      <RowContent {...content} />
      {onPress && <Icon name="chevron-right" color="textMuted" size={18} />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} accessibilityHint={accessibilityHint}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

export interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. Screen readers get the switch itself. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  // React Native Web takes the thumb color of the on state as a separate prop.
  const thumbColors = { thumbColor: THUMB_COLOR, activeThumbColor: THUMB_COLOR };
  return (
    <Row gap="md">
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.target}
      >
        <Row gap="md">
          <RowContent {...content} />
        </Row>
      </Touchable>
      <Switch
        {...thumbColors}
        value={value}
        onValueChange={onChange}
        aria-label={content.label}
        trackColor={{ false: palette.textMuted, true: palette.info }}
        ios_backgroundColor={palette.textMuted}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1, paddingVertical: SPACING.sm },
  target: { flex: 1 },
});
