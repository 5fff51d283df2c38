import { randomUUID } from 'node:crypto';

import type { Shift } from '@home-care-clock/domain';

import {
  buildCorrection,
  buildIncident,
  buildNote,
  buildTrip,
} from '@/dev/in-memory-server/__tests__/support/record-bodies';
import type { RecordBatch } from '@/lib/outbox/outbox';
import { storePhoto } from '@/store/thunks/media';

import type { TestPhone } from './test-phone';

export function buildNoteBatch(shift: Shift): RecordBatch {
  return [{ type: 'note', payload: buildNote(shift) }];
}

export function buildTripBatch(shift: Shift): RecordBatch {
  return [{ type: 'trip', payload: { ...buildTrip(shift), shiftId: shift.id } }];
}

export function buildCorrectionBatch(
  shift: Shift,
  inMinute: number,
  outMinute: number,
): RecordBatch {
  return [{ type: 'correction', payload: buildCorrection(shift, inMinute, outMinute) }];
}

/** Encrypts a new photo on `phone` and returns its id. */
export async function attachPhoto(phone: TestPhone) {
  return (await phone.dispatch(storePhoto({ uri: 'file:///photo.heic', width: 8, height: 8 })))!;
}

/** Stores `photoCount` photos on `phone`, and returns what the incident form submits. */
export async function buildIncidentBatch(phone: TestPhone, shift: Shift, photoCount: number) {
  const payload = buildIncident(shift);
  const batch: RecordBatch = [{ type: 'incident', payload }];
  while (payload.photoIds.length < photoCount) {
    const photoId = await attachPhoto(phone);
    payload.photoIds.push(photoId);
    batch.push({ type: 'photo', payload: { id: randomUUID(), incidentId: payload.id, photoId } });
  }
  return batch;
}
