import {
  canCorrectShift,
  getDateRange,
  getLocalDate,
  isWithinRange,
} from '@home-care-clock/domain';

import { getRecordShiftId } from '@/lib/outbox/outbox-record';
import { isClockedIn, type Visit } from '@/lib/visits/visit';

import { isUndecided, type SubmittedRecord } from './submitted-record';

/** The notes, incidents and trips of a visit. A stored trip has no shift, so it goes by day and passenger. */
export function listVisitRecords(
  { shift }: Visit,
  records: readonly SubmittedRecord[],
  timezone: string,
): SubmittedRecord[] {
  const days = getDateRange(
    getLocalDate(shift.start, timezone),
    getLocalDate(shift.end, timezone),
    timezone,
  );
  return records.filter((record) => {
    if (record.type !== 'trip') {
      return (
        (record.type === 'note' || record.type === 'incident') &&
        record.payload.shiftId === shift.id
      );
    }
    const { clientId, startAt } = record.payload;
    return (clientId ?? shift.clientId) === shift.clientId && isWithinRange(startAt, days);
  });
}

export interface CorrectionState {
  corrections: SubmittedRecord[];
  canRequestCorrection: boolean;
  /** The entry is closed, one of its clock events has no location, and no correction was requested. */
  needsCorrection: boolean;
}

/** What the visit's own caregiver can and should do about its times. */
export function getCorrectionState(
  visit: Visit,
  records: readonly SubmittedRecord[],
  now: number,
): CorrectionState {
  const { shift, entry, clockEvents } = visit;
  const corrections = records.filter(
    (record) => record.type === 'correction' && getRecordShiftId(record) === shift.id,
  );
  const lacksLocation = clockEvents.some(
    ({ id, flags }) =>
      (id === entry?.clockInId || id === entry?.clockOutId) && flags.includes('noLocation'),
  );
  const isRequested = corrections.some(({ status }) => status !== 'refused');
  return {
    corrections,
    canRequestCorrection:
      !isClockedIn(visit) && canCorrectShift(shift, entry, now) && !corrections.some(isUndecided),
    needsCorrection: entry?.status === 'closed' && lacksLocation && !isRequested,
  };
}
