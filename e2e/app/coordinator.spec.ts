import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-care-clock/domain';

import { expect, test } from '@/e2e/support/fixtures';
import type { TestPhone } from '@/e2e/support/test-phone';

import {
  choosePerson,
  expectText,
  fillDateTime,
  getButton,
  getInput,
  getText,
  openTab,
  pressButton,
} from './app-steps';

/** Restarts the app and waits for the server's first frame on the push socket. */
async function connectPushSocket({ page, restartApp }: TestPhone) {
  const firstFrame = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framereceived', resolve)),
  );
  await restartApp();
  await firstFrame;
}

async function listNotificationTitles({ controls }: TestPhone) {
  return (await controls.getState()).notifications.map(({ title }) => title);
}

test('check 8: an approved correction changes the minutes and notifies', async ({
  agency,
  server,
  openApp,
}) => {
  const start = Math.floor(server.getCurrentTime() / HOUR_MS) * HOUR_MS - 4 * HOUR_MS;
  const shift = await agency.createShift({ start });
  await agency.workShift(shift);
  const phone = await openApp({ user: agency.caregiver });
  await connectPushSocket(phone);
  const { page } = phone;
  await openTab(page, 'Hours');
  await pressButton(page, 'Request correction');
  // Field case 22: a time in the future is refused on the form.
  await fillDateTime(page, 'Clock-out', start + 8 * HOUR_MS, agency.timezone);
  await expectText(page, 'The clock-out time can’t be in the future.');
  await expect(getButton(page, 'Send request')).toBeDisabled();
  await fillDateTime(page, 'Clock-out', start + 150 * MINUTE_MS, agency.timezone);
  await getInput(page, 'Reason').fill('Stayed until his daughter arrived.');
  await pressButton(page, 'Send request');
  await expectText(page, /^Pending$/);
  await pressButton(page, 'Done');

  const coordinator = await openApp({ user: agency.coordinator });
  await openTab(coordinator.page, 'Review');
  await openTab(coordinator.page, 'Corrections');
  await pressButton(coordinator.page, 'Approve');
  await getInput(coordinator.page, 'Comment (optional)').fill('Thanks for staying.');
  await pressButton(coordinator.page, 'Confirm');
  await expectText(coordinator.page, 'No corrections to review.');

  await expect(page.getByTestId('total-hours')).toHaveText('2 h 30 min');
  await expect.poll(() => listNotificationTitles(phone)).toEqual(['Correction reviewed']);
  await openTab(page, 'Inbox');
  await pressButton(page, /Correction approved/);
  await expectText(page, 'Thanks for staying.');
  const { timeEntry, clockEvents } = await agency.getShift(shift);
  expect(timeEntry).toMatchObject({ status: 'corrected', minutes: 150 });
  expect(clockEvents).toHaveLength(4);
});

test('check 9: assigning, changing and reassigning a shift notify the caregiver', async ({
  agency,
  openApp,
}) => {
  await agency.createUser({ displayName: 'Luis Ortega' });
  const phone = await openApp({ user: agency.caregiver });
  await connectPushSocket(phone);
  await openTab(phone.page, 'Schedule');

  const { page } = await openApp({ user: agency.coordinator });
  await openTab(page, 'Shifts');
  await pressButton(page, 'New shift');
  await choosePerson(page, 'Client', 'Walter Osei');
  await choosePerson(page, 'Caregiver', agency.caregiver.displayName);
  await getInput(page, 'Start time').fill('20:00');
  await getInput(page, 'End time').fill('06:00');
  await expectText(page, '10 h, ending the next day');
  await pressButton(page, 'Save and notify');
  await expect(getButton(phone.page, /Walter Osei/)).toContainText(/8:00 PM – \w+ 6:00 AM/);
  await expect.poll(() => listNotificationTitles(phone)).toEqual(['New shift']);
  expect(JSON.stringify((await phone.controls.getState()).notifications)).not.toContain('Walter');

  await pressButton(page, 'Edit shift');
  await getInput(page, 'Start time').fill('21:00');
  await pressButton(page, 'Save and notify');
  await expect(getButton(phone.page, /Walter Osei/)).toContainText('9:00 PM');

  await pressButton(page, 'Edit shift');
  await choosePerson(page, 'Caregiver', 'Luis Ortega');
  await pressButton(page, 'Save and notify');
  await expect(getButton(phone.page, /Walter Osei/)).toContainText('Cancelled');
  await expect(phone.page.getByRole('tab', { name: '3 inbox messages unread' })).toBeVisible();

  await pressButton(page, 'Cancel shift');
  await expectText(page, 'Luis Ortega will be notified.');
  await pressButton(page, 'Yes, cancel it');
  await expectText(page, /^Cancelled$/);
});

