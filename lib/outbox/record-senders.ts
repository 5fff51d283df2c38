import {
  ApiError,
  type ClockEventInput,
  hasErrorCode,
  MINUTE_MS,
  NetworkError,
  toIsoString,
} from '@home-care-clock/domain';

import type { SendRequest } from '@/lib/api/transport';
import type { Cache } from '@/lib/cache/cache-schemas';
import type { ServerData } from '@/lib/cache/merge-server-data';
import { logError } from '@/lib/log-error';
import type { PhotoStore } from '@/lib/photos/photo-store';
import type { Services } from '@/lib/services';

import type { RecordContent, RecordPayloads, RecordType } from './outbox-record';

const PHOTO_UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export interface SendContext {
  services: Services;
  sendRequest: SendRequest;
  cache: Cache;
  photos: PhotoStore;
  /** False only for the first attempt, straight after the user's action. */
  isDelayed: boolean;
}

export function buildClockEventBody(
  payload: RecordPayloads['clockEvent'],
  offline: boolean,
  now: number,
): ClockEventInput {
  return { ...payload, offline, deviceSentAt: toIsoString(now) };
}

export function assertAcknowledgedId(actualId: string, expectedId: string): void {
  if (actualId !== expectedId) {
    throw new NetworkError(`The response carries id ${actualId}, expected ${expectedId}`);
  }
}

/** How each record type is sent, and what its acknowledgement adds to the cache. */
const RECORD_SENDERS: {
  [Type in RecordType]: (
    payload: RecordPayloads[Type],
    context: SendContext,
  ) => Promise<ServerData>;
} = {
  async clockEvent(payload, { sendRequest, services, isDelayed }) {
    const body = buildClockEventBody(payload, isDelayed, services.clock.getCurrentTime());
    const clockEventResult = await sendRequest('createClockEvent', { body });
    assertAcknowledgedId(clockEventResult.clockEvent.id, payload.id);
    return { clockEventResult };
  },
  async correction(body, { sendRequest }) {
    const correction = await sendRequest('createCorrection', { body });
    assertAcknowledgedId(correction.id, body.id);
    return { corrections: [correction] };
  },
  async note(body, { sendRequest }) {
    const note = await sendRequest('createNote', { body });
    assertAcknowledgedId(note.id, body.id);
    return { notes: [note] };
  },
  async incident(body, { sendRequest }) {
    const incident = await sendRequest('createIncident', { body });
    assertAcknowledgedId(incident.id, body.id);
    return { incidents: [incident] };
  },
  async trip({ shiftId, ...body }, { sendRequest }) {
    const trip = await sendRequest('createTrip', { body });
    assertAcknowledgedId(trip.id, body.id);
    return { trips: [trip] };
  },
  async photo({ incidentId, photoId }, { sendRequest, services, cache, photos }) {
    // The response to an earlier upload was lost, or the record was enqueued again after it.
    if (cache.getData().incidents[incidentId]?.photoKeys.includes(photoId)) return {};
    const bytes = await photos.readPhoto(photoId);
    if (!bytes)
      throw new ApiError('unsupported_media_type', `Photo ${photoId} is not on this phone`);

    const filePart = await services.multipart.createJpegPart(`${photoId}.jpg`, bytes);
    try {
      const formData = new FormData();
      formData.append('id', photoId);
      formData.append('file', filePart.value);
      const options = { formData, timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS };
      const result = await sendRequest(
        'uploadIncidentPhoto',
        { params: { id: incidentId } },
        options,
      );
      assertAcknowledgedId(result.photoKey, photoId);
      return { incidents: [result.incident] };
    } finally {
      await filePart.dispose().catch(logError);
    }
  },
  async photoWithdrawal({ incidentId, photoId }, { sendRequest }) {
    try {
      const params = { id: incidentId, photoKey: photoId };
      const incident = await sendRequest('withdrawIncidentPhoto', { params });
      assertAcknowledgedId(incident.id, incidentId);
      return { incidents: [incident] };
    } catch (error) {
      if (hasErrorCode(error, 'photo_already_uploaded') || hasErrorCode(error, 'not_found'))
        return {};
      throw error;
    }
  },
};

export function sendRecord<Type extends RecordType>(
  { type, payload }: RecordContent<Type>,
  context: SendContext,
): Promise<ServerData> {
  return RECORD_SENDERS[type](payload, context);
}
