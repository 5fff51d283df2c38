import { SAMPLE_CLIENTS } from '@/dev/seed/sample-clients';
import { expectNoAccessibilityViolations } from '@/e2e/support/accessibility';
import { expect, test } from '@/e2e/support/fixtures';
import { signIn } from '@/e2e/support/sign-in';

test('the control panel drives the app in its frame', async ({ agency, openApp }) => {
  const shift = await agency.createShift({
    client: await agency.createClient(SAMPLE_CLIENTS.june),
  });
  const { page } = await openApp({ viewport: { width: 1280, height: 900 } });
  const app = page.frameLocator('iframe');
  const getOption = (name: string) => page.getByRole('radio', { name, exact: true });
  await signIn(app, agency.caregiver);
  await expect(app.getByRole('button', { name: 'Clock In' })).toBeEnabled();
  await expectNoAccessibilityViolations(page);

  await getOption('50 m away').check();
  await getOption('Captive portal').check();
  await app.getByRole('button', { name: 'Clock In' }).click();
  await expect(app.getByText('1 pending')).toBeVisible();

  await page.reload();
  await expect(getOption('Captive portal')).toBeChecked();
  await expect(app.getByText('1 pending')).toBeVisible();

  await getOption('Online').check();
  await page.getByRole('button', { name: 'Restart' }).click();
  await expect
    .poll(async () => (await agency.getShift(shift)).clockEvents)
    .toMatchObject([{ kind: 'in', distanceM: 50, flags: ['offline'] }]);

  await expect(app.getByRole('button', { name: 'Clock Out' })).toBeVisible();
  await page.getByRole('button', { name: 'Shift changed' }).click();
  await page.locator('button.phone-banner').click();
  await expect(app.getByText(SAMPLE_CLIENTS.june.careNotes)).toBeVisible();
});
