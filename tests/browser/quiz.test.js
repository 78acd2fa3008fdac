import { expect, expectAccessible, startWithProfile, test } from './support/test.js';

const press = (page, name, role = 'button') => page.getByRole(role, { name }).click();
const row = (page, name) => page.getByRole('button', { name });

test('acceptance check 1: the quiz is finished and Profile shows its answers', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: /your kind of hotel/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Find my match');

  await press(page, 'Business', 'radio');
  await expectAccessible(page);
  await press(page, 'Next');
  await press(page, '€100–€200', 'radio');
  await expectAccessible(page);
  await press(page, 'Next');
  await page.getByRole('checkbox', { name: 'Gym' }).press('Space');
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Gym' })).toBeChecked();
  await press(page, 'Back');
  await expect(page.getByRole('radio', { name: '€100–€200' })).toBeChecked();
  await press(page, 'Next');
  await expect(page.getByText('Step 3 of 4')).toBeVisible();
  await press(page, 'Next');

  await page.getByLabel('Search programmes').fill('sheraton');
  await expect(page.getByRole('checkbox')).toHaveText([/Marriott Bonvoy/]);
  await page.getByRole('checkbox').click();
  await expectAccessible(page);
  await press(page, 'Finish');

  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
  await press(page, 'Profile', 'tab');
  await expect(row(page, 'Purpose')).toContainText('Business');
  await expect(row(page, 'Budget a night')).toContainText('€100–€200');
  await expect(row(page, 'Must-haves')).toContainText('Gym');
  await expect(row(page, 'Marriott Bonvoy')).toBeVisible();
  await expectAccessible(page);
});

test('a skipped quiz does not come back', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Find my match');
  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  await press(page, 'Skip');
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
});

test('Profile edits a budget as typed, a member number and the currency', async ({ page }) => {
  await startWithProfile(page, { loyaltyProgramIds: ['hilton-honors'] });
  await page.goto('/profile');

  await press(page, 'Budget a night');
  await page.getByLabel('From (EUR)').fill('€ 1.200');
  await page.getByLabel('Up to (EUR)').fill('900');
  await press(page, 'Done');
  await expect(page.getByRole('alert')).toHaveText('This must not be below the first amount.');
  await expectAccessible(page);
  await page.getByLabel('Up to (EUR)').fill('1,5k');
  await press(page, 'Done');
  await expect(row(page, 'Budget a night')).toContainText('€1,200–€1,500');
  await expect(row(page, 'Budget a night')).toBeFocused();

  await press(page, 'Hilton Honors');
  await page.getByLabel('Member number').fill('1234 567-89');
  await page.keyboard.press('Escape');
  await expect(row(page, 'Hilton Honors')).toContainText('Member 123456789');

  await press(page, 'Currency');
  await page.getByLabel('Search currencies').fill('yen');
  await expectAccessible(page);
  await press(page, 'JPY', 'radio');
  await expect(row(page, 'Budget a night')).toContainText(/JP¥\d{3},\d{3}–JP¥\d{3},\d{3}/);

  await press(page, 'Currency');
  await page.getByLabel('Search currencies').fill('vatu');
  await press(page, 'VUV', 'radio');
  await expect(page.getByText('We have no exchange rate')).toBeVisible();
  await page.getByLabel('Up to (VUV)').fill('20 000');
  await press(page, 'Done');
  await expect(row(page, 'Budget a night')).toContainText('Up to VUV 20,000');
});
