import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;

/** Fails on any violation that axe-core rates serious or critical. */
export async function expectNoAccessibilityViolations(page: Page): Promise<void> {
  // Unlike a script element, `evaluate` is not subject to the page's Content Security Policy.
  await page.evaluate(axeCore.source);

  async function findViolations(): Promise<string[]> {
    const { violations } = await page.evaluate(() =>
      axe.run({ resultTypes: ['violations'], iframes: false }),
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
      );
  }

  // Polls, because text has a low contrast while it fades in.
  await expect.poll(findViolations).toEqual([]);
}
