import { SECOND_MS } from '@home-care-clock/domain';
import { describe, expect, test } from 'vitest';

import { offsetCoordinates } from '@/dev/fakes/offset-coordinates';
import {
  cancelClockAction,
  recheckLocation,
  saveClockAction,
  startClockAction,
} from '@/store/thunks/clock-action';

import { advanceTimers, startSyncScenario, waitUntilIdle } from './support/sync-scenario';

async function startClockScenario() {
  const scenario = await startSyncScenario();
  const { phone, shift, client } = scenario;
  return {
    ...scenario,
    getAction: () => phone.getState().clock.action,
    listStoredEvents: async () => (await scenario.getServerShift(shift)).clockEvents,
    scriptFixes(
      ...fixes: { delayMs?: number; meters: number; accuracyM: number; timestamp?: number }[]
    ) {
      phone.services.location.script = fixes.map(({ meters, ...fix }) => ({
        delayMs: 0,
        ...offsetCoordinates(client, meters),
        ...fix,
      }));
    },
    tapClockIn() {
      void phone.dispatch(startClockAction(shift.id, 'in'));
      return waitUntilIdle();
    },
  };
}

describe('acquiring a fix', () => {
  test('field case 2: with no answer it gives up at 20 s and removes the watch', async () => {
    const { phone, tapClockIn, getAction } = await startClockScenario();
    await tapClockIn();
    await advanceTimers(20 * SECOND_MS - 1);
    expect(getAction().phase).toBe('locating');
    await advanceTimers(1);
    expect(getAction()).toMatchObject({ phase: 'confirming', problem: 'no_fix' });
    expect(phone.services.location.activeWatchCount).toBe(0);
  });

  test('a watch that starts after the timeout is removed', async () => {
    const { phone, tapClockIn } = await startClockScenario();
    const { location } = phone.services;
    const { watchPosition } = location;
    location.watchPosition = (...listeners) =>
      new Promise((resolve) => setTimeout(() => resolve(watchPosition(...listeners)), 25_000));
    await tapClockIn();
    await advanceTimers(25_000);
    expect(location).toMatchObject({ startedWatchCount: 1, activeWatchCount: 0 });
  });

  test('field case 3: a later accurate fix wins, with the time of the tap', async () => {
    const { shift, scriptFixes, tapClockIn, listStoredEvents } = await startClockScenario();
    scriptFixes({ meters: 1000, accuracyM: 1400 }, { delayMs: 4000, meters: 20, accuracyM: 12 });
    await tapClockIn();
    await advanceTimers(4000);
    expect(await listStoredEvents()).toMatchObject([
      { accuracyM: 12, flags: [], deviceTime: shift.start },
    ]);
  });

  test.each([
    [50, 'idle'],
    [51, 'locating'],
  ])('an accuracy of %d m leaves the phase %s', async (accuracyM, expectedPhase) => {
    const { scriptFixes, tapClockIn, getAction } = await startClockScenario();
    scriptFixes({ meters: 20, accuracyM });
    await tapClockIn();
    expect(getAction().phase).toBe(expectedPhase);
  });

  test('at the timeout the most accurate fix is used, not the last', async () => {
    const { scriptFixes, tapClockIn, listStoredEvents } = await startClockScenario();
    scriptFixes({ meters: 20, accuracyM: 80 }, { delayMs: 1000, meters: 900, accuracyM: 700 });
    await tapClockIn();
    await advanceTimers(20 * SECOND_MS);
    expect(await listStoredEvents()).toMatchObject([{ accuracyM: 80, flags: [] }]);
  });

  test('a cached fix is ignored until a later timestamp shows that fixes are fresh', async () => {
    const { scriptFixes, tapClockIn, listStoredEvents } = await startClockScenario();
    const timestamp = Date.now() - 40 * 60_000;
    scriptFixes(
      { meters: 5000, accuracyM: 5, timestamp },
      { delayMs: 1000, meters: 20, accuracyM: 9, timestamp: timestamp + 1000 },
    );
    await tapClockIn();
    await advanceTimers(1000);
    expect(await listStoredEvents()).toMatchObject([{ accuracyM: 9, flags: [] }]);
  });
});

