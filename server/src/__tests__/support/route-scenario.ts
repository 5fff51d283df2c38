import { randomUUID } from 'node:crypto';

import {
  API_ROUTES,
  DAY_MS,
  HOUR_MS,
  type RouteDefinition,
  type RouteName,
  toIsoString,
} from '@home-care-clock/domain';

import { createStaffedAgency, createTestShift, TEST_PASSWORD } from './builders';
import {
  buildClientBody,
  buildClockEventBody,
  buildIncidentBody,
  buildNoteBody,
  buildPhotoForm,
  buildTripBody,
  buildUserBody,
  createImage,
} from './record-bodies';
import { type RawInput, TEST_TOKEN_SECRET, type TestServer } from './test-server';
import { signToken } from '../../auth/tokens';

export const ROUTE_ENTRIES = Object.entries(API_ROUTES) as [RouteName, RouteDefinition][];

const jpeg = await createImage().jpeg().toBuffer();

/** An agency in which the caregiver owns one record of every type. */
async function createRecords(server: TestServer) {
  const staff = await createStaffedAgency(server);
  const { caregiver, coordinator, client } = staff;
  const now = server.clock.getTime();
  const buildShiftBody = (dayCount: number) => ({
    id: randomUUID(),
    clientId: client.id,
    caregiverId: caregiver.id,
    start: toIsoString(now + dayCount * DAY_MS),
    end: toIsoString(now + dayCount * DAY_MS + HOUR_MS),
    tasks: ['Prepare lunch'],
    serviceCode: 'T1019',
  });

  const workedShift = await createTestShift(server, staff, { start: now - DAY_MS });
  const endedShift = await createTestShift(server, staff, { start: now - 2 * DAY_MS });
  const futureShift = await server.callRoute(coordinator, 'createShift', {
    body: buildShiftBody(1),
  });
  const buildCorrectionBody = ({ id, start, end }: typeof workedShift) => ({
    id: randomUUID(),
    shiftId: id,
    proposedIn: start,
    proposedOut: end,
    reason: 'The phone was out of battery.',
  });

  const photoIds = [randomUUID(), randomUUID()] as const;
  const clockIn = { kind: 'in', deviceTime: workedShift.start, mocked: true } as const;
  const bodies = {
    createClockEvent: buildClockEventBody(workedShift, clockIn),
    createCorrection: buildCorrectionBody(workedShift),
    createNote: buildNoteBody(workedShift),
    createIncident: buildIncidentBody(workedShift, { photoIds: [...photoIds] }),
    createTrip: buildTripBody({ clientId: client.id }),
  };
  for (const [routeName, body] of Object.entries(bodies)) {
    await server.callRoute(caregiver, routeName as RouteName, { body });
  }
  const upload = {
    params: { id: bodies.createIncident.id },
    body: buildPhotoForm(photoIds[0], jpeg),
  };
  await server.callRoute(caregiver, 'uploadIncidentPhoto', upload);
  const pushToken = randomUUID();
  await server.callRoute(caregiver, 'registerPushToken', { params: { token: pushToken } });
  const notifications = await server.callRoute(caregiver, 'listNotifications');

  return {
    staff,
    shifts: { workedShift, endedShift, futureShift },
    ids: {
      agency: staff.agency.id,
      caregiver: caregiver.id,
      client: client.id,
      workedShift: workedShift.id,
      endedShift: endedShift.id,
      futureShift: futureShift.id,
      clockEvent: bodies.createClockEvent.id,
      correction: bodies.createCorrection.id,
      note: bodies.createNote.id,
      incident: bodies.createIncident.id,
      uploadedPhoto: photoIds[0],
      pendingPhoto: photoIds[1],
      trip: bodies.createTrip.id,
      notification: notifications.items[0]!.id,
    },
    pushToken,
    buildShiftBody,
    buildCorrectionBody,
  };
}

/**
 * New records, and a request to `routeName` that addresses them and succeeds for `caller`. Throws
 * for a route without a request here, so that a new route cannot escape the generated tests.
 */
