import {
  ApiError,
  idParamsSchema,
  type Incident,
  INCIDENT_SEVERITIES,
  MAX_PHOTO_BYTES,
  toIsoString,
} from '@home-care-clock/domain';

import { getVisibleClient } from '../client-access';
import type { CallerContext, HandlerGroup } from '../handler-types';
import { createPage, isListed } from '../lists';
import { canSeeRecordsOf, createRecordOnce, filterRecords, getRecord } from '../records';
import { storeReview } from '../reviews';
import type { ServerState, StoredIncident } from '../server-state';
import { getVisibleShift } from '../shift-records';
import { parseInput, rejectFields } from '../validation';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

function toIncident(state: ServerState, incident: StoredIncident): Incident {
  const review = state.reviews.get(incident.id) ?? null;
  const pendingPhotoIds = incident.photoIds.filter((id) => !state.photos.has(id));
  const unreviewedStatus = pendingPhotoIds.length > 0 ? 'queued' : 'submitted';
  return {
    ...incident,
    client: getRecord(state.clients, incident.clientId),
    reporter: getRecord(state.users, incident.reporterId),
    photoKeys: incident.photoIds.filter((id) => state.photos.has(id)),
    pendingPhotoIds,
    status: review ? 'reviewed' : unreviewedStatus,
    reviewerId: review?.reviewer.id ?? null,
    review,
  };
}

function getVisibleIncident(context: CallerContext, id: string): StoredIncident {
  return getRecord(context.state.incidents, id, ({ reporterId }) =>
    canSeeRecordsOf(context, reporterId),
  );
}

function getOwnIncident({ state, caller }: CallerContext, id: string): StoredIncident {
  return getRecord(state.incidents, id, ({ reporterId }) => reporterId === caller.id);
}

function assertDeclaredPhoto({ id, photoIds }: StoredIncident, photoId: string): void {
  if (!photoIds.includes(photoId)) {
    throw new ApiError('not_found', `Incident ${id} does not declare photo ${photoId}`);
  }
}

/** Checks the size and the signature only. The real server also decodes the image. */
function readJpeg(file: string | ArrayBuffer | undefined): ArrayBuffer {
  if (typeof file !== 'object') rejectFields({ file: 'Attach a photo.' });
  const bytes = new Uint8Array(file);
  if (bytes.length > MAX_PHOTO_BYTES)
    throw new ApiError('payload_too_large', `file has ${bytes.length} bytes`);
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new ApiError('unsupported_media_type', 'file has no JPEG signature');
  }
  return file;
}

export const INCIDENT_HANDLERS = {
  createIncident(context, { body }) {
    const { state, caller, now } = context;
    const incident = createRecordOnce(context, state.incidents, {
      id: body.id,
      isOwnRecord: ({ reporterId }) => reporterId === caller.id,
      buildRecord() {
        if (body.shiftId && getVisibleShift(context, body.shiftId).clientId !== body.clientId) {
          rejectFields({ clientId: 'This visit is with a different client.' });
        }
        const clientId = getVisibleClient(context, body.clientId).id;
        return { ...body, clientId, reporterId: caller.id, createdAt: toIsoString(now) };
      },
    });
    return toIncident(state, incident);
  },

  listIncidents(context, { query }) {
    const incidents = filterRecords(
      context.state.incidents,
      ({ shiftId, reporterId, occurredAt }) =>
        isListed(context, query, { shiftId, userId: reporterId, time: occurredAt }),
    )
      .map((incident) => toIncident(context.state, incident))
      .filter(({ review }) => !query.needsReview || !review);
    const getSortKey = ({ severity, occurredAt }: Incident): string =>
      query.needsReview ? `${INCIDENT_SEVERITIES.indexOf(severity)} ${occurredAt}` : occurredAt;
    return createPage(incidents, query, getSortKey, 'desc');
  },

  reviewIncident(context, { params, body }) {
    const incident = getVisibleIncident(context, params.id);
    storeReview(context, incident.id, body);
    return toIncident(context.state, incident);
  },

  uploadIncidentPhoto(context, { params }) {
    const { state, parts } = context;
    const incident = getOwnIncident(context, params.id);
    const photoKey = parseInput(idParamsSchema, parts).id;
    assertDeclaredPhoto(incident, photoKey);
    if (!state.photos.has(photoKey)) {
      state.photos.set(photoKey, readJpeg(parts.file));
      context.markCreated();
    }
    return { photoKey, incident: toIncident(state, incident) };
  },

  getIncidentPhoto(context, { params: { id, photoKey } }) {
    assertDeclaredPhoto(getVisibleIncident(context, id), photoKey);
    return getRecord(context.state.photos, photoKey).slice(0);
  },

  withdrawIncidentPhoto(context, { params: { id, photoKey } }) {
    const incident = getOwnIncident(context, id);
    if (context.state.photos.has(photoKey)) {
      throw new ApiError('photo_already_uploaded', `Photo ${photoKey} has arrived`);
    }
    incident.photoIds = incident.photoIds.filter((photoId) => photoId !== photoKey);
    return toIncident(context.state, incident);
  },
} satisfies HandlerGroup;
