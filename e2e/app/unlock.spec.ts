import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-care-clock/domain';
import type { Page } from '@playwright/test';

import { test as baseTest, expect } from '@/e2e/support/fixtures';
import type { TestPhone } from '@/e2e/support/test-phone';

import { clockIn, expectText, getButton, getInput, openTab, pressButton } from './app-steps';
import { inspectScreen } from './inspect-screen';

const UNLOCK_SCREEN_TREE = [
  '- img "Home Care Clock logo"',
  '- heading "Home Care Clock" [level=1]',
  '- text: Welcome back, Dana',
  '- button "Unlock with Face ID"',
  '- button "Use password"',
].join('\n');

const test = baseTest.extend<{
  /** The caregiver's phone, with Face ID turned on through the offer. */
  phone: TestPhone;
  /** Returns from 5 minutes in the background and cancels the prompt. */
  lockApp(): Promise<void>;
}>({
  phone: async ({ agency, openApp }, provideFixture) => {
    const phone = await openApp({ user: agency.caregiver, settings: { biometricType: 'faceId' } });
    await pressButton(phone.page, 'Turn on Face ID');
    await expect(phone.page.getByRole('dialog')).toBeHidden();
    await provideFixture(phone);
  },
  lockApp: ({ phone, advanceTime }, provideFixture) =>
    provideFixture(async () => {
      await phone.controls.updateSettings({ biometricError: 'user_cancel' });
      await phone.controls.setAppStatus('background');
      await advanceTime(5 * MINUTE_MS);
      await phone.controls.setAppStatus('active');
      await waitForPrompt(phone, 2);
    }),
});

/** Waits until `biometricPromptCount` prompts have opened and closed since launch. */
function waitForPrompt({ controls }: TestPhone, biometricPromptCount: number) {
  return expect
    .poll(controls.getState, { intervals: [100] })
    .toMatchObject({ appStatus: 'active', biometricPromptCount });
}

async function expectOnlyUnlockScreen(page: Page) {
  const body = page.locator('body');
  await expect.poll(() => body.ariaSnapshot()).toBe(UNLOCK_SCREEN_TREE);
  expect(await body.innerText()).toMatch(
    /^\W*Home Care Clock\W+Welcome back, Dana\W+Unlock with Face ID\W+Use password\W*$/,
  );
}

async function unlockWithFaceId({ page, controls }: TestPhone) {
  await controls.updateSettings({ biometricError: null });
  await pressButton(page, 'Unlock with Face ID');
}

async function submitPassword(page: Page, password: string) {
  await getInput(page, 'Password').fill(password);
  await pressButton(page, 'Unlock');
}

