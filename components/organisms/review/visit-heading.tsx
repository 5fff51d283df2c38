import { formatDatedWindow, type ShiftSummary } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Icon } from '@/components/atoms/icon';
import { Column, Row } from '@/components/atoms/layout';
import { Touchable } from '@/components/atoms/touchable';
import { useTimezone } from '@/contexts/profile-context';

export interface VisitHeadingProps {
  shift: ShiftSummary;
  onOpen: (shiftId: string) => void;
}

export function VisitHeading({ shift, onOpen }: VisitHeadingProps): ReactElement {
  const timezone = useTimezone();
  return (
    <Touchable onPress={() => onOpen(shift.id)} accessibilityHint="Opens the visit">
      <Row>
        <Column gap="xs" isFlexible>
          <AppText variant="headline">
            {shift.caregiver.displayName} with {shift.client.name}
          </AppText>
          <AppText variant="numeric" color="textMuted">
            {formatDatedWindow(shift.start, shift.end, timezone)}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="textMuted" size={18} />
      </Row>
    </Touchable>
  );
}
