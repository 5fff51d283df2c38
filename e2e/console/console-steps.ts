import { readFile } from 'node:fs/promises';

import type { UserRole } from '@home-care-clock/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { type Credentials, signIn } from '@/e2e/support/sign-in';

export async function signInToConsole(page: Page, credentials: Credentials) {
  await page.goto('/admin/');
  await signIn(page, credentials);
}

export async function openConsolePage(
  page: Page,
  name: 'Users' | 'Clients' | 'Exports' | 'Settings',
) {
  await page.getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

export function getField(scope: Page | Locator, label: string) {
  return scope.getByLabel(label, { exact: true });
}

export function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(scope: Page | Locator, valueByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valueByLabel))
    await getField(scope, label).fill(value);
}

/** Saves the open editor and waits for it to close. */
export async function saveRecord(page: Page) {
  await page.getByRole('button', { name: /^Save / }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function createUser(
  page: Page,
  user: Credentials & { displayName: string; role: UserRole; employeeNumber?: string },
) {
  await openConsolePage(page, 'Users');
  await clickButton(page, 'Add user');
  await fillFields(page, {
    'Full name': user.displayName,
    'Employee number': user.employeeNumber ?? '',
    Email: user.email,
    Password: user.password,
  });
  await getField(page, 'Role').selectOption(user.role);
  await saveRecord(page);
}

export async function createClient(
  page: Page,
  client: { name: string; address: string; coordinates: string; medicaidId?: string },
) {
  await openConsolePage(page, 'Clients');
  await clickButton(page, 'Add client');
  await fillFields(page, {
    'Full name': client.name,
    'Medicaid ID': client.medicaidId ?? '',
    Address: client.address,
    Coordinates: client.coordinates,
  });
  await saveRecord(page);
}

/** Downloads a report, by default for the current pay period. Rows are keyed by heading. */
export async function downloadExport(
  page: Page,
  report: 'visits' | 'hours',
  dates?: { firstDate: string; lastDate: string },
) {
  await openConsolePage(page, 'Exports');
  if (dates) {
    await getField(page, 'Period').selectOption('Choose dates…');
    await fillFields(page, { 'First day': dates.firstDate, 'Last day': dates.lastDate });
  }
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, `Download ${report}`),
  ]);
  const content = await readFile(await download.path());
  return {
    fileName: download.suggestedFilename(),
    rows: parse<Record<string, string>>(content, { columns: true, bom: true }),
  };
}
