import { type ClockDelivery, computeClockFlags } from './clock-flags';
import { calculateDistanceMeters, type Geofence } from './distance';
import { getClockInOpeningTime } from './shift-deadlines';
import { type ClockRuleContext, validateClockEvent } from './validate-clock-event';
import { ApiError } from '../api/errors';
import type {
  CapturedClockEvent,
  ClockEvent,
  ClockEventInput,
  ViolationCode,
} from '../schemas/clock-event';
import { toIsoString } from '../time/instant';

export interface ClockEventContext extends Pick<ClockRuleContext, 'shift' | 'shiftEvents'> {
  userId: string;
  /** Null on a phone that has only the client's id and name. */
  geofence: Geofence | null;
}

export interface ReceivedClockEventContext extends ClockEventContext, ClockRuleContext {
  /** The earliest `start` that the shift has ever had. */
  earliestStart: string;
  /** The event came through `POST /clock-events/recovery`. */
  isAccountDeactivated: boolean;
}

function buildClockEvent(
  event: CapturedClockEvent,
  { userId, geofence, shift, shiftEvents }: ClockEventContext,
  delivery: ClockDelivery | null,
  violationCode: ViolationCode | null,
): ClockEvent {
  const { lat, lng } = event;
  const hasLocation = lat !== null && lng !== null;
  const distanceM =
    hasLocation && geofence ? calculateDistanceMeters({ lat, lng }, geofence) : null;
  const geofenceMeters = geofence?.radiusMeters ?? null;
  return {
    id: event.id,
    shiftId: event.shiftId,
    userId,
    kind: event.kind,
    deviceTime: event.deviceTime,
    deviceSentAt: delivery?.deviceSentAt ?? null,
    serverTime: delivery?.serverTime ?? null,
    lat,
    lng,
    accuracyM: hasLocation ? event.accuracyM : null,
    distanceM,
    clientLat: geofence?.lat ?? null,
    clientLng: geofence?.lng ?? null,
    geofenceMeters,
    flags: computeClockFlags({
      event,
      shift,
      shiftEvents,
      delivery,
      distanceM,
      geofenceMeters,
      violationCode,
    }),
    violationCode,
    comment: event.comment ?? null,
    source: 'device',
    correctionId: null,
  };
}

/** An unsent event with the distance and flags that the server will compute for it. */
export function previewClockEvent(
  event: CapturedClockEvent,
  context: ClockEventContext,
): ClockEvent {
  return buildClockEvent(event, context, null, null);
}

/**
 * The event to store for `input`. A broken rule becomes `violationCode`. The only refusal is
 * `clock_in_too_early`, for a clock-in that no correct phone can send.
 */
export function receiveClockEvent(
  input: ClockEventInput,
  context: ReceivedClockEventContext,
  now: number,
): ClockEvent {
  const openingTime = getClockInOpeningTime({ start: context.earliestStart });
  if (input.kind === 'in' && Date.parse(input.deviceTime) < openingTime) {
    throw new ApiError(
      'clock_in_too_early',
      `deviceTime ${input.deviceTime} precedes the earliest clock-in ${toIsoString(openingTime)}`,
    );
  }
  const violationCode =
    validateClockEvent(input, context) ??
    (context.isAccountDeactivated ? 'account_deactivated' : null);
  const { offline, deviceSentAt } = input;
  const delivery = { offline, deviceSentAt, serverTime: toIsoString(now) };
  return buildClockEvent(input, context, delivery, violationCode);
}
