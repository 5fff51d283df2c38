import { formatTimeWindow, hasClientDetails } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Row } from '@/components/atoms/layout';
import { StatusChip } from '@/components/atoms/status-chip';
import { useTimezone } from '@/contexts/profile-context';
import type { CachedShift } from '@/lib/cache/cache-schemas';
import type { StatusLabel } from '@/lib/wording/status-label';

export interface VisitCardProps {
  shift: CachedShift;
  status: StatusLabel;
  /** Replaces the address. */
  detail?: string;
  onOpen: (shiftId: string) => void;
}

export function VisitCard({ shift, status, detail, onOpen }: VisitCardProps): ReactElement {
  const timezone = useTimezone();
  const { client } = shift;
  const detailText = detail ?? (hasClientDetails(client) ? client.address : null);
  return (
    <Card onPress={() => onOpen(shift.id)}>
      <Row isSpread>
        <AppText variant="numeric" color="textMuted">
          {formatTimeWindow(shift.start, shift.end, timezone)}
        </AppText>
        <StatusChip {...status} />
      </Row>
      <AppText variant="headline">{client.name}</AppText>
      {detailText !== null && <AppText color="textMuted">{detailText}</AppText>}
    </Card>
  );
}
