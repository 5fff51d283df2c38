import type { ClockEvent, ClockKind } from '@home-care-clock/domain';

import type { RecordBatch } from '@/lib/outbox/outbox';
import type { RecordContent, RecordPayloads } from '@/lib/outbox/outbox-record';
import type { LocationFix, LocationPermission } from '@/lib/services';

export type LocationAccess = LocationPermission | 'services_off';

/** Why the caregiver has to confirm a clock event. */
export type LocationProblem =
  'outside_geofence' | 'weak_signal' | 'approximate' | 'denied' | 'services_off' | 'no_fix';

export interface ClockRequest {
  eventId: string;
  shiftId: string;
  kind: ClockKind;
  /** Enqueued with a forgotten clock-out when the caregiver names an earlier time. */
  correction?: RecordPayloads['correction'];
  /** Another visit that is still clocked in. It is clocked out at the same time and location. */
  precedingClockOut?: { id: string; shiftId: string };
}

export interface PendingClockAction {
  request: ClockRequest;
  event: RecordPayloads['clockEvent'];
}

export type ClockActionState =
  | { phase: 'idle' }
  | { phase: 'asking_departure' | 'checking_access'; request: ClockRequest }
  | ({ phase: 'locating' | 'saving' | 'save_failed' } & PendingClockAction)
  | ({ phase: 'confirming'; problem: LocationProblem } & PendingClockAction);

export function applyLocationFix(
  { request, event }: PendingClockAction,
  fix: LocationFix,
): PendingClockAction {
  const { lat, lng, accuracyM, mocked } = fix;
  return { request, event: { ...event, lat, lng, accuracyM, mocked } };
}

export function getClockBatchId(request: ClockRequest): string {
  return request.precedingClockOut?.id ?? request.eventId;
}

export function buildClockBatch({ request, event }: PendingClockAction): RecordBatch {
  const { precedingClockOut, correction } = request;
  const eventRecord: RecordContent = { type: 'clockEvent', payload: event };
  const corrections: RecordContent[] = correction
    ? [{ type: 'correction', payload: correction }]
    : [];
  if (!precedingClockOut) return [eventRecord, ...corrections];

  const clockOut = { ...event, ...precedingClockOut, kind: 'out' as const, comment: null };
  return [{ type: 'clockEvent', payload: clockOut }, ...corrections, eventRecord];
}

/** Null when the event is inside the geofence and is saved with no second tap. */
export function findLocationProblem(
  access: LocationAccess,
  { flags }: ClockEvent,
): LocationProblem | null {
  if (access === 'denied' || access === 'services_off') return access;
  if (flags.includes('noLocation')) return 'no_fix';
  if (!flags.includes('outside_geofence')) return null;
  if (access === 'approximate') return 'approximate';
  return flags.includes('low_accuracy') ? 'weak_signal' : 'outside_geofence';
}
