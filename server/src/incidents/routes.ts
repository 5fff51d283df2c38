import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';

import { getIncidentPhoto, uploadIncidentPhoto, withdrawIncidentPhoto } from './photo-service';
import { listIncidents } from './queries';
import { MULTIPART_OPTIONS, readPhotoUpload } from './read-photo-upload';
import { createIncident, reviewIncident } from './service';
import { registerRoute } from '../http/register-route';

export async function registerIncidentRoutes(app: FastifyInstance): Promise<void> {
  registerRoute(app, 'listIncidents', listIncidents);
  registerRoute(app, 'createIncident', createIncident);
  registerRoute(app, 'reviewIncident', reviewIncident);
  registerRoute(app, 'getIncidentPhoto', getIncidentPhoto);
  registerRoute(app, 'withdrawIncidentPhoto', withdrawIncidentPhoto);

  // A scope of its own, so that no other route accepts a multipart body.
  await app.register(async (scope) => {
    await scope.register(multipart, MULTIPART_OPTIONS);
    registerRoute(scope, 'uploadIncidentPhoto', async (context, request) =>
      uploadIncidentPhoto(context, request.params.id, await readPhotoUpload(request)),
    );
  });
}
