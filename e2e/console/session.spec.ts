import { DAY_MS, HOUR_MS } from '@home-care-clock/domain';

import { expect, test } from '@/e2e/support/fixtures';
import { signIn, submitSignInForm } from '@/e2e/support/sign-in';

import {
  clickButton,
  fillFields,
  getField,
  openConsolePage,
  saveRecord,
  signInToConsole,
} from './console-steps';

test('admits only admins, refreshes the token after a reload, and signs out', async ({
  agency,
  openConsole,
  advanceTime,
}) => {
  const page = await openConsole();
  await submitSignInForm(page, { ...agency.admin, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('Incorrect credentials');
  await submitSignInForm(page, agency.coordinator);
  await expect(page.getByRole('alert')).toContainText('for agency admins');
  await page.context().setOffline(true);
  await submitSignInForm(page, agency.admin);
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await page.context().setOffline(false);

  await signInToConsole(page, { ...agency.admin, email: ` ${agency.admin.email.toUpperCase()} ` });
  await openConsolePage(page, 'Clients');
  await advanceTime(HOUR_MS);
  await page.reload();
  await expect(page.getByRole('button', { name: agency.client.name })).toBeVisible();

  const logoutResponse = page.waitForResponse('/auth/logout');
  await clickButton(page, 'Sign out');
  expect((await logoutResponse).status()).toBe(204);
  await expect(getField(page, 'Password')).toBeVisible();
  await page.reload();
  await expect(getField(page, 'Password')).toBeVisible();
});

test('keeps a half-written form through an expired session', async ({
  agency,
  openConsole,
  advanceTime,
}) => {
  const page = await openConsole({ user: agency.admin });
  await openConsolePage(page, 'Clients');
  await clickButton(page, agency.client.name);
  await fillFields(page, { 'Care notes': 'Prefers the side door.' });
  await advanceTime(31 * DAY_MS);
  await clickButton(page, 'Save client');

  const signInDialog = page.getByRole('dialog', { name: 'Sign in again' });
  await expect(signInDialog).toBeVisible();
  for (let count = 0; count < 4; count++) await page.keyboard.press('Escape');
  await signIn(page, agency.admin);
  await saveRecord(page);
  const client = await agency.admin.callApi('getClient', { params: { id: agency.client.id } });
  expect(client.careNotes).toBe('Prefers the side door.');
});

test('asks before typed text is lost', async ({ agency, openConsole }) => {
  const page = await openConsole({ user: agency.admin });
  await openConsolePage(page, 'Clients');
  await clickButton(page, 'Add client');
  await fillFields(page, { 'Full name': 'June Park' });
  for (const leaveForm of [
    () => page.keyboard.press('Escape'),
    () => clickButton(page, 'Cancel'),
    () => page.evaluate(() => history.back()),
  ]) {
    await leaveForm();
    await clickButton(page, 'Keep editing');
  }
  await expect(getField(page, 'Full name')).toHaveValue('June Park');
  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');

  await openConsolePage(page, 'Settings');
  await fillFields(page, { 'Agency name': 'Renamed' });
  await page.getByRole('link', { name: 'Users' }).click();
  await clickButton(page, 'Keep editing');
  const unloadDialog = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await unloadDialog).dismiss();
  await expect(getField(page, 'Agency name')).toHaveValue('Renamed');
  await clickButton(page, 'Sign out');
  await clickButton(page, 'Discard');
  await expect(getField(page, 'Password')).toBeVisible();
});
