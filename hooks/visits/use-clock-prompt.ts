import { SECOND_MS } from '@home-care-clock/domain';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import type { ClockPrompt } from '@/lib/clock/clock-control';
import { logError } from '@/lib/log-error';
import {
  selectClockRequest,
  selectDepartureVisit,
  selectEventPreview,
} from '@/store/selectors/clock-action';
import { selectVisit } from '@/store/selectors/visits';
import {
  dismissClockConfirmation,
  setClockComment,
  setConflictingEvent,
} from '@/store/slices/clock-slice';
import {
  cancelClockAction,
  confirmDeparture,
  recheckLocation,
  saveClockAction,
} from '@/store/thunks/clock-action';

import { useClockActionState } from './use-clock-action-state';

const CONFIRMATION_DURATION_MS = 8 * SECOND_MS;

export function useClockPrompt(): ClockPrompt {
  const { systemLinks } = useServices();
  const dispatch = useStoreDispatch();
  const action = useClockActionState();
  const confirmedEvent = useStoreSelector((state) => state.clock.confirmedEvent);
  const conflictingEvent = useStoreSelector((state) => state.clock.conflictingEvent);
  const departureVisit = useStoreSelector((state) =>
    action.phase === 'asking_departure' ? selectDepartureVisit(state) : undefined,
  );
  const conflictingVisit = useStoreSelector((state) =>
    selectVisit(state, conflictingEvent?.shiftId),
  );

  useEffect(() => {
    if (!confirmedEvent) return;
    const timer = setTimeout(() => dispatch(dismissClockConfirmation()), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [confirmedEvent, dispatch]);

  // A sync can show that the other visit was closed elsewhere, which answers the question.
  const isDepartureKnown = action.phase === 'asking_departure' && !departureVisit;
  useEffect(() => {
    if (isDepartureKnown) void dispatch(confirmDeparture(null));
  }, [isDepartureKnown, dispatch]);

  return {
    action,
    departureVisit,
    now: useCurrentTime(),
    visit: useStoreSelector((state) => selectVisit(state, selectClockRequest(state)?.shiftId)),
    eventPreview: useStoreSelector((state) =>
      action.phase === 'confirming' ? selectEventPreview(state, action.event) : null,
    ),
    conflict: conflictingVisit && {
      shift: conflictingVisit.shift,
      isCancelled: conflictingEvent?.violationCode === 'shift_cancelled',
    },
    confirmDeparture: (departureTime) => void dispatch(confirmDeparture(departureTime)),
    setComment: (comment) => dispatch(setClockComment(comment)),
    saveAction: () => void dispatch(saveClockAction()),
    recheckLocation: () => void dispatch(recheckLocation()),
    openSettings: () =>
      void dispatch(cancelClockAction())
        .then(() => systemLinks.openSettings())
        .catch(logError),
    cancelAction: () => void dispatch(cancelClockAction()),
    dismissConflict: () => dispatch(setConflictingEvent(null)),
  };
}
