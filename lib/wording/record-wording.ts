import {
  calculateMinutes,
  formatCount,
  formatDatedWindow,
  formatDateTime,
  formatDuration,
  type IncidentSeverity,
  type IncidentType,
  type ProposedTimes,
  type TripPurpose,
  USER_MESSAGE_BY_ERROR_CODE,
} from '@home-care-clock/domain';

import type {
  RecordContent,
  RecordPayloads,
  RecordType,
  Rejection,
} from '@/lib/outbox/outbox-record';
import type { RecordStatus } from '@/lib/records/submitted-record';

import { CLOCK_EVENT_NAMES } from './clock-event-wording';
import { SENT_LABEL, type StatusLabel, UNSENT_LABEL } from './status-label';

export const INCIDENT_TYPE_LABELS: Record<IncidentType, string> = {
  fall: 'Fall',
  injury: 'Injury',
  medication: 'Medication',
  behavior: 'Behavior',
  property: 'Property',
  other: 'Other',
};
export const SEVERITY_LABELS: Record<IncidentSeverity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};
export const TRIP_PURPOSE_LABELS: Record<TripPurpose, string> = {
  transport: 'Client transport',
  pickup: 'Pickup',
};

export const RECORD_STATUS_LABELS: Record<RecordStatus, StatusLabel> = {
  unsent: UNSENT_LABEL,
  refused: { label: 'Needs attention', tone: 'danger' },
  sent: SENT_LABEL,
  submitted: { label: 'Submitted', tone: 'success' },
  queued: { label: 'Photos uploading', tone: 'warning' },
  reviewed: { label: 'Reviewed', tone: 'success' },
  pending: { label: 'Pending', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export const RECORD_STATUS_MESSAGES: Record<RecordStatus, string> = {
  unsent: 'Saved on this phone. It will be sent as soon as there’s a connection.',
  refused: 'Your agency’s system didn’t accept this.',
  sent: 'Sent to your agency.',
  submitted: 'Sent to your agency. It can’t be changed.',
  queued: 'The report was sent. Its photos are still uploading.',
  reviewed: 'Your coordinator has reviewed this.',
  pending: 'Sent. You’ll be notified when your coordinator answers.',
  approved: 'Your hours were updated.',
  rejected: 'Your hours weren’t changed. You can send a new request.',
};

export const RECORD_TYPE_NAMES: Record<RecordType, string> = {
  clockEvent: 'Clock event',
  correction: 'Correction request',
  note: 'Note',
  incident: 'Incident report',
  photo: 'Photo',
  photoWithdrawal: 'Photo removal',
  trip: 'Trip',
};

export interface RecordDescription {
  title: string;
  /** Times and quantities. */
  details: string[];
  /** What the user wrote. */
  text: string | null;
}

function describeProposedTimes(
  { proposedIn, proposedOut }: ProposedTimes,
  timezone: string,
): string[] {
  if (proposedIn === proposedOut) return ['Visit not worked'];
  return [
    formatDatedWindow(proposedIn, proposedOut, timezone),
    formatDuration(calculateMinutes(proposedIn, proposedOut)),
  ];
}

const RECORD_DESCRIBERS: {
  [Type in RecordType]: (
    payload: RecordPayloads[Type],
    timezone: string,
  ) => Partial<RecordDescription>;
} = {
  clockEvent: ({ kind, deviceTime, comment }, timezone) => ({
    title: CLOCK_EVENT_NAMES[kind],
    details: [formatDateTime(deviceTime, timezone)],
    text: comment,
  }),
  correction: (payload, timezone) => ({
    details: describeProposedTimes(payload, timezone),
    text: payload.reason,
  }),
  note: ({ createdAt, dictated, text }, timezone) => ({
    details: [formatDateTime(createdAt, timezone), ...(dictated ? ['Dictated'] : [])],
    text,
  }),
  incident: ({ type, severity, occurredAt, description, photoIds }, timezone) => ({
    title: `Incident: ${INCIDENT_TYPE_LABELS[type]}`,
    details: [
      formatDateTime(occurredAt, timezone),
      `${SEVERITY_LABELS[severity]} severity`,
      ...(photoIds.length > 0 ? [formatCount(photoIds.length, 'photo')] : []),
    ],
    text: description,
  }),
  trip: ({ purpose, startAt, endAt, miles, fromText, toText }, timezone) => ({
    title: `Trip: ${TRIP_PURPOSE_LABELS[purpose]}`,
    details: [formatDatedWindow(startAt, endAt, timezone), `${miles} mi`],
    text: `${fromText} to ${toText}`,
  }),
  photo: () => ({ details: ['Part of an incident report'] }),
  photoWithdrawal: () => ({ details: ['Part of an incident report'] }),
};

export function describeRecord<Type extends RecordType>(
  { type, payload }: RecordContent<Type>,
  timezone: string,
): RecordDescription {
  return {
    title: RECORD_TYPE_NAMES[type],
    details: [],
    text: null,
    ...RECORD_DESCRIBERS[type](payload, timezone),
  };
}

export function describeRejection({ code, fields = {} }: Rejection): string {
  return Object.values(fields).join(' ') || USER_MESSAGE_BY_ERROR_CODE[code];
}

/** `2 clock events, 1 note` */
export function summarizeRecords(records: readonly RecordContent[]): string {
  return Object.entries(RECORD_TYPE_NAMES)
    .map(([type, name]) => ({
      name,
      count: records.filter((record) => record.type === type).length,
    }))
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => formatCount(count, name.toLowerCase()))
    .join(', ');
}
