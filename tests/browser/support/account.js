/** Signs in with a password on the open Sign-in screen. */
export async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Your account' }).waitFor({ state: 'detached' });
}
