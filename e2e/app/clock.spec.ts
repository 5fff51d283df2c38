import { DAY_MS, formatTime, HOUR_MS, MINUTE_MS } from '@home-care-clock/domain';

import { expect, test } from '@/e2e/support/fixtures';

import {
  clockIn,
  clockOut,
  expectText,
  getButton,
  getInput,
  openTab,
  pressButton,
} from './app-steps';

test('check 1: one tap inside the geofence clocks in', async ({ agency, openApp }) => {
  const shift = await agency.createShift();
  const { page } = await openApp({ user: agency.caregiver });
  await pressButton(page, 'Clock In');

  await expect(getButton(page, 'Clock Out')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Location verified, 160 ft from the home');
  await expect
    .poll(() => agency.getShift(shift))
    .toMatchObject({
      status: 'in_progress',
      timeEntry: { status: 'open' },
      clockEvents: [
        {
          kind: 'in',
          lat: expect.any(Number),
          lng: expect.any(Number),
          distanceM: expect.closeTo(50, 0),
          flags: [],
        },
      ],
    });
});

test('check 2: outside the geofence it warns, then flags the event', async ({
  agency,
  openApp,
}) => {
  const shift = await agency.createShift();
  const { page, setDistanceFromClient } = await openApp({ user: agency.caregiver });
  await setDistanceFromClient(400);
  await pressButton(page, 'Clock In');
  await expectText(page, 'You’re about 0.2 mi from Walter Osei’s home');
  expect((await agency.getShift(shift)).clockEvents).toEqual([]);

  await getInput(page, 'Comment (optional)').fill('Parked down the street');
  await pressButton(page, 'Clock in anyway');
  await expect
    .poll(() => agency.getShift(shift))
    .toMatchObject({
      clockEvents: [{ flags: ['outside_geofence'], comment: 'Parked down the street' }],
    });
});

test('check 3: with location denied the event is saved without one', async ({
  agency,
  openApp,
}) => {
  const shift = await agency.createShift();
  const { page, setLocationAllowed } = await openApp({ user: agency.caregiver });
  await setLocationAllowed(false);
  await pressButton(page, 'Clock In');
  await expectText(page, 'Location is required for EVV');
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await pressButton(page, 'Clock in without location');
  await expect
    .poll(() => agency.getShift(shift))
    .toMatchObject({ clockEvents: [{ lat: null, flags: ['noLocation'] }] });
  await setLocationAllowed(true);
  await clockOut(page);
  await openTab(page, 'Hours');
  await expectText(page, 'Needs correction');
});

test('check 12: a new agency has no visits today', async ({ agency, openApp }) => {
  const { page } = await openApp({ user: agency.caregiver });
  await expectText(page, 'No visits today.');
  await expect(getButton(page, 'Clock In')).toBeHidden();
});

test('Today enables the button on time, runs the timer and rolls over', async ({
  agency,
  server,
  openApp,
  advanceTime,
}) => {
  const start = server.getCurrentTime() + 40 * MINUTE_MS;
  const shift = await agency.createShift({ start });
  await agency.createShift({
    start: start + DAY_MS,
    client: await agency.createClient({ name: 'June Park' }),
  });
  const { page } = await openApp({ user: agency.caregiver });
  await expect(getButton(page, 'Clock In')).toBeDisabled();
  await expectText(
    page,
    `Clock-in opens at ${formatTime(start - 15 * MINUTE_MS, agency.timezone)}.`,
  );

  await advanceTime(25 * MINUTE_MS);
  await clockIn(page);
  await advanceTime(61 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText('1:01');
  await clockOut(page);
  await expect.poll(() => agency.getShift(shift)).toMatchObject({ status: 'completed' });
  // Past midnight, but short of the 12 hours after which the password is required.
  await advanceTime(11 * HOUR_MS);
  await expect(getButton(page, /June Park/)).toBeVisible();
  await expect(getButton(page, /Walter Osei/)).toBeHidden();
});

test('Visit detail opens the maps app and dials the emergency contact', async ({
  agency,
  openApp,
}) => {
  await agency.createShift({
    client: await agency.createClient({ emergencyContact: 'Ama (daughter), (937) 555-0142' }),
  });
  const { page, controls } = await openApp({ user: agency.caregiver });
  await pressButton(page, /Walter Osei/);
  await pressButton(page, agency.client.address);
  await pressButton(page, /Emergency contact/);
  const openedLinks = JSON.stringify((await controls.getState()).openedLinks);
  expect(openedLinks).toContain(agency.client.address);
  expect(openedLinks).toContain('"9375550142"');
});
