import {
  deriveTimeEntry,
  isWithinRange,
  overlapsRange,
  type TimeRange,
} from '@home-care-clock/domain';

import type { CacheChanges, CacheData, CachedVisit } from './cache-schemas';

/** Whether `visit` is scheduled or was clocked in `range`, or is still clocked in. */
export function isVisitRelevant({ shift, clockEvents }: CachedVisit, range: TimeRange): boolean {
  return (
    (shift !== null && overlapsRange(shift, range)) ||
    clockEvents.some((event) => isWithinRange(event.deviceTime, range)) ||
    deriveTimeEntry(clockEvents)?.status === 'open'
  );
}

function planRemovals<Entity>(
  entities: Record<string, Entity>,
  isRetained: (entity: Entity, id: string) => boolean,
): Record<string, null> {
  const removedEntries = Object.entries(entities).filter(([id, entity]) => !isRetained(entity, id));
  return Object.fromEntries(removedEntries.map(([id]) => [id, null]));
}

/** Removes what lies outside `ranges`, except the visits in `pinnedShiftIds` and their records. */
export function planEviction(
  data: CacheData,
  ranges: readonly TimeRange[],
  pinnedShiftIds: ReadonlySet<string | null>,
): CacheChanges {
  const isInRanges = (instant: string): boolean =>
    ranges.some((range) => isWithinRange(instant, range));
  const visits = planRemovals(
    data.visits,
    (visit, id) => pinnedShiftIds.has(id) || ranges.some((range) => isVisitRelevant(visit, range)),
  );
  const hasRetainedVisit = ({ shiftId }: { shiftId: string | null }): boolean =>
    shiftId !== null && shiftId in data.visits && !(shiftId in visits);
  return {
    visits,
    corrections: planRemovals(data.corrections, hasRetainedVisit),
    notes: planRemovals(data.notes, hasRetainedVisit),
    incidents: planRemovals(
      data.incidents,
      (incident) => hasRetainedVisit(incident) || isInRanges(incident.occurredAt),
    ),
    trips: planRemovals(
      data.trips,
      (trip) => isInRanges(trip.startAt) || isInRanges(trip.createdAt),
    ),
  };
}
