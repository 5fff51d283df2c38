import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { expectNoAccessibilityViolations } from '@/e2e/support/accessibility';

/** Scales text as a phone's font size setting does. Icons and the tab bar do not scale there. */
function setTextScale(page: Page, scale: number) {
  return page.evaluate((factor) => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    ].filter(
      (element) =>
        !element.closest('a[role="tab"]') && !/feather/i.test(getComputedStyle(element).fontFamily),
    );
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [parseFloat(fontSize), parseFloat(lineHeight)];
    });
    elements.forEach((element, index) => {
      const [fontSize, lineHeight] = sizes[index];
      element.style.fontSize = `${fontSize * factor}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
    });
  }, scale);
}

function findClippedText(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .map((element) => element.textContent || element.ariaLabel),
  );
}

/**
 * Checks the current screen with axe-core in light and dark, and for text outside a 320-wide
 * window at 100% and 200% text size. Saves screenshots when `E2E_SCREENSHOTS` names a directory.
 */
export function inspectScreen(page: Page, name: string) {
  const directory = process.env.E2E_SCREENSHOTS;
  const saveScreenshot = (variant: string) =>
    directory && page.screenshot({ path: path.join(directory, `${name}-${variant}.png`) });

  return test.step(name, async () => {
    const viewport = page.viewportSize()!;
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectNoAccessibilityViolations(page);
      await saveScreenshot(colorScheme);
    }
    await page.setViewportSize({ width: 320, height: 640 });
    await expect.poll(() => findClippedText(page)).toEqual([]);
    await saveScreenshot('narrow');
    await setTextScale(page, 2);
    await saveScreenshot('large-text');
    expect.soft(await findClippedText(page)).toEqual([]);
    await setTextScale(page, 0.5);
    await page.setViewportSize(viewport);
  });
}
