import {
  formatCount,
  formatDateTime,
  type Incident,
  type IncidentSeverity,
} from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Card } from '@/components/atoms/card';
import { Column, Row } from '@/components/atoms/layout';
import { StatusChip } from '@/components/atoms/status-chip';
import { Notice } from '@/components/molecules/notice';
import { PhotoGrid, type PhotoGridProps } from '@/components/molecules/photo-grid';
import { useTimezone } from '@/contexts/profile-context';
import { INCIDENT_TYPE_LABELS, SEVERITY_LABELS } from '@/lib/wording/record-wording';
import type { Tone } from '@/lib/wording/status-label';

const SEVERITY_TONES: Record<IncidentSeverity, Tone> = {
  low: 'neutral',
  medium: 'warning',
  high: 'danger',
};

export interface IncidentReviewCardProps extends Pick<PhotoGridProps, 'photos'> {
  incident: Incident;
  onReview: () => void;
}

export function IncidentReviewCard({
  incident,
  photos,
  onReview,
}: IncidentReviewCardProps): ReactElement {
  const timezone = useTimezone();
  const { type, severity, client, reporter, pendingPhotoIds } = incident;
  return (
    <Card>
      <Row isSpread>
        <AppText variant="numeric" color="textMuted">
          {formatDateTime(incident.occurredAt, timezone)}
        </AppText>
        <StatusChip
          label={`${SEVERITY_LABELS[severity]} severity`}
          tone={SEVERITY_TONES[severity]}
        />
      </Row>
      <AppText variant="headline">
        {INCIDENT_TYPE_LABELS[type]}: {client.name}
      </AppText>
      <AppText variant="caption" color="textMuted">
        Reported by {reporter.displayName}
      </AppText>
      <Column gap="md">
        <AppText selectable>{incident.description}</AppText>
        <PhotoGrid photos={photos} />
        {pendingPhotoIds.length > 0 && (
          <Notice
            tone="warning"
            icon="upload-cloud"
            message={`${formatCount(pendingPhotoIds.length, 'photo')} still uploading`}
          />
        )}
        <Button label="Mark reviewed" icon="check" variant="secondary" onPress={onReview} />
      </Column>
    </Card>
  );
}
