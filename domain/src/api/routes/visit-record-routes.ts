import { createReviewSchema } from '../../schemas/clock-event';
import {
  createIncidentSchema,
  incidentSchema,
  photoUploadResultSchema,
} from '../../schemas/incident';
import { createNoteSchema, noteSchema } from '../../schemas/note';
import { idSchema } from '../../schemas/primitives';
import { createTripSchema, tripSchema } from '../../schemas/trip';
import { createPageSchema } from '../pagination';
import { incidentQuerySchema, noteQuerySchema, tripQuerySchema } from '../queries';
import { idParamsSchema, type RouteTable } from '../route-definition';

const photoParamsSchema = idParamsSchema.extend({ photoKey: idSchema });

export const VISIT_RECORD_ROUTES = {
  createNote: {
    method: 'POST',
    path: '/notes',
    access: 'caregiver',
    summary: 'Submit a visit note',
    body: createNoteSchema,
    response: noteSchema,
    createsRecord: true,
  },
  listNotes: {
    method: 'GET',
    path: '/notes',
    access: 'caregiver',
    summary: 'List visit notes',
    query: noteQuerySchema,
    response: createPageSchema(noteSchema),
  },
  createIncident: {
    method: 'POST',
    path: '/incidents',
    access: 'caregiver',
    summary: 'Submit an incident report and declare its photos',
    body: createIncidentSchema,
    response: incidentSchema,
    createsRecord: true,
  },
  listIncidents: {
    method: 'GET',
    path: '/incidents',
    access: 'caregiver',
    summary: 'List incident reports',
    query: incidentQuerySchema,
    response: createPageSchema(incidentSchema),
  },
  reviewIncident: {
    method: 'POST',
    path: '/incidents/:id/review',
    access: 'coordinator',
    summary: 'Mark an incident report reviewed',
    params: idParamsSchema,
    body: createReviewSchema,
    response: incidentSchema,
  },
  uploadIncidentPhoto: {
    method: 'POST',
    path: '/incidents/:id/photos',
    access: 'caregiver',
    summary: 'Upload a declared photo as the parts id and file (JPEG)',
    params: idParamsSchema,
    requestContentType: 'multipart/form-data',
    response: photoUploadResultSchema,
    createsRecord: true,
  },
  getIncidentPhoto: {
    method: 'GET',
    path: '/incidents/:id/photos/:photoKey',
    access: 'caregiver',
    summary: 'Download a photo',
    params: photoParamsSchema,
    responseContentType: 'image/jpeg',
  },
  withdrawIncidentPhoto: {
    method: 'DELETE',
    path: '/incidents/:id/photos/:photoKey',
    access: 'caregiver',
    summary: 'Withdraw a declared photo that never arrived',
    params: photoParamsSchema,
    response: incidentSchema,
  },
  createTrip: {
    method: 'POST',
    path: '/trips',
    access: 'caregiver',
    summary: 'Log a trip',
    body: createTripSchema,
    response: tripSchema,
    createsRecord: true,
  },
  listTrips: {
    method: 'GET',
    path: '/trips',
    access: 'caregiver',
    summary: 'List trips',
    query: tripQuerySchema,
    response: createPageSchema(tripSchema),
  },
} as const satisfies RouteTable;
