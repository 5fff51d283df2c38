import { randomUUID } from 'node:crypto';

import {
  type ClockEventInput,
  HOUR_MS,
  type IncidentInput,
  type NoteInput,
  type RouteInput,
  type Shift,
  toIsoString,
  type TripInput,
} from '@home-care-clock/domain';
import sharp from 'sharp';

import { TEST_PASSWORD } from './builders';
import { TEST_START_TIME } from './test-server';

// Valid request bodies, each with a new id.

export function buildUserBody(overrides: Partial<RouteInput<'createUser'>['body']> = {}) {
  return {
    id: randomUUID(),
    role: 'caregiver' as const,
    displayName: 'Noor Haddad',
    email: `${randomUUID()}@agency.test`,
    password: TEST_PASSWORD,
    employeeNumber: 'E-1042',
    ...overrides,
  };
}

export function buildClientBody(overrides: Partial<RouteInput<'createClient'>['body']> = {}) {
  return {
    id: randomUUID(),
    name: 'June Park',
    address: '7 Orchard Lane, Kettering, OH',
    lat: 39.6895,
    lng: -84.1688,
    phone: '937-555-0163',
    emergencyContact: 'Min Park, 937-555-0164',
    careNotes: 'Knock loudly.',
    medicaidId: '100200300400',
    defaultServiceCode: 'T1019',
    ...overrides,
  };
}

export function buildNoteBody(shift: Shift, overrides: Partial<NoteInput> = {}): NoteInput {
  const fields = { text: 'Ate all of lunch.', dictated: false, createdAt: shift.start };
  return { id: randomUUID(), shiftId: shift.id, ...fields, ...overrides };
}

export function buildIncidentBody(
  shift: Shift,
  overrides: Partial<IncidentInput> = {},
): IncidentInput {
  return {
    id: randomUUID(),
    shiftId: shift.id,
    clientId: shift.clientId,
    type: 'fall',
    severity: 'medium',
    occurredAt: shift.start,
    description: 'Slipped beside the bed.',
    photoIds: [],
    ...overrides,
  };
}

export function buildTripBody(overrides: Partial<TripInput> = {}): TripInput {
  const startAt = overrides.startAt ?? toIsoString(TEST_START_TIME);
  return {
    id: randomUUID(),
    clientId: null,
    purpose: 'transport',
    fromText: 'Home',
    toText: 'Clinic',
    startAt,
    endAt: toIsoString(Date.parse(startAt) + HOUR_MS),
    miles: 12.5,
    ...overrides,
  };
}

/** A clock event at the default test client's home, sent at `deviceTime`. */
export function buildClockEventBody(
  shift: Shift,
  fields: Partial<ClockEventInput> & Pick<ClockEventInput, 'kind' | 'deviceTime'>,
): ClockEventInput {
  const location = { lat: 39.7589, lng: -84.1916, accuracyM: 12 };
  const delivery = { deviceSentAt: fields.deviceTime, offline: false };
  return { id: randomUUID(), shiftId: shift.id, ...location, ...delivery, ...fields };
}

export function createImage(width = 64, height = 48) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } });
}

export function buildPhotoForm(id: string, content: Uint8Array) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
