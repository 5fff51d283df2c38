import {
  type ClockEventTiming,
  deriveTimeEntry,
  findLatestCorrectionEvent,
} from './derive-time-entry';
import { calculateSharedMs, type EntryTimes } from './entry-overlap';
import { ApiError } from '../api/errors';
import type { ClockEvent, ClockKind } from '../schemas/clock-event';
import type { Correction } from '../schemas/correction';
import { MAX_SHIFT_DURATION_MS, type Shift } from '../schemas/shift';
import { hasRole, type User } from '../schemas/user';
import { toIsoString } from '../time/instant';

export type ProposedTimes = Pick<Correction, 'proposedIn' | 'proposedOut'>;

export interface CorrectionContext {
  shift: Pick<Shift, 'end'>;
  shiftEvents: readonly ClockEventTiming[];
  /** Entries of the caregiver's other shifts: at least those that overlap the proposed times. */
  otherEntries: readonly EntryTimes[];
}

/** User-facing field errors for the proposed times; empty when they are valid. */
export function validateCorrectionTimes(
  { proposedIn, proposedOut }: ProposedTimes,
  now: number,
): Partial<Record<keyof ProposedTimes, string>> {
  const inTime = Date.parse(proposedIn);
  const outTime = Date.parse(proposedOut);
  if (inTime > now) return { proposedIn: 'The clock-in time can’t be in the future.' };
  if (outTime > now) return { proposedOut: 'The clock-out time can’t be in the future.' };
  if (outTime < inTime) return { proposedOut: 'The clock-out time can’t be before the clock-in.' };
  if (outTime - inTime > MAX_SHIFT_DURATION_MS) {
    return { proposedOut: 'The times can be at most 24 hours apart.' };
  }
  return {};
}

/** The first of `otherEntries` that the proposal overlaps where a closed `currentEntry` does not. */
export function findAddedOverlap<Entry extends EntryTimes>(
  { proposedIn, proposedOut }: ProposedTimes,
  currentEntry: EntryTimes | null,
  otherEntries: readonly Entry[],
): Entry | undefined {
  const proposedEntry = { clockInAt: proposedIn, clockOutAt: proposedOut };
  return otherEntries.find((other) => {
    const existingMs = currentEntry?.clockOutAt
      ? calculateSharedMs(proposedEntry, other, currentEntry)
      : 0;
    return calculateSharedMs(proposedEntry, other) > existingMs;
  });
}

/** A visit with no clock-in can be claimed only once the shift has ended. */
export function canCorrectShift(
  shift: Pick<Shift, 'end'>,
  currentEntry: EntryTimes | null,
  now: number,
): boolean {
  return currentEntry !== null || now >= Date.parse(shift.end);
}

/** Throws the `ApiError` for the first rule that `times` breaks, at request or at approval. */
export function assertValidCorrection(
  times: ProposedTimes,
  { shift, shiftEvents, otherEntries }: CorrectionContext,
  now: number,
): void {
  const description = `proposedIn ${times.proposedIn} and proposedOut ${times.proposedOut}`;
  const fields = validateCorrectionTimes(times, now);
  if (Object.keys(fields).length > 0) {
    throw new ApiError('validation_failed', `${description} are not a valid range`, { fields });
  }
  const currentEntry = deriveTimeEntry(shiftEvents);
  if (!canCorrectShift(shift, currentEntry, now)) {
    throw new ApiError('shift_not_ended', `The shift has no clock-in and its end is ${shift.end}`);
  }
  if (findAddedOverlap(times, currentEntry, otherEntries)) {
    throw new ApiError('time_entry_overlap', `${description} overlap another time entry`);
  }
}

/** Only an admin can decide a request about their own hours. */
export function canDecideCorrection(
  reviewer: Pick<User, 'id' | 'role'>,
  correction: Pick<Correction, 'userId'>,
): boolean {
  return hasRole(reviewer.role, reviewer.id === correction.userId ? 'admin' : 'coordinator');
}

/**
 * The clock-in and clock-out that approving `correction` writes. Their `serverTime` is later than
 * any earlier correction's, even if the clocks of two server instances differ.
 */
export function buildCorrectionEvents(
  correction: Pick<Correction, 'id' | 'shiftId' | 'userId'> & ProposedTimes,
  shiftEvents: readonly ClockEventTiming[],
  now: number,
  generateId: () => string,
): [ClockEvent, ClockEvent] {
  const previousServerTime = findLatestCorrectionEvent(shiftEvents)?.serverTime;
  const serverTime = previousServerTime ? Math.max(now, Date.parse(previousServerTime) + 1) : now;
  const buildEvent = (kind: ClockKind, deviceTime: string): ClockEvent => ({
    id: generateId(),
    shiftId: correction.shiftId,
    userId: correction.userId,
    kind,
    deviceTime,
    deviceSentAt: null,
    serverTime: toIsoString(serverTime),
    lat: null,
    lng: null,
    accuracyM: null,
    distanceM: null,
    clientLat: null,
    clientLng: null,
    geofenceMeters: null,
    flags: [],
    violationCode: null,
    comment: null,
    source: 'correction',
    correctionId: correction.id,
  });
  return [buildEvent('in', correction.proposedIn), buildEvent('out', correction.proposedOut)];
}