test('acceptance check 11: reopens on Today without the password, online and offline', async ({
  agency,
  phone,
}) => {
  await agency.createShift();
  for (const isOffline of [false, true]) {
    await phone.context.setOffline(isOffline);
    await phone.restartApp();
    await waitForPrompt(phone, 1);
    await expect(phone.page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await expectText(phone.page, agency.client.name);
  }
});

test('remembers a refused offer, and Settings turns the lock on and off', async ({
  agency,
  openApp,
}) => {
  const phone = await openApp({
    user: agency.caregiver,
    settings: { biometricType: 'fingerprint', biometricError: 'user_cancel' },
  });
  const { page, controls, restartApp } = phone;
  await pressButton(page, 'Turn on fingerprint');
  await expectText(page, 'fingerprint is still off');
  await pressButton(page, 'Not now');

  await controls.updateSettings({ biometricError: null });
  await restartApp();
  await openTab(page, 'Settings');
  await expect(page.getByRole('dialog')).toBeHidden();
  const toggle = page.getByRole('switch', { name: 'Unlock with fingerprint' });
  await expect(toggle).not.toBeChecked();

  for (const checked of [true, false]) {
    await toggle.click();
    await expect(toggle).toBeChecked({ checked });
    await restartApp('/settings');
    await expect(toggle).toBeChecked({ checked });
    await waitForPrompt(phone, checked ? 1 : 0);
  }
});

test('requires the password after three unsuccessful prompts', async ({
  agency,
  phone,
  lockApp,
}) => {
  const { page, controls } = phone;
  await lockApp();
  await pressButton(page, 'Unlock with Face ID');
  await waitForPrompt(phone, 3);
  await expectOnlyUnlockScreen(page);
  await inspectScreen(page, 'unlock');
  await pressButton(page, 'Unlock with Face ID');
  await expectText(page, 'That didn’t work three times');
  await expect(getButton(page, /Face ID/)).toBeHidden();
  await submitPassword(page, 'not-the-password');
  await expectText(page, 'Incorrect password');
  await inspectScreen(page, 'password');

  await controls.setAppStatus('background');
  await expect(getInput(page, 'Password'), 'the background clears the field').toHaveValue('');
  await controls.setAppStatus('active');
  await submitPassword(page, agency.caregiver.password);
  await expectText(page, 'No visits today.');
});

test('returns to a half-written correction form', async ({ agency, server, phone, lockApp }) => {
  const { page } = phone;
  const reason = 'I stayed until his daughter';
  await agency.workShift(
    await agency.createShift({ start: server.getCurrentTime() - 4 * HOUR_MS }),
  );
  await phone.controls.setAppStatus('background');
  await phone.controls.setAppStatus('active');
  await openTab(page, 'Hours');
  await pressButton(page, /Request correction/);
  await getInput(page, 'Reason').fill(reason);

  await lockApp();
  await expectOnlyUnlockScreen(page);
  await page.keyboard.type('typed behind the lock');
  await unlockWithFaceId(phone);
  await expect(getInput(page, 'Reason')).toHaveValue(reason);
});

test('hides an open sheet from the app switcher and behind the lock', async ({
  agency,
  phone,
  lockApp,
}) => {
  const { page, controls } = phone;
  await openTab(page, 'Settings');
  await controls.setAppStatus('inactive');
  await expect(page.getByTestId('privacy-overlay')).toBeVisible();
  const coverImage = await page.screenshot();
  await controls.setAppStatus('active');

  await pressButton(page, 'Sign out');
  await expectText(page, 'Sign out?');
  await controls.setAppStatus('inactive');
  await expect.poll(async () => coverImage.equals(await page.screenshot())).toBe(true);

  await lockApp();
  await expectOnlyUnlockScreen(page);
  await unlockWithFaceId(phone);
  await pressButton(page, 'Stay signed in');
  await expectText(page, agency.caregiver.email);
});

test('opens a deep link only after the unlock', async ({ agency, phone }) => {
  const shift = await agency.createShift();
  await phone.controls.updateSettings({ biometricError: 'user_cancel' });
  await phone.restartApp(`/visit/${shift.id}`);
  await waitForPrompt(phone, 1);
  await expect(phone.page.getByText(agency.client.careNotes)).toBeAttached();
  await expectOnlyUnlockScreen(phone.page);
  await unlockWithFaceId(phone);
  await expectText(phone.page, agency.client.careNotes);
});

test('field case 18: clocks in with the password after a weekend without a signal', async ({
  agency,
  server,
  phone,
  advanceTime,
}) => {
  const { page, context, restartApp } = phone;
  const shift = await agency.createShift({ start: server.getCurrentTime() + 3 * DAY_MS });
  await restartApp(`/visit/${shift.id}`);
  await expectText(page, agency.client.careNotes);
  await context.setOffline(true);
  await advanceTime(3 * DAY_MS);
  await restartApp();

  await expectText(page, 'It’s been more than 12 hours');
  await submitPassword(page, 'not-the-password');
  await expectText(page, 'That isn’t the password last used on this phone');
  await submitPassword(page, agency.caregiver.password);
  await clockIn(page);
  await context.setOffline(false);
  await expect.poll(() => agency.getShift(shift)).toMatchObject({ status: 'in_progress' });
});
