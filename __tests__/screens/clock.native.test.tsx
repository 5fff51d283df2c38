import { randomUUID } from 'node:crypto';

import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { signIn } from '@/dev/in-memory-server/__tests__/support/api-client';
import { biometricMock } from '@/device/__tests__/mocks/expo-local-authentication';
import { locationMock } from '@/device/__tests__/mocks/expo-location';
import { emitConnectivity } from '@/device/__tests__/mocks/netinfo';

import { advanceTimers, getButton, pressButton, startScenario } from './render-app';

beforeEach(() => {
  biometricMock.enrolledLevel = 0;
});

async function startWithShift() {
  const scenario = await startScenario();
  const shift = await scenario.scheduleShift();
  await scenario.signInCaregiver();
  return {
    ...scenario,
    listEvents: async () => (await scenario.getServerShift(shift)).clockEvents,
  };
}

test('check 1: one tap inside the geofence clocks in and is announced', async () => {
  const { reportLocation, listEvents } = await startWithShift();
  await pressButton('Clock In');
  await reportLocation(50);

  expect(getButton('Clock Out')).toBeEnabled();
  expect(await listEvents()).toMatchObject([{ kind: 'in', lat: expect.any(Number), flags: [] }]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Clocked in at 11:00 AM. Location verified, 160 ft from the home',
  );
});

test('check 2: outside the geofence it warns, and a repeated tap does not answer', async () => {
  const { reportLocation, listEvents } = await startWithShift();
  await pressButton('Clock In');
  await reportLocation(400);
  expect(screen.getByText('You’re about 0.2 mi from Walter Osei’s home')).toBeOnTheScreen();
  await pressButton('Clock in anyway');
  expect(await listEvents()).toEqual([]);

  await advanceTimers(1000);
  await pressButton('Clock in anyway');
  expect(await listEvents()).toMatchObject([{ flags: ['outside_geofence'] }]);
});

test('check 3: with location denied the event is saved without one', async () => {
  const { listEvents } = await startWithShift();
  locationMock.permission.isGrantedOnRequest = false;
  await pressButton('Clock In');
  expect(screen.getByText('Location is required for EVV')).toBeOnTheScreen();
  await advanceTimers(1000);
  await pressButton('Clock in without location');
  expect(await listEvents()).toMatchObject([{ flags: ['noLocation'] }]);
  expect(locationMock.startedWatchCount).toBe(0);
});

test('check 12: a new agency has no visits today', async () => {
  await (await startScenario()).signInCaregiver();
  expect(screen.getByText('No visits today.')).toBeOnTheScreen();
});

test('with location services off, the Settings link discards the action', async () => {
  const { listEvents, setAppStatus, restartApp } = await startWithShift();
  locationMock.areServicesEnabled = false;
  await pressButton('Clock In');
  expect(screen.getByText('Location is turned off on this phone')).toBeOnTheScreen();
  await advanceTimers(1000);
  await pressButton('Open Settings');
  await setAppStatus('background');
  await restartApp();
  expect(await listEvents()).toEqual([]);
  expect(getButton('Clock In')).toBeEnabled();
});

test('an approximate location is named at once', async () => {
  const { reportLocation } = await startWithShift();
  locationMock.isApproximate = true;
  await pressButton('Clock In');
  await reportLocation(1500, 3000);
  expect(screen.getByText('Precise location is turned off')).toBeOnTheScreen();
});

test('no fix, then a weak signal, are each named after 20 s', async () => {
  const { reportLocation } = await startWithShift();
  await pressButton('Clock In');
  await advanceTimers(20_000);
  expect(screen.getByText('Your phone couldn’t find your location')).toBeOnTheScreen();
  await advanceTimers(1000);
  await pressButton('Check location again');
  await reportLocation(300, 600);
  expect(screen.getByText(/^Within 1,970 ft so far/)).toBeOnTheScreen();
  await advanceTimers(20_000);
  expect(screen.getByText(/^The GPS signal is too weak/)).toBeOnTheScreen();
  expect(locationMock.watches.size).toBe(0);
});

test('field case 1: five taps in a second make one clock-in and no clock-out', async () => {
  const { reportLocation, listEvents } = await startWithShift();
  for (let tapCount = 0; tapCount < 5; tapCount++) {
    await pressButton(/^(Clock In|Clock Out|Finding)/);
    if (tapCount > 0) await reportLocation(50);
    await advanceTimers(100);
  }
  expect(await listEvents()).toMatchObject([{ kind: 'in' }]);

  await advanceTimers(2000);
  await pressButton('Clock Out');
  await reportLocation(50);
  expect(await listEvents()).toMatchObject([{ kind: 'in' }, { kind: 'out' }]);
});

test('field case 8: an overnight visit across the end of DST is on both days', async () => {
  const scenario = await startScenario('2026-10-31T20:00:00-04:00');
  const shift = await scenario.scheduleShift(Date.now(), '2026-11-01T08:00:00-05:00');
  await scenario.signInCaregiver();
  await pressButton('Clock In');
  await scenario.reportLocation(50);
  jest.setSystemTime(Date.parse(shift.end));
  await advanceTimers(2000);
  await pressButton('Clock Out');
  await scenario.reportLocation(50);

  expect(screen.getByText('Sunday, November 1 · 1 visit')).toBeOnTheScreen();
  expect((await scenario.getServerShift(shift)).timeEntry).toMatchObject({ minutes: 780 });
});

test('field case 20: on a new phone in the middle of a visit the button reads Clock Out', async () => {
  const { backend, caregiver, scheduleShift, signInCaregiver } = await startScenario();
  const { id: shiftId, start } = await scheduleShift();
  const location = { lat: null, lng: null, accuracyM: null };
  await (
    await signIn(backend, caregiver)
  ).callRoute('createClockEvent', {
    body: {
      id: randomUUID(),
      shiftId,
      kind: 'in',
      deviceTime: start,
      deviceSentAt: start,
      offline: false,
      ...location,
    },
  });
  await signInCaregiver();
  expect(getButton('Clock Out')).toBeEnabled();
});

test('location is read only inside a clock action', async () => {
  const { reportLocation, setAppStatus, restartApp } = await startWithShift();
  async function visitOtherScreens() {
    for (const tab of [/Schedule/, /Hours/, /Inbox/i, /Settings/, /Today/]) {
      fireEvent.press(screen.getAllByRole(/tab|button/, { name: tab }).at(-1)!);
      await advanceTimers();
    }
    await pressButton(/Walter Osei/);
    expect(screen.getByText('Prepare lunch')).toBeOnTheScreen();
    await setAppStatus('background');
    await setAppStatus('active');
    await act(async () => emitConnectivity(true));
    await restartApp();
  }

  await visitOtherScreens();
  expect(locationMock.startedWatchCount).toBe(0);
  await pressButton('Clock In');
  await reportLocation(50);
  await visitOtherScreens();
  expect(locationMock.startedWatchCount).toBe(1);
  expect(locationMock.watches.size).toBe(0);
});
