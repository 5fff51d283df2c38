import {
  type ClockEvent,
  type ClockEventResult,
  type Correction,
  type CorrectionDetail,
  type InboxNotification,
  type Incident,
  type Note,
  type ShiftDetail,
  type Trip,
} from '@home-care-clock/domain';

import type { Cache, CachedShift, CachedVisit } from './cache-schemas';

/** Records from any response. */
export interface ServerData {
  shifts?: ShiftDetail[];
  clockEventResult?: ClockEventResult;
  corrections?: CorrectionDetail[];
  notes?: Note[];
  incidents?: Incident[];
  trips?: Trip[];
  notifications?: InboxNotification[];
}

function isShiftStale(incoming: CachedShift, cached: CachedShift): boolean {
  // Cancellation is final, and a clock event's acknowledgement reports it without `updatedAt`.
  const revertsCancellation = cached.status === 'cancelled' && incoming.status !== 'cancelled';
  return revertsCancellation || incoming.updatedAt < cached.updatedAt;
}

function isCorrectionStale(incoming: Correction, cached: Correction): boolean {
  return incoming.status === 'pending' && cached.status !== 'pending';
}

function isIncidentStale(incoming: Incident, cached: Incident): boolean {
  const revertsReview = cached.review !== null && incoming.review === null;
  return revertsReview || incoming.pendingPhotoIds.length > cached.pendingPhotoIds.length;
}

function mergeVisits(
  cachedVisits: Record<string, CachedVisit>,
  data: ServerData,
): Record<string, CachedVisit> {
  const visits: Record<string, CachedVisit> = {};

  function mergeVisit(shiftId: string, shift: CachedShift | null, clockEvents: ClockEvent[]): void {
    const cached = visits[shiftId] ?? cachedVisits[shiftId] ?? { shift: null, clockEvents: [] };
    const newEvents = clockEvents.filter(
      ({ id }) => !cached.clockEvents.some((event) => event.id === id),
    );
    visits[shiftId] = {
      shift: !shift || (cached.shift && isShiftStale(shift, cached.shift)) ? cached.shift : shift,
      clockEvents: [...cached.clockEvents, ...newEvents],
    };
  }

  for (const { clockEvents, timeEntry, ...shift } of data.shifts ?? [])
    mergeVisit(shift.id, shift, clockEvents);
  for (const { shiftId, clockEvents } of data.corrections ?? [])
    mergeVisit(shiftId, null, clockEvents);
  if (data.clockEventResult) {
    const { clockEvent, shiftStatus } = data.clockEventResult;
    const cachedShift = cachedVisits[clockEvent.shiftId]?.shift;
    const cancelledShift =
      cachedShift && shiftStatus === 'cancelled' ? { ...cachedShift, status: shiftStatus } : null;
    mergeVisit(clockEvent.shiftId, cancelledShift, [clockEvent]);
  }
  return visits;
}

function indexById<Entity extends { id: string }>(entities: Entity[] = []): Record<string, Entity> {
  return Object.fromEntries(entities.map((entity) => [entity.id, entity]));
}

function omitStale<Entity extends { id: string }>(
  entities: Entity[] = [],
  cachedEntities: Record<string, Entity>,
  isStale: (incoming: Entity, cached: Entity) => boolean,
): Entity[] {
  return entities.filter((entity) => {
    const cached = cachedEntities[entity.id];
    return !cached || !isStale(entity, cached);
  });
}

/** Merges `data` so that the order in which responses arrive does not matter, and persists it. */
export function mergeServerData(cache: Cache, data: ServerData): Promise<void> {
  const cached = cache.getData();
  const corrections = data.corrections?.map(
    ({ shift, reviewer, clockEvents, ...correction }) => correction,
  );
  const notifications = data.notifications?.map((notification) => ({
    ...notification,
    read: notification.read || cached.notifications[notification.id]?.read === true,
  }));
  return cache.applyChanges({
    visits: mergeVisits(cached.visits, data),
    corrections: indexById(omitStale(corrections, cached.corrections, isCorrectionStale)),
    incidents: indexById(omitStale(data.incidents, cached.incidents, isIncidentStale)),
    notes: indexById(data.notes),
    trips: indexById(data.trips),
    notifications: indexById(notifications),
  });
}
