import { randomUUID } from 'node:crypto';

import { DAY_MS, getDayRange, HOUR_MS, MINUTE_MS } from '@home-care-clock/domain';

import { SAMPLE_CLIENTS } from '@/dev/seed/sample-clients';
import { expect, test } from '@/e2e/support/fixtures';
import type { TestAgency } from '@/e2e/support/test-agency';

import {
  attachPhotos,
  choosePerson,
  createPhotoFile,
  expectText,
  fillIncident,
  getInput,
  openTab,
  pressButton,
  pressClockButton,
} from './app-steps';
import { inspectScreen } from './inspect-screen';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wolfeschlegelstein';

/** Two worked visits, a missed one, the next one at 1:00 PM and a later one. */
async function scheduleVisits(agency: TestAgency, midnight: number) {
  const getTime = (hour: number) => midnight + hour * HOUR_MS;
  const [ruth, june, longNameClient] = await Promise.all([
    agency.createClient(SAMPLE_CLIENTS.ruth),
    agency.createClient(SAMPLE_CLIENTS.june),
    agency.createClient({
      name: LONG_NAME,
      address: '12345 Old Springfield-Xenia Turnpike, Apartment 2207-B, Beavercreek Township',
    }),
  ]);
  await agency.createShift({ client: june, start: getTime(9) - 2 * DAY_MS });
  const flaggedShift = await agency.createShift({
    client: longNameClient,
    start: getTime(9) - DAY_MS,
  });
  await agency.clockShift(flaggedShift, {
    kind: 'in',
    time: getTime(9.25) - DAY_MS,
    distanceMeters: 400,
    comment: 'Met her at the pharmacy.',
  });
  await agency.clockShift(flaggedShift, {
    kind: 'out',
    time: flaggedShift.end,
    distanceMeters: null,
  });
  await agency.workShift(await agency.createShift({ client: ruth, start: getTime(8) }));
  await agency.createShift({ client: june, start: getTime(16), end: getTime(18.5) });
  return { flaggedShift, nextShift: await agency.createShift({ start: getTime(13) }) };
}

const screenTest = test.extend<{ shifts: Awaited<ReturnType<typeof scheduleVisits>> }>({
  shifts: [
    async ({ agency, server }, provideFixture) => {
      const midnight = Date.parse(getDayRange(server.getCurrentTime(), agency.timezone).from);
      server.setCurrentTime(midnight + 13 * HOUR_MS - 6 * MINUTE_MS);
      await provideFixture(await scheduleVisits(agency, midnight));
    },
    { auto: true },
  ],
});
screenTest.describe.configure({ timeout: 180_000 });

screenTest('the clock screens are accessible and fit', async ({ agency, openApp, advanceTime }) => {
  const { page, context, setDistanceFromClient, setLocationAllowed } = await openApp({
    user: agency.caregiver,
  });
  await expectText(page, 'June Park');
  await inspectScreen(page, 'today');

  await setLocationAllowed(false);
  await pressClockButton(page, 'Clock In', 'Location is required for EVV');
  await inspectScreen(page, 'location-denied');
  await pressButton(page, 'Cancel');
  await setLocationAllowed(true);
  await setDistanceFromClient(400);
  await pressClockButton(page, 'Clock In', 'You’re about');
  await inspectScreen(page, 'outside-geofence');

  await setDistanceFromClient(50);
  await context.setOffline(true);
  await pressButton(page, 'Check location again');
  await expect(page.getByRole('alert')).toContainText('Location verified');
  await inspectScreen(page, 'clocked-in');
  await pressButton(page, /Offline/);
  await expectText(page, 'Waiting to send');
  await inspectScreen(page, 'sync');
  await pressButton(page, 'Back');
  await advanceTime(102 * MINUTE_MS);
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByRole('timer')).toHaveText('1:42');
  await inspectScreen(page, 'today-offline');

  await context.setOffline(false);
  await pressButton(page, /Walter Osei/);
  await expectText(page, /^Sent$/);
  await inspectScreen(page, 'visit');
  await advanceTime(3 * HOUR_MS);
  await pressClockButton(page, 'Clock Out', 'When did you leave?');
  await inspectScreen(page, 'departure');
});

