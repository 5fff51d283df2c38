import { describe, expect, it } from 'vitest';

import { offsetCoordinates } from '@/dev/fakes/offset-coordinates';
import { toInstant } from '@/dev/in-memory-server/__tests__/support/test-time';
import { MAX_BACKOFF_MS } from '@/lib/async/backoff';
import { cancelClockAction, saveClockAction, startClockAction } from '@/store/thunks/clock-action';

import { buildIncidentBatch, buildNoteBatch } from '../support/record-batches';
import {
  failReads,
  failWrites,
  interceptWrites,
  listStoredKeys,
} from '../support/storage-interceptor';
import { advanceTimers, startSyncScenario, waitUntilIdle } from '../support/sync-scenario';

/** Leaves a clock-in waiting for an accurate fix. */
async function startWithStagedClockIn(accuracyM?: number) {
  const scenario = await startSyncScenario();
  const { phone, shift, client } = scenario;
  const coordinates = offsetCoordinates(client, 30);
  if (accuracyM) phone.services.location.setPosition(coordinates, accuracyM);
  void phone.dispatch(startClockAction(shift.id, 'in'));
  await waitUntilIdle();
  return { ...scenario, coordinates };
}

describe('a staged clock action', () => {
  it.each([undefined, 90])(
    'is sent after termination with its time and its fix (accuracy: %s)',
    async (accuracyM) => {
      const { phone, shift, coordinates, ...scenario } = await startWithStagedClockIn(accuracyM);
      await phone.syncNow();
      expect(scenario.listAttempts('createClockEvent')).toEqual([]);

      scenario.advanceMinutes(5);
      await scenario.restartApp();
      expect((await scenario.getServerShift(shift)).clockEvents).toMatchObject([
        { deviceTime: toInstant(0), lat: accuracyM ? coordinates.lat : null },
      ]);
      expect(listStoredKeys(phone.services, 'outbox', 'staged')).toEqual([]);
    },
  );

  it.each([0, 1])(
    'is not sent after it is cancelled (failed removals: %i)',
    async (failureCount) => {
      const { phone, listAttempts, restartApp } = await startWithStagedClockIn();
      phone.services.keyValueStorage.failWrites(failureCount);
      await phone.dispatch(cancelClockAction());
      await advanceTimers(MAX_BACKOFF_MS);
      await restartApp();
      expect(listAttempts('createClockEvent')).toEqual([]);
    },
  );

  it('is shown and sent after termination although the disk is full', async () => {
    const { phone, shift, ...scenario } = await startWithStagedClockIn();
    phone.services.keyValueStorage.failWrites();
    await scenario.restartApp();
    expect(phone.getVisit(shift.id)?.entry?.status).toBe('open');
    expect((await scenario.getServerShift(shift)).clockEvents).toHaveLength(1);
  });

  it('does not replace the enqueued event, even while that cannot be read', async () => {
    const { phone, shift, client, ...scenario } = await startSyncScenario();
    await scenario.setConnected(false);
    const restoreWrites = failWrites(phone.services, ({ isRemoval }) => isRemoval);
    await phone.clockIn(shift.id);
    await waitUntilIdle();
    phone.terminateApp();
    restoreWrites();
    const restoreReads = failReads(phone.services, 'outbox/');
    phone.services.network.isConnected = true;
    await scenario.restartApp();

    restoreReads();
    await phone.syncNow();
    expect((await scenario.getServerShift(shift)).clockEvents).toMatchObject([{ lat: client.lat }]);
    expect(listStoredKeys(phone.services, 'outbox', 'staged')).toEqual([]);
  });
});

