import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Row } from '@/components/atoms/layout';
import { StatusChip } from '@/components/atoms/status-chip';
import { useTimezone } from '@/contexts/profile-context';
import type { SubmittedRecord } from '@/lib/records/submitted-record';
import {
  describeRecord,
  describeRejection,
  RECORD_STATUS_LABELS,
} from '@/lib/wording/record-wording';

export interface RecordCardProps {
  record: SubmittedRecord;
  /** Whose record it is, where the screen does not already say. */
  subject?: string;
  /** With it the card is a link, and long text is cut short. */
  onOpen?: (recordId: string) => void;
}

export function RecordCard({ record, subject, onOpen }: RecordCardProps): ReactElement {
  const { title, details, text } = describeRecord(record, useTimezone());
  const [timeText, ...otherDetails] = details;
  return (
    <Card onPress={onOpen && (() => onOpen(record.payload.id))}>
      <Row isSpread>
        <AppText variant="headline">{title}</AppText>
        <StatusChip {...RECORD_STATUS_LABELS[record.status]} />
      </Row>
      {subject !== undefined && <AppText variant="bodyStrong">{subject}</AppText>}
      <AppText variant="numeric" color="textMuted">
        {timeText}
      </AppText>
      {otherDetails.length > 0 && (
        <AppText variant="numeric" color="textMuted">
          {otherDetails.join(' · ')}
        </AppText>
      )}
      {text ? (
        <AppText numberOfLines={onOpen && 3} selectable={!onOpen}>
          {text}
        </AppText>
      ) : null}
      {record.reviewerComment ? (
        <AppText color="textMuted">Coordinator: {record.reviewerComment}</AppText>
      ) : null}
      {record.rejection && <AppText color="danger">{describeRejection(record.rejection)}</AppText>}
    </Card>
  );
}
