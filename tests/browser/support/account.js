import { mailedCode } from '../../support/mail.js';
import { expect } from './test.js';

/** Signs in with a password on the open Sign-in screen. */
export async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Your account' }).waitFor({ state: 'detached' });
}

/** Requests a one-time code for `email` through the Sign-in screen's button `buttonName`. */
export async function requestCode(page, buttonName, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
}

/** Waits for the one-time code sent to `email`, and submits it. */
export async function enterMailedCode(page, email) {
  await expect.poll(() => mailedCode(email)).toBeDefined();
  await page.getByRole('textbox', { name: 'Code' }).fill(await mailedCode(email));
  await page.getByRole('button', { name: 'Continue' }).click();
}
