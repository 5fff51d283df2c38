import {
  type CorrectionInput,
  createCorrectionSchema,
  type EntryTimes,
  findAddedOverlap,
  isWithinRange,
  MINUTE_MS,
  type ProposedTimes,
  toIsoString,
  validateCorrectionTimes,
  validateFields,
} from '@home-care-clock/domain';

import type { Visit } from '@/lib/visits/visit';

import type { FieldErrors } from './form';

export type CorrectionFormValues = ProposedTimes & { reason: string; isVoid: boolean };

/** The recorded times where there are any, otherwise the scheduled ones. */
export function getCorrectionDefaults(
  { shift, entry, clockEvents }: Visit,
  now: number,
): CorrectionFormValues {
  const clockOutAt = entry ? entry.clockOutAt : clockEvents.at(-1)?.deviceTime;
  return {
    proposedIn: entry?.clockInAt ?? shift.start,
    proposedOut: clockOutAt ?? toIsoString(Math.min(now, Date.parse(shift.end))),
    reason: '',
    isVoid: false,
  };
}

export interface CorrectionFormContext {
  visit: Visit;
  /** The caregiver's visits that the phone knows. The server checks against the rest. */
  allVisits: readonly Visit[];
  id: string;
  now: number;
}

function listOtherEntries({
  visit,
  allVisits,
}: CorrectionFormContext): (EntryTimes & { clientName: string })[] {
  return allVisits.flatMap(({ entry, shift }) =>
    entry && shift.id !== visit.shift.id ? { ...entry, clientName: shift.client.name } : [],
  );
}

function getProposedTimes(
  { proposedIn, proposedOut, isVoid }: CorrectionFormValues,
  context: CorrectionFormContext,
): ProposedTimes {
  if (isVoid) {
    const voidTime = toIsoString(Math.min(context.now, Date.parse(proposedIn)));
    return { proposedIn: voidTime, proposedOut: voidTime };
  }
  // The form has no seconds, so the minute in which another visit ended means its exact end.
  const minute = { from: proposedIn, to: toIsoString(Date.parse(proposedIn) + MINUTE_MS) };
  const adjacentEntry = listOtherEntries(context).find(
    ({ clockOutAt }) => clockOutAt && isWithinRange(clockOutAt, minute),
  );
  return { proposedIn: adjacentEntry?.clockOutAt ?? proposedIn, proposedOut };
}

export function buildCorrectionInput(
  values: CorrectionFormValues,
  context: CorrectionFormContext,
): CorrectionInput {
  return {
    id: context.id,
    shiftId: context.visit.shift.id,
    reason: values.reason.trim(),
    ...getProposedTimes(values, context),
  };
}

export function validateCorrectionForm(
  values: CorrectionFormValues,
  context: CorrectionFormContext,
): FieldErrors<CorrectionFormValues> {
  const input = buildCorrectionInput(values, context);
  const overlappingEntry = findAddedOverlap(input, context.visit.entry, listOtherEntries(context));
  return {
    ...(overlappingEntry && {
      proposedOut: `These times overlap your visit with ${overlappingEntry.clientName}.`,
    }),
    ...validateCorrectionTimes(input, context.now),
    ...validateFields(createCorrectionSchema, input),
  };
}
