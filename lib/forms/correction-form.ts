import {
  type CorrectionInput,
  createCorrectionSchema,
  findAddedOverlap,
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

function buildInput(
  values: CorrectionFormValues,
  visit: Visit,
  id: string,
  now: number,
): CorrectionInput {
  const voidTime = toIsoString(Math.min(now, Date.parse(values.proposedIn)));
  const times = values.isVoid ? { proposedIn: voidTime, proposedOut: voidTime } : values;
  return {
    id,
    shiftId: visit.shift.id,
    proposedIn: times.proposedIn,
    proposedOut: times.proposedOut,
    reason: values.reason,
  };
}

export function parseCorrectionForm(
  values: CorrectionFormValues,
  visit: Visit,
  id: string,
  now: number,
): CorrectionInput {
  return createCorrectionSchema.parse(buildInput(values, visit, id, now));
}

/** `allVisits` are the caregiver's visits that the phone knows; the server checks the rest. */
export function validateCorrectionForm(
  values: CorrectionFormValues,
  {
    visit,
    allVisits,
    id,
    now,
  }: { visit: Visit; allVisits: readonly Visit[]; id: string; now: number },
): FieldErrors<CorrectionFormValues> {
  const input = buildInput(values, visit, id, now);
  const otherEntries = allVisits.flatMap(({ entry, shift }) =>
    entry && shift.id !== visit.shift.id ? { ...entry, clientName: shift.client.name } : [],
  );
  const overlappingEntry = findAddedOverlap(input, visit.entry, otherEntries);
  return {
    ...(overlappingEntry && {
      proposedOut: `These times overlap your visit with ${overlappingEntry.clientName}.`,
    }),
    ...validateCorrectionTimes(input, now),
    ...validateFields(createCorrectionSchema, input),
  };
}
