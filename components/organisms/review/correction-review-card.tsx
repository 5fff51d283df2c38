import {
  calculateMinutes,
  canDecideCorrection,
  type CorrectionDetail,
  deriveTimeEntry,
  type EntryTimes,
  formatDateTime,
  formatDuration,
  formatNearbyTime,
} from '@home-care-clock/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Card } from '@/components/atoms/card';
import { Column, Row } from '@/components/atoms/layout';
import { Notice } from '@/components/molecules/notice';
import { useProfile, useTimezone } from '@/contexts/profile-context';
import { CLOCK_EVENT_NAMES } from '@/lib/wording/clock-event-wording';

import { VisitHeading } from './visit-heading';

interface TimesColumnProps {
  title: string;
  times: EntryTimes | null;
  shiftStart: string;
}

function TimesColumn({ title, times, shiftStart }: TimesColumnProps): ReactElement {
  const timezone = useTimezone();
  const formatInstant = (instant?: string | null): string =>
    instant ? formatNearbyTime(instant, shiftStart, timezone) : 'none';
  return (
    <View style={styles.half} accessible>
      <AppText variant="overline" color="textMuted">
        {title}
      </AppText>
      {times && times.clockInAt === times.clockOutAt ? (
        <AppText variant="bodyStrong">Not worked</AppText>
      ) : (
        <>
          <AppText variant="numeric">In {formatInstant(times?.clockInAt)}</AppText>
          <AppText variant="numeric">Out {formatInstant(times?.clockOutAt)}</AppText>
          {times?.clockOutAt ? (
            <AppText variant="bodyStrong">
              {formatDuration(calculateMinutes(times.clockInAt, times.clockOutAt))}
            </AppText>
          ) : null}
        </>
      )}
    </View>
  );
}

export interface CorrectionReviewCardProps {
  correction: CorrectionDetail;
  onOpenVisit: (shiftId: string) => void;
  onDecide: (status: 'approved' | 'rejected') => void;
}

export function CorrectionReviewCard({
  correction,
  onOpenVisit,
  onDecide,
}: CorrectionReviewCardProps): ReactElement {
  const { user, agency } = useProfile();
  const { shift, clockEvents, proposedIn, proposedOut } = correction;
  const laterEvents = clockEvents.filter(
    (event) => (event.serverTime ?? '') > correction.createdAt,
  );
  return (
    <Card>
      <Column gap="md">
        <VisitHeading shift={shift} onOpen={onOpenVisit} />
        <Row isSpread style={styles.comparison}>
          <TimesColumn
            title="Original"
            times={deriveTimeEntry(clockEvents)}
            shiftStart={shift.start}
          />
          <TimesColumn
            title="Proposed"
            times={{ clockInAt: proposedIn, clockOutAt: proposedOut }}
            shiftStart={shift.start}
          />
        </Row>
        <AppText>“{correction.reason}”</AppText>
        {correction.createdBy !== correction.userId && (
          <AppText variant="caption" color="textMuted">
            Filed by a coordinator.
          </AppText>
        )}
        {laterEvents.map(({ id, kind, deviceTime }) => (
          <Notice
            key={id}
            tone="warning"
            message={`${CLOCK_EVENT_NAMES[kind]} arrived after this request`}
            detail={formatDateTime(deviceTime, agency.timezone)}
          />
        ))}
        {canDecideCorrection(user, correction) ? (
          <Row isSpread>
            <View style={styles.half}>
              <Button label="Reject" variant="secondary" onPress={() => onDecide('rejected')} />
            </View>
            <View style={styles.half}>
              <Button label="Approve" onPress={() => onDecide('approved')} />
            </View>
          </Row>
        ) : (
          <Notice
            tone="neutral"
            message="These are your own hours, so someone else has to decide."
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  comparison: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
});
