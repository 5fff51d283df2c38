import { randomUUID } from 'node:crypto';

import type { IncidentInput, Shift } from '@home-care-clock/domain';

import { createFakeImages } from '@/dev/fakes/fake-images';

import { toInstant } from './test-time';

export const JPEG_BYTES = createFakeImages().jpegBytes;

export function buildCorrection(shift: Shift, inMinute = 0, outMinute = 0) {
  const times = { proposedIn: toInstant(inMinute), proposedOut: toInstant(outMinute) };
  return { id: randomUUID(), shiftId: shift.id, reason: 'My phone was off.', ...times };
}

export function buildNote(shift: Shift, minute = 0) {
  const text = 'Ate all of lunch.';
  return {
    id: randomUUID(),
    shiftId: shift.id,
    text,
    dictated: true,
    createdAt: toInstant(minute),
  };
}

export function buildIncident(shift: Shift, overrides: Partial<IncidentInput> = {}): IncidentInput {
  return {
    id: randomUUID(),
    shiftId: shift.id,
    clientId: shift.clientId,
    occurredAt: toInstant(0),
    type: 'fall',
    severity: 'medium',
    description: 'Slipped in the hallway.',
    photoIds: [],
    ...overrides,
  };
}

export function buildTrip(shift: Shift, startMinute = 0) {
  return {
    id: randomUUID(),
    clientId: shift.clientId,
    startAt: toInstant(startMinute),
    endAt: toInstant(startMinute + 20),
    purpose: 'transport' as const,
    fromText: 'Home',
    toText: 'Clinic',
    miles: 12.5,
  };
}

export function buildPhotoForm(photoKey: string, bytes = JPEG_BYTES) {
  const form = new FormData();
  form.append('id', photoKey);
  form.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
