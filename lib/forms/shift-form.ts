import {
  addDays,
  combineLocalDateTime,
  createShiftSchema,
  getLocalDate,
  getLocalTime,
  type RouteInput,
  validateFields,
} from '@home-care-clock/domain';

import type { CachedShift } from '@/lib/cache/cache-schemas';

import type { FieldErrors } from './form';

/** A client or a caregiver in a picker. */
export interface PersonOption {
  id: string;
  name: string;
  detail?: string;
}

export type ShiftFormValues = {
  client: PersonOption | null;
  caregiver: PersonOption | null;
  date: string;
  startTime: string;
  endTime: string;
  /** Null for the client's default. */
  serviceCode: string | null;
  /** One task per line. */
  tasks: string;
};

export function getShiftFormValues(shift: CachedShift, timezone: string): ShiftFormValues {
  return {
    client: { id: shift.client.id, name: shift.client.name },
    caregiver: { id: shift.caregiver.id, name: shift.caregiver.displayName },
    date: getLocalDate(shift.start, timezone),
    startTime: getLocalTime(shift.start, timezone),
    endTime: getLocalTime(shift.end, timezone),
    serviceCode: shift.serviceCode,
    tasks: shift.tasks.join('\n'),
  };
}

/** An end time at or before the start time is on the next day. */
export function getShiftTimes(
  { date, startTime, endTime }: ShiftFormValues,
  timezone: string,
): { start: string; end: string } {
  return {
    start: combineLocalDateTime(date, startTime, timezone),
    end: combineLocalDateTime(endTime > startTime ? date : addDays(date, 1), endTime, timezone),
  };
}

export function buildShiftBody(
  values: ShiftFormValues,
  id: string,
  timezone: string,
): RouteInput<'createShift'>['body'] {
  const lines = values.tasks
    .split(/[\r\n]+/)
    .map((line) => line.replace(/^\s*[-*•](\s|$)/, '').trim());
  return {
    id,
    clientId: values.client?.id ?? '',
    caregiverId: values.caregiver?.id ?? '',
    serviceCode: values.serviceCode ?? undefined,
    tasks: lines.filter((line) => line !== ''),
    ...getShiftTimes(values, timezone),
  };
}

const FORM_FIELD_BY_BODY_FIELD: Record<string, keyof ShiftFormValues> = {
  clientId: 'client',
  caregiverId: 'caregiver',
  start: 'date',
  end: 'endTime',
  serviceCode: 'serviceCode',
};

export function validateShiftForm(
  values: ShiftFormValues,
  id: string,
  timezone: string,
): FieldErrors<ShiftFormValues> {
  const errors = validateFields(createShiftSchema, buildShiftBody(values, id, timezone));
  return Object.fromEntries(
    Object.entries(errors).map(([path, message]) => [
      FORM_FIELD_BY_BODY_FIELD[path] ?? 'tasks',
      message,
    ]),
  );
}
