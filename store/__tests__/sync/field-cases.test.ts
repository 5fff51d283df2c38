import { MINUTE_MS } from '@home-care-clock/domain';
import { expect, it } from 'vitest';

import { toInstant } from '@/dev/in-memory-server/__tests__/support/test-time';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/transport';
import { MAX_BACKOFF_MS } from '@/lib/async/backoff';
import { startClockAction } from '@/store/thunks/clock-action';
import { endSession } from '@/store/thunks/sign-out';

import { createPortalResponse } from '../support/portal-response';
import { buildIncidentBatch, buildNoteBatch, buildTripBatch } from '../support/record-batches';
import { listStoredKeys } from '../support/storage-interceptor';
import {
  advanceTimers,
  DAY_MINUTES,
  startSyncScenario,
  waitUntilIdle,
} from '../support/sync-scenario';

it.each([true, false])(
  'clocks in while yesterday’s entry is open (connected: %s)',
  async (isConnected) => {
    const { phone, shift, getServerShift, ...scenario } = await startSyncScenario();
    const nextShift = await scenario.scheduleShift(DAY_MINUTES);
    await phone.clockIn(shift.id);
    await phone.syncNow();
    scenario.advanceMinutes(DAY_MINUTES);
    await scenario.setConnected(isConnected);

    await phone.dispatch(startClockAction(nextShift.id, 'in'));
    expect(phone.getState().clock.action.phase).toBe('asking_departure');
    await phone.clockIn(nextShift.id, { departureTime: toInstant(120) });
    expect(phone.getVisit(shift.id)?.entry?.status).toBe('closed');
    expect(phone.getVisit(nextShift.id)?.entry?.status).toBe('open');

    await scenario.setConnected(true);
    expect((await getServerShift(shift)).timeEntry?.clockOutAt).toBe(toInstant(DAY_MINUTES));
    expect((await getServerShift(nextShift)).clockEvents).toMatchObject([
      { violationCode: null, flags: isConnected ? [] : ['offline'] },
    ]);
    expect((await scenario.callRoute('listCorrections', { query: {} })).items).toMatchObject([
      { shiftId: shift.id, proposedIn: toInstant(0), proposedOut: toInstant(120) },
    ]);
  },
);

it('completes a missed shift when its offline events arrive', async () => {
  const { phone, shift, getServerShift, ...scenario } = await startSyncScenario();
  await scenario.setConnected(false);
  await phone.clockIn(shift.id);
  scenario.advanceMinutes(115);
  await phone.clockOut(shift.id);
  scenario.advanceMinutes(120);
  await scenario.backend.runMissedShiftJob();
  expect((await getServerShift(shift)).status).toBe('missed');

  await scenario.setConnected(true);
  expect(await getServerShift(shift)).toMatchObject({
    status: 'completed',
    timeEntry: { minutes: 115 },
  });
  expect(phone.getVisit(shift.id)?.entry?.minutes).toBe(115);
});

it('keeps working when the phone’s clock is 40 minutes slow', async () => {
  const { phone, shift, client, ...scenario } = await startSyncScenario();
  await phone.clockIn(shift.id);
  await phone.syncNow();
  await phone.dispatch(endSession('requested'));
  scenario.clock.offsetMs = -40 * MINUTE_MS;
  await phone.signIn(scenario.caregiver);
  expect(phone.getState().device.serverTimeOffsetMs).toBe(40 * MINUTE_MS);
  const refreshCount = scenario.listAttempts('refreshSession').length;

  scenario.advanceMinutes(120);
  await phone.clockOut(shift.id);
  await waitUntilIdle();
  expect((await scenario.getServerShift(shift)).clockEvents[1]).toMatchObject({
    deviceTime: toInstant(80),
    lat: client.lat,
    lng: client.lng,
    flags: ['sync_delay', 'clock_skew'],
  });
  expect(scenario.listAttempts('refreshSession')).toHaveLength(refreshCount + 1);
  expect(phone.getState().session.status).toBe('unlocked');
});

it.each([
  'createClockEvent',
  'createNote',
  'createTrip',
  'createIncident',
  'uploadIncidentPhoto',
] as const)(
  'stores each record once when the response to %s is lost and the token then expires',
  async (routeName) => {
    const { phone, shift, callRoute, submitBatch, ...scenario } = await startSyncScenario();
    await scenario.setConnected(false);
    await phone.clockIn(shift.id);
    await submitBatch(buildNoteBatch(shift));
    await submitBatch(buildTripBatch(shift));
    await submitBatch(await buildIncidentBatch(phone, shift, 1));
    scenario.backend.injectFault('drop_response', { routeName });
    await scenario.setConnected(true);
    expect(phone.getPendingRecords()).not.toEqual([]);

    scenario.advanceMinutes(16);
    await advanceTimers(MAX_BACKOFF_MS);
    expect(phone.getPendingRecords()).toEqual([]);
    expect(scenario.listAttempts('refreshSession')).toHaveLength(1);
    expect((await scenario.getServerShift(shift)).clockEvents).toHaveLength(1);
    expect((await callRoute('listNotes', { query: {} })).items).toHaveLength(1);
    expect((await callRoute('listTrips', { query: {} })).items).toHaveLength(1);
    expect((await callRoute('listIncidents', { query: {} })).items).toMatchObject([
      { status: 'submitted', photoKeys: [expect.any(String)] },
    ]);
  },
);

