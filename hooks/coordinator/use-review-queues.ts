import {
  type ClockEventDetail,
  compareClockEvents,
  type CorrectionDetail,
  formatCount,
  type Incident,
  type ShiftSummary,
} from '@home-care-clock/domain';
import { useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { useApi } from '@/hooks/remote/use-api';
import { useRemoteList } from '@/hooks/remote/use-remote-data';
import type { RemoteList } from '@/lib/load-state';

import type { ReviewPrompt } from './use-review-prompt';

export interface IncidentQueue {
  list: RemoteList<Incident>;
  reviewIncident: (incident: Incident) => void;
}

export function useIncidentQueue({ requestReview }: ReviewPrompt): IncidentQueue {
  const { crypto } = useServices();
  const { sendRequest } = useApi();
  return {
    list: useRemoteList(['incidentQueue'], (page) =>
      sendRequest('listIncidents', { query: { needsReview: 'true', ...page } }),
    ),
    reviewIncident: ({ id, reporter }) =>
      requestReview({
        title: 'Mark this incident reviewed?',
        message: `${reporter.displayName} will see that it was reviewed, and your comment.`,
        sendReview: (comment) =>
          sendRequest('reviewIncident', {
            params: { id },
            body: { id: crypto.generateUuid(), comment },
          }),
      }),
  };
}

export interface CorrectionQueue {
  list: RemoteList<CorrectionDetail>;
  decideCorrection: (correction: CorrectionDetail, status: 'approved' | 'rejected') => void;
}

export function useCorrectionQueue({ requestReview }: ReviewPrompt): CorrectionQueue {
  const { crypto } = useServices();
  const { sendRequest } = useApi();
  return {
    list: useRemoteList(['correctionQueue'], (page) =>
      sendRequest('listCorrections', { query: { status: 'pending', ...page } }),
    ),
    decideCorrection({ id, shift }, status) {
      const decisionId = crypto.generateUuid();
      requestReview({
        title: status === 'approved' ? 'Approve this correction?' : 'Reject this correction?',
        message: `${shift.caregiver.displayName} will be notified and will see your comment.`,
        sendReview: (reviewerComment) =>
          sendRequest('decideCorrection', {
            params: { id },
            body: { id: decisionId, status, reviewerComment },
          }),
      });
    },
  };
}

export interface ClockEventGroup {
  id: string;
  shift: ShiftSummary;
  events: ClockEventDetail[];
}

function groupByShift(events: ClockEventDetail[]): ClockEventGroup[] {
  const shifts = new Map(events.map(({ shift }) => [shift.id, shift]));
  return [...shifts].map(([id, shift]) => ({
    id,
    shift,
    events: events.filter((event) => event.shiftId === id).sort(compareClockEvents),
  }));
}

export interface ClockEventQueue {
  list: RemoteList<ClockEventGroup>;
  selectedIds: string[];
  toggleEvent: (eventId: string) => void;
  reviewSelectedEvents: () => void;
}

export function useClockEventQueue({ requestReview }: ReviewPrompt): ClockEventQueue {
  const { crypto } = useServices();
  const { sendRequest } = useApi();
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const list = useRemoteList(['clockEventQueue'], (page) =>
    sendRequest('listClockEvents', { query: { needsReview: 'true', ...page } }),
  );
  const selectedIds = toggledIds.filter((id) => list.items.some((event) => event.id === id));
  return {
    list: { ...list, items: groupByShift(list.items) },
    selectedIds,
    toggleEvent: (eventId) =>
      setToggledIds(
        selectedIds.includes(eventId)
          ? selectedIds.filter((id) => id !== eventId)
          : [...selectedIds, eventId],
      ),
    reviewSelectedEvents: () =>
      requestReview({
        title: `Mark ${formatCount(selectedIds.length, 'clock event')} reviewed?`,
        message: 'The recorded times and locations stay as they are.',
        sendReview: (comment) =>
          Promise.all(
            selectedIds.map((id) =>
              sendRequest('reviewClockEvent', {
                params: { id },
                body: { id: crypto.generateUuid(), comment },
              }),
            ),
          ),
      }),
  };
}
