import {
  type ClockEvent,
  compareClockEvents,
  type DerivedTimeEntry,
  deriveShiftStatus,
  deriveTimeEntry,
  hasClientDetails,
  isPastMissedDeadline,
  previewClockEvent,
  type CapturedClockEvent,
  type ShiftStatus,
} from '@home-care-clock/domain';

import type { CachedShift } from '@/lib/cache/cache-schemas';

/** A shift with everything known about its clock events. */
export interface Visit {
  shift: CachedShift;
  /** In time order. An event that is still in the outbox has a null `serverTime`. */
  clockEvents: ClockEvent[];
  entry: DerivedTimeEntry | null;
}

export function buildVisit(shift: CachedShift, clockEvents: readonly ClockEvent[]): Visit {
  return {
    shift,
    clockEvents: [...clockEvents].sort(compareClockEvents),
    entry: deriveTimeEntry(clockEvents),
  };
}

/** `event` with the distance and flags that the server will give it. */
export function previewVisitEvent(
  { shift, clockEvents }: Visit,
  event: CapturedClockEvent,
  radiusMeters: number,
): ClockEvent {
  const { client, caregiverId } = shift;
  const geofence = hasClientDetails(client)
    ? { lat: client.lat, lng: client.lng, radiusMeters }
    : null;
  return previewClockEvent(event, {
    userId: caregiverId,
    shift,
    shiftEvents: clockEvents,
    geofence,
  });
}

export function addPendingEvent(
  visit: Visit,
  event: CapturedClockEvent,
  radiusMeters: number,
): Visit {
  if (visit.clockEvents.some(({ id }) => id === event.id)) return visit;
  return buildVisit(visit.shift, [
    ...visit.clockEvents,
    previewVisitEvent(visit, event, radiusMeters),
  ]);
}

export function isClockedIn(visit: Visit): boolean {
  return visit.entry?.status === 'open';
}

export function hasUnsentEvents(visit: Visit): boolean {
  return visit.clockEvents.some((event) => event.serverTime === null);
}

/** The status that the server has, or will have once it catches up with the phone. */
export function getVisitStatus({ shift, entry }: Visit, now: number): ShiftStatus {
  const status = deriveShiftStatus(shift.status, entry);
  return status === 'scheduled' && isPastMissedDeadline(shift, now) ? 'missed' : status;
}
