import { formatDuration, formatNearbyTime, MINUTE_MS } from '@home-care-clock/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Row } from '@/components/atoms/layout';
import { useTimezone } from '@/contexts/profile-context';
import type { Visit } from '@/lib/visits/visit';
import { describeLocation } from '@/lib/wording/clock-event-wording';

function describeStart(start: string, now: number): string {
  const minutes = Math.ceil((Date.parse(start) - now) / MINUTE_MS);
  if (minutes === 0) return 'starts now';
  return minutes > 0
    ? `starts in ${formatDuration(minutes)}`
    : `started ${formatDuration(-minutes)} ago`;
}

export interface ClockTargetSummaryProps {
  visit: Visit;
  now: number;
}

export function ClockTargetSummary({
  visit: { shift, entry, clockEvents },
  now,
}: ClockTargetSummaryProps): ReactElement {
  const timezone = useTimezone();
  const clockIn = clockEvents.find((event) => event.id === entry?.clockInId);
  const clientName = (
    <AppText variant="headline" numberOfLines={1}>
      {shift.client.name}
    </AppText>
  );
  if (!clockIn) {
    return (
      <Row isSpread>
        {clientName}
        <AppText variant="numeric" color="textMuted">
          {describeStart(shift.start, now)}
        </AppText>
      </Row>
    );
  }
  const minutes = Math.max(0, Math.floor((now - Date.parse(clockIn.deviceTime)) / MINUTE_MS));
  return (
    <Row>
      <View style={styles.text}>
        {clientName}
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          In at {formatNearbyTime(clockIn.deviceTime, now, timezone)} ·{' '}
          {describeLocation(clockIn).summary}
        </AppText>
      </View>
      <AppText
        variant="numericLarge"
        color="info"
        role="timer"
        aria-label={`${formatDuration(minutes)} so far`}
      >
        {Math.floor(minutes / 60)}:{String(minutes % 60).padStart(2, '0')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
