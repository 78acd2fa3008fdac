// Results that are opened some time after the search: from the device, or from a link.
import { LIMITS } from '@roomwren/rules/limits';
import { stack } from '../support/stack.js';
import { stayIn } from '../support/stays.js';
import {
  cardOf,
  expectCards,
  hotelsIn,
  openResults,
  PARIS,
  progressLine,
  quickStay,
  readCards,
  resultsPath,
  searchComplete,
  ZERMATT,
} from './support/results.js';
import { chooseDates } from './support/searchForm.js';
import { expect, expectAccessible, startWithProfile, test } from './support/test.js';

const press = (page, name, role = 'button') => page.getByRole(role, { name }).click();
const heading = (page, name) => page.getByRole('heading', { name });

test('the last results read after a restart with no network, and recover by themselves', async ({
  page,
  context,
}) => {
  const stay = await quickStay(280);
  await openResults(page, PARIS, stay);
  await searchComplete(page);
  const cards = (await readCards(page)).slice(0, 2).map(({ id, text }) => ({ id, text }));
  const savedBytes = () =>
    page.evaluate(() => new Blob([localStorage['roomwren.lastResults']]).size);
  await expect.poll(savedBytes).toBeGreaterThan(10_000);
  expect(await savedBytes()).toBeLessThan(500_000);

  // A phone has the app itself, which a browser must still fetch.
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await openResults(page, ZERMATT, stay);
  await expect(heading(page, 'Hotels')).toBeVisible();
  await context.setOffline(true);
  await expect(heading(page, "You're offline")).toBeVisible();
  await press(page, 'See last results');
  await expectCards(page, cards);
  await expect(page.getByText(/^Stale prices/)).toBeVisible();
  await expect(page.getByText(/^Found .* ago$/)).toBeVisible();
  await expect(progressLine(page)).toContainText('200 saved of 2,000 hotels');
  await expectAccessible(page);

  await cardOf(page, cards[0].id).click();
  await expect(page.getByRole('button', { name: /^Book / }).first()).toBeDisabled();
  await press(page, 'Back');

  await page.unrouteAll();
  await context.setOffline(false);
  await expect(progressLine(page)).toHaveText(/^2,000 hotels12 of 12 sources/);
  await expect(page.getByText(/^Stale prices/)).toBeHidden();
});

test('expired prices say so, and refresh in one tap', async ({ page }) => {
  await page.clock.install();
  await openResults(page, ZERMATT, await quickStay(281));
  await searchComplete(page);
  await page.clock.fastForward(LIMITS.rateLifetimeMs);
  await expect(page.getByText('These prices have expired')).toBeVisible();
  await press(page, 'Refresh');
  await expect(page.getByText('These prices have expired')).toBeHidden();
  await expect(page.getByTestId('card-total').first()).toContainText('€');
});

test("a hotel searched by name comes first, and its shared link uses the reader's currency", async ({
  page,
  context,
}) => {
  const hotel = (await hotelsIn(ZERMATT)).at(-1);
  const where = { destinationIds: [`hotel-${hotel.id}`] };
  const stay = await quickStay(282);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startWithProfile(page, { purpose: 'leisure', currency: 'JPY' });
  await openResults(page, where, stay);
  await searchComplete(page);
  await expectCards(page, [
    { id: hotel.id, total: expect.stringContaining('¥') },
    { whereabouts: expect.stringContaining(`km from ${hotel.name}`) },
  ]);

  await press(page, 'Share');
  await expect(page.getByTestId('announcer')).toHaveText('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    resultsPath(where, stay),
  );
});

test('an old or broken link lands somewhere useful', async ({ page }) => {
  const stay = await quickStay(283, { offers: [] });
  await startWithProfile(page);
  await openResults(page, ZERMATT, stayIn(-3, { rooms: 2 }));
  await expect(heading(page, 'These dates have passed')).toBeVisible();
  await press(page, 'Choose dates');
  await chooseDates(page, stay);
  await expect(heading(page, 'No rooms on these dates')).toBeVisible();
  await expect(page.getByText(/2 rooms · 4 guests/)).toBeVisible();

  const landings = {
    [resultsPath(ZERMATT, { ...stay, checkIn: '2027-02-30' })]: 'When are you going?',
    [resultsPath({ destinationIds: ['city-0'] }, stay)]: "We can't find that place",
    '/results?near=north': 'This link is incomplete',
  };
  for (const [path, title] of Object.entries(landings)) {
    await page.goto(path);
    await expect(heading(page, title)).toBeVisible();
  }
  await press(page, 'New search');
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});
