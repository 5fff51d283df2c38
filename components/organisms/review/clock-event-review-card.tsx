import type { ClockEvent, ShiftSummary } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/card';
import { Icon } from '@/components/atoms/icon';
import { Column, Row } from '@/components/atoms/layout';
import { Touchable } from '@/components/atoms/touchable';
import { ClockEventSummary } from '@/components/molecules/clock-event-summary';

import { VisitHeading } from './visit-heading';

export interface ClockEventReviewCardProps {
  shift: ShiftSummary;
  events: ClockEvent[];
  selectedIds: readonly string[];
  onToggle: (eventId: string) => void;
  onOpenVisit: (shiftId: string) => void;
}

export function ClockEventReviewCard({
  shift,
  events,
  selectedIds,
  onToggle,
  onOpenVisit,
}: ClockEventReviewCardProps): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <VisitHeading shift={shift} onOpen={onOpenVisit} />
        {events.map((event) => {
          const isSelected = selectedIds.includes(event.id);
          return (
            <Touchable
              key={event.id}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onToggle(event.id)}
            >
              <Row gap="md">
                <Icon
                  name={isSelected ? 'check-square' : 'square'}
                  color={isSelected ? 'text' : 'textMuted'}
                  size={24}
                />
                <Column gap="xs" isFlexible>
                  <ClockEventSummary event={event} shiftStart={shift.start} showsFlags />
                </Column>
              </Row>
            </Touchable>
          );
        })}
      </Column>
    </Card>
  );
}
