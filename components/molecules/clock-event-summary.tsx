import { type ClockEvent, formatNearbyTime } from '@home-care-clock/domain';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Row } from '@/components/atoms/layout';
import { useTimezone } from '@/contexts/profile-context';
import { CLOCKED_LABELS, describeFlags, describeLocation } from '@/lib/wording/clock-event-wording';

export interface ClockEventSummaryProps {
  event: ClockEvent;
  /** The event's date is shown when it differs from this instant's. */
  shiftStart: string;
  /** Lists every flag, for coordinators. */
  showsFlags?: boolean;
  /** Shown at the trailing edge of the first line. */
  accessory?: ReactNode;
}

function listDetails(event: ClockEvent, showsFlags: boolean): string[] {
  if (event.source === 'correction') return ['Set by an approved correction'];
  const { isVerified, detail } = describeLocation(event);
  return showsFlags ? [...describeFlags(event), ...(isVerified ? [detail] : [])] : [detail];
}

export function ClockEventSummary({
  event,
  shiftStart,
  showsFlags = false,
  accessory,
}: ClockEventSummaryProps): ReactElement {
  const timezone = useTimezone();
  return (
    <>
      <Row isSpread>
        <AppText variant="headline">
          {CLOCKED_LABELS[event.kind]}{' '}
          <AppText variant="numeric" color="textMuted">
            {formatNearbyTime(event.deviceTime, shiftStart, timezone)}
          </AppText>
        </AppText>
        {accessory}
      </Row>
      {listDetails(event, showsFlags).map((detail) => (
        <AppText key={detail} color="textMuted">
          {detail}
        </AppText>
      ))}
      {event.comment ? <AppText>“{event.comment}”</AppText> : null}
    </>
  );
}