screenTest('the caregiver’s tabs are accessible and fit', async ({ agency, openApp }) => {
  const { page, signIn, restartApp } = await openApp({ settings: { biometricType: 'faceId' } });
  await expectText(page, 'Contact your agency');
  await inspectScreen(page, 'sign-in');
  await signIn(agency.caregiver);
  await expectText(page, 'Unlock with Face ID?');
  await inspectScreen(page, 'biometric-offer');
  await pressButton(page, 'Not now');
  for (const [tab, text] of [
    ['Schedule', LONG_NAME],
    ['Inbox', 'New shift'],
    ['Settings', 'Change password'],
    ['Hours', 'Needs correction'],
  ]) {
    await openTab(page, tab);
    await expectText(page, text);
    await inspectScreen(page, tab.toLowerCase());
  }
  await pressButton(page, new RegExp(LONG_NAME));
  await expectText(page, 'Time worked');
  await inspectScreen(page, 'visit-completed');
  await pressButton(page, 'Request correction');
  await pressButton(page, 'Send request');
  await expectText(page, 'Say why');
  await inspectScreen(page, 'correction');
  await getInput(page, 'Reason').fill('My phone had no signal.');
  await pressButton(page, 'Send request');
  await expectText(page, /^Pending$/);
  await inspectScreen(page, 'correction-status');
  await restartApp('/change-password');
  await expectText(page, 'Current password');
  await inspectScreen(page, 'change-password');
});

screenTest(
  'the forms and the incident review are accessible and fit',
  async ({ agency, openApp }) => {
    const { page } = await openApp({ user: agency.caregiver });
    await pressButton(page, /Walter Osei/);
    await pressButton(page, 'Add note');
    await pressButton(page, 'Dictate');
    await pressButton(page, 'Stop dictation');
    await pressButton(page, 'Tidy');
    await inspectScreen(page, 'note');
    await pressButton(page, 'Save draft');
    await pressButton(page, 'Trip');
    await expectText(page, 'Purpose');
    await inspectScreen(page, 'trip');
    await pressButton(page, 'Back');
    await pressButton(page, 'Incident');
    await fillIncident(page);
    await attachPhotos(page, 'Choose photos', [await createPhotoFile(), await createPhotoFile()]);
    await expectText(page, 'Photos (2 of 5)');
    await inspectScreen(page, 'incident');
    await pressButton(page, 'Submit report');
    await expectText(page, /^Submitted$/);
    await inspectScreen(page, 'incident-status');

    const coordinator = await openApp({ user: agency.coordinator });
    await openTab(coordinator.page, 'Review');
    await expectText(coordinator.page, 'High severity');
    await inspectScreen(coordinator.page, 'review-incidents');
    await pressButton(coordinator.page, 'Enlarge photo 1');
    await inspectScreen(coordinator.page, 'photo');
  },
);

screenTest(
  'the coordinator’s screens are accessible and fit',
  async ({ agency, openApp, shifts }) => {
    const { id: shiftId, start, end } = shifts.flaggedShift;
    await agency.caregiver.callApi('createCorrection', {
      body: {
        id: randomUUID(),
        shiftId,
        proposedIn: start,
        proposedOut: end,
        reason: 'I started at the pharmacy at 9.',
      },
    });
    const { page } = await openApp({ user: agency.coordinator });
    await expectText(page, 'No visits today.');
    await inspectScreen(page, 'today-empty');
    await openTab(page, 'Review');
    await openTab(page, 'Corrections');
    await expectText(page, 'Proposed');
    await inspectScreen(page, 'review-corrections');
    await openTab(page, 'Clock events');
    await page.getByRole('checkbox').first().click();
    await inspectScreen(page, 'review-clock-events');
    await pressButton(page, 'Mark 1 reviewed');
    await inspectScreen(page, 'review-comment');
    await pressButton(page, 'Cancel');
    await pressButton(page, new RegExp(LONG_NAME));
    await expectText(page, 'Correction request');
    await inspectScreen(page, 'shift');
    await pressButton(page, 'Back');

    await openTab(page, 'Shifts');
    await expectText(page, 'June Park');
    await inspectScreen(page, 'shifts');
    await pressButton(page, 'New shift');
    await choosePerson(page, 'Client', LONG_NAME);
    await inspectScreen(page, 'shift-form');
    await pressButton(page, /^Caregiver: /);
    await expectText(page, agency.caregiver.email);
    await inspectScreen(page, 'picker');
  },
);
