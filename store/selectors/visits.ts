import { type CapturedClockEvent, type ClockEvent, compareStrings } from '@home-care-clock/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { CachedShift } from '@/lib/cache/cache-schemas';
import { addPendingEvent, buildVisit, type Visit } from '@/lib/visits/visit';
import type { RootState } from '@/store/root-reducer';

import { selectPendingRecords } from './outbox';
import { selectGeofenceMeters } from './profile';

// Memoized per visit, so that a change to one visit neither recomputes nor re-renders the others.
const composeVisit = weakMapMemoize(
  (
    shift: CachedShift,
    clockEvents: ClockEvent[],
    radiusMeters: number,
    ...pendingEvents: CapturedClockEvent[]
  ): Visit =>
    pendingEvents.reduce(
      (visit, event) => addPendingEvent(visit, event, radiusMeters),
      buildVisit(shift, clockEvents),
    ),
);

const selectPendingEventsByShiftId = createSelector([selectPendingRecords], (records) => {
  const eventsByShiftId: Record<string, CapturedClockEvent[]> = {};
  for (const record of records) {
    if (record.type === 'clockEvent')
      (eventsByShiftId[record.payload.shiftId] ??= []).push(record.payload);
  }
  return eventsByShiftId;
});

const selectCachedVisits = createSelector(
  [(state: RootState) => state.userData.cache.visits],
  (visits) =>
    Object.values(visits)
      .flatMap(({ shift, clockEvents }) => (shift ? { shift, clockEvents } : []))
      .sort(
        (first, second) =>
          compareStrings(first.shift.start, second.shift.start) ||
          compareStrings(first.shift.id, second.shift.id),
      ),
);

/** The user's own visits in start order: the cache plus the clock events that are still unsent. */
export const selectVisits = createSelector(
  [selectCachedVisits, selectPendingEventsByShiftId, selectGeofenceMeters],
  (cachedVisits, pendingEvents, radiusMeters): Visit[] =>
    cachedVisits.map(({ shift, clockEvents }) =>
      composeVisit(shift, clockEvents, radiusMeters, ...(pendingEvents[shift.id] ?? [])),
    ),
);

export function selectVisit(
  state: RootState,
  shiftId: string | null | undefined,
): Visit | undefined {
  return selectVisits(state).find((visit) => visit.shift.id === shiftId);
}
