import {
  ApiError,
  type Incident,
  type RouteRequest,
  type RouteResponse,
  toIsoString,
} from '@home-care-clock/domain';

import { deletePendingPhoto, findPhotoContent, storePendingPhoto } from './photo-queries';
import { findOwnIncident } from './queries';
import type { PhotoUpload } from './read-photo-upload';
import { getIncident } from './service';
import { verifyJpeg } from './verify-jpeg';
import type { CreateResult } from '../database/idempotent-create';
import { requireRecord } from '../http/api-errors';
import type { RequestContext } from '../http/request-context';

async function getOwnIncident(context: RequestContext, id: string): Promise<Incident> {
  return requireRecord(await findOwnIncident(context, id), 'own incident', id);
}

/** Stores a declared photo. A repeated upload never replaces the stored content. */
export async function uploadIncidentPhoto(
  context: RequestContext,
  incidentId: string,
  { id, file }: PhotoUpload,
): Promise<CreateResult<RouteResponse<'uploadIncidentPhoto'>>> {
  let incident = await getOwnIncident(context, incidentId);
  let created = false;
  if (incident.pendingPhotoIds.includes(id)) {
    await verifyJpeg(file);
    const upload = { content: file, uploadedAt: toIsoString(context.now) };
    created = await storePendingPhoto(context.database, { id, incidentId }, upload);
    incident = await getOwnIncident(context, incidentId);
  }
  const storedKey = incident.photoKeys.find((photoKey) => photoKey === id);
  return {
    record: { photoKey: requireRecord(storedKey, 'declared photo', id), incident },
    created,
  };
}

export async function getIncidentPhoto(
  context: RequestContext,
  { params: { id: incidentId, photoKey: id } }: RouteRequest<'getIncidentPhoto'>,
): Promise<Buffer> {
  await getIncident(context, incidentId);
  return requireRecord(await findPhotoContent(context.database, { id, incidentId }), 'photo', id);
}

/** Succeeds when the photo is already withdrawn, so that the request is safe to repeat. */
export async function withdrawIncidentPhoto(
  context: RequestContext,
  { params: { id: incidentId, photoKey: id } }: RouteRequest<'withdrawIncidentPhoto'>,
): Promise<Incident> {
  await getOwnIncident(context, incidentId);
  await deletePendingPhoto(context.database, { id, incidentId });
  const incident = await getOwnIncident(context, incidentId);
  if (incident.photoKeys.includes(id)) {
    throw new ApiError('photo_already_uploaded', `Photo ${id} has arrived and cannot be withdrawn`);
  }
  return incident;
}