describe('the pending action', () => {
  test('is saved with the fix it has when the app goes to the background', async () => {
    const { phone, scriptFixes, tapClockIn, listStoredEvents } = await startClockScenario();
    scriptFixes({ meters: 20, accuracyM: 90 });
    await tapClockIn();
    phone.services.appState.setStatus('background');
    await waitUntilIdle();
    expect(await listStoredEvents()).toMatchObject([{ accuracyM: 90 }]);
    expect(phone.services.location.activeWatchCount).toBe(0);
  });

  test('is not interrupted by the permission dialog', async () => {
    const { phone, scriptFixes, tapClockIn, listStoredEvents } = await startClockScenario();
    const { location, appState } = phone.services;
    location.requestPermission = async () => {
      appState.setStatus('background');
      setTimeout(() => appState.setStatus('active'), 100);
      return 'precise';
    };
    scriptFixes({ meters: 20, accuracyM: 10 });
    await tapClockIn();
    expect(location.startedWatchCount).toBe(0);
    await advanceTimers(100);
    expect(await listStoredEvents()).toMatchObject([{ flags: [] }]);
  });

  test('is replaced by checking again, and only the replacement survives termination', async () => {
    const { phone, shift, scriptFixes, tapClockIn, listStoredEvents, restartApp } =
      await startClockScenario();
    scriptFixes({ meters: 400, accuracyM: 10 });
    await tapClockIn();
    await advanceTimers(30 * SECOND_MS);
    scriptFixes({ meters: 200, accuracyM: 10 });
    await phone.dispatch(recheckLocation());
    await restartApp();
    const deviceTime = new Date(Date.parse(shift.start) + 30 * SECOND_MS).toISOString();
    expect(await listStoredEvents()).toMatchObject([
      { deviceTime, distanceM: expect.closeTo(200, 0) },
    ]);
  });

  test('is discarded for good by Cancel', async () => {
    const { phone, scriptFixes, tapClockIn, listStoredEvents, restartApp } =
      await startClockScenario();
    scriptFixes({ meters: 20, accuracyM: 90 }, { delayMs: 1000, meters: 20, accuracyM: 10 });
    await tapClockIn();
    await phone.dispatch(cancelClockAction());
    await phone.dispatch(saveClockAction());
    await advanceTimers(30 * SECOND_MS);
    expect(phone.services.location.activeWatchCount).toBe(0);
    await restartApp();
    expect(await listStoredEvents()).toEqual([]);
  });
});

describe('the rules on the phone', () => {
  test('clock-in opens 15 minutes before the start and closes 60 after the end', async () => {
    const { phone, shift, scheduleShift, advanceMinutes } = await startClockScenario();
    const laterShift = await scheduleShift(196);
    await phone.syncNow();
    advanceMinutes(180);
    expect(await phone.clockIn(shift.id)).toBeNull();
    expect(await phone.clockIn(laterShift.id)).toBeNull();
    advanceMinutes(1);
    expect(await phone.clockIn(laterShift.id)).toMatchObject({ kind: 'in' });
  });

  test('field case 5: back-to-back visits in one home are both unflagged', async () => {
    const { phone, shift, scheduleShift, advanceMinutes, getServerShift } =
      await startClockScenario();
    const shifts = [shift, await scheduleShift(120)];
    for (const { id } of shifts) {
      await phone.syncNow();
      await phone.clockIn(id);
      await phone.syncNow();
      advanceMinutes(120);
      await phone.clockOut(id);
    }
    await phone.syncNow();
    const expectedShift = {
      timeEntry: { minutes: 120 },
      clockEvents: [{ flags: [] }, { flags: [] }],
    };
    expect(await Promise.all(shifts.map(getServerShift))).toMatchObject([
      expectedShift,
      expectedShift,
    ]);
  });

  test('a clock-out can be repeated until 60 minutes after the end', async () => {
    const { phone, shift, advanceMinutes } = await startClockScenario();
    await phone.clockIn(shift.id);
    await phone.clockOut(shift.id);
    advanceMinutes(179);
    await phone.clockOut(shift.id);
    advanceMinutes(1);
    expect(await phone.clockOut(shift.id)).toBeNull();
    expect(phone.getVisit(shift.id)?.entry?.minutes).toBe(179);
  });

  test('a clock-out cannot be repeated after the next clock-in', async () => {
    const { phone, shift, scheduleShift, advanceMinutes } = await startClockScenario();
    const nextShift = await scheduleShift(120);
    await phone.syncNow();
    await phone.clockIn(shift.id);
    advanceMinutes(120);
    await phone.clockOut(shift.id);
    await phone.clockIn(nextShift.id);
    expect(await phone.clockOut(shift.id)).toBeNull();
  });
});
