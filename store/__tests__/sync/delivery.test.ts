import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@home-care-clock/domain';
import { describe, expect, it } from 'vitest';

import { toInstant } from '@/dev/in-memory-server/__tests__/support/test-time';
import { MAX_BACKOFF_MS } from '@/lib/async/backoff';
import { sendSessionEvent } from '@/store/slices/session-slice';

import {
  buildCorrectionBatch,
  buildIncidentBatch,
  buildNoteBatch,
  buildTripBatch,
} from '../support/record-batches';
import { listStoredKeys } from '../support/storage-interceptor';
import { advanceTimers, startSyncScenario, waitUntilIdle } from '../support/sync-scenario';
import type { TestPhone } from '../support/test-phone';

describe('order', () => {
  it('follows the sequence number across a restart and a clock that is set back', async () => {
    const { phone, shift, caregiver, submitBatch, ...scenario } = await startSyncScenario();
    await scenario.setConnected(false);
    const firstId = await submitBatch(buildNoteBatch(shift));
    scenario.clock.offsetMs = -HOUR_MS;
    await scenario.restartApp();
    const secondId = await submitBatch(buildNoteBatch(shift));
    expect(listStoredKeys(phone.services, 'outbox')).toEqual([
      `outbox/${caregiver.id}/000000000001/${firstId}`,
      `outbox/${caregiver.id}/000000000002/${secondId}`,
    ]);

    await scenario.setConnected(true);
    expect(scenario.listAttempts('createNote').slice(-2)).toMatchObject([
      { id: firstId },
      { id: secondId },
    ]);
  });

  it('delays only the records with the same ordering key after a server error', async () => {
    const { phone, shift, submitBatch, ...scenario } = await startSyncScenario();
    const nextShift = await scenario.scheduleShift(120);
    scenario.advanceMinutes(110);
    await phone.syncNow();
    await scenario.setConnected(false);
    await phone.clockIn(shift.id);
    await phone.clockOut(shift.id);
    await submitBatch(buildCorrectionBatch(shift, 0, 100));
    const failingNoteId = await submitBatch(buildNoteBatch(shift));
    await submitBatch(buildNoteBatch(shift));
    await submitBatch(buildTripBatch(shift));
    await phone.clockIn(nextShift.id);

    scenario.backend.injectFault('internal_error', { routeName: 'createClockEvent' });
    scenario.backend.injectFault('service_unavailable', { routeName: 'createNote' });
    await scenario.setConnected(true);
    expect(phone.getPendingRecords()).toMatchObject([
      { payload: { shiftId: shift.id, kind: 'in' } },
      { payload: { shiftId: shift.id, kind: 'out' } },
      { type: 'correction' },
      { payload: { id: failingNoteId } },
    ]);
    await advanceTimers(MAX_BACKOFF_MS);
    expect(phone.getState().userData.outbox.records).toEqual([]);
  });

  it('sends a photo only after its incident is acknowledged', async () => {
    const { phone, shift, listAttempts, ...scenario } = await startSyncScenario();
    scenario.backend.injectFault('internal_error', { routeName: 'createIncident' });
    await scenario.submitBatch(await buildIncidentBatch(phone, shift, 2));
    expect(listAttempts('uploadIncidentPhoto')).toHaveLength(0);

    await advanceTimers(2000);
    expect(listAttempts('uploadIncidentPhoto')).toHaveLength(2);
  });
});