test('with notifications off, a message still refreshes the schedule', async ({
  agency,
  openApp,
}) => {
  const phone = await openApp({ user: agency.caregiver });
  await connectPushSocket(phone);
  await openTab(phone.page, 'Settings');
  await phone.page.getByRole('switch', { name: 'Notifications' }).click();
  await openTab(phone.page, 'Today');
  await agency.createShift();
  await expect(getButton(phone.page, 'Clock In')).toBeVisible();
  expect(await listNotificationTitles(phone)).toEqual([]);

  await openTab(phone.page, 'Inbox');
  await pressButton(phone.page, /New shift/);
  await expectText(phone.page, 'Care notes');
  await expect
    .poll(() => agency.caregiver.callApi('listNotifications', { query: {} }))
    .toMatchObject({ items: [{ read: true }] });
});

test('Shifts marks a missing clock-in, names an overlap and needs a connection', async ({
  agency,
  server,
  openApp,
}) => {
  await agency.createShift({ start: server.getCurrentTime() - 11 * MINUTE_MS });
  await agency.createShift({
    caregiver: await agency.createUser({ displayName: 'Luis Ortega' }),
    client: await agency.createClient({ name: 'June Park' }),
  });
  const { page, context } = await openApp({ user: agency.coordinator });
  await openTab(page, 'Shifts');
  await expect(getButton(page, /Walter Osei/)).toContainText('No clock-in');
  await choosePerson(page, 'Caregiver filter', 'Luis Ortega');
  await expect(getButton(page, /June Park/)).toContainText('Scheduled');
  await expect(getButton(page, /Walter Osei/)).toBeHidden();

  await pressButton(page, 'New shift');
  await choosePerson(page, 'Client', 'June Park');
  await choosePerson(page, 'Caregiver', agency.caregiver.displayName);
  await getInput(page, 'End time').fill('15:00');
  await context.setOffline(true);
  await pressButton(page, 'Save and notify');
  await expectText(page, 'This needs a connection');
  await context.setOffline(false);
  await pressButton(page, 'Save and notify');
  await expectText(page, `${agency.caregiver.displayName} already has a shift with Walter Osei`);
});

test('a coordinator reviews flagged events and closes an entry left open', async ({
  agency,
  server,
  openApp,
}) => {
  const shift = await agency.createShift({ start: server.getCurrentTime() - DAY_MS });
  await agency.clockShift(shift, {
    kind: 'in',
    time: shift.start,
    distanceMeters: 400,
    comment: 'At the pharmacy',
  });
  await agency.clockShift(shift, { kind: 'in', time: Date.parse(shift.start) + MINUTE_MS });
  const { page } = await openApp({ user: agency.coordinator });
  await openTab(page, 'Review');
  await openTab(page, 'Clock events');
  await expectText(page, '0.2 mi from the home; 490 ft is allowed');
  await expectText(page, 'At the pharmacy');
  await expectText(page, 'The visit already had a clock-in');

  await pressButton(page, /with Walter Osei/);
  await pressButton(page, 'File correction');
  await getInput(page, 'Reason').fill('Her phone’s battery was empty.');
  await pressButton(page, 'Send request');
  await expectText(page, /^Pending$/);
  await pressButton(page, 'Back');
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await pressButton(page, 'Mark 2 reviewed');
  await pressButton(page, 'Confirm');
  await expectText(page, 'No clock events to review.');

  await openTab(page, 'Corrections');
  await expect(getText(page, 'Filed by a coordinator.')).toBeVisible();
  await pressButton(page, 'Approve');
  await pressButton(page, 'Confirm');
  await expect
    .poll(() => agency.getShift(shift))
    .toMatchObject({ timeEntry: { status: 'corrected', minutes: 120 } });
});

test('a link to a coordinator’s screen takes a caregiver to Today', async ({ agency, openApp }) => {
  const { id } = await agency.createShift();
  const { page, restartApp } = await openApp({ user: agency.caregiver });
  for (const pathname of ['/review', `/shift/${id}`, `/shift/${id}/edit`]) {
    await restartApp(pathname);
    await expect(getButton(page, 'Clock In')).toBeVisible();
  }
});
