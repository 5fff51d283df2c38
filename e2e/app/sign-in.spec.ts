import { MINUTE_MS } from '@home-care-clock/domain';

import { expect, test } from '@/e2e/support/fixtures';
import { submitSignInForm } from '@/e2e/support/sign-in';

import {
  clockIn,
  expectText,
  getButton,
  getInput,
  getText,
  openTab,
  pressButton,
} from './app-steps';

test('tells a wrong password from a network failure', async ({
  agency: { caregiver },
  openApp,
}) => {
  const { page, controls, signIn } = await openApp();
  const passwordInput = getInput(page, 'Password');
  await expect(getInput(page, 'Email')).toHaveAttribute('autocomplete', 'username');
  await expect(passwordInput).toHaveAttribute('autocomplete', 'current-password');

  for (const networkMode of ['unreachable', 'captivePortal'] as const) {
    await submitSignInForm(page, { ...caregiver, password: 'not-the-password' });
    await expectText(page, 'Incorrect credentials');
    await expectText(page, 'Contact your agency');

    await controls.updateSettings({ networkMode });
    await submitSignInForm(page, caregiver);
    await expectText(page, 'Can’t reach the server');
    await expect(getText(page, 'Incorrect credentials')).toBeHidden();
    await controls.updateSettings({ networkMode: 'online' });
  }

  await expect(passwordInput).toHaveJSProperty('type', 'password');
  await pressButton(page, 'Show password');
  await expect(passwordInput).toHaveJSProperty('type', 'text');
  await signIn({ ...caregiver, email: ` ${caregiver.email.toUpperCase()} ` });
  await expectText(page, 'No visits today.');
  await expect(page.getByRole('dialog'), 'no offer without enrolled biometrics').toBeHidden();
});

test('keeps unsent work through a sign-out, hidden from the next user', async ({
  agency,
  openApp,
}) => {
  const shift = await agency.createShift();
  const nextUser = await agency.createUser({ displayName: 'Marcus Bell' });
  const { page, context, signIn } = await openApp({ user: agency.caregiver });
  await expectText(page, agency.client.name);
  await context.setOffline(true);
  await clockIn(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expectText(page, 'Not sent yet: 1 clock event');
  await expectText(page, 'You’ll need a connection to sign in again');
  await pressButton(page, 'Sign out anyway');
  await expectText(page, '1 unsent record on this phone');

  await context.setOffline(false);
  await signIn(nextUser);
  await expectText(page, 'No visits today.');
  expect(await page.content()).not.toContain(agency.client.name);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  expect((await agency.getShift(shift)).clockEvents).toEqual([]);

  await signIn(agency.caregiver);
  await expect(getButton(page, 'Clock Out')).toBeVisible();
  await expect.poll(() => agency.getShift(shift)).toMatchObject({ clockEvents: [{ kind: 'in' }] });
});

test('signs a deactivated caregiver out and recovers their clock-in', async ({
  agency,
  openApp,
  advanceTime,
}) => {
  const shift = await agency.createShift();
  const { page, context, controls } = await openApp({ user: agency.caregiver });
  await expectText(page, agency.client.name);
  await context.setOffline(true);
  await clockIn(page);
  await advanceTime(20 * MINUTE_MS);
  const params = { id: agency.caregiver.id };
  await agency.admin.callApi('updateUser', { params, body: { active: false } });

  await context.setOffline(false);
  await expectText(page, 'This account has been turned off');
  await expect
    .poll(() => agency.getShift(shift))
    .toMatchObject({ clockEvents: [{ violationCode: 'account_deactivated' }] });
  await expect.poll(controls.getSecureStorageKeys).toEqual(['outbox-key']);
  await expect(getText(page, 'unsent record')).toBeHidden();
});

test('changes the password and signs the other phone out', async ({
  agency: { caregiver },
  openApp,
}) => {
  const newPassword = 'maple-street-porch-light';
  const [{ page }, otherPhone] = await Promise.all([
    openApp({ user: caregiver }),
    openApp({ user: caregiver }),
  ]);
  await openTab(page, 'Settings');
  await pressButton(page, /Change password/);
  await getInput(page, 'Current password').fill('not-the-password');
  await getInput(page, 'New password').fill(newPassword);
  await pressButton(page, 'Save new password');
  await expectText(page, 'That isn’t your current password.');
  await getInput(page, 'Current password').fill(caregiver.password);
  await pressButton(page, 'Save new password');
  await expectText(page, 'Your password was changed');

  await otherPhone.controls.setAppStatus('background');
  await otherPhone.controls.setAppStatus('active');
  await expectText(otherPhone.page, 'Your sign-in has ended');
  await otherPhone.signIn({ ...caregiver, password: newPassword });
  await expectText(otherPhone.page, 'No visits today.');
});

test('deletes nothing while storage cannot be read', async ({ agency, openApp }) => {
  const { page, restartApp } = await openApp({ user: agency.caregiver });
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = () => {
      throw new Error('Injected secure storage read failure');
    };
    addEventListener('storagerecovery', () => (IDBObjectStore.prototype.get = get));
  });
  await restartApp();
  await expectText(page, 'This phone’s storage couldn’t be read');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Stay signed in');

  await page.evaluate(() => dispatchEvent(new Event('storagerecovery')));
  await pressButton(page, 'Try again');
  await expectText(page, 'No visits today.');
});
