import {
  compareStrings,
  type Correction,
  type Incident,
  type Note,
  type Trip,
} from '@home-care-clock/domain';

import type {
  OutboxRecord,
  RecordContent,
  RecordType,
  Rejection,
} from '@/lib/outbox/outbox-record';

export type RecordStatus =
  'unsent' | 'refused' | 'sent' | Correction['status'] | Incident['status'];

/** A record in the one shape that screens show, whether it is in the outbox or on the server. */
export type SubmittedRecord<Type extends RecordType = RecordType> = RecordContent<Type> & {
  status: RecordStatus;
  rejection?: Rejection | null;
  reviewerComment?: string | null;
};

export interface ServerRecords {
  corrections?: Correction[];
  notes?: Note[];
  incidents?: Incident[];
  trips?: Trip[];
}

export function convertOutboxRecord(record: OutboxRecord): SubmittedRecord {
  return { ...record, status: record.rejection ? 'refused' : 'unsent' };
}

/** Oldest first. */
export function convertServerRecords({
  corrections = [],
  notes = [],
  incidents = [],
  trips = [],
}: ServerRecords): SubmittedRecord[] {
  return [
    ...corrections.map((payload) => ({
      type: 'correction' as const,
      payload,
      status: payload.status,
      reviewerComment: payload.reviewerComment,
    })),
    ...notes.map((payload) => ({ type: 'note' as const, payload, status: payload.status })),
    ...incidents.map((incident) => ({
      type: 'incident' as const,
      payload: { ...incident, photoIds: [...incident.photoKeys, ...incident.pendingPhotoIds] },
      status: incident.status,
      reviewerComment: incident.review?.comment,
    })),
    ...trips.map((trip) => ({
      type: 'trip' as const,
      payload: { ...trip, shiftId: null },
      status: 'sent' as const,
    })),
  ].sort((first, second) => compareStrings(first.payload.createdAt, second.payload.createdAt));
}

/** Whether a correction is still to be decided, which rules out another for its visit. */
export function isUndecided({ status }: SubmittedRecord): boolean {
  return status === 'pending' || status === 'unsent';
}
