import {
  formatDatedWindow,
  formatDateTime,
  formatDuration,
  isVoidedEntry,
} from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Icon } from '@/components/atoms/icon';
import { Column, Row } from '@/components/atoms/layout';
import { StatusChip } from '@/components/atoms/status-chip';
import { Touchable } from '@/components/atoms/touchable';
import { useTimezone } from '@/contexts/profile-context';
import type { CorrectionState } from '@/lib/records/visit-records';
import type { TimesheetRow } from '@/lib/visits/timesheet';
import { hasUnsentEvents, type Visit } from '@/lib/visits/visit';
import { RECORD_STATUS_LABELS } from '@/lib/wording/record-wording';
import { SENT_LABEL, type StatusLabel, UNSENT_LABEL } from '@/lib/wording/status-label';
import { SHIFT_STATUS_LABELS, VOIDED_LABEL } from '@/lib/wording/visit-wording';

/** The one status that matters most for the row. */
function getRowStatus(
  visit: Visit,
  { corrections, needsCorrection }: CorrectionState,
): StatusLabel {
  const correction = corrections.at(-1);
  if (correction && correction.status !== 'approved') {
    const { label, tone } = RECORD_STATUS_LABELS[correction.status];
    return { label: `Correction ${label.toLowerCase()}`, tone };
  }
  if (!visit.entry) return SHIFT_STATUS_LABELS.missed;
  if (needsCorrection) return { label: 'Needs correction', tone: 'danger' };
  if (hasUnsentEvents(visit)) return UNSENT_LABEL;
  if (isVoidedEntry(visit.entry)) return VOIDED_LABEL;
  if (visit.entry.status === 'corrected') return { label: 'Corrected', tone: 'info' };
  return visit.entry.status === 'open' ? SHIFT_STATUS_LABELS.in_progress : SENT_LABEL;
}

function describeTimes({ shift, entry }: Visit, timezone: string): string {
  if (!entry) return formatDatedWindow(shift.start, shift.end, timezone);
  return entry.clockOutAt === null
    ? `Since ${formatDateTime(entry.clockInAt, timezone)}`
    : formatDatedWindow(entry.clockInAt, entry.clockOutAt, timezone);
}

export interface TimesheetCardProps {
  row: TimesheetRow & CorrectionState;
  onOpen: (shiftId: string) => void;
  onRequestCorrection: (shiftId: string) => void;
}

export function TimesheetCard({
  row,
  onOpen,
  onRequestCorrection,
}: TimesheetCardProps): ReactElement {
  const timezone = useTimezone();
  const { visit, minutes, overlapMinutes } = row;
  return (
    <Card>
      <Touchable onPress={() => onOpen(visit.shift.id)}>
        <Column gap="xs">
          <Row isSpread>
            <AppText variant="headline">{visit.shift.client.name}</AppText>
            {visit.entry?.clockOutAt ? (
              <AppText variant="numeric">{formatDuration(minutes - overlapMinutes)}</AppText>
            ) : null}
          </Row>
          <AppText variant="numeric" color="textMuted">
            {describeTimes(visit, timezone)}
          </AppText>
          {overlapMinutes > 0 && (
            <AppText variant="caption" color="warning">
              Another {formatDuration(overlapMinutes)} overlaps an earlier visit and counts there.
            </AppText>
          )}
        </Column>
      </Touchable>
      <Row isSpread>
        <StatusChip {...getRowStatus(visit, row)} />
        {row.canRequestCorrection && (
          <Touchable onPress={() => onRequestCorrection(visit.shift.id)}>
            <Row gap="xs">
              <Icon name="edit-2" size={14} />
              <AppText variant="bodyStrong">Request correction</AppText>
            </Row>
          </Touchable>
        )}
      </Row>
    </Card>
  );
}