it('keeps the outbox when the cache is reset', async () => {
  const { phone, shift, ...scenario } = await startSyncScenario();
  await scenario.setConnected(false);
  const event = await phone.clockIn(shift.id);
  await phone.dispatch(endSession('requested'));
  await scenario.restartApp();
  expect(listStoredKeys(phone.services, 'cache')).toEqual([]);
  expect(phone.getState().device.signedOutRecordCount).toBe(1);

  await scenario.setConnected(true);
  await phone.signIn(scenario.caregiver);
  expect((await scenario.getServerShift(shift)).clockEvents).toMatchObject([{ id: event?.id }]);
});

it('stays clocked in after a restart when the shift list answers before the upload', async () => {
  const { phone, shift, ...scenario } = await startSyncScenario();
  await scenario.setConnected(false);
  await phone.clockIn(shift.id);
  await scenario.restartApp();
  const statuses = new Set([phone.getVisit(shift.id)?.entry?.status]);
  phone.store.subscribe(() => statuses.add(phone.getVisit(shift.id)?.entry?.status));

  const releaseUpload = scenario.withholdNext('request', 'createClockEvent');
  await scenario.setConnected(true);
  expect(scenario.listAttempts('listShifts')).toHaveLength(1);
  expect(phone.getVisit(shift.id)?.clockEvents).toMatchObject([{ serverTime: null }]);
  await releaseUpload();
  expect(phone.getVisit(shift.id)?.clockEvents).toMatchObject([{ serverTime: toInstant(0) }]);
  expect([...statuses]).toEqual(['open']);
});

it('confirms a clock-in without any timer while requests hang', async () => {
  const { phone, shift, backend } = await startSyncScenario();
  backend.injectFault('hang', { requestCount: Infinity });
  void phone.syncNow();
  expect(await phone.clockIn(shift.id)).toMatchObject({ kind: 'in' });
  expect(phone.getPendingRecords()).toHaveLength(1);

  await advanceTimers(REQUEST_TIMEOUT_MS);
  expect(phone.getState().device.isOffline).toBe(true);
  expect(phone.getPendingRecords()).toHaveLength(1);
});

it.each(['timeout', 'hang', 'internal_error'] as const)(
  'delivers a clock-out while a photo keeps failing (%s)',
  async (fault) => {
    const { phone, shift, ...scenario } = await startSyncScenario();
    scenario.backend.injectFault(fault, {
      routeName: 'uploadIncidentPhoto',
      requestCount: Infinity,
    });
    await phone.clockIn(shift.id);
    await scenario.submitBatch(await buildIncidentBatch(phone, shift, 1));
    await phone.clockOut(shift.id);
    await waitUntilIdle();

    expect((await scenario.getServerShift(shift)).clockEvents[1]).toMatchObject({
      kind: 'out',
      flags: [],
    });
    expect(phone.getPendingRecords()).toMatchObject([{ type: 'photo' }]);
  },
);

it('sends a record that is enqueued during the last request of a sync', async () => {
  const { phone, shift, ...scenario } = await startSyncScenario();
  const releaseResponse = scenario.withholdNext('response', 'createNote');
  await scenario.submitBatch(buildNoteBatch(shift));
  await phone.clockIn(shift.id);
  await waitUntilIdle();
  expect(phone.getPendingRecords()).toHaveLength(2);

  await releaseResponse();
  expect(phone.getPendingRecords()).toEqual([]);
});

it('empties the queue on a timer when the network returns with no status event', async () => {
  const { phone, shift, setConnected } = await startSyncScenario();
  await setConnected(false);
  await phone.clockIn(shift.id);
  await advanceTimers(30 * MINUTE_MS);
  expect(phone.getPendingRecords()).toHaveLength(1);

  phone.services.network.isConnected = true;
  await advanceTimers(MAX_BACKOFF_MS);
  expect(phone.getPendingRecords()).toEqual([]);
  expect(phone.getState().device.isOffline).toBe(false);
});

it.each([200, 401, 403, 404, 408, 413, 502])(
  'changes nothing when an HTML page answers with status %i',
  async (status) => {
    const { phone, shift, routeAdapters, ...scenario } = await startSyncScenario();
    routeAdapters.all = async (config) => createPortalResponse(config, status);
    await phone.clockIn(shift.id);
    await scenario.submitBatch(buildNoteBatch(shift));
    const storedEntries = new Map(phone.services.keyValueStorage.entries);
    await phone.syncNow();

    expect(phone.services.keyValueStorage.entries).toEqual(storedEntries);
    expect(phone.getPendingRecords()).toHaveLength(2);
    expect(scenario.listAttempts('createNote')).toEqual([]);
    expect(phone.getState()).toMatchObject({
      session: { status: 'unlocked' },
      device: { isOffline: true },
    });

    delete routeAdapters.all;
    await advanceTimers(MAX_BACKOFF_MS);
    expect(phone.getState().userData.outbox.records).toEqual([]);
  },
);
