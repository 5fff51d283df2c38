import { expect, type FrameLocator, type Page } from '@playwright/test';

export interface Credentials {
  email: string;
  password: string;
}

/** Fills in and submits the sign-in form of the app or the console, whatever the outcome. */
export async function submitSignInForm(page: Page | FrameLocator, user: Credentials) {
  await page.getByRole('textbox', { name: /email/i }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await page.getByRole('button', { name: /^sign in$/i }).click();
}

export async function signIn(page: Page | FrameLocator, user: Credentials) {
  await submitSignInForm(page, user);
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}
