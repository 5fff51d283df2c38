import { DAY_MS } from '@home-care-clock/domain';

import { expect, test } from '@/e2e/support/fixtures';

import {
  clickButton,
  createClient,
  createUser,
  fillFields,
  getField,
  openConsolePage,
  saveRecord,
} from './console-steps';

test('creates a user, edits them and sets their password', async ({ agency, openConsole }) => {
  const page = await openConsole({ user: agency.admin });
  const email = `noor.${agency.admin.email}`;
  await createUser(page, {
    displayName: 'Noor <b>Haddad</b>',
    role: 'caregiver',
    email,
    password: 'first password',
  });

  await clickButton(page, 'Noor <b>Haddad</b>');
  await fillFields(page, { Email: agency.caregiver.email, 'New password': 'short' });
  await clickButton(page, 'Save user');
  await expect(getField(page, 'New password')).toHaveAccessibleDescription(/Use at least 10/);
  await fillFields(page, { 'New password': 'second password' });
  await clickButton(page, 'Save user');
  await expect(getField(page, 'Email')).toHaveAccessibleDescription(/already uses this email/);
  await expect(getField(page, 'Email')).toBeFocused();
  await fillFields(page, { Email: email });
  await getField(page, 'Role').selectOption('Admin');
  await saveRecord(page);
  await expect(page.getByRole('row', { name: 'Noor' })).toContainText('Admin');
  await expect(
    await page.request.post('/auth/login', { data: { email, password: 'second password' } }),
  ).toBeOK();

  await clickButton(page, agency.admin.displayName);
  await getField(page, 'Role').selectOption('Coordinator');
  await saveRecord(page);
  await expect(page.getByText('The office console is for agency admins')).toBeVisible();
});

test('says what a deactivation affects, and keeps the last admin', async ({
  agency,
  server,
  openConsole,
}) => {
  const openShift = await agency.createShift();
  await agency.clockShift(openShift, { kind: 'in', time: openShift.start });
  for (const dayCount of [1, 2])
    await agency.createShift({ start: server.getCurrentTime() + dayCount * DAY_MS });
  const page = await openConsole({ user: agency.admin });
  const confirmation = page.getByRole('alertdialog');

  await clickButton(page, agency.admin.displayName);
  await clickButton(page, 'Deactivate user');
  await clickButton(confirmation, 'Deactivate');
  await expect(confirmation).toContainText('needs at least one active admin');
  await clickButton(page, 'Keep active');
  await clickButton(page, 'Close');

  const caregiverRow = page.getByRole('row', { name: agency.caregiver.displayName });
  await clickButton(page, agency.caregiver.displayName);
  await clickButton(page, 'Deactivate user');
  await expect(confirmation).toContainText('2 future shifts and 1 open time entry');
  await clickButton(confirmation, 'Deactivate');
  await clickButton(page, 'Close');
  await expect(caregiverRow).toBeHidden();
  await page.getByRole('radio', { name: 'Deactivated' }).check();
  await caregiverRow.click();
  await clickButton(page, 'Reactivate user');
  await expect(page.getByText('No deactivated users')).toBeVisible();
});

test('reads pasted coordinates, and saves only the fields that changed', async ({
  agency,
  openConsole,
}) => {
  const page = await openConsole({ user: agency.admin });
  await createClient(page, {
    name: 'June Park',
    address: '7 Orchard Lane',
    coordinates: '39.7589° N, 84.1916° W',
  });
  await clickButton(page, 'June Park');
  const coordinatesField = getField(page, 'Coordinates');
  await expect(coordinatesField).toHaveValue('39.7589, -84.1916');
  await coordinatesField.fill('0, 0');
  await clickButton(page, 'Save client');
  await expect(coordinatesField).toHaveAccessibleDescription(/in the ocean/);

  const { items } = await agency.admin.callApi('listClients', { query: { search: 'June' } });
  const params = { id: items[0]!.id };
  await agency.admin.callApi('updateClient', { params, body: { phone: '555-0163' } });
  await coordinatesField.fill('(39.6895, −84.1688)');
  await clickButton(page, 'Deactivate client');
  await clickButton(page, 'Deactivate');
  await saveRecord(page);
  expect(await agency.admin.callApi('getClient', { params })).toMatchObject({
    lat: 39.6895,
    lng: -84.1688,
    phone: '555-0163',
    active: false,
  });
});

test('stores one client, as last edited, when the first response is lost', async ({
  agency,
  openConsole,
}) => {
  const page = await openConsole({ user: agency.admin });
  await page.route('/clients', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await openConsolePage(page, 'Clients');
  await clickButton(page, 'Add client');
  await fillFields(page, {
    'Full name': 'June Prak',
    Address: '7 Orchard Lane',
    Coordinates: '39.6895, -84.1688',
  });
  await clickButton(page, 'Save client');
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await fillFields(page, { 'Full name': 'June Park' });
  await saveRecord(page);
  await expect(page.getByRole('rowheader')).toHaveText(['June Park', agency.client.name]);
});

test('pages and searches a long list, and retries a failed load', async ({
  agency,
  openConsole,
}) => {
  await Promise.all(
    Array.from({ length: 52 }, (_, index) =>
      agency.createClient({ name: `Resident ${index + 700}` }),
    ),
  );
  const page = await openConsole({ user: agency.admin });
  await page.route('/clients?*', (route) => route.abort(), { times: 1 });
  await openConsolePage(page, 'Clients');
  await clickButton(page, 'Try again');
  await expect(page.getByRole('rowheader')).toHaveCount(50);
  await clickButton(page, 'Show more');
  await expect(page.getByRole('rowheader')).toHaveCount(53);
  await fillFields(page, { 'Search clients': ' 751 RESIDENT' });
  await expect(page.getByRole('rowheader')).toHaveText(['Resident 751']);
  await fillFields(page, { 'Search clients': '%' });
  await expect(page.getByText('No active clients match “%”')).toBeVisible();
});
