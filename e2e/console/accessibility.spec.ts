import { DAY_MS } from '@home-care-clock/domain';
import type { Page } from '@playwright/test';

import { expectNoAccessibilityViolations } from '@/e2e/support/accessibility';
import { expect, test } from '@/e2e/support/fixtures';
import { signIn } from '@/e2e/support/sign-in';

import { clickButton, fillFields, getField, openConsolePage } from './console-steps';

const LONG_NAME = 'Maria-Guadalupe Wolfeschlegelsteinhausenbergerdorffvonundzu de la Cruz';

/** Waits for `visibleText`, then checks the screen with axe-core and for sideways scrolling. */
async function checkScreen(page: Page, visibleText: string) {
  await expect(page.getByText(visibleText)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  const overflowWidths = await page
    .locator('html, dialog, .drawer-body')
    .evaluateAll((elements) =>
      elements.map((element) => element.scrollWidth - element.clientWidth),
    );
  expect(Math.max(...overflowWidths), visibleText).toBe(0);
}

for (const colorScheme of ['light', 'dark'] as const) {
  for (const width of [1280, 320]) {
    test(`every screen is accessible in ${colorScheme} at ${width} px`, async ({
      agency,
      server,
      openConsole,
    }) => {
      const caregiver = await agency.createUser({
        displayName: LONG_NAME,
        employeeNumber: 'E-1042',
      });
      await agency.createShift({ caregiver, start: server.getCurrentTime() + DAY_MS });
      const page = await openConsole({ colorScheme, viewport: { width, height: 720 } });

      await clickButton(page, 'Sign in');
      await checkScreen(page, 'Enter your password.');
      await signIn(page, agency.admin);
      await checkScreen(page, LONG_NAME);
      await clickButton(page, LONG_NAME);
      await checkScreen(page, 'Edit user');
      await clickButton(page, 'Deactivate user');
      await checkScreen(page, '1 future shift');
      await clickButton(page, 'Keep active');
      await clickButton(page, 'Close');

      await openConsolePage(page, 'Clients');
      await fillFields(page, { 'Search clients': LONG_NAME });
      await checkScreen(page, 'No active clients match');
      await clickButton(page, 'Add client');
      await clickButton(page, 'Save client');
      await checkScreen(page, 'Enter the address.');
      await clickButton(page, 'Close');

      await openConsolePage(page, 'Exports');
      await getField(page, 'Period').selectOption('Choose dates…');
      await checkScreen(page, 'Last day');
      await openConsolePage(page, 'Settings');
      await clickButton(page, 'Add service type');
      await checkScreen(page, 'Not saved');
    });
  }
}
