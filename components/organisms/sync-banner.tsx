import { formatDuration } from '@home-care-clock/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/atoms/layout';
import { Notice } from '@/components/molecules/notice';
import { FIXED_AREA_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { MaxFontScaleContext } from '@/contexts/font-scale-context';
import type { SyncStatus } from '@/lib/sync/sync-status';

export interface SyncBannerProps {
  status: SyncStatus;
  onPress: () => void;
}

export function SyncBanner({ status, onPress }: SyncBannerProps): ReactElement | null {
  const { isOffline, isDeliverySlow, pendingCount, attentionCount, clockErrorMinutes } = status;
  if (!isOffline && !isDeliverySlow && attentionCount === 0 && clockErrorMinutes === null)
    return null;

  const pendingText = `${pendingCount} pending`;
  return (
    <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
      <Column gap="xs" style={styles.banner}>
        {isOffline && (
          <Notice
            tone="warning"
            icon="cloud-off"
            message="Offline – changes will sync"
            value={pendingText}
            onPress={onPress}
          />
        )}
        {!isOffline && isDeliverySlow && (
          <Notice
            tone="info"
            icon="upload-cloud"
            message="Sending…"
            value={pendingText}
            onPress={onPress}
          />
        )}
        {attentionCount > 0 && (
          <Notice
            tone="danger"
            message="Needs attention"
            value={`${attentionCount} not sent`}
            onPress={onPress}
          />
        )}
        {clockErrorMinutes !== null && (
          <Notice
            tone="warning"
            icon="clock"
            message={`This phone’s clock is ${formatDuration(Math.abs(clockErrorMinutes))} ${clockErrorMinutes > 0 ? 'slow' : 'fast'}`}
            detail="Set the date and time automatically in the phone’s settings."
          />
        )}
      </Column>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
