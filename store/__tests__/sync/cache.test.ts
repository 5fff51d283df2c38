import { randomUUID } from 'node:crypto';

import type { TimeRange } from '@home-care-clock/domain';
import { describe, expect, it } from 'vitest';

import { toInstant, toRange } from '@/dev/in-memory-server/__tests__/support/test-time';
import { MAX_BACKOFF_MS } from '@/lib/async/backoff';
import { coversRange } from '@/lib/cache/cache-ranges';
import { getDraftKey } from '@/lib/drafts/draft';
import { MAX_REQUESTED_COUNT } from '@/lib/sync/downloader';
import { selectCacheMetadata, selectProfile } from '@/store/selectors/profile';
import { selectSubmittedRecords } from '@/store/selectors/records';
import { saveDraft } from '@/store/thunks/records';
import { endSession } from '@/store/thunks/sign-out';
import { downloadRange, downloadVisit } from '@/store/thunks/sync';

import {
  buildCorrectionBatch,
  buildIncidentBatch,
  buildNoteBatch,
  buildTripBatch,
} from '../support/record-batches';
import { failReads, failWrites, listStoredKeys } from '../support/storage-interceptor';
import {
  advanceTimers,
  DAY_MINUTES,
  startSyncScenario,
  waitUntilIdle,
} from '../support/sync-scenario';
import type { TestPhone } from '../support/test-phone';

type Scenario = Awaited<ReturnType<typeof startSyncScenario>>;

const getDayRange = (dayIndex: number) =>
  toRange(dayIndex * DAY_MINUTES, (dayIndex + 1) * DAY_MINUTES);

function isDownloaded(phone: TestPhone, range: TimeRange) {
  return coversRange(selectCacheMetadata(phone.getState()).downloadedRanges, range);
}

function moveShift({ callRoute, shift }: Scenario, startMinute: number) {
  const body = { start: toInstant(startMinute), end: toInstant(startMinute + 120) };
  return callRoute('updateShift', { params: { id: shift.id }, body });
}

/** Moves minute 0 out of the cache window, without letting a sign-in session expire. */
function advanceBeyondWindow({ advanceMinutes }: Scenario) {
  advanceMinutes(27 * DAY_MINUTES);
}

describe('a stale response', () => {
  it('does not undo an acknowledged clock event', async () => {
    const { phone, shift, withholdNext } = await startSyncScenario();
    const releaseResponse = withholdNext('response', 'listShifts');
    void phone.syncNow();
    await waitUntilIdle();
    await phone.clockIn(shift.id);
    await waitUntilIdle();
    expect(phone.getPendingRecords()).toEqual([]);

    await releaseResponse();
    expect(phone.getVisit(shift.id)?.entry?.status).toBe('open');
  });

  it('does not undo a change to the shift', async () => {
    const scenario = await startSyncScenario();
    const { phone, shift } = scenario;
    const releaseResponse = scenario.withholdNext('response', 'getShift');
    void phone.dispatch(downloadVisit(shift.id));
    await waitUntilIdle();
    await moveShift(scenario, 30);
    await phone.syncNow();

    await releaseResponse();
    expect(phone.getVisit(shift.id)?.shift.start).toBe(toInstant(30));
  });

  it('does not undo the approval of a correction', async () => {
    const { phone, shift, ...scenario } = await startSyncScenario();
    scenario.advanceMinutes(130);
    await phone.syncNow();
    const releaseResponse = scenario.withholdNext('response', 'createCorrection');
    const id = await scenario.submitBatch(buildCorrectionBatch(shift, 0, 100));
    await scenario.callRoute('decideCorrection', {
      params: { id },
      body: { id: randomUUID(), status: 'approved' },
    });
    void phone.syncNow();
    await waitUntilIdle();

    await releaseResponse();
    expect(selectSubmittedRecords(phone.getState())).toMatchObject([{ status: 'approved' }]);
    expect(phone.getVisit(shift.id)?.entry).toMatchObject({ status: 'corrected', minutes: 100 });
  });
});

describe('a shift that the list omits', () => {
  it('is fetched by id, and leaves the day from which it was moved', async () => {
    const scenario = await startSyncScenario();
    await moveShift(scenario, 60 * DAY_MINUTES);
    await scenario.phone.syncNow();
    expect(scenario.listAttempts('getShift')).toHaveLength(1);
    expect(scenario.phone.getVisit(scenario.shift.id)).toBeUndefined();
  });

  it('is found through its time entry, with its records, when it was worked at another time', async () => {
    const scenario = await startSyncScenario();
    const { phone, shift } = scenario;
    await scenario.setConnected(false);
    await phone.clockIn(shift.id);
    scenario.advanceMinutes(90);
    await phone.clockOut(shift.id);
    await scenario.submitBatch(buildNoteBatch(shift));
    await moveShift(scenario, 60 * DAY_MINUTES);
    await scenario.setConnected(true);
    expect(phone.getState().clock.conflictingEvent?.violationCode).toBe('shift_moved');

    await phone.dispatch(endSession('requested'));
    await phone.signIn(scenario.caregiver);
    expect(phone.getVisit(shift.id)?.entry?.minutes).toBe(90);
    expect(selectSubmittedRecords(phone.getState())).toMatchObject([{ type: 'note' }]);
  });
});

