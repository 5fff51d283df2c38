import { getLocalDate, getLocalTime, type Instant } from '@home-care-clock/domain';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

export const OFFLINE_BANNER = 'Offline – changes will sync';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).first().click();
}

/** Ignores the screens that the navigators keep mounted behind the current one. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(getText(page, text).first()).toBeVisible();
}

export function getInput(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function fillDateTime(page: Page, label: string, instant: Instant, timezone: string) {
  await getInput(page, `${label} date`).fill(getLocalDate(instant, timezone));
  await getInput(page, `${label} time`).fill(getLocalTime(instant, timezone));
}

/** Repeats the tap until it counts, because the button ignores taps for 2 s after it changes. */
export async function pressClockButton(page: Page, name: string, expectedText: string | RegExp) {
  await expect(async () => {
    if (!(await getText(page, expectedText).first().isVisible()))
      await getButton(page, name).click({ timeout: 1000 });
    await expect(getText(page, expectedText).first()).toBeVisible({ timeout: 1000 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

export const clockIn = (page: Page) => pressClockButton(page, 'Clock In', /^Clocked in at/);
export const clockOut = (page: Page) => pressClockButton(page, 'Clock Out', /^Clocked out at/);

export async function choosePerson(page: Page, label: string, name: string) {
  await pressButton(page, new RegExp(`^${label}: `));
  await getInput(page, 'Search by name').fill(name.slice(0, 4).toLowerCase());
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** A camera-like JPEG that carries GPS coordinates. */
export async function createPhotoFile(width = 640, height = 480) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: '#7a9e8f' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 45/1 32/1' } })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export async function attachPhotos(
  page: Page,
  buttonName: string,
  files: Awaited<ReturnType<typeof createPhotoFile>>[],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

export async function fillIncident(page: Page) {
  await chooseOption(page, 'Fall');
  await chooseOption(page, 'High');
  await getInput(page, 'What happened').fill(
    'Slipped beside the bathtub. No injury that I could see.',
  );
}
