import {
  type ClockEvent,
  type ClockFlag,
  type ClockKind,
  formatDistance,
  formatDuration,
  MINUTE_MS,
  REVIEW_FLAGS,
  type ViolationCode,
} from '@home-care-clock/domain';

export const CLOCKED_LABELS: Record<ClockKind, string> = { in: 'Clocked in', out: 'Clocked out' };
export const CLOCK_EVENT_NAMES: Record<ClockKind, string> = { in: 'Clock-in', out: 'Clock-out' };

export interface LocationDescription {
  isVerified: boolean;
  /** A few words for the clock dock. */
  summary: string;
  detail: string;
}

export function describeLocation({ flags, distanceM }: ClockEvent): LocationDescription {
  if (flags.includes('noLocation')) {
    return { isVerified: false, summary: 'no location', detail: 'Saved without a location' };
  }
  if (distanceM === null)
    return { isVerified: false, summary: 'location saved', detail: 'Location saved' };

  const distance = formatDistance(distanceM);
  if (flags.includes('mock_location')) {
    return {
      isVerified: false,
      summary: 'not verified',
      detail: 'Not verified: the phone reported a simulated location',
    };
  }
  if (flags.includes('low_accuracy')) {
    return {
      isVerified: false,
      summary: 'weak signal',
      detail: `Weak signal, about ${distance} from the home`,
    };
  }
  return flags.includes('outside_geofence')
    ? {
        isVerified: false,
        summary: `${distance} away`,
        detail: `Outside the visit area, ${distance} from the home`,
      }
    : {
        isVerified: true,
        summary: 'at client’s home',
        detail: `Location verified, ${distance} from the home`,
      };
}

const VIOLATION_DESCRIPTIONS: Record<ViolationCode, string> = {
  shift_cancelled: 'The visit had been cancelled',
  shift_moved: 'The visit had been moved to a later time',
  shift_missed: 'Clocked in more than an hour after the visit’s end',
  time_entry_already_open: 'Another visit was still clocked in',
  time_entry_overlap: 'Overlaps the hours of another visit',
  already_clocked_in: 'The visit already had a clock-in',
  already_clocked_out: 'The visit already had a clock-out',
  not_clocked_in: 'The visit had no clock-in when this arrived',
  account_deactivated: 'Arrived after the account was turned off',
};

function formatTimeDifference(first: string | null, second: string | null): string {
  return formatDuration(
    Math.round(Math.abs(Date.parse(first ?? '') - Date.parse(second ?? '')) / MINUTE_MS),
  );
}

const FLAG_DESCRIPTIONS: Record<ClockFlag, (event: ClockEvent) => string> = {
  late: () => 'More than 10 minutes after the start',
  offline: () => 'Recorded without a connection',
  outside_geofence: ({ distanceM, geofenceMeters }) =>
    `${formatDistance(distanceM ?? 0)} from the home; ${formatDistance(geofenceMeters ?? 0)} is allowed`,
  noLocation: () => 'No location was recorded',
  sync_delay: ({ serverTime, deviceTime }) =>
    `Received ${formatTimeDifference(serverTime, deviceTime)} ${(serverTime ?? '') < deviceTime ? 'before' : 'after'} its recorded time`,
  clock_skew: () => 'The phone’s clock was wrong or had been changed',
  low_accuracy: ({ accuracyM }) =>
    accuracyM
      ? `Weak signal, accurate only to ${formatDistance(accuracyM)}`
      : 'The location’s accuracy is unknown',
  mock_location: () => 'The phone reported a simulated location',
  late_clock_out: () => 'More than 2 hours after the visit’s end',
  rule_violation: ({ violationCode }) =>
    violationCode ? VIOLATION_DESCRIPTIONS[violationCode] : '',
};

/** Every flag of `event` in a coordinator's words, those that need review first. */
export function describeFlags(event: ClockEvent): string[] {
  return [...event.flags]
    .sort(
      (first, second) =>
        Number(REVIEW_FLAGS.includes(second)) - Number(REVIEW_FLAGS.includes(first)),
    )
    .map((flag) => FLAG_DESCRIPTIONS[flag](event));
}