describe('eviction', () => {
  it('removes a visit outside the window, with its records', async () => {
    const scenario = await startSyncScenario();
    const { phone, shift, submitBatch } = scenario;
    await submitBatch(buildNoteBatch(shift));
    await submitBatch(buildTripBatch(shift));
    await submitBatch(await buildIncidentBatch(phone, shift, 0));
    advanceBeyondWindow(scenario);
    await phone.syncNow();

    const collectionNames = listStoredKeys(phone.services, 'cache').map((key) => key.split('/')[2]);
    expect(collectionNames).toEqual(['metadata', 'notifications']);
    expect(isDownloaded(phone, getDayRange(0))).toBe(false);
  });

  it.each<[string, (scenario: Scenario) => Promise<unknown>]>([
    ['is still clocked in', ({ phone, shift }) => phone.clockIn(shift.id)],
    [
      'has a draft',
      ({ phone, shift }) =>
        phone.dispatch(
          saveDraft(getDraftKey('note', shift.id), { recordId: randomUUID(), values: {} }),
        ),
    ],
    [
      'has a rejected record',
      ({ backend, shift, submitBatch }) => {
        backend.injectFault('validation_failed');
        return submitBatch(buildNoteBatch(shift));
      },
    ],
    ['cannot be downloaded again', ({ setConnected }) => setConnected(false)],
  ])('keeps a visit that %s', async (_name, prepareVisit) => {
    const scenario = await startSyncScenario();
    await prepareVisit(scenario);
    await waitUntilIdle();
    advanceBeyondWindow(scenario);
    await scenario.phone.syncNow();
    expect(scenario.phone.getVisit(scenario.shift.id)).toBeDefined();
  });

  it('makes room when the cache itself has filled the storage', async () => {
    const scenario = await startSyncScenario();
    const { phone, shift } = scenario;
    for (let noteCount = 0; noteCount < 6; noteCount++)
      await scenario.submitBatch(buildNoteBatch(shift));
    const { entries } = phone.services.keyValueStorage;
    const capacity = entries.size;
    failWrites(
      phone.services,
      ({ area, isRemoval }) => area !== 'secure' && !isRemoval && entries.size >= capacity,
    );
    advanceBeyondWindow(scenario);
    const nextShift = await scenario.scheduleShift(27 * DAY_MINUTES);
    await phone.syncNow();
    await advanceTimers(MAX_BACKOFF_MS);

    expect(await phone.clockIn(nextShift.id)).toMatchObject({ kind: 'in' });
  });
});

describe('a range outside the window', () => {
  it('counts as downloaded only after a successful download', async () => {
    const { phone, scheduleShift, setConnected } = await startSyncScenario();
    const shift = await scheduleShift(40 * DAY_MINUTES);
    expect(isDownloaded(phone, toRange(-16 * DAY_MINUTES, 14 * DAY_MINUTES))).toBe(true);
    await setConnected(false);
    await expect(phone.dispatch(downloadRange(getDayRange(40)))).rejects.toThrow('No response');
    expect(isDownloaded(phone, getDayRange(40))).toBe(false);

    await setConnected(true);
    await phone.dispatch(downloadRange(getDayRange(40)));
    expect(isDownloaded(phone, getDayRange(40))).toBe(true);
    expect(phone.getVisit(shift.id)).toBeDefined();
  });

  it('is kept current until the app restarts', async () => {
    const { phone, scheduleShift, restartApp } = await startSyncScenario();
    await phone.dispatch(downloadRange(getDayRange(40)));
    const shift = await scheduleShift(40 * DAY_MINUTES);
    await phone.syncNow();
    expect(phone.getVisit(shift.id)).toBeDefined();

    await restartApp();
    expect(phone.getVisit(shift.id)).toBeUndefined();
    expect(isDownloaded(phone, getDayRange(40))).toBe(false);
  });

  it('is evicted when enough others have been requested since', async () => {
    const { phone } = await startSyncScenario();
    const ranges = Array.from({ length: MAX_REQUESTED_COUNT + 1 }, (_, index) =>
      getDayRange(40 + index),
    );
    for (const range of ranges) await phone.dispatch(downloadRange(range));
    await phone.syncNow();
    expect(ranges.filter((range) => !isDownloaded(phone, range))).toEqual([getDayRange(40)]);
  });

  it('is not persisted as downloaded before its shifts are', async () => {
    const { phone, scheduleShift, ...scenario } = await startSyncScenario();
    const restoreWrites = failWrites(phone.services, () => true);
    await expect(phone.dispatch(downloadRange(getDayRange(30)))).rejects.toThrow('No space');
    await waitUntilIdle();
    restoreWrites();
    const shift = await scheduleShift(40 * DAY_MINUTES);
    failWrites(phone.services, ({ key }) => key.endsWith(shift.id));
    await expect(phone.dispatch(downloadRange(getDayRange(40)))).rejects.toThrow('No space');

    await scenario.setConnected(false);
    await scenario.restartApp();
    expect(isDownloaded(phone, getDayRange(40))).toBe(false);
  });
});

describe('an unreadable cache entry', () => {
  it('makes every day count as not downloaded, until the next sync', async () => {
    const { phone, caregiver, restartApp, setConnected } = await startSyncScenario();
    phone.services.keyValueStorage.entries.set(
      `cache/${caregiver.id}/visits/${randomUUID()}`,
      'AAAA',
    );
    await setConnected(false);
    await restartApp();
    expect(isDownloaded(phone, getDayRange(0))).toBe(false);

    await setConnected(true);
    await setConnected(false);
    await restartApp();
    expect(isDownloaded(phone, getDayRange(0))).toBe(true);
  });

  it('is still there at the next launch', async () => {
    const { phone, caregiver, restartApp, setConnected } = await startSyncScenario();
    await setConnected(false);
    const restoreReads = failReads(phone.services, 'metadata');
    await restartApp();
    restoreReads();
    await restartApp();
    expect(selectProfile(phone.getState())?.user.id).toBe(caregiver.id);
  });
});