describe('retries', () => {
  it.each(['timeout', 'too_many_requests'] as const)(
    'stops at %s and retries without limit',
    async (fault) => {
      const { phone, shift, backend, listAttempts, submitBatch } = await startSyncScenario();
      backend.injectFault(fault, { routeName: 'createClockEvent', requestCount: Infinity });
      await phone.clockIn(shift.id);
      await submitBatch(buildNoteBatch(shift));
      await advanceTimers(HOUR_MS);
      expect(listAttempts('createNote')).toEqual([]);
      expect(listAttempts('createClockEvent').length).toBeGreaterThan(60);
      expect(listAttempts('createClockEvent').length).toBeLessThan(130);

      backend.clearFaults();
      await advanceTimers(MAX_BACKOFF_MS);
      expect(phone.getState().userData.outbox.records).toEqual([]);
    },
  );

  it('keeps a record whose acknowledgement carries another id', async () => {
    const { phone, shift, backend, routeAdapters, submitBatch } = await startSyncScenario();
    routeAdapters.createNote = (config) =>
      backend.httpAdapter({
        ...config,
        data: JSON.stringify({ ...JSON.parse(config.data), id: randomUUID() }),
      });
    const id = await submitBatch(buildNoteBatch(shift));
    expect(phone.getPendingRecords()).toMatchObject([{ payload: { id } }]);
  });

  it('refreshes once after a 401, and pauses until the next sign-in when that is refused', async () => {
    const { phone, shift, backend, listAttempts, ...scenario } = await startSyncScenario();
    backend.injectFault('invalid_token', { requestCount: 2 });
    await phone.clockIn(shift.id);
    await advanceTimers(10 * MINUTE_MS);
    expect(phone.getState().session).toEqual({ status: 'signed_out', reason: 'expired' });
    expect(listAttempts('refreshSession')).toHaveLength(1);
    expect(listAttempts('createClockEvent')).toHaveLength(1);

    await phone.signIn(scenario.caregiver);
    expect((await scenario.getServerShift(shift)).clockEvents).toHaveLength(1);
  });
});

describe('triggers', () => {
  it.each<[string, (phone: TestPhone) => unknown]>([
    ['reconnection', (phone) => phone.services.network.setConnected(true)],
    ['“Sync now”', (phone) => phone.syncNow()],
    [
      'a return to the foreground',
      ({ services }) => {
        services.network.refreshStatus = () => Promise.resolve();
        services.appState.setStatus('background');
        services.appState.setStatus('active');
      },
    ],
    [
      'unlocking',
      (phone) => {
        phone.dispatch(sendSessionEvent({ type: 'biometrics_demanded' }));
        phone.dispatch(sendSessionEvent({ type: 'biometrics_accepted' }));
      },
    ],
  ])('syncs on %s', async (_name, triggerSync) => {
    const { phone, shift, setConnected, submitBatch } = await startSyncScenario();
    await setConnected(false);
    await submitBatch(buildNoteBatch(shift));
    phone.services.network.isConnected = true;
    triggerSync(phone);
    await waitUntilIdle();
    expect(phone.getPendingRecords()).toEqual([]);
  });

  it('sends a new record although the last network status was offline', async () => {
    const { phone, shift, setConnected, submitBatch } = await startSyncScenario();
    await setConnected(false);
    phone.services.network.isConnected = true;
    await submitBatch(buildNoteBatch(shift));
    expect(phone.getPendingRecords()).toEqual([]);
  });
});

describe('offline and deviceSentAt', () => {
  it('are set per attempt, and the stored record does not change', async () => {
    const { phone, shift, ...scenario } = await startSyncScenario();
    await scenario.setConnected(false);
    await phone.clockIn(shift.id);
    await waitUntilIdle();
    const storedEntries = new Map(phone.services.keyValueStorage.entries);
    scenario.advanceMinutes(3);
    await phone.syncNow();

    expect(scenario.listAttempts('createClockEvent')).toMatchObject([
      { deviceTime: toInstant(0), deviceSentAt: toInstant(0), offline: false },
      { deviceTime: toInstant(0), deviceSentAt: toInstant(3), offline: true },
    ]);
    expect(phone.services.keyValueStorage.entries).toEqual(storedEntries);
  });

  it('mark an event that waited behind a failed one', async () => {
    const { phone, shift, ...scenario } = await startSyncScenario();
    await scenario.setConnected(false);
    await scenario.submitBatch(buildNoteBatch(shift));
    await phone.clockIn(shift.id);
    await scenario.setConnected(true);
    expect(scenario.listAttempts('createClockEvent')).toMatchObject([{ offline: true }]);
  });

  it('do not mark an event that passes a record with a server error', async () => {
    const { phone, shift, ...scenario } = await startSyncScenario();
    scenario.backend.injectFault('internal_error', {
      routeName: 'createNote',
      requestCount: Infinity,
    });
    await scenario.submitBatch(buildNoteBatch(shift));
    await phone.clockIn(shift.id);
    await waitUntilIdle();
    expect(scenario.listAttempts('createClockEvent')).toMatchObject([{ offline: false }]);
  });
});
