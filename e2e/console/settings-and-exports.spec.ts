import { getLocalDate, HOUR_MS } from '@home-care-clock/domain';

import { expect, test } from '@/e2e/support/fixtures';

import {
  clickButton,
  downloadExport,
  fillFields,
  getField,
  openConsolePage,
} from './console-steps';

test('validates and saves the agency settings', async ({ agency, openConsole }) => {
  const page = await openConsole({ user: agency.admin });
  await openConsolePage(page, 'Settings');
  await expect(getField(page, 'Time zone')).toHaveValue(agency.timezone);
  await getField(page, 'Time zone').selectOption('Central (Chicago)');
  await getField(page, 'Pay frequency').selectOption('Every week');
  const radiusField = getField(page, 'Geofence radius in meters');
  await radiusField.fill('24');
  await clickButton(page, 'Add service type');
  const newServiceType = page.getByRole('group', { name: 'Service type 2' });
  await fillFields(newServiceType, { Code: 't1019', 'Service name': 'Homemaker' });
  await clickButton(page, 'Save settings');
  await expect(radiusField).toHaveAccessibleDescription(/from 25 to 5,000/);
  await expect(page.getByRole('alert')).toContainText('only once');

  await radiusField.fill('1,000');
  await fillFields(newServiceType, { Code: 's5130' });
  await clickButton(page, 'Remove service type 1');
  await clickButton(page, 'Save settings');
  await expect(page.getByText('Settings were saved.')).toBeVisible();
  expect((await agency.admin.callApi('getProfile', {})).agency).toMatchObject({
    timezone: 'America/Chicago',
    payPeriodType: 'weekly',
    geofenceMeters: 1000,
    serviceTypes: [{ code: 'S5130', name: 'Homemaker' }],
  });
  await openConsolePage(page, 'Users');
});

test('downloads both exports for a pay period or chosen dates', async ({
  agency,
  server,
  openConsole,
  advanceTime,
}) => {
  const shift = await agency.createShift({ start: server.getCurrentTime() - 3 * HOUR_MS });
  await agency.workShift(shift);
  const page = await openConsole({ user: agency.admin });

  const visits = await downloadExport(page, 'visits');
  expect(visits.rows).toMatchObject([{ Client: agency.client.name, Minutes: '120' }]);

  // The access token expires, so the download has to refresh it.
  await advanceTime(HOUR_MS);
  const date = getLocalDate(shift.start, agency.timezone);
  expect(await downloadExport(page, 'hours', { firstDate: date, lastDate: date })).toMatchObject({
    fileName: `hours-${date}-to-${date}.csv`,
    rows: [{ Caregiver: agency.caregiver.displayName, 'Payable hours': '2' }],
  });

  await page.context().setOffline(true);
  await clickButton(page, 'Download visits');
  await expect(page.getByRole('alert')).toContainText('No file was saved');
  await fillFields(page, { 'Last day': '2001-01-01' });
  await expect(getField(page, 'Last day')).toHaveAccessibleDescription(/can’t be before the first/);
  await expect(page.getByRole('button', { name: 'Download hours' })).toBeDisabled();
});