describe('on a full disk', () => {
  it('a clock-in is not confirmed, and saving again keeps its time', async () => {
    const { phone, shift, ...scenario } = await startSyncScenario();
    phone.services.keyValueStorage.failWrites();
    expect(await phone.clockIn(shift.id)).toBeNull();
    expect(phone.getState().clock.action.phase).toBe('save_failed');
    expect(phone.getVisit(shift.id)?.entry).toBeNull();

    scenario.advanceMinutes(4);
    phone.services.keyValueStorage.failWrites(0);
    await phone.dispatch(saveClockAction());
    await waitUntilIdle();
    expect((await scenario.getServerShift(shift)).clockEvents).toMatchObject([
      { deviceTime: toInstant(0) },
    ]);
  });

  it('every record is sent, and stays queued until its acknowledgement is persisted', async () => {
    const { phone, shift, ...scenario } = await startSyncScenario();
    await scenario.setConnected(false);
    await phone.clockIn(shift.id);
    await phone.clockOut(shift.id);
    const restoreWrites = failWrites(phone.services, ({ isRemoval }) => !isRemoval);
    await scenario.setConnected(true);
    expect((await scenario.getServerShift(shift)).status).toBe('completed');
    expect(listStoredKeys(phone.services, 'outbox')).toHaveLength(2);

    restoreWrites();
    await advanceTimers(MAX_BACKOFF_MS);
    await scenario.setConnected(false);
    await scenario.restartApp();
    expect(phone.getPendingRecords()).toEqual([]);
    expect(phone.getVisit(shift.id)?.entry?.status).toBe('closed');
  });

  it.each([0, 1, 2, 3])(
    'a batch is all-or-nothing when %i of its 4 writes succeed',
    async (writeLimit) => {
      const { phone, shift, ...scenario } = await startSyncScenario();
      await scenario.setConnected(false);
      const batch = await buildIncidentBatch(phone, shift, 2);
      let writeCount = 0;
      const restoreWrites = failWrites(phone.services, () => ++writeCount > writeLimit);
      const isConfirmed = await scenario.submitBatch(batch).then(Boolean, () => false);
      expect(phone.getPendingRecords()).toHaveLength(isConfirmed ? 3 : 0);

      restoreWrites();
      await scenario.restartApp();
      await scenario.setConnected(true);
      expect((await scenario.callRoute('listIncidents', { query: {} })).items).toMatchObject(
        isConfirmed ? [{ status: 'submitted' }] : [],
      );
      expect(listStoredKeys(phone.services, 'outbox', 'staged')).toEqual([]);
    },
  );

  it.each([0, 1])(
    'a failed write that iOS keeps in memory is never sent (photos: %i)',
    async (photoCount) => {
      const { phone, shift, ...scenario } = await startSyncScenario();
      const batch = await buildIncidentBatch(phone, shift, photoCount);
      const restoreWrites = interceptWrites(phone.services, async ({ commitWrite }) => {
        await commitWrite();
        throw new Error('The manifest was not written');
      });
      await expect(scenario.submitBatch(batch)).rejects.toThrow('manifest');

      restoreWrites();
      await scenario.restartApp();
      expect(scenario.listAttempts('createIncident')).toEqual([]);
    },
  );
});

describe('an unreadable record', () => {
  it('is kept and reported, and other records are sent', async () => {
    const { phone, shift, submitBatch, ...scenario } = await startSyncScenario();
    const { entries } = phone.services.keyValueStorage;
    await scenario.setConnected(false);
    await submitBatch(buildNoteBatch(shift));
    const [key] = listStoredKeys(phone.services, 'outbox');
    const truncatedValue = entries.get(key!)!.slice(0, 64);
    entries.set(key!, truncatedValue);
    await scenario.restartApp();
    await scenario.setConnected(true);
    const id = await submitBatch(buildNoteBatch(shift));

    expect(phone.getState().userData.outbox).toEqual({ records: [], unreadableCount: 1 });
    expect(entries.get(key!)).toBe(truncatedValue);
    expect((await scenario.callRoute('listNotes', { query: {} })).items).toMatchObject([{ id }]);
  });

  it('keeps its photos waiting, and is sent with them once it can be read', async () => {
    const { phone, shift, ...scenario } = await startSyncScenario();
    await scenario.setConnected(false);
    const id = await scenario.submitBatch(await buildIncidentBatch(phone, shift, 1));
    const restoreReads = failReads(phone.services, id);
    await scenario.restartApp();
    await scenario.setConnected(true);

    restoreReads();
    await advanceTimers(MAX_BACKOFF_MS);
    expect(phone.getState().userData.outbox).toEqual({ records: [], unreadableCount: 0 });
    expect((await scenario.callRoute('listIncidents', { query: {} })).items).toMatchObject([
      { id, status: 'submitted' },
    ]);
  });

  it('is not taken for an empty queue when the keys cannot be listed', async () => {
    const { phone, shift, setConnected } = await startSyncScenario();
    await setConnected(false);
    await phone.clockIn(shift.id);
    phone.services.keyValueStorage.failReads();
    await Promise.all([phone.restartApp(), advanceTimers(MAX_BACKOFF_MS)]);
    expect(phone.getState().session.status).toBe('storage_error');

    phone.services.keyValueStorage.failReads(0);
    await phone.restartApp();
    expect(phone.getPendingRecords()).toHaveLength(1);
  });
});
