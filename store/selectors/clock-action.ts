import type { CapturedClockEvent, ClockEvent } from '@home-care-clock/domain';
import { createSelector } from '@reduxjs/toolkit';

import type { ClockRequest } from '@/lib/clock/clock-action';
import { findOpenVisit } from '@/lib/clock/clock-availability';
import { previewVisitEvent, type Visit } from '@/lib/visits/visit';
import type { RootState } from '@/store/root-reducer';

import { selectGeofenceMeters } from './profile';
import { selectVisit, selectVisits } from './visits';

export function selectClockRequest({ clock: { action } }: RootState): ClockRequest | null {
  return action.phase === 'idle' ? null : action.request;
}

/** The visit whose forgotten clock-out the clock action in progress asks about. */
export function selectDepartureVisit(state: RootState): Visit | undefined {
  const request = selectClockRequest(state);
  if (!request) return undefined;
  return request.kind === 'in'
    ? findOpenVisit(selectVisits(state))
    : selectVisit(state, request.shiftId);
}

export const selectEventPreview = createSelector(
  [
    (state: RootState, event: CapturedClockEvent) => selectVisit(state, event.shiftId),
    (_state: RootState, event: CapturedClockEvent) => event,
    selectGeofenceMeters,
  ],
  (visit, event, radiusMeters): ClockEvent | null =>
    visit ? previewVisitEvent(visit, event, radiusMeters) : null,
);
