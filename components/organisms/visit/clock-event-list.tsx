import { formatDuration } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/card';
import { StatusChip } from '@/components/atoms/status-chip';
import { ClockEventSummary } from '@/components/molecules/clock-event-summary';
import { FactList } from '@/components/molecules/fact-list';
import type { Visit } from '@/lib/visits/visit';
import { SENT_LABEL, type StatusLabel, UNSENT_LABEL } from '@/lib/wording/status-label';

function getEventLabel(
  { id, serverTime, source }: Visit['clockEvents'][number],
  { entry }: Visit,
): StatusLabel {
  if (serverTime === null) return UNSENT_LABEL;
  if (source === 'device')
    return entry?.status === 'corrected' ? { label: 'Original', tone: 'neutral' } : SENT_LABEL;
  const isCounted = id === entry?.clockInId || id === entry?.clockOutId;
  return isCounted ? { label: 'Corrected', tone: 'info' } : { label: 'Replaced', tone: 'neutral' };
}

export interface ClockEventListProps {
  visit: Visit;
  /** Shows flags instead of whether each event was sent. */
  isCoordinatorView?: boolean;
}

export function ClockEventList({ visit, isCoordinatorView }: ClockEventListProps): ReactElement {
  return (
    <>
      {visit.clockEvents.map((event) => {
        const label = getEventLabel(event, visit);
        const chip =
          isCoordinatorView && label === SENT_LABEL ? undefined : <StatusChip {...label} />;
        return (
          <Card key={event.id}>
            <ClockEventSummary
              event={event}
              shiftStart={visit.shift.start}
              showsFlags={isCoordinatorView}
              accessory={chip}
            />
          </Card>
        );
      })}
      {visit.entry && visit.entry.status !== 'open' && (
        <FactList facts={[{ label: 'Time worked', value: formatDuration(visit.entry.minutes) }]} />
      )}
    </>
  );
}
