import { formatDatedWindow, formatTime } from '@home-care-clock/domain';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/button';
import { BottomSheet } from '@/components/molecules/bottom-sheet';
import { useTimezone } from '@/contexts/profile-context';
import type { ClockPrompt } from '@/lib/clock/clock-control';
import { STORAGE_FAILURE_MESSAGE } from '@/lib/forms/form';

import { DepartureSheet } from './departure-sheet';
import { LocationCheckSheet } from './location-check-sheet';

/** Whichever question or warning the clock action needs the caregiver to answer. */
export function ClockSheet({ prompt }: { prompt: ClockPrompt }): ReactElement | null {
  const timezone = useTimezone();
  const { action, visit, eventPreview, departureVisit, conflict } = prompt;

  if (action.phase === 'asking_departure' && departureVisit?.entry) {
    return (
      <DepartureSheet
        shift={departureVisit.shift}
        clockInAt={departureVisit.entry.clockInAt}
        requestedKind={action.request.kind}
        now={prompt.now}
        onConfirm={prompt.confirmDeparture}
        onCancel={prompt.cancelAction}
      />
    );
  }
  if (action.phase === 'confirming' && visit && eventPreview) {
    return (
      <LocationCheckSheet
        problem={action.problem}
        event={eventPreview}
        clientName={visit.shift.client.name}
        onCommentChange={prompt.setComment}
        onSave={prompt.saveAction}
        onRecheck={prompt.recheckLocation}
        onOpenSettings={prompt.openSettings}
        onCancel={prompt.cancelAction}
      />
    );
  }
  if (action.phase === 'save_failed') {
    return (
      <BottomSheet
        overline="Not saved"
        title={`Your clock-${action.event.kind} wasn’t saved`}
        message={`${STORAGE_FAILURE_MESSAGE} Your time is kept as ${formatTime(action.event.deviceTime, timezone)} while the app stays open.`}
        onClose={prompt.cancelAction}
        requiresChoice
      >
        <Button label="Try again" onPress={prompt.saveAction} />
        <Button label="Cancel" variant="plain" onPress={prompt.cancelAction} />
      </BottomSheet>
    );
  }
  if (!conflict) return null;

  const { shift, isCancelled } = conflict;
  const schedule = isCancelled
    ? ''
    : `It’s scheduled for ${formatDatedWindow(shift.start, shift.end, timezone)}. `;
  return (
    <BottomSheet
      overline="Schedule change"
      title={`Your visit with ${shift.client.name} was ${isCancelled ? 'cancelled' : 'moved'}`}
      message={`${schedule}Your clock-in is saved and your time counts. Check with your coordinator, and clock out when you leave.`}
      onClose={prompt.dismissConflict}
      requiresChoice
    >
      <Button label="OK" onPress={prompt.dismissConflict} />
    </BottomSheet>
  );
}
