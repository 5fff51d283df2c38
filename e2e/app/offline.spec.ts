import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-care-clock/domain';
import type { Page } from '@playwright/test';

import { expect, test } from '@/e2e/support/fixtures';

import {
  clockIn,
  clockOut,
  expectText,
  getButton,
  getText,
  OFFLINE_BANNER,
  openTab,
  pressButton,
} from './app-steps';

const getBanner = (page: Page) => getButton(page, new RegExp(OFFLINE_BANNER));

test('check 4: an offline clock-out is sent once on reconnection', async ({ agency, openApp }) => {
  const shift = await agency.createShift();
  await agency.clockShift(shift, { kind: 'in' });
  const { page, context } = await openApp({ user: agency.caregiver });
  await pressButton(page, /Walter Osei/);
  await context.setOffline(true);
  await clockOut(page);
  await expect(getBanner(page)).toContainText('1 pending');
  // Field case 21: each event shows whether it was sent.
  await expect(getText(page, /^(Sent|Not sent)$/)).toHaveText(['Sent', 'Not sent']);

  await context.setOffline(false);
  await expect(getText(page, /^(Sent|Not sent)$/)).toHaveText(['Sent', 'Sent']);
  await expect(getText(page, /pending/)).toBeHidden();
  expect((await agency.getShift(shift)).clockEvents).toMatchObject([
    { kind: 'in' },
    { kind: 'out', flags: ['offline'] },
  ]);
});

test('a five-visit day is worked offline with a restart between visits', async ({
  agency,
  server,
  openApp,
  advanceTime,
}) => {
  const shifts = [];
  for (let index = 0; index < 5; index++) {
    const start = server.getCurrentTime() + index * HOUR_MS;
    const client = await agency.createClient({ name: `Client ${index + 1}` });
    shifts.push(await agency.createShift({ client, start, end: start + 45 * MINUTE_MS }));
  }
  const { page, context, restartApp } = await openApp({ user: agency.caregiver });
  await expectText(page, 'Client 5');
  await context.setOffline(true);

  for (let index = 0; index < 5; index++) {
    await clockIn(page);
    await advanceTime(45 * MINUTE_MS);
    await restartApp();
    await expect(page.getByRole('timer')).toHaveText('0:45');
    await clockOut(page);
    await advanceTime(15 * MINUTE_MS);
    await restartApp();
    await expect(getBanner(page)).toContainText(`${2 * index + 2} pending`);
  }

  await context.setOffline(false);
  for (const shift of shifts) {
    await expect
      .poll(() => agency.getShift(shift))
      .toMatchObject({
        status: 'completed',
        timeEntry: { minutes: 45 },
        clockEvents: [{ flags: ['offline', 'sync_delay'] }, { flags: ['offline', 'sync_delay'] }],
      });
  }
  await openTab(page, 'Hours');
  await expect(page.getByTestId('total-hours')).toHaveText('3 h 45 min');
});

test('an unreachable server shows the banner, and Sync now empties the queue', async ({
  agency,
  openApp,
}) => {
  await agency.createShift();
  const { page, controls } = await openApp({ user: agency.caregiver });
  await expectText(page, 'Walter Osei');
  await controls.updateSettings({ networkMode: 'unreachable' });
  await clockIn(page);
  await getBanner(page).click();
  await expectText(page, 'Waiting to send · 1');

  await controls.updateSettings({ networkMode: 'online' });
  await pressButton(page, 'Sync now');
  await expectText(page, 'Everything has been sent.');
});

test('field case 12: with hanging requests a clock-in confirms and stays counted', async ({
  agency,
  openApp,
}) => {
  await agency.createShift();
  const { page, controls } = await openApp({ user: agency.caregiver });
  await expectText(page, 'Walter Osei');
  await controls.updateSettings({ networkMode: 'hanging' });
  await clockIn(page);
  await expectText(page, '1 pending');
  await expectText(page, 'Saved on this phone. Not sent yet.');
});

test('field case 7: the app says that the phone’s clock is wrong', async ({ agency, openApp }) => {
  const { page } = await openApp({
    user: agency.caregiver,
    settings: { clockOffsetMs: -40 * MINUTE_MS },
  });
  await expectText(page, 'This phone’s clock is 40 min slow');
});

test('field case 4: yesterday’s open entry does not block today’s clock-in', async ({
  agency,
  server,
  openApp,
}) => {
  const forgottenShift = await agency.createShift({
    start: server.getCurrentTime() - DAY_MS,
    client: await agency.createClient({ name: 'Ruth Alvarez' }),
  });
  await agency.clockShift(forgottenShift, { kind: 'in', time: forgottenShift.start });
  const shift = await agency.createShift();
  const { page, context } = await openApp({ user: agency.caregiver });
  await pressButton(page, /Walter Osei/);
  await context.setOffline(true);
  await pressButton(page, 'Clock In');
  await expectText(page, 'You’re still clocked in with Ruth Alvarez');
  await pressButton(page, 'Clock out, then clock in');
  await expect(getBanner(page)).toContainText('3 pending');

  await context.setOffline(false);
  await expect
    .poll(() => agency.getShift(shift))
    .toMatchObject({ timeEntry: { status: 'open' }, clockEvents: [{ violationCode: null }] });
  const { items } = await agency.coordinator.callApi('listCorrections', { query: {} });
  expect(items).toMatchObject([
    {
      shiftId: forgottenShift.id,
      proposedIn: forgottenShift.start,
      proposedOut: forgottenShift.end,
    },
  ]);
});

test('a visit cancelled while the phone was offline keeps its clock-in', async ({
  agency,
  openApp,
}) => {
  const shift = await agency.createShift();
  const { page, controls } = await openApp({ user: agency.caregiver });
  await expectText(page, 'Walter Osei');
  await controls.updateSettings({ networkMode: 'offline' });
  await agency.coordinator.callApi('cancelShift', { params: { id: shift.id } });
  await clockIn(page);

  await controls.updateSettings({ networkMode: 'online' });
  await expectText(page, 'Your visit with Walter Osei was cancelled');
  await pressButton(page, 'OK');
  await clockOut(page);
  await expect
    .poll(() => agency.getShift(shift))
    .toMatchObject({ status: 'cancelled', timeEntry: { status: 'closed' } });
});

test('Schedule swipes between weeks and names a week that was never downloaded', async ({
  agency,
  server,
  openApp,
}) => {
  await agency.createShift();
  await agency.createShift({
    start: server.getCurrentTime() + 28 * DAY_MS,
    client: await agency.createClient({ name: 'June Park' }),
  });
  const { page, context } = await openApp({ user: agency.caregiver });
  await openTab(page, 'Schedule');
  await expectText(page, 'This week');
  const { y } = (await getButton(page, /Walter Osei/).boundingBox())!;
  await context.setOffline(true);
  await page.mouse.move(330, y + 30);
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 8 });
  await page.mouse.up();
  await expectText(page, 'No visits this week.');

  for (let step = 0; step < 3; step++) await pressButton(page, 'Next week');
  await expectText(page, 'This week hasn’t been downloaded');
  await expect(getText(page, 'No visits this week.')).toBeHidden();
  await context.setOffline(false);
  await pressButton(page, /June Park/);
  await expect(getButton(page, 'Clock In')).toBeDisabled();
});
