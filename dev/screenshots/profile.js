import { enterMailedCode, requestCode, signIn } from '../../tests/browser/support/account.js';
import { button, field } from '../../tests/browser/support/booking.js';
import { startWithProfile } from '../../tests/browser/support/test.js';
import { newAccount } from '../../tests/support/accounts.js';
import { LOYAL_TRAVELLER } from './travellers.js';

export async function quiz(page, shot) {
  await page.goto('/');
  await button(page, 'Find my match').waitFor();
  await shot('welcome');
  await button(page, 'Find my match').click();
  for (const [step, role, name] of [
    ['purpose', 'radio', 'Leisure'],
    ['budget', 'radio', '€100–€200'],
    ['must-haves', 'checkbox', 'Gym'],
    ['programmes', 'checkbox', 'Hilton'],
  ]) {
    await page.getByRole(role, { name }).first().click();
    await shot(`quiz-${step}`);
    await button(page, /^(Next|Finish)/).click();
  }
  await shot('search-empty');
}

export async function settings(page, shot) {
  await startWithProfile(page, LOYAL_TRAVELLER);
  await page.goto('/profile');
  await shot('profile');
  for (const [name, row] of Object.entries({
    budget: 'Budget a night',
    membership: 'Marriott Bonvoy',
    currency: 'Currency',
  })) {
    await button(page, row).click();
    await shot(`profile-${name}`);
    await page.keyboard.press('Escape');
  }
  for (const name of ['feedback', 'about', 'nowhere']) {
    await page.goto(`/settings/${name}`);
    await shot(`settings-${name}`);
  }
}

export async function account(page, shot) {
  await startWithProfile(page);
  await page.goto('/sign-in?next=/profile');
  await shot('sign-in');
  await field(page, 'E-mail').fill('nobody');
  await button(page, 'Sign in').click();
  await shot('sign-in-faults');
  await signIn(page, await newAccount());
  await shot('profile-signed-in');
  await button(page, 'Delete account').click();
  await shot('settings-delete-account');
}

export async function resetPassword(page, shot) {
  const { email } = await newAccount();
  await startWithProfile(page);
  await page.goto('/sign-in');
  await requestCode(page, 'Forgot password?', email);
  await shot('sign-in-code');
  await enterMailedCode(page, email);
  await shot('sign-in-new-password');
}
