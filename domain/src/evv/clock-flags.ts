import { isLateForClockIn, isLateForClockOut } from './shift-deadlines';
import type { ClockRuleContext } from './validate-clock-event';
import {
  type CapturedClockEvent,
  CLOCK_FLAGS,
  type ClockEvent,
  type ClockFlag,
} from '../schemas/clock-event';
import { MINUTE_MS } from '../time/instant';

export const SYNC_DELAY_THRESHOLD_MS = 10 * MINUTE_MS;
export const CLOCK_SKEW_THRESHOLD_MS = 2 * MINUTE_MS;

/** Flags that put an event in the coordinator's review list. */
export const REVIEW_FLAGS: readonly ClockFlag[] = CLOCK_FLAGS.filter(
  (flag) => flag !== 'late' && flag !== 'offline',
);

/** How an event reached the server. */
export interface ClockDelivery {
  offline: boolean;
  deviceSentAt: string;
  serverTime: string;
}

export interface ClockFlagInput
  extends
    Pick<ClockRuleContext, 'shift' | 'shiftEvents'>,
    Pick<ClockEvent, 'distanceM' | 'geofenceMeters' | 'violationCode'> {
  event: CapturedClockEvent;
  /** Null for the phone's preview of an unsent event. */
  delivery: ClockDelivery | null;
}

function hasSkewedClock(deviceTime: number, { deviceSentAt, serverTime }: ClockDelivery): boolean {
  const sentTime = Date.parse(deviceSentAt);
  return (
    Math.abs(sentTime - Date.parse(serverTime)) > CLOCK_SKEW_THRESHOLD_MS ||
    deviceTime - sentTime > CLOCK_SKEW_THRESHOLD_MS
  );
}

/** Whether a clock-out precedes its clock-in, whichever of the two arrives second. */
function hasReversedTimes({ event, shiftEvents }: ClockFlagInput): boolean {
  const deviceEvents = shiftEvents.filter(({ correctionId }) => correctionId === null);
  const clockIns = deviceEvents.filter(({ kind }) => kind === 'in');
  return event.kind === 'out'
    ? clockIns.length > 0 && clockIns.every(({ deviceTime }) => deviceTime > event.deviceTime)
    : clockIns.length === 0 && deviceEvents.some(({ deviceTime }) => deviceTime < event.deviceTime);
}

export function computeClockFlags(input: ClockFlagInput): ClockFlag[] {
  const { event, shift, delivery, distanceM, violationCode } = input;
  const deviceTime = Date.parse(event.deviceTime);
  const radiusMeters = input.geofenceMeters ?? Infinity;
  const conditions: Record<ClockFlag, boolean> = {
    late: event.kind === 'in' && isLateForClockIn(shift, deviceTime),
    offline: delivery?.offline === true,
    outside_geofence: distanceM !== null && distanceM > radiusMeters,
    noLocation: event.lat === null,
    sync_delay:
      delivery !== null &&
      Math.abs(Date.parse(delivery.serverTime) - deviceTime) > SYNC_DELAY_THRESHOLD_MS,
    clock_skew:
      (delivery !== null && hasSkewedClock(deviceTime, delivery)) || hasReversedTimes(input),
    // Android reports an unknown accuracy as 0.
    low_accuracy: event.lat !== null && (!event.accuracyM || event.accuracyM > radiusMeters),
    mock_location: event.mocked === true,
    late_clock_out: event.kind === 'out' && isLateForClockOut(shift, deviceTime),
    rule_violation: violationCode !== null,
  };
  return CLOCK_FLAGS.filter((flag) => conditions[flag]);
}

export function needsReview(flags: readonly ClockFlag[]): boolean {
  return flags.some((flag) => REVIEW_FLAGS.includes(flag));
}

/** The union of the flags of `events`, in `CLOCK_FLAGS` order. */
export function collectFlags(events: readonly Pick<ClockEvent, 'flags'>[]): ClockFlag[] {
  return CLOCK_FLAGS.filter((flag) => events.some((event) => event.flags.includes(flag)));
}
