import type { Incident } from '@home-care-clock/domain';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/atoms/button';
import { ChoiceGroup } from '@/components/molecules/choice-group';
import { Dock } from '@/components/molecules/dock';
import { RemoteListScreen } from '@/components/organisms/remote-list-screen';
import { ClockEventReviewCard } from '@/components/organisms/review/clock-event-review-card';
import { CorrectionReviewCard } from '@/components/organisms/review/correction-review-card';
import { IncidentReviewCard } from '@/components/organisms/review/incident-review-card';
import { ReviewCommentSheet } from '@/components/organisms/review/review-comment-sheet';
import { useReviewPrompt } from '@/hooks/coordinator/use-review-prompt';
import {
  useClockEventQueue,
  useCorrectionQueue,
  useIncidentQueue,
} from '@/hooks/coordinator/use-review-queues';
import { openShift } from '@/hooks/navigation';
import { usePhotos } from '@/hooks/visits/use-photos';
import type { RemoteList } from '@/lib/load-state';

type QueueName = 'incidents' | 'corrections' | 'clock events';

function formatQueueSize({ items, hasNextPage, loadState }: RemoteList<unknown>): string {
  return loadState.status === 'ready' ? `${items.length}${hasNextPage ? '+' : ''}` : '–';
}

function IncidentItem({
  incident,
  onReview,
}: {
  incident: Incident;
  onReview: () => void;
}): ReactElement {
  return (
    <IncidentReviewCard
      incident={incident}
      photos={usePhotos(incident.id, incident.photoKeys)}
      onReview={onReview}
    />
  );
}

export default function ReviewRoute(): ReactElement {
  const [queueName, setQueueName] = useState<QueueName>('incidents');
  const prompt = useReviewPrompt();
  const incidents = useIncidentQueue(prompt);
  const corrections = useCorrectionQueue(prompt);
  const clockEvents = useClockEventQueue(prompt);
  const { selectedIds } = clockEvents;

  const screenProps = {
    title: 'Review',
    overline: 'Waiting for you',
    emptyMessage: {
      icon: 'check-circle',
      title: `No ${queueName} to review.`,
      message: 'New ones appear here as they arrive.',
    },
    children: (
      <>
        <ChoiceGroup<QueueName>
          label="Review lists"
          choiceRole="tab"
          value={queueName}
          onChange={setQueueName}
          choices={[
            { value: 'incidents', label: 'Incidents', detail: formatQueueSize(incidents.list) },
            {
              value: 'corrections',
              label: 'Corrections',
              detail: formatQueueSize(corrections.list),
            },
            {
              value: 'clock events',
              label: 'Clock events',
              detail: formatQueueSize(clockEvents.list),
            },
          ]}
        />
        {prompt.sheet && <ReviewCommentSheet {...prompt.sheet} />}
      </>
    ),
  } as const;

  if (queueName === 'incidents') {
    return (
      <RemoteListScreen
        {...screenProps}
        list={incidents.list}
        renderItem={(incident) => (
          <IncidentItem incident={incident} onReview={() => incidents.reviewIncident(incident)} />
        )}
      />
    );
  }
  if (queueName === 'corrections') {
    return (
      <RemoteListScreen
        {...screenProps}
        list={corrections.list}
        renderItem={(correction) => (
          <CorrectionReviewCard
            correction={correction}
            onOpenVisit={openShift}
            onDecide={(status) => corrections.decideCorrection(correction, status)}
          />
        )}
      />
    );
  }
  return (
    <RemoteListScreen
      {...screenProps}
      list={clockEvents.list}
      renderItem={({ shift, events }) => (
        <ClockEventReviewCard
          shift={shift}
          events={events}
          selectedIds={selectedIds}
          onToggle={clockEvents.toggleEvent}
          onOpenVisit={openShift}
        />
      )}
      footer={
        selectedIds.length > 0 && (
          <Dock>
            <Button
              label={`Mark ${selectedIds.length} reviewed`}
              icon="check"
              onPress={clockEvents.reviewSelectedEvents}
            />
          </Dock>
        )
      }
    />
  );
}