export async function createRouteScenario(server: TestServer, routeName: RouteName) {
  const { staff, shifts, ids, pushToken, buildShiftBody, buildCorrectionBody } =
    await createRecords(server);
  const { caregiver, agency } = staff;
  const { workedShift, endedShift } = shifts;
  const refreshToken = signToken(TEST_TOKEN_SECRET, 'refresh', {
    sessionId: caregiver.sessionId,
    value: 0,
  });
  const query = { from: '2026-01-01T00:00:00Z', to: '2027-01-01T00:00:00Z' };
  const review = { id: randomUUID(), comment: 'Checked by phone.' };
  const clockOut = buildClockEventBody(workedShift, { kind: 'out', deviceTime: workedShift.end });

  const inputs: Record<RouteName, RawInput> = {
    checkHealth: {},
    login: { body: { email: caregiver.email, password: TEST_PASSWORD } },
    refreshSession: { body: { refreshToken } },
    logout: {},
    changePassword: { body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD } },
    getProfile: {},
    listShifts: { query },
    getShift: { params: { id: ids.workedShift } },
    createShift: { body: { ...buildShiftBody(2), replacesShiftId: ids.futureShift } },
    updateShift: { params: { id: ids.futureShift }, body: buildShiftBody(3) },
    cancelShift: { params: { id: ids.futureShift } },
    createClockEvent: { body: clockOut },
    recoverClockEvent: { body: { refreshToken, clockEvent: clockOut } },
    listClockEvents: { query: { shiftId: ids.workedShift } },
    reviewClockEvent: { params: { id: ids.clockEvent }, body: review },
    listTimeEntries: { query },
    createCorrection: { body: buildCorrectionBody(endedShift) },
    listCorrections: { query },
    getCorrection: { params: { id: ids.correction } },
    decideCorrection: { params: { id: ids.correction }, body: { ...review, status: 'approved' } },
    createNote: { body: buildNoteBody(workedShift) },
    listNotes: { query },
    createIncident: { body: buildIncidentBody(workedShift) },
    listIncidents: { query },
    reviewIncident: { params: { id: ids.incident }, body: review },
    uploadIncidentPhoto: {
      params: { id: ids.incident },
      body: buildPhotoForm(ids.pendingPhoto, jpeg),
    },
    getIncidentPhoto: { params: { id: ids.incident, photoKey: ids.uploadedPhoto } },
    withdrawIncidentPhoto: { params: { id: ids.incident, photoKey: ids.pendingPhoto } },
    createTrip: { body: buildTripBody({ clientId: ids.client }) },
    listTrips: { query },
    listNotifications: {},
    markNotificationRead: { params: { id: ids.notification } },
    registerPushToken: { params: { token: randomUUID() } },
    removePushToken: { params: { token: pushToken } },
    listUsers: {},
    createUser: { body: buildUserBody() },
    updateUser: { params: { id: ids.caregiver }, body: { displayName: 'Maria Reyes' } },
    getUserDeactivationImpact: { params: { id: ids.caregiver } },
    listClients: {},
    getClient: { params: { id: ids.client } },
    createClient: { body: buildClientBody() },
    updateClient: { params: { id: ids.client }, body: buildClientBody() },
    getClientDeactivationImpact: { params: { id: ids.client } },
    updateAgency: { body: { geofenceMeters: 300, serviceTypes: agency.serviceTypes } },
    exportVisits: { query },
    exportHours: { query },
  };
  const input = inputs[routeName];
  if (!input) throw new Error(`createRouteScenario has no request for route ${routeName}`);

  if (routeName === 'recoverClockEvent') {
    const deactivation = { params: { id: ids.caregiver }, body: { active: false } };
    await server.callRoute(staff.admin, 'updateUser', deactivation);
  }
  const { access } = API_ROUTES[routeName];
  return { staff, ids, input, caller: access === 'public' ? null : staff[access] };
}
